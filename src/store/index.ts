import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocatedAddress } from 'src/domain/location/address';
import { createDefaultSettings } from 'src/domain/settings';
import type {
  FileJournalEntry,
  GeocodeCacheEntry,
  JobProgress,
  KeyValueStorage,
  LocationFix,
  PermissionStatuses,
  Photo,
  Report,
} from 'src/types';
import {
  isFileJournalEntry,
  isGeocodeCacheEntry,
  isPhoto,
  isReport,
} from './recordGuards';
import { createRecordStore, type RecordStore } from './recordStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

export interface LocationState {
  /** The latest fix, with its timestamp on the device clock. */
  fix: LocationFix | null;
  /** The timestamp of `fix` as the provider reported it. */
  providerTimestampMs: number | null;
  /** True from a watch error until the next fix. */
  hasWatchError: boolean;
}

interface OverlayAddressState {
  lastAddress: LocatedAddress | null;
  lastRequestMs: number;
}

export interface ReportJob {
  progress: JobProgress;
  cancel: () => void;
}

export interface Stores {
  // Persisted
  settings: SettingsStore;
  photos: RecordStore<Photo>;
  reports: RecordStore<Report>;
  geocodeCache: RecordStore<GeocodeCacheEntry>;
  fileJournal: RecordStore<FileJournalEntry>;
  // In memory only
  permissions: StoreApi<PermissionStatuses>;
  location: StoreApi<LocationState>;
  overlayAddress: StoreApi<OverlayAddressState>;
  /** Running generations by report id. */
  reportJobs: StoreApi<Record<string, ReportJob | undefined>>;
}

export function createStores(
  storage: KeyValueStorage,
  regionCode: string | null,
): Stores {
  return {
    settings: createSettingsStore(storage, createDefaultSettings(regionCode)),
    photos: createRecordStore(storage, 'photo', isPhoto),
    reports: createRecordStore(storage, 'report', isReport),
    geocodeCache: createRecordStore(storage, 'geocode', isGeocodeCacheEntry),
    fileJournal: createRecordStore(storage, 'journal', isFileJournalEntry),
    permissions: createStore<PermissionStatuses>(() => ({
      camera: 'undetermined',
      location: 'undetermined',
    })),
    location: createStore<LocationState>(() => ({
      fix: null,
      providerTimestampMs: null,
      hasWatchError: false,
    })),
    overlayAddress: createStore<OverlayAddressState>(() => ({
      lastAddress: null,
      lastRequestMs: 0,
    })),
    reportJobs: createStore(() => ({})),
  };
}

/** True when a record that can refer to files could not be read, so its files are unknown. */
export function hasUnreadableRecords({
  settings,
  photos,
  reports,
}: Stores): boolean {
  return [settings, photos, reports].some(
    store => store.unreadableIds.size > 0,
  );
}
