import type { SkImage, SkSurface } from '@shopify/react-native-skia';
import type { ExifFields } from 'src/domain/stamp/exifFields';
import { getStampedSize } from 'src/domain/stamp/stampLayout';
import type { Services, Size, StampLine } from 'src/types';
import { buildExifPayload } from '../exif/buildExifPayload';
import {
  extractIccSegments,
  hasEncoderIccProfile,
  insertJpegMetadata,
} from '../jpegSegments';
import {
  FILTER_MODE_LINEAR,
  IMAGE_FORMAT_JPEG,
  MIPMAP_MODE_NONE,
} from '../skiaEnums';
import {
  createRect,
  encodeSurface,
  fillRect,
  getImageSize,
  loadImage,
} from '../skiaImages';
import { drawStampBand } from './drawStampBand';
import { createScaledLogoCache, type ScaledLogo } from './scaledLogoCache';
import { createStampFonts, type StampFonts } from './stampFonts';
import { createSurfaceCache } from './surfaceCache';

export const JPEG_QUALITY = 90;
/** Cameras write the ICC profile after EXIF and XMP segments of at most 64 kB each. */
const ICC_SEARCH_BYTES = 512 * 1024;

export interface StampRequest {
  originalPath: string;
  logoPath: string | null;
  lines: StampLine[];
  exifFields: ExifFields;
}

export interface StampRenderer {
  /** Returns an upright JPEG as base64. Calls must not overlap. */
  renderStampedImage(request: StampRequest): Promise<string>;
}

export function createStampRenderer({
  graphics,
  fonts,
  fileSystem,
}: Services): StampRenderer {
  const { skia } = graphics;
  const logoCache = createScaledLogoCache(graphics);
  const surfaceCache = createSurfaceCache(skia);
  let cachedFonts: StampFonts | null = null;

  function drawImages(
    surface: SkSurface,
    size: Size,
    original: SkImage,
    logo: ScaledLogo | null,
  ): void {
    const canvas = surface.getCanvas();
    // Without this, the previous photo would show through an original that decodes only partly.
    fillRect(skia, canvas, createRect(size), 'black');
    canvas.drawImageRectOptions(
      original,
      createRect(getImageSize(original)),
      createRect(size),
      FILTER_MODE_LINEAR,
      MIPMAP_MODE_NONE,
    );
    if (logo) {
      canvas.drawImage(logo.image, logo.x, logo.y);
    }
  }

  async function readIccSegments(path: string): Promise<string> {
    return graphics.shouldCopyIccProfile
      ? extractIccSegments(
          atob(await fileSystem.readBase64(path, ICC_SEARCH_BYTES)),
        )
      : '';
  }

  return {
    async renderStampedImage({ originalPath, logoPath, lines, exifFields }) {
      cachedFonts ??= createStampFonts(skia, await fonts.loadStampFonts());
      const original = await loadImage(graphics, originalPath);
      try {
        const size = getStampedSize(getImageSize(original));
        const logo =
          logoPath === null
            ? null
            : await logoCache.getScaledLogo(logoPath, size);
        const originalIccSegments = await readIccSegments(originalPath);

        const surface = surfaceCache.getSurface(size);
        drawImages(surface, size, original, logo);
        drawStampBand(skia, surface.getCanvas(), cachedFonts, lines, size);

        const jpegBase64 = encodeSurface(
          surface,
          size,
          IMAGE_FORMAT_JPEG,
          JPEG_QUALITY,
        );
        // An encoder that writes a profile has converted the pixels to it, and a JPEG holds only one.
        const iccSegments = hasEncoderIccProfile(jpegBase64)
          ? ''
          : originalIccSegments;
        return insertJpegMetadata(
          jpegBase64,
          buildExifPayload(exifFields, size, iccSegments !== ''),
          iccSegments,
        );
      } finally {
        original.dispose();
      }
    },
  };
}
