import { useStore } from 'zustand';
import { useAppContext, useCurrentTime } from 'src/hooks';
import type { LocationSnapshot } from './locationDisplay';

/** Renders its component on every fix and every second, so only small components use it. */
export function useLocationSnapshot(isVisible: boolean): LocationSnapshot {
  const { stores } = useAppContext();
  return {
    ...useStore(stores.location),
    permission: useStore(stores.permissions).location,
    nowMs: useCurrentTime(isVisible).timeMs,
  };
}
