import { SAMPLE_LOGO_PATH } from '../../dev/samples/scenes';
import { expect, test } from './support';

test.describe('the app page', () => {
  test('starts with both permissions undetermined', async ({ app, page }) => {
    await app.open();

    const statuses = await page.evaluate(() =>
      window.preview.fakes.permissions.checkStatuses(),
    );

    expect(statuses).toEqual({
      camera: 'undetermined',
      location: 'undetermined',
    });
  });

  test('keeps a record after a reload', async ({ app, page }) => {
    await app.open();
    await page.evaluate(() =>
      window.preview.context.stores.settings.update({
        companyName: 'Northspan',
      }),
    );

    await app.restart();

    const settings = await page.evaluate(() =>
      window.preview.context.stores.settings.get(),
    );
    expect(settings.companyName).toBe('Northspan');
  });

  test('keeps a file after a reload', async ({ app, page }) => {
    await app.open();
    await page.evaluate(async () => {
      const { fileSystem } = window.preview.fakes;
      await fileSystem.makeDirectory('/documents');
      await fileSystem.writeBase64('/documents/file', 'AQID');
    });

    await app.restart();

    const base64 = await page.evaluate(() =>
      window.preview.fakes.fileSystem.readBase64('/documents/file'),
    );
    expect(base64).toBe('AQID');
  });

  test("keeps a permission prompt's result after a reload", async ({
    app,
    page,
  }) => {
    await app.open({ panel: { locationPromptResult: 'approximate' } });
    await page.evaluate(() =>
      window.preview.fakes.permissions.requestPermission('location'),
    );

    await app.restart();

    const statuses = await page.evaluate(() =>
      window.preview.fakes.permissions.checkStatuses(),
    );
    expect(statuses.location).toBe('approximate');
  });

  test('has no geocoder when it is not set up', async ({ app, page }) => {
    await app.open();

    await app.setPanel({ geocoder: 'notSetUp' });

    expect(
      await page.evaluate(() => window.preview.context.services.geocoder),
    ).toBeNull();
  });

  test('rotates the camera for a landscape image', async ({ app, page }) => {
    await app.open();

    await app.setPanel({ cameraImage: 'construction' });

    await expect
      .poll(() =>
        page.evaluate(
          () => window.preview.fakes.camera.device.getState().rotationDegrees,
        ),
      )
      .toBe(90);
  });

  test('opens with 12 sample photos and 3 ready reports', async ({
    app,
    page,
  }) => {
    await app.open({ hasSampleData: true });

    const summary = await page.evaluate(() => {
      const { photos, reports } = window.preview.context.stores;
      return {
        photoCount: photos.getAll().length,
        reportStates: reports.getAll().map(report => report.state),
      };
    });

    expect(summary).toEqual({
      photoCount: 12,
      reportStates: ['ready', 'ready', 'ready'],
    });
  });

  test('downloads a saved PDF under its name', async ({ app, page }) => {
    await app.open();
    const download = page.waitForEvent('download');

    await page.evaluate(async () => {
      const { fileSystem, share } = window.preview.fakes;
      await fileSystem.makeDirectory('/cache');
      await fileSystem.writeBase64('/cache/Site A.pdf', 'AQID');
      await share.savePdf('/cache/Site A.pdf');
    });

    expect((await download).suggestedFilename()).toBe('Site A.pdf');
  });
});

test.describe('the print route', () => {
  test('prints HTML from the app page', async ({ app, page }) => {
    await app.open();

    const pdf = await page.evaluate(() =>
      window.preview.fakes.pdfWriter.printHtml('<p>Site A</p>', 'a4'),
    );

    expect(pdf.pageCount).toBe(1);
  });

  test('refuses a post from another origin', async ({ request }) => {
    const response = await request.post('/print/a4', {
      headers: { Origin: 'https://other.invalid' },
      data: '<p>Site A</p>',
    });

    expect(response.status()).toBe(403);
  });
});

test.describe('the panel', () => {
  test.use({ viewport: { width: 1000, height: 900 } });

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await page.getByLabel('Network').waitFor();
  });

  test('loads without a console error', async ({ page }) => {
    const messages = await page.consoleMessages();

    expect(
      messages
        .filter(message => message.type() === 'error')
        .map(message => message.text()),
    ).toEqual([]);
  });

  test('gives the app a 390 × 844 window', async ({ page }) => {
    const size = await page.evaluate(() => [
      window.frames[0].innerWidth,
      window.frames[0].innerHeight,
    ]);

    expect(size).toEqual([390, 844]);
  });

  test('collapses in a narrow window', async ({ page }) => {
    await page.setViewportSize({ width: 500, height: 900 });

    await expect(page.getByLabel('Network')).toBeHidden();
  });

  test('makes the camera deliver a chosen PNG as a JPEG', async ({ page }) => {
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a file' }).click();
    await (await fileChooser).setFiles(SAMPLE_LOGO_PATH);
    await expect(page.getByLabel('Camera image')).toHaveValue('file');

    const signature = await page.evaluate(async () => {
      const { camera, fileSystem } = window.frames[0].preview.fakes;
      return fileSystem.readBase64(await camera.takePhoto('off'), 2);
    });

    expect(Buffer.from(signature, 'base64').toString('hex')).toBe('ffd8');
  });

  test('restores its own settings on Reset', async ({ page }) => {
    await page.getByLabel('Network').selectOption('offline');

    await page.getByRole('button', { name: 'Reset' }).click();

    await expect(page.getByLabel('Network')).toHaveValue('online');
  });

  test("removes the app's data on Reset", async ({ page }) => {
    await page.evaluate(() =>
      window.frames[0].preview.context.stores.settings.update({
        companyName: 'Northspan',
      }),
    );
    const navigation = page.waitForEvent('framenavigated');

    await page.getByRole('button', { name: 'Reset' }).click();
    await navigation;
    await page.getByLabel('Network').waitFor();

    const settings = await page.evaluate(() =>
      window.frames[0].preview.context.stores.settings.get(),
    );
    expect(settings.companyName).toBe('');
  });
});
