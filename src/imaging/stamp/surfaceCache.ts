import type { SkSurface } from '@shopify/react-native-skia';
import type { Size, SkiaApi } from 'src/types';
import { createSurface } from '../skiaImages';

export interface SurfaceCache {
  /** Returns a surface of at least `size`, which still holds its previous pixels. */
  getSurface(size: Size): SkSurface;
}

/**
 * On a phone, dispose() frees a surface only once its canvas is garbage collected, which can be
 * many photos later, so surfaces are reused. Each orientation has its own, because a snapshot of a
 * whole surface shares its pixels and a snapshot of a part copies them.
 */
export function createSurfaceCache(skia: SkiaApi): SurfaceCache {
  const surfaces = new Map<'landscape' | 'portrait', SkSurface>();
  return {
    getSurface(size) {
      const orientation = size.width > size.height ? 'landscape' : 'portrait';
      let surface = surfaces.get(orientation);
      const width = Math.max(size.width, surface?.width() ?? 0);
      const height = Math.max(size.height, surface?.height() ?? 0);
      if (surface?.width() !== width || surface.height() !== height) {
        surface = createSurface(skia, { width, height });
        surfaces.set(orientation, surface);
      }
      return surface;
    },
  };
}
