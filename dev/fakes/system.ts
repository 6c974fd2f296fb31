import { createStore } from 'zustand/vanilla';
import type {
  AppStateSource,
  Connectivity,
  Logger,
  Permissions,
  PermissionStatuses,
} from 'src/types';

export interface FakeAppState extends AppStateSource {
  setForeground(isForeground: boolean): void;
}

export interface FakeConnectivity extends Connectivity {
  setConnected(isConnected: boolean): void;
}

export interface FakePermissions extends Permissions {
  statuses: PermissionStatuses;
  /** What the user answers to each system prompt. */
  promptResults: PermissionStatuses;
  openSettingsCount: number;
}

export interface FakeLogger extends Logger {
  entries: { message: string; error: unknown }[];
}

export function createFakeAppState(): FakeAppState {
  const store = createStore(() => true);
  return {
    isForeground: store.getState,
    subscribe: store.subscribe,
    setForeground: store.setState,
  };
}

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore(() => true);
  return {
    isConnected: store.getState,
    subscribe: store.subscribe,
    setConnected: store.setState,
  };
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: { camera: 'granted', location: 'granted' },
    promptResults: { camera: 'granted', location: 'granted' },
    openSettingsCount: 0,
    checkStatuses: async () => ({ ...permissions.statuses }),
    async requestPermission(name) {
      // As on iOS, a permission that was refused is never prompted for again.
      if (permissions.statuses[name] !== 'denied') {
        permissions.statuses = {
          ...permissions.statuses,
          [name]: permissions.promptResults[name],
        };
      }
    },
    async openSettings() {
      permissions.openSettingsCount++;
    },
  };
  return permissions;
}

export function createFakeLogger(): FakeLogger {
  const entries: FakeLogger['entries'] = [];
  return {
    entries,
    logError: (message, error) => entries.push({ message, error }),
  };
}
