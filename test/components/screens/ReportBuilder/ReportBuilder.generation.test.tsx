import { screen } from '@testing-library/react-native';
import { saveNote } from 'src/operations/photos/saveNote';
import { pauseNextCall } from '../../../support/pausedCalls';
import {
  applyChange,
  doubleTapControl,
  getInput,
  queryHeading,
  renderApp,
  tapControls,
  typeText,
} from '../../../support/renderApp';
import { addPhotos, createScreenContext } from '../../../support/screenContext';

let context;
let photos;
let pdfWriter;

function getReports() {
  return context.stores.reports.getAll();
}

beforeEach(async () => {
  context = await createScreenContext();
  pdfWriter = context.services.pdfWriter;
  photos = await addPhotos(context, ['Roof', 'Wall']);
  await renderApp(context);
  await tapControls('Gallery', 'Select', 'Select day: Today', 'Create report');
  await typeText('Title', ' Site A ');
});

it('generates the report as the form defines it', async () => {
  await typeText(/^Site or project/, 'Depot');
  await tapControls(
    '2 per page',
    'Map coordinates line',
    'Photo 2: Wall',
    'Move up',
  );

  await tapControls('Generate');

  expect(getReports()).toMatchObject([
    {
      title: 'Site A',
      site: 'Depot',
      perPage: 2,
      includeCoords: false,
      photoIds: [photos[1].id, photos[0].id],
      state: 'ready',
    },
  ]);
});

it('opens the preview', async () => {
  await tapControls('Generate');

  expect(screen.getByTestId('pdf-viewer')).toBeOnTheScreen();
});

it('returns from the preview to the Gallery', async () => {
  await tapControls('Generate', 'Back');

  expect(queryHeading('Gallery')).toBeOnTheScreen();
});

it('prints once on two Generate taps', async () => {
  const printPdf = jest.spyOn(pdfWriter, 'printPdf');

  await doubleTapControl('Generate');

  expect(printPdf).toHaveBeenCalledTimes(1);
  expect(getReports()).toHaveLength(1);
});

it.each([
  ['Preparing photo 1 of 2', 'imageResizer', 'resizeImage'],
  ['Writing the PDF…', 'pdfWriter', 'printPdf'],
])('shows the progress "%s"', async (expectedText, serviceName, methodName) => {
  pauseNextCall(context.services[serviceName], methodName);

  await tapControls('Generate');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says that an outdated stamp was drawn first', async () => {
  await applyChange(() => saveNote(context, photos[0].id, 'Repaired'));

  await tapControls('Generate');

  expect(
    screen.getByText('1 stamp updated for this report.'),
  ).toBeOnTheScreen();
});

it('keeps the form on Cancel', async () => {
  const { resumeCall } = pauseNextCall(pdfWriter, 'printPdf');

  await tapControls('Generate', 'Cancel');
  await applyChange(resumeCall);

  expect(getInput('Title')).toHaveDisplayValue(/Site A/);
});

it('saves no report on Cancel', async () => {
  const { resumeCall } = pauseNextCall(pdfWriter, 'printPdf');

  await tapControls('Generate', 'Cancel');
  await applyChange(resumeCall);

  expect(getReports()).toEqual([]);
});

describe('after a failure', () => {
  beforeEach(async () => {
    jest
      .spyOn(pdfWriter, 'printPdf')
      .mockRejectedValueOnce(new Error('printPdf failed'));
    await tapControls('Generate');
  });

  it('says that the photos are safe', () => {
    expect(
      screen.getByText(
        'The report couldn’t be generated. Your photos are safe.',
      ),
    ).toBeOnTheScreen();
  });

  it('removes the failed report on Discard', async () => {
    await tapControls('Back', 'Discard');

    expect(getReports()).toEqual([]);
  });

  it('replaces the failed report on Retry', async () => {
    await tapControls('Retry');

    expect(getReports()).toMatchObject([{ title: 'Site A', state: 'ready' }]);
  });
});
