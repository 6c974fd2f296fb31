import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import type { SkiaApi } from 'src/types';
import { restrictSkiaToNativeApi } from '../fakes/graphics';

export async function loadSkia(): Promise<SkiaApi> {
  // The library declares its types once for each build, and tsc treats the copies as unrelated.
  return restrictSkiaToNativeApi(
    JsiSkApi(await CanvasKitInit()) as unknown as SkiaApi,
  );
}
