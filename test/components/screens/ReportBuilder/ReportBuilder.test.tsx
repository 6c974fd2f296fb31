import { screen } from '@testing-library/react-native';
import {
  doubleTapControl,
  fireViewEvent,
  getControl,
  getInput,
  queryHeading,
  renderApp,
  tapControls,
  typeText,
} from '../../../support/renderApp';
import {
  addPhoto,
  addPhotos,
  createScreenContext,
} from '../../../support/screenContext';
import { getReportRowLabels } from '../../../support/screenQueries';

async function openBuilder(settings = {}) {
  const context = await createScreenContext(settings);
  await addPhotos(context, ['Roof', 'Wall', 'Drain', 'Beam']);
  await renderApp(context);
  await tapControls(
    'Gallery',
    'Select',
    /Drain/,
    /Roof/,
    /Wall/,
    'Create report',
  );
  return context;
}

function getRowNotes() {
  return getReportRowLabels()
    .sort()
    .map(label => label.replace(/^Photo \d+: /, ''));
}

it('starts oldest first, whatever the order of selection', async () => {
  await openBuilder();

  expect(getRowNotes()).toEqual(['Roof', 'Wall', 'Drain']);
});

it.each([
  [
    ['Photo 3: Drain', 'Move up'],
    ['Roof', 'Drain', 'Wall'],
  ],
  [
    ['Photo 1: Roof', 'Move down'],
    ['Wall', 'Roof', 'Drain'],
  ],
  [
    ['Photo 3: Drain', 'Move to top'],
    ['Drain', 'Roof', 'Wall'],
  ],
  [
    ['Photo 1: Roof', 'Move to bottom'],
    ['Wall', 'Drain', 'Roof'],
  ],
  [['Remove photo 2'], ['Roof', 'Drain']],
  [
    ['Add photos', 'Select day: Today', 'Add 1 photo'],
    ['Roof', 'Wall', 'Drain', 'Beam'],
  ],
])('after the taps %j lists %j', async (taps, expectedNotes) => {
  await openBuilder();

  await tapControls(...taps);

  expect(getRowNotes()).toEqual(expectedNotes);
});

it('moves a photo on a screen reader’s action', async () => {
  await openBuilder();

  await fireViewEvent(getControl('Photo 1: Roof'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move down' },
  });

  expect(getRowNotes()).toEqual(['Wall', 'Roof', 'Drain']);
});

it.each([
  ['Move up', 'Photo 1: Roof'],
  ['Move down', 'Photo 3: Drain'],
])('disables "%s" for "%s"', async (actionName, rowName) => {
  await openBuilder();

  await tapControls(rowName);

  expect(getControl(actionName)).toBeDisabled();
});

it('keeps the title while photos are added', async () => {
  await openBuilder();
  await typeText('Title', 'Site A');

  await tapControls('Add photos', /Beam/, 'Add 1 photo');

  expect(getInput('Title')).toHaveDisplayValue('Site A');
});

it('says so when the report has no photos', async () => {
  await openBuilder();

  await tapControls('Remove photo 3', 'Remove photo 2', 'Remove photo 1');

  expect(screen.getByText('No photos in this report')).toBeOnTheScreen();
});

it('disables Generate with no photos', async () => {
  await openBuilder();

  await tapControls('Remove photo 3', 'Remove photo 2', 'Remove photo 1');

  expect(getControl('Generate')).toBeDisabled();
});

it.each([
  ['1 per page', '3 photos · 3 pages'],
  ['2 per page', '3 photos · 2 pages'],
])('at %s counts "%s"', async (layoutName, expectedHeading) => {
  await openBuilder();

  await tapControls(layoutName);

  expect(queryHeading(expectedHeading)).toBeOnTheScreen();
});

it.each([true, false])(
  'starts the coordinates line as %s, like the photos’ stamp switch',
  async showCoords => {
    await openBuilder({ showCoords });

    expect(
      screen.getByRole('switch', {
        name: 'Map coordinates line',
        checked: showCoords,
      }),
    ).toBeOnTheScreen();
  },
);

it.each([
  ['an empty title', 'Title', '', 'Give the report a title.'],
  ['a title of spaces', 'Title', '   ', 'Give the report a title.'],
  [
    'a title of 101 characters',
    'Title',
    'a'.repeat(101),
    'Use 100 characters or fewer.',
  ],
  [
    'a site of 101 characters',
    /^Site or project/,
    'a'.repeat(101),
    'Use 100 characters or fewer.',
  ],
])('refuses %s', async (_input, label, text, expectedMessage) => {
  const { stores } = await openBuilder();
  await typeText('Title', 'Site A');
  await typeText(label, text);

  await tapControls('Generate');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(stores.reports.getAll()).toEqual([]);
});

it('asks before the selected photos are lost', async () => {
  await openBuilder();

  await tapControls('Back');

  expect(queryHeading('Discard changes?')).toBeOnTheScreen();
});

it('asks before a typed title is lost', async () => {
  await openBuilder();
  await typeText('Title', 'Site A');

  await tapControls('Back');

  expect(queryHeading('Discard changes?')).toBeOnTheScreen();
});

it('warns that a photo has no address yet', async () => {
  const context = await createScreenContext();
  await addPhoto(context, {
    note: 'Roof',
    address: null,
    addressState: 'pending',
  });
  context.services.connectivity.setConnected(false);
  await renderApp(context);

  await tapControls('Gallery', 'Select', /Roof/, 'Create report');

  expect(
    screen.getByText(/^1 photo will show “Address pending”/),
  ).toBeOnTheScreen();
});

it('closes only the builder on a double tap on Discard', async () => {
  await openBuilder();
  await typeText('Title', 'Site A');
  await tapControls('Back');

  await doubleTapControl('Discard');

  expect(queryHeading('Gallery')).toBeOnTheScreen();
});
