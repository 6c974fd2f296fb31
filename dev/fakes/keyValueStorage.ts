import type { KeyValueStorage } from 'src/types';
import type { FakeDisk } from './disk';

export function createFakeKeyValueStorage(disk: FakeDisk): KeyValueStorage {
  return {
    getAllKeys: () => Array.from(disk.values.keys()),
    getString: key => disk.values.get(key),
    setString(key, value) {
      disk.beforeChange({ kind: 'write', target: key });
      // MMKV's error does not name the cause.
      if (value.length > disk.freeBytes) {
        throw new Error(`Failed to set value: key=${key}`);
      }
      disk.values.set(key, value);
    },
    removeKey(key) {
      disk.beforeChange({ kind: 'remove', target: key });
      disk.values.delete(key);
    },
  };
}
