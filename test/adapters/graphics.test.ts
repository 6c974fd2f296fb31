import { createSystemClock } from 'src/adapters/clock';
import { createGraphics } from 'src/adapters/graphics';
import { MissingFileError } from 'src/types';
import type { FileSystem } from 'src/types';
import { createDeferred } from '../support/deferred';
import { flushPromises } from './support';

jest.mock('@shopify/react-native-skia', () => ({
  Skia: { Data: { fromURI: jest.fn(async uri => ({ uri })) } },
}));
jest.useFakeTimers();

const { Skia } = jest.requireMock('@shopify/react-native-skia');
const fileSystem = { exists: async path => path === '/a b.jpg' } as FileSystem;
const graphics = createGraphics(fileSystem, createSystemClock());

it('loads an image from its encoded file URI', async () => {
  expect(await graphics.loadImageData('/a b.jpg')).toEqual({
    uri: 'file:///a%20b.jpg',
  });
});

it('rejects with MissingFileError when the file does not exist', async () => {
  await expect(graphics.loadImageData('/missing.jpg')).rejects.toThrow(
    MissingFileError,
  );
});

it('rejects when Skia does not settle in 30 s', async () => {
  Skia.Data.fromURI.mockReturnValueOnce(createDeferred().promise);
  const result = graphics.loadImageData('/a b.jpg');
  await flushPromises();

  jest.advanceTimersByTime(30_000);

  await expect(result).rejects.toThrow(
    'Reading /a b.jpg timed out after 30000 ms',
  );
});

it('asks for the ICC profile to be copied', () => {
  expect(graphics.shouldCopyIccProfile).toBe(true);
});
