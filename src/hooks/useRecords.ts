import { useMemo, useSyncExternalStore } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import type { RecordStore } from 'src/store/recordStore';
import type { Photo, Report, Settings, Unsubscribe } from 'src/types';
import { useAppContext } from './useAppContext';

function subscribeToNothing(): Unsubscribe {
  return () => {};
}

/** A covered screen catches up when it is shown again, so typing a note never regroups the Gallery behind it. */
function useAllRecords<T>({ state }: RecordStore<T>): T[] {
  const { records } = useSyncExternalStore(
    useIsFocused() ? state.subscribe : subscribeToNothing,
    state.getState,
  );
  return useMemo(() => Array.from(records.values()), [records]);
}

export function useSettings(): Settings {
  return useStore(useAppContext().stores.settings.state);
}

export function usePhotos(): Photo[] {
  return useAllRecords(useAppContext().stores.photos);
}

export function usePhoto(photoId: string): Photo | undefined {
  return useStore(useAppContext().stores.photos.state, ({ records }) =>
    records.get(photoId),
  );
}

export function useReports(): Report[] {
  return useAllRecords(useAppContext().stores.reports);
}

export function useReport(reportId: string): Report | undefined {
  return useStore(useAppContext().stores.reports.state, ({ records }) =>
    records.get(reportId),
  );
}
