import { screen } from '@testing-library/react-native';
import {
  fireViewEvent,
  getControl,
  pressHardwareBack,
  queryHeading,
  renderApp,
  tapControls,
  typeText,
} from '../../../support/renderApp';
import {
  addPhoto,
  addPhotos,
  createScreenContext,
  setPhotoCopies,
} from '../../../support/screenContext';
import { getGridCellLabels } from '../../../support/screenQueries';
import { getSharedFiles } from '../../../support/testContext';

let context;

beforeEach(async () => {
  context = await createScreenContext();
});

describe('after a long press', () => {
  beforeEach(async () => {
    await addPhotos(context, ['Roof', 'Wall']);
    await addPhoto(context, {
      note: 'Drain',
      capturedAt: '2027-01-07T14:00:00.000Z',
    });
    await renderApp(context);
    await tapControls('Gallery');
    await fireViewEvent(getControl(/Roof/), 'longPress');
  });

  it('selects the pressed photo', () => {
    expect(
      screen.getByRole('checkbox', { checked: true }),
    ).toHaveAccessibleName('Photo at 14:03 · Roof');
  });

  it('warns before deleting a selected photo that the search hides', async () => {
    await typeText('Search notes and addresses', 'Drain');

    await tapControls(/^Photo at.*Drain/, 'Delete selected photos');

    expect(
      screen.getByText('This includes 1 photo hidden by your search.'),
    ).toBeOnTheScreen();
  });

  it.each([
    [['Photo at 14:04 · Wall'], '2 selected'],
    [['Photo at 14:03 · Roof'], '0 selected'],
    [['Select day: Today'], '2 selected'],
    [
      ['Select day: Today', 'Select day: Yesterday', 'Clear day: Today'],
      '1 selected',
    ],
  ])('counts the taps %j as "%s"', async (taps, expectedTitle) => {
    await tapControls(...taps);

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('disables the actions when nothing is selected', async () => {
    await tapControls(/Roof/);

    expect(getControl('Create report')).toBeDisabled();
    expect(getControl('Share selected photos')).toBeDisabled();
    expect(getControl('Delete selected photos')).toBeDisabled();
  });

  it('leaves multi-select on the first hardware back press', async () => {
    await pressHardwareBack();

    expect(queryHeading('Gallery')).toBeOnTheScreen();
  });

  it('leaves the Gallery on the second hardware back press', async () => {
    await pressHardwareBack();
    await pressHardwareBack();

    expect(getControl('Take photo')).toBeOnTheScreen();
  });

  it('shares the selected photos', async () => {
    await tapControls(/Wall/, 'Share selected photos');

    expect(getSharedFiles(context).map(file => file.name)).toEqual([
      '2027-01-08_14-03-22.jpg',
      '2027-01-08_14-04-22.jpg',
    ]);
  });

  it('deletes the selected photos after confirmation', async () => {
    await tapControls(/Drain/, 'Delete selected photos', 'Delete');

    expect(getGridCellLabels()).toEqual(['Photo at 14:04 · Wall']);
  });

  it('closes only the delete confirmation on a hardware back press', async () => {
    await tapControls('Delete selected photos');

    await pressHardwareBack();

    expect(queryHeading('Delete this photo?')).toBeNull();
    expect(queryHeading('1 selected')).toBeOnTheScreen();
  });
});

describe('with many photos', () => {
  async function startSelecting(photoCount) {
    await setPhotoCopies(context, photoCount);
    await renderApp(context);
    await tapControls('Gallery', 'Select');
  }

  it('allows a report of 100 photos', async () => {
    await startSelecting(100);

    await tapControls('Select day: Today');

    expect(getControl('Create report')).toBeEnabled();
  });

  it('refuses a report of 101 photos', async () => {
    await startSelecting(101);

    await tapControls('Select day: Today');

    expect(getControl('Create report')).toBeDisabled();
  });

  it('says how many of 101 photos to deselect', async () => {
    await startSelecting(101);

    await tapControls('Select day: Today');

    expect(
      screen.getByText(
        'A report holds up to 100 photos. Deselect 1 to continue.',
      ),
    ).toBeOnTheScreen();
  });

  it('mounts under 100 cells for 10,000 photos', async () => {
    await startSelecting(10_000);

    expect(
      screen.getAllByTestId('photo-cell', { includeHiddenElements: true })
        .length,
    ).toBeLessThan(100);
  });

  it('renders one cell when a photo is selected', async () => {
    await startSelecting(30);
    // A cell resolves its thumbnail's URI once in each render.
    const resolveDisplayUri = jest.spyOn(
      context.services.fileSystem,
      'resolveDisplayUri',
    );

    await tapControls(/^Photo at/);

    expect(resolveDisplayUri).toHaveBeenCalledTimes(1);
  });
});
