import type { MipmapMode } from '@shopify/react-native-skia';
import {
  FILTER_MODE_LINEAR,
  IMAGE_FORMAT_JPEG,
  IMAGE_FORMAT_PNG,
} from 'src/imaging/skiaEnums';
import {
  encodeSurface,
  runOnSurface,
  runWithImage,
} from 'src/imaging/skiaImages';
import type { Graphics, ImageResizer } from 'src/types';
import { decodeBase64 } from './base64';
import type { FakeDisk } from './disk';
import { writeTemporaryFile } from './fileSystem';

const MIPMAP_MODE_NEAREST: MipmapMode.Nearest = 1;
const IMAGE_FORMATS = { jpeg: IMAGE_FORMAT_JPEG, png: IMAGE_FORMAT_PNG };

export function createFakeImageResizer(
  disk: FakeDisk,
  graphics: Graphics,
): ImageResizer {
  return {
    resizeImage: (path, { maxSize, format, quality }) =>
      runWithImage(graphics, path, image => {
        const scale = Math.min(
          1,
          maxSize.width / image.width(),
          maxSize.height / image.height(),
        );
        const size = {
          width: Math.round(image.width() * scale),
          height: Math.round(image.height() * scale),
        };
        if (size.width < 1 || size.height < 1) {
          throw new Error(
            `A side of the result is empty: width=${size.width}, height=${size.height}`,
          );
        }
        const base64 = runOnSurface(graphics.skia, size, surface => {
          const canvas = surface.getCanvas();
          canvas.scale(
            size.width / image.width(),
            size.height / image.height(),
          );
          // As on Android: subsampling by a power of two, then one bilinear pass.
          canvas.drawImageOptions(
            image,
            0,
            0,
            FILTER_MODE_LINEAR,
            MIPMAP_MODE_NEAREST,
          );
          return encodeSurface(surface, size, IMAGE_FORMATS[format], quality);
        });
        const bytes = decodeBase64(base64);
        return {
          ...size,
          path: writeTemporaryFile(disk, bytes),
          sizeBytes: bytes.length,
        };
      }),
  };
}
