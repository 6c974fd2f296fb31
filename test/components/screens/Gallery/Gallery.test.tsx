import { fireEvent, screen } from '@testing-library/react-native';
import { saveNote } from 'src/operations/photos/saveNote';
import { removeStoredFile } from '../../../support/disk';
import { pauseNextCall } from '../../../support/pausedCalls';
import {
  applyChange,
  doubleTapControl,
  getControl,
  getInput,
  queryHeading,
  renderApp,
  tapControls,
  typeText,
} from '../../../support/renderApp';
import { addPhoto, createScreenContext } from '../../../support/screenContext';
import { getGridCellLabels, getTexts } from '../../../support/screenQueries';

const SEARCH_LABEL = 'Search notes and addresses';

let context;
let photos;

async function openGallery() {
  await renderApp(context);
  await tapControls('Gallery');
}

beforeEach(async () => {
  context = await createScreenContext();
  photos = [
    await addPhoto(context, {
      note: 'Café roof',
      capturedAt: '2027-01-07T14:00:00.000Z',
    }),
    await addPhoto(context, { note: 'Wall', address: '85 Sample Road' }),
    await addPhoto(context, { note: 'Drain' }),
  ];
});

it('lists photos newest first, grouped by day', async () => {
  await openGallery();

  expect(getTexts(screen.getAllByRole('heading'))).toEqual([
    'Gallery',
    'Today',
    'Yesterday',
  ]);
  expect(getGridCellLabels()).toEqual([
    'Photo at 14:05 · Drain',
    'Photo at 14:04 · Wall',
    'Photo at 09:00 · Café roof',
  ]);
});

it('shows an edited note on return from the photo', async () => {
  await openGallery();
  await tapControls(/Drain/);

  await typeText('Note', 'Gutter');
  await tapControls('Back');

  expect(getGridCellLabels()).toContain('Photo at 14:05 · Gutter');
});

it('stays open after a double tap on a photo’s Back button', async () => {
  await openGallery();
  await tapControls(/Drain/);

  await doubleTapControl('Back');

  expect(queryHeading('Gallery')).toBeOnTheScreen();
});

it('opens the last of two photos tapped together with its own note', async () => {
  await openGallery();
  const cells = [getControl(/Drain/), getControl(/Wall/)];

  for (const cell of cells) {
    await applyChange(() => fireEvent.press(cell));
  }

  expect(getInput('Note')).toHaveDisplayValue('Wall');
});

describe('search', () => {
  beforeEach(openGallery);

  it.each([
    ['note', 'CAFE', 'Photo at 09:00 · Café roof'],
    ['address', 'sample road', 'Photo at 14:04 · Wall'],
  ])('filters by %s', async (_field, query, expectedLabel) => {
    await typeText(SEARCH_LABEL, query);

    expect(getGridCellLabels()).toEqual([expectedLabel]);
  });

  it('says so when nothing matches', async () => {
    await typeText(SEARCH_LABEL, 'asbestos');

    expect(queryHeading('No matching photos')).toBeOnTheScreen();
  });

  it.each(['Clear search', 'Show all photos'])(
    'ends on "%s"',
    async buttonName => {
      await typeText(SEARCH_LABEL, 'asbestos');

      await tapControls(buttonName);

      expect(getGridCellLabels()).toHaveLength(3);
    },
  );
});

describe('Re-stamp all', () => {
  function getStampVersions() {
    return context.stores.photos.getAll().map(photo => photo.stampVersion);
  }

  beforeEach(async () => {
    saveNote(context, photos[0].id, 'Repaired');
    saveNote(context, photos[2].id, 'Cleared');
    await openGallery();
  });

  it('is offered with the number of outdated stamps', () => {
    expect(screen.getByText('2 photos have new details.')).toBeOnTheScreen();
  });

  it('draws only the outdated stamps', async () => {
    await tapControls('Re-stamp all');

    expect(getStampVersions()).toEqual([3, 2, 3]);
    expect(screen.getByText('2 stamps updated.')).toBeOnTheScreen();
  });

  it('shows its progress', async () => {
    pauseNextCall(context.services.graphics, 'loadImageData');

    await tapControls('Re-stamp all');

    expect(screen.getByText('Updating stamp 1 of 2')).toBeOnTheScreen();
  });

  it('stops after the current photo on Cancel', async () => {
    const { resumeCall } = pauseNextCall(
      context.services.graphics,
      'loadImageData',
    );

    await tapControls('Re-stamp all', 'Cancel');
    await applyChange(resumeCall);

    expect(getStampVersions()).toEqual([3, 2, 2]);
  });

  it('counts the photos that failed', async () => {
    removeStoredFile(context, photos[0].originalUri);

    await tapControls('Re-stamp all');

    expect(
      screen.getByText('1 photo couldn’t be re-stamped.'),
    ).toBeOnTheScreen();
  });
});
