import type { KeyValueStorage } from 'src/types';
import { beginWrite, type FakeDisk } from './disk';

export function createFakeKeyValueStorage(disk: FakeDisk): KeyValueStorage {
  return {
    getAllKeys: () => Array.from(disk.values.keys()),
    getString: key => disk.values.get(key),
    setString(key, value) {
      beginWrite(disk, key, value.length);
      disk.values.set(key, value);
    },
    removeKey(key) {
      disk.beforeChange({ kind: 'remove', target: key });
      disk.values.delete(key);
    },
  };
}
