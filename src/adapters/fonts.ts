import {
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import { Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import type { FontFile, Fonts, PoppinsWeight } from 'src/types';

const STAMP_WEIGHTS: PoppinsWeight[] = [400, 500, 600];
const POPPINS_FILE_NAMES: Record<PoppinsWeight, string> = {
  400: 'Poppins-Regular.ttf',
  500: 'Poppins-Medium.ttf',
  600: 'Poppins-SemiBold.ttf',
};

function readPoppinsBase64(weight: PoppinsWeight): Promise<string> {
  const fileName = POPPINS_FILE_NAMES[weight];
  return Platform.OS === 'android'
    ? readFileAssets(`fonts/${fileName}`, 'base64')
    : readFile(`${MainBundlePath}/${fileName}`, 'base64');
}

// Skia's system font manager does not see an Android app's own fonts.
async function loadPoppins(weight: PoppinsWeight): Promise<FontFile> {
  const base64 = await readPoppinsBase64(weight);
  return { family: 'Poppins', data: Skia.Data.fromBase64(base64) };
}

export function createFonts(): Fonts {
  return {
    loadStampFonts: () => Promise.all(STAMP_WEIGHTS.map(loadPoppins)),
    readPoppinsBase64,
  };
}
