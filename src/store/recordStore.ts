import { createStore, type StoreApi } from 'zustand/vanilla';
import { SCHEMA_VERSION, type KeyValueStorage } from 'src/types';

/** Records of one type, each under the key `<recordType>:<id>`. A change is persisted before it is published. */
export interface RecordStore<T> {
  state: StoreApi<{ records: ReadonlyMap<string, T> }>;
  /** Records that are damaged or have another schemaVersion. They stay in storage unchanged. */
  unreadableIds: ReadonlySet<string>;
  get(id: string): T | undefined;
  /** Returns the records in the order of `ids`, without those that do not exist. */
  getMany(ids: string[]): T[];
  getAll(): T[];
  save(id: string, record: T): void;
  /** Changes the record in memory only, for a change that must show although `save` failed. */
  publish(id: string, record: T): void;
  /** Skips ids that do not exist or are unreadable. */
  remove(ids: string[]): void;
}

type RecordGuard<T> = (value: unknown) => value is T;

function parseRecord<T>(json: string, isRecord: RecordGuard<T>): T | null {
  try {
    const { schemaVersion, record } = JSON.parse(json);
    return schemaVersion === SCHEMA_VERSION && isRecord(record) ? record : null;
  } catch {
    return null;
  }
}

export function createRecordStore<T>(
  storage: KeyValueStorage,
  recordType: string,
  isRecord: RecordGuard<T>,
): RecordStore<T> {
  const keyPrefix = `${recordType}:`;
  const storedRecords = new Map<string, T>();
  const unreadableIds = new Set<string>();

  for (const key of storage.getAllKeys()) {
    if (key.startsWith(keyPrefix)) {
      const id = key.slice(keyPrefix.length);
      const record = parseRecord(storage.getString(key) ?? '', isRecord);
      if (record === null) {
        unreadableIds.add(id);
      } else {
        storedRecords.set(id, record);
      }
    }
  }

  const state: RecordStore<T>['state'] = createStore(() => ({
    records: storedRecords as ReadonlyMap<string, T>,
  }));

  function publish(id: string, record: T): void {
    state.setState(({ records }) => ({
      records: new Map(records).set(id, record),
    }));
  }

  return {
    state,
    unreadableIds,
    publish,
    get: id => state.getState().records.get(id),
    getMany: ids =>
      ids
        .map(id => state.getState().records.get(id))
        .filter(record => record !== undefined),
    getAll: () => Array.from(state.getState().records.values()),

    save(id, record) {
      if (unreadableIds.has(id)) {
        throw new Error(
          `An unreadable record must not be overwritten: key=${keyPrefix}${id}`,
        );
      }
      const json = JSON.stringify({ schemaVersion: SCHEMA_VERSION, record });
      // JSON drops `undefined` and turns NaN into null, so the check reads the serialised form.
      if (parseRecord(json, isRecord) === null) {
        throw new Error(
          `The record would be unreadable at the next launch: key=${keyPrefix}${id}`,
        );
      }
      storage.setString(keyPrefix + id, json);
      publish(id, record);
    },

    remove(ids) {
      const records = new Map(state.getState().records);
      try {
        for (const id of ids) {
          if (records.has(id)) {
            storage.removeKey(keyPrefix + id);
            records.delete(id);
          }
        }
      } finally {
        state.setState({ records });
      }
    },
  };
}
