import { MissingFileError, type Graphics, type SkiaApi } from 'src/types';
import { readDiskFile, type FakeDisk } from './disk';
import { yieldToEventLoop } from './eventLoop';

function createUnsupportedMethod(name: string): () => never {
  return () => {
    throw new Error(`${name} works in CanvasKit but not on every phone`);
  };
}

/** Makes the calls that fail only on a phone fail in CanvasKit too. Call it once for each `skia`. */
export function restrictSkiaToNativeApi(skia: SkiaApi): SkiaApi {
  const makeBuilder = skia.ParagraphBuilder.Make.bind(skia.ParagraphBuilder);
  skia.ParagraphBuilder.Make = (style, provider) => {
    const builder = makeBuilder(style, provider);
    const buildParagraph = builder.build.bind(builder);
    const disposeBuilder = builder.dispose.bind(builder);
    builder.dispose = createUnsupportedMethod('ParagraphBuilder.dispose');
    builder.build = () => {
      const paragraph = buildParagraph();
      // A phone's garbage collector frees the builder; WebAssembly memory needs this call.
      disposeBuilder();
      return paragraph;
    };
    return builder;
  };
  skia.Surface.MakeOffscreen = createUnsupportedMethod('Surface.MakeOffscreen');
  return skia;
}

export function createFakeGraphics(disk: FakeDisk, skia: SkiaApi): Graphics {
  return {
    skia,
    // CanvasKit converts every image to sRGB as it draws.
    shouldCopyIccProfile: false,
    async loadImageData(path) {
      await yieldToEventLoop();
      if (!disk.files.has(path)) {
        throw new MissingFileError(`No such image: path=${path}`);
      }
      return skia.Data.fromBytes(readDiskFile(disk, path));
    },
  };
}
