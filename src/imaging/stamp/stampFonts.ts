import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { FontFile, SkiaApi } from 'src/types';

export interface StampFonts {
  provider: SkTypefaceFontProvider;
  /** In fallback order. On a phone, Skia tries the system fonts after these. */
  families: string[];
}

export function createStampFonts(
  skia: SkiaApi,
  fontFiles: FontFile[],
): StampFonts {
  const provider = skia.TypefaceFontProvider.Make();
  for (const { family, data } of fontFiles) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) {
      throw new Error(
        `MakeFreeTypeFaceFromData returned null: family=${family}`,
      );
    }
    provider.registerFont(typeface, family);
  }
  return {
    provider,
    families: Array.from(new Set(fontFiles.map(file => file.family))),
  };
}
