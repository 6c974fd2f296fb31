import { runWithResizedImage } from 'src/operations/files/resizedImage';
import { listFilePaths } from '../../support/disk';
import { createSolidJpeg } from '../../support/images';
import { createTestContext } from '../../support/testContext';

const SOURCE_PATH = '/documents/originals/a.jpg';
const OPTIONS = {
  maxSize: { width: 6, height: 8 },
  format: 'jpeg',
  quality: 75,
};

let context;

beforeEach(async () => {
  context = await createTestContext();
  context.services.disk.files.set(
    SOURCE_PATH,
    await createSolidJpeg({ width: 60, height: 80 }),
  );
});

it.each([
  ['resolves', async () => {}],
  ['rejects', () => Promise.reject(new Error('EIO'))],
])('removes the copy when processImage %s', async (_name, processImage) => {
  await Promise.allSettled([
    runWithResizedImage(context, SOURCE_PATH, OPTIONS, processImage),
  ]);

  expect(listFilePaths(context)).toEqual([SOURCE_PATH]);
});

it('resolves with the result of processImage when the copy cannot be removed', async () => {
  context.services.fileSystem.removePath = () =>
    Promise.reject(new Error('EIO'));

  expect(
    await runWithResizedImage(
      context,
      SOURCE_PATH,
      OPTIONS,
      async image => image.width,
    ),
  ).toBe(6);
});
