import type { CanvasKit, Image, Surface } from 'canvaskit-wasm';

/** A JPEG has no alpha to premultiply. */
const JPEG_FIRST_BYTE = 0xff;

/**
 * Native Skia premultiplies alpha in its surfaces and decoded images. CanvasKit does not, so when
 * it scales a logo, the black of transparent pixels bleeds into the edges and dims thin lettering.
 */
export function createPremultipliedCanvasKit(canvasKit: CanvasKit): CanvasKit {
  const { AlphaType, ColorSpace, ColorType } = canvasKit;
  const surfaceFactory = canvasKit.MakeSurface(1, 1)!;

  function makeSurface(width: number, height: number): Surface {
    return surfaceFactory.makeSurface({
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
      colorSpace: ColorSpace.SRGB,
    });
  }

  /** The decoder for animations also reads a still image, and it premultiplies as it decodes. */
  function decodePremultiplied(bytes: Uint8Array): Image | null {
    const animation = canvasKit.MakeAnimatedImageFromEncoded(bytes);
    const image = animation?.makeImageAtCurrentFrame() ?? null;
    animation?.delete();
    return image;
  }

  function decodeImage(bytes: Uint8Array): Image | null {
    const image =
      bytes[0] === JPEG_FIRST_BYTE ? null : decodePremultiplied(bytes);
    // Only this decoder accepts a damaged file, as native Skia does.
    return image ?? canvasKit.MakeImageFromEncoded(bytes);
  }

  // CanvasKit replaces its HEAPU8 view when its memory grows, so a copy would keep a detached one.
  return Object.assign(Object.create(canvasKit), {
    MakeSurface: makeSurface,
    MakeImageFromEncoded: decodeImage,
  });
}
