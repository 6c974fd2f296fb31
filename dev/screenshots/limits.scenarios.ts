import { MAX_TEXT_LENGTHS } from 'src/utils/schema/limits';
import { updateAllPhotos, updateAllReports } from './arrangeState';
import { addScenario, type ScenarioTools } from './scenario';

const LONG_PROFILE = {
  inspectorName: ''.padEnd(
    MAX_TEXT_LENGTHS.inspectorName,
    'Senior structural inspector ',
  ),
  companyName: ''.padEnd(
    MAX_TEXT_LENGTHS.companyName,
    'Kestrel Works International ',
  ),
};
const LONG_REPORT = {
  title: ''.padEnd(
    MAX_TEXT_LENGTHS.title,
    'Quarterly rooftop installation check ',
  ),
  site: 'W'.repeat(MAX_TEXT_LENGTHS.site),
};

// A browser has no system text size. Icons, stamps and pictures do not scale on a phone either.
const LARGE_TEXT_CSS = `
  :is(div, h1)[dir='auto']:not([aria-hidden], [role='img'] *, [data-testid='stamp-band'] *) { zoom: 1.3; }
  input, textarea { font-size: 19.5px !important; }`;

async function captureMainScreens({
  page,
  findText,
  takePhoto,
  tapControl,
  captureState,
}: ScenarioTools): Promise<void> {
  await captureState('camera', 'Example Street');
  await takePhoto();
  await captureState('new-photo');
  await tapControl('Next photo');
  await tapControl('Settings');
  await captureState('settings', 'Inspector name');
  await tapControl('Company logo');
  await captureState('logo', 'Replace');
  await tapControl('Back');
  await tapControl('Back');
  await tapControl('Reports');
  await captureState('reports');
  await tapControl(/5 photos/);
  await page.getByTestId('pdf-page-1').waitFor();
  await captureState('report');
  await tapControl('Back');
  await tapControl('Back');
  await tapControl('Gallery');
  await page.getByTestId('photo-cell').nth(1).click();
  await findText('Altitude').scrollIntoViewIfNeeded();
  await captureState('metadata');
  await tapControl('Back');
  await tapControl('Select');
  await tapControl('Select day: Today');
  await captureState('gallery');
  await tapControl('Delete selected photos');
  await captureState('delete-confirmation', 'Used in');
  await tapControl('Cancel');
  await tapControl('Create report');
  await page.getByTestId('drag-handle').first().scrollIntoViewIfNeeded();
  await captureState('builder');
}

addScenario('small-first-run', { phone: 'small' }, ({ captureState }) =>
  captureState('permissions', 'Every photo shows'),
);

addScenario(
  'small',
  { phone: 'small', hasSampleData: true },
  captureMainScreens,
);

addScenario(
  'small-long-text',
  {
    phone: 'small',
    hasSampleData: true,
    settings: { ...LONG_PROFILE, clock: '12h', coordFormat: 'dms' },
    panel: { fix: 'weak' },
  },
  async tools => {
    await updateAllReports(tools.page, { ...LONG_REPORT, state: 'draft' });
    await updateAllPhotos(tools.page, {
      ...LONG_PROFILE,
      note: 'W'.repeat(MAX_TEXT_LENGTHS.note),
      address: ''.padEnd(300, 'Example Industrial Estate, '),
    });
    await captureMainScreens(tools);
  },
);

addScenario(
  'small-large-text',
  { phone: 'small', hasSampleData: true },
  async tools => {
    await tools.page.addStyleTag({ content: LARGE_TEXT_CSS });
    await captureMainScreens(tools);
  },
);
