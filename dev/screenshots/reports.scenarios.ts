import type { Route } from '@playwright/test';
import { addPhotoCopies } from '../../test/e2e/support/addPhotoCopies';
import {
  suspendImageReads,
  updateAllPhotos,
  updateAllReports,
} from './arrangeState';
import { addScenario } from './scenario';

addScenario(
  'empty',
  { settings: { onboarded: true } },
  async ({ tapControl, captureState }) => {
    await captureState('camera', 'Fixed');
    await tapControl('Gallery');
    await captureState('gallery', 'No photos yet');
    await tapControl('Open camera');
    await tapControl('Reports');
    await captureState('reports', 'No reports yet');
  },
);

addScenario(
  'gallery',
  { hasSampleData: true },
  async ({ page, tapControl, typeText, captureState }) => {
    await tapControl('Gallery');
    await captureState('grid', 'Today');
    await typeText('Search notes and addresses', 'asbestos');
    await captureState('no-results', 'No matching photos');
    await tapControl('Clear search');
    await tapControl('Select');
    await tapControl('Select day: Today');
    await captureState('selection', '5 selected');
    await addPhotoCopies(page, 99);
    await tapControl('Select day: Today');
    await captureState('too-many-selected', 'Deselect 4');
    await tapControl('Delete selected photos');
    await captureState('delete-confirmation', 'Delete 104 photos?');
    await page.evaluate(() => {
      window.preview.fakes.fileSystem.removePath = () => new Promise(() => {});
    });
    await tapControl('Delete');
    await captureState('deleting', 'Deleting photos');
  },
);

addScenario(
  'gallery-restamp',
  { hasSampleData: true },
  async ({ page, findText, tapControl, captureState }) => {
    await updateAllPhotos(page, { note: 'Checked again.' });
    await tapControl('Gallery');
    await captureState('offer', 'new details');
    await tapControl('Re-stamp all');
    await findText(/Updating stamp [3-9] of/).waitFor();
    await suspendImageReads(page);
    await captureState('progress');
  },
);

addScenario(
  'builder',
  { hasSampleData: true },
  async ({ app, page, findText, tapControl, typeText, captureState }) => {
    await tapControl('Reports');
    await tapControl('New report');
    await tapControl(/^Photo at/);
    await captureState('picker');
    await tapControl('Add 1 photo');
    await tapControl('Generate');
    await captureState('missing-title', 'Give the report a title');
    await typeText('Title', 'Rooftop installation check');
    await typeText('Site or project (optional)', 'Library, Block C');
    await tapControl('Remove photo 1');
    await captureState('no-photos', 'No photos in this report');
    await tapControl('Add photos');
    await tapControl('Select day: Today');
    await tapControl('Add 5 photos');
    await tapControl('2 per page');
    await captureState('filled');
    await page.getByTestId('drag-handle').first().hover();
    await page.mouse.down();
    await page.waitForTimeout(200);
    await page.mouse.move(345, 620, { steps: 12 });
    await captureState('dragging');
    await page.mouse.up();
    await tapControl(/^Photo 3:/);
    await captureState('move-actions', 'Move to top');
    await tapControl('Move up');
    await page.evaluate(() => {
      window.preview.fakes.pdfWriter.printPdf = () =>
        Promise.reject(new Error('Simulated print failure'));
    });
    await tapControl('Generate');
    await captureState('failure', 'couldn’t be generated');
    await tapControl('Retry');
    await findText(/Preparing photo/).waitFor();
    await suspendImageReads(page);
    await captureState('generating');
    await app.restart();
    await tapControl('Reports');
    await captureState('list-after-interruption', 'Generating failed');
    await tapControl(/Generating failed/);
    await captureState('preview-without-pdf', 'No PDF yet');
  },
);

addScenario(
  'report',
  { hasSampleData: true },
  async ({ page, tapControl, captureState }) => {
    await tapControl('Reports');
    await captureState('list', 'Rooftop installation check');
    const heldRoutes: Route[] = [];
    await page.route('**/pdf.worker*', route => heldRoutes.push(route));
    await tapControl(/^Rooftop installation check/);
    await captureState('loading', 'Opening PDF');
    await page.route('**/pdf.worker*', route => route.continue());
    await Promise.all(heldRoutes.map(route => route.continue()));
    await page.getByTestId('pdf-page-1').waitFor();
    await captureState('preview');
    await tapControl('Save');
    await captureState('saved', 'Saved to');
    await page.getByText('Saved to').waitFor({ state: 'hidden' });
    await updateAllReports(page, { state: 'draft' });
    await captureState('needs-regenerating', 'earlier content');
    await tapControl('Share');
    await captureState('outdated-share', 'out of date');
    await tapControl('Share old PDF');
    await updateAllReports(page, {
      state: 'ready',
      pdfUri: 'reports/missing.pdf',
      sizeBytes: 21_400_000,
    });
    await captureState('viewer-failure-too-large', 'Can’t show this PDF');
  },
);

addScenario(
  'reports',
  { hasSampleData: true },
  async ({ page, tapControl, captureState }) => {
    await tapControl('Gallery');
    await tapControl('Select');
    await tapControl('Select day: Yesterday');
    await tapControl(/^Photo at/);
    await tapControl('Delete selected photos');
    await tapControl('Delete');
    await tapControl('Back');
    await tapControl('Reports');
    await tapControl('Options for Weekly site progress');
    await captureState('menu', 'Regenerate');
    await tapControl('Delete');
    await captureState('delete-confirmation', 'Delete this report?');
    await tapControl('Cancel');
    await suspendImageReads(page);
    await tapControl('Options for Weekly site progress');
    await tapControl('Regenerate');
    await captureState('outdated-empty-generating', 'Preparing photo');
    await tapControl(/No photos left/);
    await page.getByTestId('pdf-page-1').waitFor();
    await captureState('no-photos-left');
  },
);

addScenario(
  'warnings',
  { hasSampleData: true, panel: { network: 'offline', fix: 'mocked' } },
  async ({ page, tapControl, typeText, captureState }) => {
    await captureState('mocked-fix', 'Simulated');
    await updateAllPhotos(page, {
      lat: 51.5,
      address: null,
      addressState: 'pending',
    });
    await tapControl('Gallery');
    await tapControl('Select');
    await tapControl('Select day: Today');
    await typeText('Search notes and addresses', 'mast');
    await tapControl('Delete selected photos');
    await captureState('delete-hidden-photos', 'hidden by your search');
    await tapControl('Cancel');
    await tapControl('Create report');
    await captureState('pending-addresses', 'will show “Address pending”');
  },
);
