import { createMMKV } from 'react-native-mmkv';
import { createKeyValueStorage } from 'src/adapters/keyValueStorage';
import type { FileSystem } from 'src/types';
import { flushPromises } from './support';

// Under Jest, the real createMMKV returns the library's own in-memory storage.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

const makeDirectory = jest.fn(async () => {});
const logError = jest.fn();

function createStorage() {
  const fileSystem: Partial<FileSystem> = {
    documentDirectory: '/documents',
    makeDirectory,
  };
  return createKeyValueStorage(fileSystem as FileSystem, { logError });
}

beforeEach(() => jest.clearAllMocks());

it('opens the storage with recovery from corruption', () => {
  createStorage();

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'records',
    recoveryStrategy: 'recover-on-error',
  });
});

it('excludes the MMKV directory from backup', () => {
  createStorage();

  expect(makeDirectory).toHaveBeenCalledWith('/documents/mmkv');
});

it('logs a failure to exclude the directory', async () => {
  makeDirectory.mockRejectedValueOnce(new Error('EIO'));

  createStorage();
  await flushPromises();

  expect(logError).toHaveBeenCalledWith(
    'Failed to exclude the MMKV directory from backup',
    new Error('EIO'),
  );
});

it('returns a stored string', () => {
  const storage = createStorage();

  storage.setString('settings', '{}');

  expect(storage.getString('settings')).toBe('{}');
});

it('lists the keys that were not removed', () => {
  const storage = createStorage();
  storage.setString('photo:1', '{}');
  storage.setString('photo:2', '{}');

  storage.removeKey('photo:1');

  expect(storage.getAllKeys()).toEqual(['photo:2']);
});

it('ignores the removal of a missing key', () => {
  expect(() => createStorage().removeKey('photo:1')).not.toThrow();
});

it('throws when a removal leaves the key', () => {
  const storage = createStorage();
  storage.setString('photo:1', '{}');
  const nativeStorage = jest.mocked(createMMKV).mock.results[0].value;
  jest.spyOn(nativeStorage, 'remove').mockReturnValue(false);

  expect(() => storage.removeKey('photo:1')).toThrow(
    'Failed to remove key "photo:1"',
  );
});
