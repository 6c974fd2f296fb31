import BlobUtil from 'react-native-blob-util';
import NativeShare from 'react-native-share';
import { createShare } from 'src/adapters/share';
import { createNativeError, setPlatform } from './support';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  MediaCollection: { copyToMediaStore: jest.fn() },
}));

const openShareSheet = jest.mocked(NativeShare.open);
const copyToMediaStore = jest.mocked(BlobUtil.MediaCollection.copyToMediaStore);
const PDF_PATH = '/cache/Café A.pdf';
const share = createShare();

beforeEach(() => jest.clearAllMocks());

describe('shareFiles', () => {
  it('passes one file as an encoded url', async () => {
    await share.shareFiles([PDF_PATH], 'application/pdf');

    expect(openShareSheet).toHaveBeenCalledWith({
      url: 'file:///cache/Caf%C3%A9%20A.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it('passes several files as urls', async () => {
    await share.shareFiles(['/cache/1.jpg', '/cache/2.jpg'], 'image/jpeg');

    expect(openShareSheet).toHaveBeenCalledWith({
      urls: ['file:///cache/1.jpg', 'file:///cache/2.jpg'],
      type: 'image/jpeg',
      failOnCancel: false,
    });
  });

  it('rejects an empty list', async () => {
    await expect(share.shareFiles([], 'image/jpeg')).rejects.toThrow(
      'paths must not be empty',
    );
  });

  it('rejects when the share sheet fails', async () => {
    openShareSheet.mockRejectedValueOnce(new Error('activityError'));

    await expect(
      share.shareFiles([PDF_PATH], 'application/pdf'),
    ).rejects.toThrow('activityError');
  });
});

describe('savePdf', () => {
  it.each([
    ['ios', 18, 'savedToFiles'],
    ['android', 29, 'savedToDownloads'],
    ['android', 28, 'unconfirmed'],
  ])('on %s %i resolves with %s', async (os, version, expected) => {
    setPlatform(os, version);

    expect(await share.savePdf(PDF_PATH)).toBe(expected);
  });

  it('opens the export picker on iOS', async () => {
    setPlatform('ios');

    await share.savePdf(PDF_PATH);

    expect(openShareSheet).toHaveBeenCalledWith({
      url: 'file:///cache/Caf%C3%A9%20A.pdf',
      type: 'application/pdf',
      saveToFiles: true,
    });
  });

  it('resolves with unconfirmed when the export picker is cancelled', async () => {
    setPlatform('ios');
    openShareSheet.mockRejectedValueOnce(
      createNativeError('CANCELLED', 'CANCELLED'),
    );

    expect(await share.savePdf(PDF_PATH)).toBe('unconfirmed');
  });

  it('rejects when the export picker fails', async () => {
    setPlatform('ios');
    openShareSheet.mockRejectedValueOnce(
      createNativeError('error', 'Export failed'),
    );

    await expect(share.savePdf(PDF_PATH)).rejects.toThrow('Export failed');
  });

  it('copies the file to Downloads under its own name from API level 29', async () => {
    setPlatform('android', 29);

    await share.savePdf(PDF_PATH);

    expect(copyToMediaStore).toHaveBeenCalledWith(
      { name: 'Café A.pdf', parentFolder: '', mimeType: 'application/pdf' },
      'Download',
      '/cache/Café A.pdf',
    );
  });

  it('rejects when the copy to Downloads fails', async () => {
    setPlatform('android', 29);
    copyToMediaStore.mockRejectedValueOnce(
      new Error('File could not be created'),
    );

    await expect(share.savePdf(PDF_PATH)).rejects.toThrow(
      'File could not be created',
    );
  });

  it('opens the share sheet below API level 29', async () => {
    setPlatform('android', 28);

    await share.savePdf(PDF_PATH);

    expect(openShareSheet).toHaveBeenCalledTimes(1);
  });
});
