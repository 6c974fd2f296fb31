import type { SkImage } from '@shopify/react-native-skia';
import { getLogoRect } from 'src/domain/stamp/stampLayout';
import type { Graphics, Size, SkiaApi } from 'src/types';
import { drawImageSmoothly, runOnSurface, runWithImage } from '../skiaImages';

/** An image to draw unscaled, at a position in whole pixels. */
export interface ScaledLogo {
  image: SkImage;
  x: number;
  y: number;
}

export interface ScaledLogoCache {
  /** The cache owns the image, and disposes it at the next call with another `path`. */
  getScaledLogo(path: string, photoSize: Size): Promise<ScaledLogo>;
}

function scaleLogo(skia: SkiaApi, logo: SkImage, photoSize: Size): ScaledLogo {
  const rect = getLogoRect(photoSize, logo.width() / logo.height());
  const x = Math.floor(rect.x);
  const y = Math.floor(rect.y);
  const size = {
    width: Math.ceil(rect.x + rect.width) - x,
    height: Math.ceil(rect.y + rect.height) - y,
  };
  return runOnSurface(skia, size, surface => {
    const canvas = surface.getCanvas();
    canvas.translate(-x, -y);
    drawImageSmoothly(canvas, logo, rect);
    return { image: surface.makeImageSnapshot(), x, y };
  });
}

/** Scales the latest logo once for each photo size. Logo files are immutable, so a path identifies its pixels. */
export function createScaledLogoCache(graphics: Graphics): ScaledLogoCache {
  const logosByPhotoSize = new Map<string, ScaledLogo>();
  let cachedPath: string | null = null;

  return {
    async getScaledLogo(path, photoSize) {
      if (path !== cachedPath) {
        logosByPhotoSize.forEach(({ image }) => image.dispose());
        logosByPhotoSize.clear();
        cachedPath = path;
      }
      const key = `${photoSize.width}x${photoSize.height}`;
      const scaledLogo =
        logosByPhotoSize.get(key) ??
        (await runWithImage(graphics, path, logo =>
          scaleLogo(graphics.skia, logo, photoSize),
        ));
      logosByPhotoSize.set(key, scaledLogo);
      return scaledLogo;
    },
  };
}
