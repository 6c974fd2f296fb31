import { renderLogo } from 'src/imaging/logo/renderLogo';
import { importLogo } from 'src/operations/logo/importLogo';
import { listFilePaths } from '../../support/disk';
import {
  createLogoPng,
  createPng,
  drawWordmark,
} from '../../support/logoImages';
import { importLogoFile, setLogo } from '../../support/logos';
import { createTestContext } from '../../support/testContext';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

afterEach(() => jest.restoreAllMocks());

it('resolves with null when the picker is cancelled', async () => {
  expect(await importLogoFile(context, null)).toBeNull();
});

it.each([
  ['the picker is cancelled', () => null],
  ['an imported logo is not saved', () => createLogoPng('#1D4ED8')],
])('keeps the current logo when %s', async (_name, createFile) => {
  await setLogo(context, await createLogoPng());
  const settings = context.stores.settings.get();

  await importLogoFile(context, await createFile());

  expect(context.stores.settings.get()).toEqual(settings);
});

it('leaves no file behind when an imported logo is not saved', async () => {
  await importLogoFile(context, await createLogoPng());

  expect(listFilePaths(context)).toEqual([]);
});

it.each([
  [1, 'a file is picked', createLogoPng],
  [0, 'the picker is cancelled', async () => null],
])('calls onPicked %d times when %s', async (expected, _name, chooseFile) => {
  context.services.imagePicker.chooseFile = chooseFile;
  const onPicked = jest.fn();

  await importLogo(context, onPicked);

  expect(onPicked).toHaveBeenCalledTimes(expected);
});

it('refuses a picked file that the picker failed to copy', async () => {
  context.services.imagePicker.pickImage = async () => '/tmp/missing.png';

  await expect(importLogo(context)).rejects.toMatchObject({
    reason: 'unreadable',
  });
});

it('imports a logo whose temporary files cannot be removed', async () => {
  context.services.fileSystem.removePath = () =>
    Promise.reject(new Error('EBUSY'));

  const { source } = await importLogoFile(context, await createLogoPng());

  expect(source.size).toEqual({ width: 200, height: 200 });
});

it.each([
  ['fills its canvas', drawWordmark(0, 0, 3000, 3000)],
  ['has wide margins', drawWordmark(900, 900, 1200, 1200)],
])(
  'reads at most 512 × 512 pixels at a time of a 9 megapixel logo that %s',
  async (_name, shapes) => {
    const surface = context.services.graphics.skia.Surface.Make(1, 1);
    const spies = [surface.getCanvas(), surface.makeImageSnapshot()].map(
      object => jest.spyOn(Object.getPrototypeOf(object), 'readPixels'),
    );

    await setLogo(context, await createPng(3000, 3000, shapes));

    const pixelCounts = spies.flatMap(spy =>
      spy.mock.results.map(({ value }) => value.length / 4),
    );
    expect(Math.max(...pixelCounts)).toBe(512 * 512);
  },
);

it('decodes only the trimmed source when the background changes', async () => {
  const { skia } = context.services.graphics;
  const { source } = await importLogoFile(
    context,
    await createPng(2000, 500, drawWordmark(0, 0, 2000, 500)),
  );
  const decodeImage = skia.Image.MakeImageFromEncoded.bind(skia.Image);
  const decodedWidths = [];
  jest.spyOn(skia.Image, 'MakeImageFromEncoded').mockImplementation(data => {
    const image = decodeImage(data);
    decodedWidths.push(image.width());
    return image;
  });

  renderLogo(skia, source, 'dark');

  expect(decodedWidths).toEqual([512]);
});
