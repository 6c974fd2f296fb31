import { MissingFileError } from 'src/types';
import { createFakeDisk } from '../../../dev/fakes/disk';
import { createFakeGraphics } from '../../../dev/fakes/graphics';
import { loadSkia } from '../../../dev/node/loadSkia';

let skia;

beforeAll(async () => {
  skia = await loadSkia();
});

it('refuses ParagraphBuilder.dispose', () => {
  const builder = skia.ParagraphBuilder.Make(
    {},
    skia.TypefaceFontProvider.Make(),
  );

  expect(() => builder.dispose()).toThrow(
    'ParagraphBuilder.dispose works in CanvasKit but not on every phone',
  );
});

it('refuses Surface.MakeOffscreen', () => {
  expect(() => skia.Surface.MakeOffscreen(1, 1)).toThrow(
    'Surface.MakeOffscreen works in CanvasKit but not on every phone',
  );
});

it('rejects a missing image with MissingFileError', async () => {
  const graphics = createFakeGraphics(createFakeDisk(), skia);

  await expect(graphics.loadImageData('/documents/a.jpg')).rejects.toThrow(
    MissingFileError,
  );
});
