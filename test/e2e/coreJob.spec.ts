import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { SAMPLE_LOGO_PATH } from '../../dev/samples/scenes';
import { readPdf } from '../support/pdf';
import { expect, test } from './support';
import { shareFile } from './support/downloads';
import { createUser } from './support/user';

async function takePhotoWithNote(page: Page, note: string): Promise<void> {
  const { takePhoto, tapControl, typeText } = createUser(page);
  await takePhoto();
  await typeText('Note', note);
  await tapControl('Next photo');
}

test('turns a first photo into a shared report with the profile and logo', async ({
  app,
  page,
}) => {
  const { chooseLogo, findText, takePhoto, tapControl, typeText } =
    createUser(page);
  await app.open();

  await tapControl('Allow camera');
  await tapControl('Allow location');
  await tapControl('Add name and logo');
  await typeText('Inspector name', 'Inspector 7');
  await typeText('Company', 'Northspan');
  await tapControl('Company logo');
  await chooseLogo(SAMPLE_LOGO_PATH);
  await tapControl('Use this logo');
  await tapControl('Save');
  await findText('12 Example Street').waitFor();
  await takePhoto();
  await typeText('Note', 'Crack above the door');
  await tapControl('Re-stamp');
  await findText('Stamp updated.').waitFor();
  await tapControl('Next photo');
  await tapControl('Gallery');
  await tapControl('Select');
  await tapControl(/^Photo at/);
  await tapControl('Create report');
  await typeText('Title', 'Site A');
  await tapControl('Generate');
  const [pdfPage] = await readPdf((await shareFile(page)).bytes);

  for (const expectedText of [
    'Northspan',
    'Site A',
    'Inspector 7',
    '40.712800, -74.006000',
    '12 Example Street',
    'Crack above the door',
    'Page 1 of 1',
  ]) {
    expect(pdfPage.text).toContain(expectedText);
  }
  expect(pdfPage.images, 'the logo and the photo').toHaveLength(2);
});

test('prints 2 selected photos of 3 on 2 pages, with their notes and coordinates', async ({
  app,
  page,
}) => {
  const { findText, tapControl, typeText } = createUser(page);
  await app.open({ settings: { onboarded: true } });
  await findText('Fixed').waitFor();
  for (const note of ['Loose tile', 'Blocked drain', 'Rusty beam']) {
    await takePhotoWithNote(page, note);
  }

  await tapControl('Gallery');
  await tapControl('Select');
  await tapControl(/Rusty beam/);
  await tapControl(/Loose tile/);
  await tapControl('Create report');
  await typeText('Title', 'Site A');
  await tapControl('1 per page');
  await tapControl('Generate');
  const pdfPages = await readPdf((await shareFile(page)).bytes);

  expect(pdfPages.map(pdfPage => pdfPage.text)).toEqual([
    expect.stringMatching(
      /Site A.*40\.712800, -74\.006000.*Loose tile.*Page 1 of 2/,
    ),
    expect.stringMatching(
      /Site A.*40\.712800, -74\.006000.*Rusty beam.*Page 2 of 2/,
    ),
  ]);
});

test('attaches the PDF to the share sheet under its title and date', async ({
  app,
  page,
}) => {
  const { tapControl } = createUser(page);
  await app.open({ hasSampleData: true });
  await tapControl('Reports');
  await tapControl(/^Weekly site progress/);

  const { name, bytes } = await shareFile(page);

  expect(name).toMatch(/^Weekly site progress \d{4}-\d\d-\d\d\.pdf$/);
  expect(await readPdf(bytes)).toHaveLength(3);
});

test('shares a photo in two taps from the open camera', async ({
  app,
  page,
}) => {
  await app.open({ settings: { onboarded: true } });

  await createUser(page).tapControl('Take photo');
  const { name, bytes } = await shareFile(page);

  expect(name).toMatch(/^\d{4}-\d\d-\d\d_\d\d-\d\d-\d\d\.jpg$/);
  expect((await sharp(bytes).metadata()).format).toBe('jpeg');
});

test('is ready for the next photo one tap after sharing', async ({
  app,
  page,
}) => {
  const { findControl, takePhoto, tapControl } = createUser(page);
  await app.open({ settings: { onboarded: true } });
  await takePhoto();
  await shareFile(page);

  await tapControl('Next photo');

  await expect(findControl('Take photo')).toBeEnabled();
});

test("shares today's photos as a report in five taps plus the title", async ({
  app,
  page,
}) => {
  const { tapControl, typeText } = createUser(page);
  await app.open({ hasSampleData: true });
  await tapControl('Gallery');

  await tapControl('Select');
  await tapControl('Select day: Today');
  await tapControl('Create report');
  await typeText('Title', 'Site A');
  await tapControl('Generate');
  const { bytes } = await shareFile(page);

  expect(await readPdf(bytes)).toHaveLength(5);
});
