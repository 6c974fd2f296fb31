import { createDetailedJpeg } from '../../support/images';
import { seedPhoto, seedPhotos } from '../../support/photoRecords';
import { generateTestReport } from '../../support/reports';
import { createTestContext } from '../../support/testContext';

/** Generates a report of 2 pages with a PDF writer whose result has `changes`. */
async function generateWithResult(changes) {
  const context = await createTestContext();
  const { pdfWriter } = context.services;
  const { printHtml } = pdfWriter;
  pdfWriter.printHtml = async (html, paperSize) => ({
    ...(await printHtml(html, paperSize)),
    ...changes,
  });
  return generateTestReport(context, await seedPhotos(context, 2));
}

it('rejects a result whose file is missing', async () => {
  await expect(generateWithResult({ path: '/tmp/absent.pdf' })).rejects.toThrow(
    '/tmp/absent.pdf',
  );
});

it.each([1, 4])(
  'rejects a page count of %d for 2 planned pages',
  async pageCount => {
    await expect(generateWithResult({ pageCount })).rejects.toThrow(
      `pageCount=${pageCount}, expectedPageCount=2`,
    );
  },
);

it('accepts the one surplus page that iOS can add', async () => {
  expect(await generateWithResult({ pageCount: 3 })).toMatchObject({
    state: 'ready',
    pageCount: 3,
  });
});

it('rejects a PDF that was printed without its images', async () => {
  const context = await createTestContext();
  const { pdfWriter } = context.services;
  const { printPdf } = pdfWriter;
  pdfWriter.printPdf = (html, paperSize) =>
    printPdf(html.replace(/<img [^>]+>/g, ''), paperSize);
  const photo = await seedPhoto(
    context,
    { width: 1200, height: 1600 },
    await createDetailedJpeg(1200, 1600),
  );

  await expect(generateTestReport(context, [photo])).rejects.toThrow(
    'The PDF lacks its images',
  );
});
