import type { CanvasKit, Image, Surface } from 'canvaskit-wasm';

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

  function decodeImage(bytes: Uint8Array | ArrayBuffer): Image | null {
    const image = canvasKit.MakeImageFromEncoded(bytes);
    if (image?.getImageInfo().alphaType !== AlphaType.Unpremul) {
      return image;
    }
    const surface = makeSurface(image.width(), image.height());
    surface.getCanvas().drawImage(image, 0, 0);
    const premultipliedImage = surface.makeImageSnapshot();
    surface.dispose();
    image.delete();
    return premultipliedImage;
  }

  return {
    ...canvasKit,
    MakeSurface: makeSurface,
    MakeImageFromEncoded: decodeImage,
  };
}
