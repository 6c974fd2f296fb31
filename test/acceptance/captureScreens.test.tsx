import { screen } from '@testing-library/react-native';
import { readStoredFile } from '../support/disk';
import { decodeImage } from '../support/imageInspection';
import { createLogoPng } from '../support/logoImages';
import {
  applyChange,
  getControl,
  renderApp,
  tapControls,
  typeText,
} from '../support/renderApp';
import { createScreenContext } from '../support/screenContext';
import { getGridCellLabels, getStampedLines } from '../support/screenQueries';

let context;

beforeEach(async () => {
  context = await createScreenContext();
});

it('shows a fresh install’s first photo in the Gallery, stamped with time, coordinates and accuracy', async () => {
  context.stores.settings.update({ onboarded: false });
  context.services.permissions.statuses = {
    camera: 'undetermined',
    location: 'undetermined',
  };
  await renderApp(context);

  await tapControls('Allow camera', 'Allow location', 'Go to camera');
  await tapControls('Take photo', 'Next photo', 'Gallery');

  expect(getGridCellLabels()).toEqual(['Photo at 14:03']);
  expect(getStampedLines(context)[0].slice(0, 2)).toEqual([
    '2027-01-08 14:03:22 -05:00',
    '40.712800, -74.006000 · ±4 m · Alt 31 m',
  ]);
});

describe('with a name, a company and a logo', () => {
  beforeEach(async () => {
    const logoPng = await createLogoPng('#0000FF');
    context.services.imagePicker.chooseFile = async () => logoPng;
    await renderApp(context);
    await tapControls('Settings');
    await typeText('Inspector name', 'Inspector 7');
    await typeText('Company', 'Northspan');
    await tapControls('Company logo', 'Choose logo', 'Use this logo', 'Save');
    await tapControls('Take photo');
  });

  it('stamps all three', async () => {
    const [{ stampedUri }] = context.stores.photos.getAll();
    const image = await decodeImage(readStoredFile(context, stampedUri));
    const [logoRed, , logoBlue] = image.getPixel(134, 16);

    expect(getStampedLines(context)[0]).toContain('Inspector 7 · Northspan');
    expect(logoBlue - logoRed).toBeGreaterThan(200);
  });

  it('stamps a changed company name on new photos only', async () => {
    await tapControls('Next photo', 'Settings');
    await typeText('Company', 'Southspan');

    await tapControls('Save', 'Take photo');

    expect(getStampedLines(context).map(lines => lines.at(-1))).toEqual([
      'Inspector 7 · Northspan',
      'Inspector 7 · Southspan',
    ]);
  });
});

describe('in flight mode', () => {
  beforeEach(async () => {
    context.services.connectivity.setConnected(false);
    await renderApp(context);
    await tapControls('Take photo');
  });

  it('saves the photo with "Address pending"', () => {
    expect(getStampedLines(context)[0]).toContain('Address pending');
    expect(screen.getByText(/^Address pending/)).toBeOnTheScreen();
  });

  it('resolves the address and offers Re-stamp when the network returns', async () => {
    await applyChange(() => context.services.connectivity.setConnected(true));

    expect(screen.getByText(/^12 Example Street/)).toBeOnTheScreen();
    expect(getControl('Re-stamp now')).toBeEnabled();
  });
});

describe('with the location permission denied', () => {
  beforeEach(async () => {
    context.services.permissions.statuses.location = 'denied';
    await renderApp(context);
    await tapControls('Take photo');
  });

  it('saves the photo with "Location unavailable"', () => {
    expect(getStampedLines(context)[0]).toContain('Location unavailable');
    expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
  });

  it('keeps the warning banner on the Camera', async () => {
    await tapControls('Next photo');

    expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
  });
});

it('shows the image with only the new note after an edit and Re-stamp', async () => {
  await renderApp(context);
  await tapControls('Take photo');
  await typeText('Note', 'Loose tile');
  await tapControls('Re-stamp');

  await typeText('Note', 'Tile replaced');
  await tapControls('Re-stamp');

  const [{ stampedUri }] = context.stores.photos.getAll();
  expect(getStampedLines(context)[0].slice(3)).toEqual(['Tile replaced']);
  expect(getControl('View photo full screen').findByType('Image')).toHaveProp(
    'source',
    { uri: `file:///documents/${stampedUri}` },
  );
});

it('stamps a latitude of 40.7128 as 40°42\'46.1"N once DMS is selected', async () => {
  await renderApp(context);

  await tapControls('Settings', 'DMS', 'Save', 'Take photo');

  expect(getStampedLines(context)[0][1]).toContain('40°42\'46.1"N');
});
