import { createSystemClock } from 'src/adapters/clock';
import { createPdfWriter } from 'src/adapters/pdfWriter';
import type { FileSystem } from 'src/types';
import { createDeferred } from '../support/deferred';
import { createNativeError, flushPromises, setPlatform } from './support';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-uuid', () => ({ v4: () => 'id-1' }));

const { generatePDF } = jest.requireMock('react-native-html-to-pdf');
const NATIVE_RESULT = {
  filePath: '/tmp/1.pdf',
  numberOfPages: '3',
  base64: '',
};
const removePath = jest.fn();
const logError = jest.fn();
const fileSystem: Partial<FileSystem> = { removePath };
const pdfWriter = createPdfWriter(
  fileSystem as FileSystem,
  createSystemClock(),
  { logError },
);

async function finishPrintAfterTimeout() {
  const nativeCall = createDeferred();
  generatePDF.mockReturnValue(nativeCall.promise);
  pdfWriter.printHtml('<p>', 'a4').catch(() => {});
  jest.advanceTimersByTime(90_000);
  nativeCall.resolve(NATIVE_RESULT);
  await flushPromises();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  generatePDF.mockResolvedValue(NATIVE_RESULT);
  removePath.mockResolvedValue(undefined);
});

it.each([
  ['android', 'a4', 595, 842],
  ['android', 'letter', 612, 792],
  ['ios', 'a4', 595.2, 841.8],
  ['ios', 'letter', 612, 792],
] as const)(
  'on %s prints %s as white, unpadded %d x %d pt',
  async (os, paperSize, width, height) => {
    setPlatform(os);

    await pdfWriter.printHtml('<p>', paperSize);

    expect(generatePDF).toHaveBeenCalledWith({
      html: '<p>',
      fileName: 'printed-report-id-1',
      width,
      height,
      padding: 0,
      bgColor: '#FFFFFF',
    });
  },
);

it('returns the path and a numeric page count', async () => {
  expect(await pdfWriter.printHtml('<p>', 'a4')).toEqual({
    path: '/tmp/1.pdf',
    pageCount: 3,
  });
});

it('rejects with the native error', async () => {
  const error = createNativeError('PDF_WRITE_FAILED', 'Write failed');
  generatePDF.mockRejectedValue(error);

  await expect(pdfWriter.printHtml('<p>', 'a4')).rejects.toBe(error);
});

it('rejects when the library does not settle in 90 s', async () => {
  generatePDF.mockReturnValue(createDeferred().promise);
  const result = pdfWriter.printHtml('<p>', 'a4');

  jest.advanceTimersByTime(90_000);

  await expect(result).rejects.toThrow('generatePDF timed out after 90000 ms');
});

it('removes a file that is written after the timeout', async () => {
  await finishPrintAfterTimeout();

  expect(removePath).toHaveBeenCalledWith('/tmp/1.pdf');
});

it('logs a failure to remove a late file', async () => {
  removePath.mockRejectedValue(new Error('EIO'));

  await finishPrintAfterTimeout();

  expect(logError).toHaveBeenCalledWith(
    'Failed to remove /tmp/1.pdf',
    new Error('EIO'),
  );
});
