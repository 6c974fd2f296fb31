import { screen } from '@testing-library/react-native';
import { deletePhotos } from 'src/operations/photos/deletePhotos';
import { saveNote } from 'src/operations/photos/saveNote';
import { pauseNextCall } from '../../../support/pausedCalls';
import {
  fireViewEvent,
  getControl,
  queryHeading,
  renderApp,
  tapControls,
} from '../../../support/renderApp';
import { generateTestReport } from '../../../support/reports';
import { addPhotos, createScreenContext } from '../../../support/screenContext';
import { getSharedFiles } from '../../../support/testContext';

let context;
let report;

async function openPreview() {
  await renderApp(context);
  await tapControls('Reports', /^Site A/);
}

function changeReport(changes) {
  context.stores.reports.save(report.id, { ...report, ...changes });
}

beforeEach(async () => {
  context = await createScreenContext();
  report = await generateTestReport(
    context,
    await addPhotos(context, ['Roof', 'Wall']),
  );
});

it('shows the page count, the photo count and the size', async () => {
  changeReport({ sizeBytes: 2_400_000 });

  await openPreview();

  expect(screen.getByText('2 pages · 2 photos · 2.4 MB')).toBeOnTheScreen();
});

it.each([
  [18_000_000, 0],
  [18_000_001, 1],
])(
  'gives a PDF of %i bytes %i size warning(s)',
  async (sizeBytes, expectedCount) => {
    changeReport({ sizeBytes });

    await openPreview();

    expect(screen.queryAllByText(/too large to e-mail/)).toHaveLength(
      expectedCount,
    );
  },
);

it('shows a loading message until the viewer has loaded', async () => {
  await openPreview();
  const loadingMessage = screen.getByText('Opening PDF…');

  await fireViewEvent(screen.getByTestId('pdf-viewer'), 'load');

  expect(loadingMessage).not.toBeOnTheScreen();
});

it('says so when the viewer fails', async () => {
  await openPreview();

  await fireViewEvent(screen.getByTestId('pdf-viewer'), 'error');

  expect(queryHeading('Can’t show this PDF here')).toBeOnTheScreen();
});

it('still shares after the viewer fails', async () => {
  await openPreview();

  await fireViewEvent(screen.getByTestId('pdf-viewer'), 'error');
  await tapControls('Share');

  expect(getSharedFiles(context)[0].name).toBe('Site A 2027-01-08.pdf');
});

it('says where Save put the PDF', async () => {
  await openPreview();

  await tapControls('Save');

  expect(context.services.share.onSave).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Saved to your Downloads folder.')).toBeOnTheScreen();
});

it('generates a report that has no PDF', async () => {
  changeReport({ state: 'failed', pdfUri: null });
  await openPreview();

  await tapControls('Regenerate');

  expect(screen.getByTestId('pdf-viewer')).toBeOnTheScreen();
});

it('closes when the report is deleted', async () => {
  await openPreview();

  await tapControls('Options for Site A', 'Delete', 'Delete');

  expect(queryHeading('No reports yet')).toBeOnTheScreen();
});

it('opens the PDF when no photos are left', async () => {
  await deletePhotos(context, report.photoIds);

  await openPreview();

  expect(screen.getByTestId('pdf-viewer')).toBeOnTheScreen();
});

it('disables Regenerate when no photos are left', async () => {
  await deletePhotos(context, report.photoIds);

  await openPreview();

  expect(getControl('Regenerate')).toBeDisabled();
});

describe('with an outdated PDF', () => {
  beforeEach(async () => {
    saveNote(context, report.photoIds[0], 'Repaired');
    await openPreview();
  });

  describe.each([
    ['Share', 'onShare'],
    ['Save', 'onSave'],
  ])('%s', (buttonName, callbackName) => {
    it('asks first', async () => {
      await tapControls(buttonName);

      expect(queryHeading('This PDF is out of date')).toBeOnTheScreen();
      expect(context.services.share[callbackName]).not.toHaveBeenCalled();
    });

    it('exports the old PDF on request', async () => {
      await tapControls(buttonName, `${buttonName} old PDF`);

      expect(context.services.share[callbackName]).toHaveBeenCalledTimes(1);
    });
  });

  it('shares without a question after Regenerate in the prompt', async () => {
    await tapControls('Share', 'Regenerate', 'Share');

    expect(context.services.share.onShare).toHaveBeenCalledTimes(1);
  });

  it('does not reload the viewer while Regenerate reports progress', async () => {
    const { PdfViewer } = context.services.views;
    pauseNextCall(context.services.pdfWriter, 'printPdf');
    PdfViewer.mockClear();

    await tapControls('Regenerate');

    expect(screen.getByText('Writing the PDF…')).toBeOnTheScreen();
    expect(PdfViewer).not.toHaveBeenCalled();
  });
});
