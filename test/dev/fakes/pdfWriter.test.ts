import { createFakeDisk } from '../../../dev/fakes/disk';
import { createFakePdfWriter } from '../../../dev/fakes/pdfWriter';

let writer;

beforeEach(() => {
  writer = createFakePdfWriter(createFakeDisk(), async () =>
    new TextEncoder().encode('<</Type /Page\n>>'),
  );
});

it('prints HTML of 15,000,000 bytes', async () => {
  const pdf = await writer.printHtml('a'.repeat(15_000_000), 'a4');

  expect(pdf.pageCount).toBe(1);
});

it.each([
  ['a', 15_000_001, 'received 15000001'],
  ['é', 7_500_001, 'received 15000002'],
])(
  'rejects "%s" × %i, which Android would print as a blank page',
  async (character, count, expectedMessage) => {
    await expect(
      writer.printHtml(character.repeat(count), 'a4'),
    ).rejects.toThrow(expectedMessage);
  },
);

it('rejects an overlapping print', async () => {
  writer.printHtml('<p>First</p>', 'a4');

  await expect(writer.printHtml('<p>Second</p>', 'a4')).rejects.toThrow(
    'Calls to PdfWriter must not overlap',
  );
});

it('prints again after a failed print', async () => {
  jest.spyOn(writer, 'printPdf').mockRejectedValueOnce(new Error('EIO'));
  await Promise.allSettled([writer.printHtml('<p>First</p>', 'a4')]);

  expect((await writer.printHtml('<p>Second</p>', 'a4')).pageCount).toBe(1);
});
