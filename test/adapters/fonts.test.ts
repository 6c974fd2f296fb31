import { createFonts } from 'src/adapters/fonts';
import { setPlatform } from './support';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Waystamp.app',
  readFile: async (path: string, encoding: string) =>
    `${encoding} of file ${path}`,
  readFileAssets: async (path: string, encoding: string) =>
    `${encoding} of asset ${path}`,
}));
jest.mock('@shopify/react-native-skia', () => ({
  Skia: { Data: { fromBase64: (base64: string) => ({ base64 }) } },
}));

it.each([
  ['android', 'base64 of asset fonts/Poppins-Medium.ttf'],
  ['ios', 'base64 of file /Waystamp.app/Poppins-Medium.ttf'],
])('reads the linked font file on %s', async (os, expected) => {
  setPlatform(os);

  expect(await createFonts().readPoppinsBase64(500)).toBe(expected);
});

it('loads the three Poppins weights as Skia data', async () => {
  setPlatform('android');

  expect(await createFonts().loadStampFonts()).toEqual([
    {
      family: 'Poppins',
      data: { base64: 'base64 of asset fonts/Poppins-Regular.ttf' },
    },
    {
      family: 'Poppins',
      data: { base64: 'base64 of asset fonts/Poppins-Medium.ttf' },
    },
    {
      family: 'Poppins',
      data: { base64: 'base64 of asset fonts/Poppins-SemiBold.ttf' },
    },
  ]);
});
