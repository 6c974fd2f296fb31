import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage, Settings } from 'src/types';
import { isSettings } from './recordGuards';
import { createRecordStore } from './recordStore';

export interface SettingsStore {
  state: StoreApi<Settings>;
  unreadableIds: ReadonlySet<string>;
  get(): Settings;
  update(changes: Partial<Settings>): void;
}

/** Settings use id 0. An unreadable record is never overwritten, so each one moves them to the next id. */
function findWritableId(unreadableIds: ReadonlySet<string>): string {
  let index = 0;
  while (unreadableIds.has(String(index))) {
    index++;
  }
  return String(index);
}

export function createSettingsStore(
  storage: KeyValueStorage,
  defaultSettings: Settings,
): SettingsStore {
  const records = createRecordStore(storage, 'settings', isSettings);
  const id = findWritableId(records.unreadableIds);
  const state = createStore(() => records.get(id) ?? defaultSettings);

  return {
    state,
    unreadableIds: records.unreadableIds,
    get: state.getState,
    update(changes) {
      const settings = { ...state.getState(), ...changes };
      records.save(id, settings);
      state.setState(settings);
    },
  };
}
