import { useSyncExternalStore } from 'react';
import { useAppContext } from './useAppContext';

export function useIsForeground(): boolean {
  const { appState } = useAppContext().services;
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}
