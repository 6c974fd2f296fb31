import { createStampFonts } from 'src/imaging/stamp/stampFonts';
import { loadSkia } from '../../../dev/node/loadSkia';
import { readProjectFile } from '../../../dev/node/projectFiles';

it('registers a font under its family name after the WebAssembly memory grows', async () => {
  const skia = await loadSkia();
  const bytes = await readProjectFile('assets/fonts/Poppins-Regular.ttf');
  // 144 MB exceeds CanvasKit's initial memory.
  skia.Surface.Make(6000, 6000).dispose();

  const { provider } = createStampFonts(skia, [
    { family: 'Poppins', data: skia.Data.fromBytes(bytes) },
  ]);

  expect(provider.getFamilyName(0)).toBe('Poppins');
});
