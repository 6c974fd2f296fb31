import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { createImageResizer } from 'src/adapters/imageResizer';
import type { ResizeOptions } from 'src/types';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    path: '/cache/1.PNG',
    uri: 'file:///cache/1.PNG',
    name: '1.PNG',
    size: 2048,
    width: 512,
    height: 128,
  })),
}));

const OPTIONS: ResizeOptions = {
  maxSize: { width: 512, height: 130 },
  format: 'png',
  quality: 80,
};

it.each([
  ['png', 'PNG'],
  ['jpeg', 'JPEG'],
] as const)(
  'scales a file URI down to %s without metadata',
  async (format, expectedFormat) => {
    await createImageResizer().resizeImage('/tmp/logo.png', {
      ...OPTIONS,
      format,
    });

    expect(NativeImageResizer.createResizedImage).toHaveBeenLastCalledWith(
      'file:///tmp/logo.png',
      512,
      130,
      expectedFormat,
      80,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  },
);

it('returns the path, the pixel size and the byte size', async () => {
  const image = await createImageResizer().resizeImage(
    '/tmp/logo.png',
    OPTIONS,
  );

  expect(image).toEqual({
    path: '/cache/1.PNG',
    width: 512,
    height: 128,
    sizeBytes: 2048,
  });
});

it('rejects when the image cannot be decoded', async () => {
  jest
    .mocked(NativeImageResizer.createResizedImage)
    .mockRejectedValueOnce(new Error('Error decoding image file'));

  await expect(
    createImageResizer().resizeImage('/tmp/logo.png', OPTIONS),
  ).rejects.toThrow('Error decoding image file');
});
