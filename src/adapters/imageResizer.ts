import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from 'src/types';
import { encodeFileUri } from './fileUri';

const ROTATION_DEGREES = 0;
// Null selects the cache directory.
const OUTPUT_DIRECTORY = null;
const SHOULD_KEEP_METADATA = false;

export function createImageResizer(): ImageResizer {
  return {
    async resizeImage(path, { maxSize, format, quality }) {
      const image = await NativeImageResizer.createResizedImage(
        // Android reads the EXIF orientation from a URI, but not from a bare path.
        encodeFileUri(path),
        maxSize.width,
        maxSize.height,
        format === 'png' ? 'PNG' : 'JPEG',
        quality,
        ROTATION_DEGREES,
        OUTPUT_DIRECTORY,
        SHOULD_KEEP_METADATA,
        { mode: 'contain', onlyScaleDown: true },
      );
      return {
        path: image.path,
        width: image.width,
        height: image.height,
        sizeBytes: image.size,
      };
    },
  };
}
