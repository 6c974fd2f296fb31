import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { SAMPLE_LOGO_PATH, SAMPLE_PROFILE } from '../samples/scenes';
import { suspendImageReads } from './arrangeState';
import { addScenario } from './scenario';

function createWhitePng(sidePx: number): Promise<Buffer> {
  return sharp({
    create: {
      width: sidePx,
      height: sidePx,
      channels: 3,
      background: '#FFFFFF',
    },
  })
    .png()
    .toBuffer();
}

async function createRefusedFiles(): Promise<
  [stateName: string, buffer: Buffer, expectedText: string][]
> {
  const logo = await readFile(SAMPLE_LOGO_PATH);
  return [
    [
      'other-format',
      await sharp(logo).resize(64).gif().toBuffer(),
      'isn’t a PNG or JPEG',
    ],
    ['empty', Buffer.alloc(0), 'is empty'],
    ['truncated', logo.subarray(0, logo.length / 2), 'is incomplete'],
    ['unreadable', Buffer.from(logo).fill(0, 12, 16), 'couldn’t be read'],
    ['too-large', Buffer.concat([logo], 6_000_000), 'too large'],
    ['too-many-pixels', await createWhitePng(6500), 'too many pixels'],
    ['blank', await createWhitePng(200), 'is blank'],
  ];
}

addScenario(
  'settings-empty',
  { settings: { onboarded: true } },
  async ({ tapControl, typeText, captureState }) => {
    await tapControl('Settings');
    await captureState('empty-profile', 'Inspector name');
    await typeText('Inspector name', 'Senior inspector '.repeat(4));
    await typeText('Company', 'Kestrel Works '.repeat(6));
    await captureState('validation-errors', 'Use 80 characters');
    await tapControl('Back');
    await captureState('unsaved-changes', 'Discard changes?');
  },
);

addScenario(
  'settings',
  { hasSampleData: true },
  async ({ findControl, findText, tapControl, captureState }) => {
    await tapControl('Settings');
    await captureState('profile', 'Inspector name');
    await tapControl('Note');
    await tapControl('Altitude');
    await findControl('Date and time').evaluate(row => row.scrollIntoView());
    await captureState('switches');
    await findText('Waystamp').scrollIntoViewIfNeeded();
    await captureState('formats-and-data');
  },
);

addScenario(
  'logo',
  { settings: { onboarded: true, ...SAMPLE_PROFILE } },
  async ({ page, tapControl, chooseLogo, captureState }) => {
    await tapControl('Settings');
    await tapControl('Company logo');
    await captureState('no-logo', 'Add your company logo');
    await chooseLogo('dev/samples/logos/white.png');
    await captureState('white', 'Replace');
    await chooseLogo('dev/samples/logos/small.png');
    await captureState('low-resolution', 'may look blurry');
    await chooseLogo(SAMPLE_LOGO_PATH);
    await page.getByText('may look blurry').waitFor({ state: 'hidden' });
    await captureState('trimmed', 'Empty margins trimmed');
    await tapControl('Use this logo');
    await tapControl('Company logo');
    await tapControl('Remove logo');
    await captureState('remove-confirmation', 'Remove the logo?');
    await tapControl('Cancel');
    await suspendImageReads(page);
    await chooseLogo(SAMPLE_LOGO_PATH);
    await captureState('processing', 'Preparing your logo');
  },
);

addScenario(
  'logo-refusal',
  { hasSampleData: true },
  async ({ app, tapControl, chooseLogo, captureState }) => {
    await tapControl('Settings');
    await tapControl('Company logo');
    for (const [
      stateName,
      buffer,
      expectedText,
    ] of await createRefusedFiles()) {
      await chooseLogo({ name: 'logo.png', mimeType: 'image/png', buffer });
      await captureState(stateName, expectedText);
    }
    await app.setPanel({ freeStorage: 'none' });
    await chooseLogo(SAMPLE_LOGO_PATH);
    await captureState('no-storage', 'Not enough storage');
  },
);
