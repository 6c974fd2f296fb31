import type { Fonts, PoppinsWeight, SkiaApi } from 'src/types';
import { encodeBase64 } from './base64';

const POPPINS_PATHS: Record<PoppinsWeight, string> = {
  400: 'assets/fonts/Poppins-Regular.ttf',
  500: 'assets/fonts/Poppins-Medium.ttf',
  600: 'assets/fonts/Poppins-SemiBold.ttf',
};

// CanvasKit has no system fonts, so these stand in for a phone's.
const NOTO_PACKAGES = {
  NotoSans: 'noto-sans',
  NotoSansArabic: 'noto-sans-arabic',
  NotoSansHebrew: 'noto-sans-hebrew',
  NotoSansThai: 'noto-sans-thai',
  NotoEmoji: 'noto-emoji',
  NotoSansJP: 'noto-sans-jp',
};

const STAMP_FONT_FILES = [
  ...Object.values(POPPINS_PATHS).map(path => ({ family: 'Poppins', path })),
  ...Object.entries(NOTO_PACKAGES).map(([family, packageName]) => ({
    family,
    path: `node_modules/@expo-google-fonts/${packageName}/400Regular/${family}_400Regular.ttf`,
  })),
];

/** `readProjectFile` takes a path relative to the project's root. */
export function createFakeFonts(
  skia: SkiaApi,
  readProjectFile: (path: string) => Promise<Uint8Array>,
): Fonts {
  return {
    loadStampFonts: () =>
      Promise.all(
        STAMP_FONT_FILES.map(async ({ family, path }) => ({
          family,
          data: skia.Data.fromBytes(await readProjectFile(path)),
        })),
      ),
    readPoppinsBase64: async weight =>
      encodeBase64(await readProjectFile(POPPINS_PATHS[weight])),
  };
}
