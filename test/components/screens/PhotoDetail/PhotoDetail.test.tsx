import { screen } from '@testing-library/react-native';
import { saveNote } from 'src/operations/photos/saveNote';
import { readStoredFile } from '../../../support/disk';
import { pauseNextCall } from '../../../support/pausedCalls';
import {
  advanceTime,
  fireViewEvent,
  getControl,
  queryControl,
  queryHeading,
  renderApp,
  tapControls,
} from '../../../support/renderApp';
import { generateTestReport } from '../../../support/reports';
import { addPhoto, createScreenContext } from '../../../support/screenContext';
import { getSharedFiles } from '../../../support/testContext';

let context;

async function openPhoto() {
  await renderApp(context);
  await tapControls('Gallery', /^Photo at/);
}

beforeEach(async () => {
  context = await createScreenContext();
});

it('lists metadata that the stamp hides', async () => {
  context.stores.settings.update({ showCoords: false });
  await addPhoto(context);

  await openPhoto();

  expect(screen.getByText('40.712800, -74.006000 · ±4 m')).toBeOnTheScreen();
});

it('shares the stamped image under its capture time', async () => {
  const photo = await addPhoto(context);
  await openPhoto();

  await tapControls('Share');

  expect(getSharedFiles(context)).toEqual([
    {
      name: '2027-01-08_14-03-22.jpg',
      mimeType: 'image/jpeg',
      bytes: readStoredFile(context, photo.stampedUri),
    },
  ]);
});

it('opens the photo full screen', async () => {
  await addPhoto(context);
  await openPhoto();

  await tapControls('View photo full screen');

  expect(screen.getByLabelText(/^Stamped photo/)).toBeOnTheScreen();
});

it('says so when the image file cannot be loaded', async () => {
  await addPhoto(context);
  await openPhoto();

  await fireViewEvent(
    getControl('View photo full screen').findByType('Image'),
    'error',
  );

  expect(queryHeading('Image file missing')).toBeOnTheScreen();
});

it('finds a failed address on "Retry address"', async () => {
  await addPhoto(context, {
    lat: 41,
    address: null,
    addressState: 'failed',
    addressAttemptCount: 3,
  });
  context.services.geocoder.getAddress = () => '85 Example Road';
  await openPhoto();

  await tapControls('Retry address');
  await advanceTime(context, 1000);

  expect(screen.getByText('85 Example Road')).toBeOnTheScreen();
});

describe('with an outdated stamp', () => {
  beforeEach(async () => {
    saveNote(context, (await addPhoto(context)).id, 'Loose tile');
    await openPhoto();
  });

  it('shows that Re-stamp is running', async () => {
    pauseNextCall(context.services.graphics, 'loadImageData');

    await tapControls('Re-stamp now');

    expect(screen.getByText('Updating stamp…')).toBeOnTheScreen();
  });

  it('withdraws the offer after Re-stamp', async () => {
    await tapControls('Re-stamp now');

    expect(queryControl('Re-stamp now')).toBeNull();
  });

  it('reports a full disk on Re-stamp', async () => {
    context.services.disk.freeBytes = 0;

    await tapControls('Re-stamp now');

    expect(screen.getByText(/^Not enough storage/)).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it('removes the photo and returns to the Gallery', async () => {
    await addPhoto(context);
    await openPhoto();

    await tapControls('Delete photo', 'Delete');

    expect(queryHeading('No photos yet')).toBeOnTheScreen();
  });

  it('keeps the photo on Cancel', async () => {
    await addPhoto(context);
    await openPhoto();

    await tapControls('Delete photo', 'Cancel');

    expect(context.stores.photos.getAll()).toHaveLength(1);
  });

  it.each([
    [['A'], 'Used in “A”. Existing PDFs are kept, but will be out of date.'],
    [
      ['A', 'B', 'C', 'D'],
      'Used in “A”, “B”, “C” and 1 other report. Existing PDFs are kept, but will be out of date.',
    ],
  ])(
    'names the reports %j that use the photo',
    async (titles, expectedText) => {
      const photo = await addPhoto(context);
      for (const title of titles) {
        await generateTestReport(context, [photo], { id: title, title });
      }
      await openPhoto();

      await tapControls('Delete photo');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
