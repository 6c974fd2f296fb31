import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';

export const PRINTED_PDF_PREFIX = 'printed-report-';

const FILE_NAME_PREFIXES = [
  PRINTED_PDF_PREFIX,
  // The camera and the picker on Android.
  'VisionCamera_',
  'rn_image_picker_lib_temp_',
];
// The resizer on both platforms, and the camera and the picker on iOS.
const UUID_IMAGE_NAME_PATTERN =
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\.(jpe?g|png|gif)$/i;

function isTemporaryFileName(fileName: string): boolean {
  return (
    FILE_NAME_PREFIXES.some(prefix => fileName.startsWith(prefix)) ||
    UUID_IMAGE_NAME_PATTERN.test(fileName)
  );
}

/**
 * Returns the paths of the files written by the camera, the picker, the resizer and the PDF writer.
 * They share their directories with the WebView, HTTP and image caches, so they are matched by name.
 */
export async function listTemporaryFiles(): Promise<string[]> {
  // These are one directory on Android.
  const directories = new Set([CachesDirectoryPath, TemporaryDirectoryPath]);
  const listings = await Promise.all(
    [...directories].map(directory => readDir(directory)),
  );
  return listings
    .flat()
    .filter(entry => entry.isFile() && isTemporaryFileName(entry.name))
    .map(entry => entry.path);
}
