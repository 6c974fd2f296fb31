import { screen } from '@testing-library/react-native';
import { deletePhotos } from 'src/operations/photos/deletePhotos';
import { pauseNextCall } from '../../../support/pausedCalls';
import {
  advanceTime,
  applyChange,
  getControl,
  getInput,
  queryHeading,
  renderApp,
  tapControls,
  typeText,
} from '../../../support/renderApp';
import { generateTestReport } from '../../../support/reports';
import { addPhotos, createScreenContext } from '../../../support/screenContext';
import { getReportRowLabels, getTexts } from '../../../support/screenQueries';

let context;
let photos;

async function openReports() {
  await renderApp(context);
  await tapControls('Reports');
}

function getListedTitles() {
  return getTexts(screen.queryAllByText(/^Site [A-Z]$/));
}

beforeEach(async () => {
  context = await createScreenContext();
  photos = await addPhotos(context, ['Roof', 'Wall']);
  await generateTestReport(context, photos);
});

it('shows a report’s title, date and photo count', async () => {
  await openReports();

  expect(getControl(/^Site A/)).toHaveTextContent(/2027-01-08 · 2 photos/);
});

it('lists a report made from "New report" first', async () => {
  await openReports();
  await advanceTime(context, 1000);

  await tapControls('New report', /Wall/, 'Add 1 photo');
  await typeText('Title', 'Site B');
  await tapControls('Generate', 'Back');

  expect(getListedTitles()).toEqual(['Site B', 'Site A']);
});

it('marks a report that has no photos left', async () => {
  await deletePhotos(
    context,
    photos.map(photo => photo.id),
  );

  await openReports();

  expect(screen.getByText('No photos left')).toBeOnTheScreen();
});

it('disables Regenerate when no photos are left', async () => {
  await deletePhotos(
    context,
    photos.map(photo => photo.id),
  );
  await openReports();

  await tapControls('Options for Site A');

  expect(getControl('Regenerate')).toBeDisabled();
});

it('marks a report whose regeneration failed', async () => {
  jest
    .spyOn(context.services.pdfWriter, 'printPdf')
    .mockRejectedValue(new Error('printPdf failed'));
  await openReports();

  await tapControls('Options for Site A', 'Regenerate');

  expect(screen.getByText('Generating failed')).toBeOnTheScreen();
});

it('keeps the report as it was when a regeneration is cancelled', async () => {
  const previousReports = context.stores.reports.getAll();
  const { resumeCall } = pauseNextCall(context.services.pdfWriter, 'printPdf');
  await openReports();
  await tapControls('Options for Site A', 'Regenerate');

  await tapControls('Options for Site A', 'Cancel generating');
  await applyChange(resumeCall);

  expect(context.stores.reports.getAll()).toEqual(previousReports);
});

it('disables Edit when the PDF is the only record of its photos', async () => {
  await deletePhotos(
    context,
    photos.map(photo => photo.id),
  );
  await openReports();

  await tapControls('Options for Site A');

  expect(getControl('Edit')).toBeDisabled();
});

describe('Edit', () => {
  beforeEach(async () => {
    await openReports();
    await tapControls('Options for Site A', 'Edit');
  });

  it('opens the builder with the report’s title and photos', () => {
    expect(getInput('Title')).toHaveDisplayValue('Site A');
    expect(getReportRowLabels()).toEqual(['Photo 1: Roof', 'Photo 2: Wall']);
  });

  it('replaces the report on Generate', async () => {
    await typeText('Title', 'Site B');

    await tapControls('Remove photo 1', 'Generate');

    expect(context.stores.reports.getAll()).toMatchObject([
      {
        id: 'report-1',
        title: 'Site B',
        photoIds: [photos[1].id],
        pageCount: 1,
      },
    ]);
  });

  it('keeps the report as it was on Discard', async () => {
    await typeText('Title', 'Site B');

    await tapControls('Back', 'Discard');

    expect(getListedTitles()).toEqual(['Site A']);
  });
});

describe('Delete', () => {
  beforeEach(async () => {
    await openReports();
    await tapControls('Options for Site A', 'Delete');
  });

  it('removes the report', async () => {
    await tapControls('Delete');

    expect(queryHeading('No reports yet')).toBeOnTheScreen();
  });

  it('keeps the report’s photos', async () => {
    await tapControls('Delete');

    expect(context.stores.photos.getAll()).toHaveLength(2);
  });

  it('keeps the report on Cancel', async () => {
    await tapControls('Cancel');

    expect(getListedTitles()).toEqual(['Site A']);
  });
});
