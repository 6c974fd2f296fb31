import { createMMKV } from 'react-native-mmkv';
import type { FileSystem, KeyValueStorage, Logger } from 'src/types';

export function createKeyValueStorage(
  fileSystem: FileSystem,
  logger: Logger,
): KeyValueStorage {
  const storage = createMMKV({
    id: 'records',
    // By default, one checksum error discards every record.
    recoveryStrategy: 'recover-on-error',
  });

  // MMKV has created this directory already; makeDirectory adds the exclusion from backup.
  fileSystem
    .makeDirectory(`${fileSystem.documentDirectory}/mmkv`)
    .catch(error =>
      logger.logError(
        'Failed to exclude the MMKV directory from backup',
        error,
      ),
    );

  return {
    getAllKeys: () => storage.getAllKeys(),
    getString: key => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    removeKey(key) {
      // `remove` returns false both for a missing key and for a failed write.
      if (!storage.remove(key) && storage.contains(key)) {
        throw new Error(`Failed to remove key "${key}"`);
      }
    },
  };
}
