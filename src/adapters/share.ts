import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import NativeShare from 'react-native-share';
import type { SavePdfResult, Share, SharedMimeType } from 'src/types';
import { encodeFileUri } from './fileUri';
import { hasErrorCode } from './nativeError';

const PDF_MIME_TYPE = 'application/pdf';
// Earlier Android versions need the storage permission to write to Downloads.
const MIN_MEDIA_STORE_API_LEVEL = 29;

async function shareFiles(
  paths: string[],
  mimeType: SharedMimeType,
): Promise<void> {
  // iOS never settles a call without items.
  if (paths.length === 0) {
    throw new Error('paths must not be empty');
  }
  const urls = paths.map(encodeFileUri);
  await NativeShare.open({
    // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    ...(urls.length === 1 ? { url: urls[0] } : { urls }),
    type: mimeType,
    failOnCancel: false,
  });
}

async function saveToFiles(path: string): Promise<SavePdfResult> {
  try {
    await NativeShare.open({
      url: encodeFileUri(path),
      type: PDF_MIME_TYPE,
      saveToFiles: true,
    });
    return 'savedToFiles';
  } catch (error) {
    // The export picker ignores failOnCancel.
    if (hasErrorCode(error, 'CANCELLED')) {
      return 'unconfirmed';
    }
    throw error;
  }
}

async function saveToDownloads(path: string): Promise<SavePdfResult> {
  const name = path.slice(path.lastIndexOf('/') + 1);
  await BlobUtil.MediaCollection.copyToMediaStore(
    { name, parentFolder: '', mimeType: PDF_MIME_TYPE },
    'Download',
    path,
  );
  return 'savedToDownloads';
}

async function savePdf(path: string): Promise<SavePdfResult> {
  if (Platform.OS !== 'android') {
    return saveToFiles(path);
  }
  if (Platform.Version >= MIN_MEDIA_STORE_API_LEVEL) {
    return saveToDownloads(path);
  }
  await shareFiles([path], PDF_MIME_TYPE);
  return 'unconfirmed';
}

export function createShare(): Share {
  return { shareFiles, savePdf };
}
