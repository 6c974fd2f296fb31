import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type { SkiaApi } from 'src/types';
import { restrictSkiaToNativeApi } from '../../fakes/graphics';
import { createPremultipliedCanvasKit } from '../../fakes/premultipliedCanvasKit';

export async function loadSkia(): Promise<SkiaApi> {
  const canvasKit = createPremultipliedCanvasKit(
    await CanvasKitInit({ locateFile: () => wasmUrl }),
  );
  // The library declares its types once for each build, and tsc treats the copies as unrelated.
  return restrictSkiaToNativeApi(JsiSkApi(canvasKit) as unknown as SkiaApi);
}
