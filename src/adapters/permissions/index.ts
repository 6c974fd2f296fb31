import { Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import type { PermissionName, Permissions } from 'src/types';
import { createAndroidPermissions } from './android';
import { createIosPermissions } from './ios';

export function createPermissions(): Permissions {
  const platformPermissions =
    Platform.OS === 'android'
      ? createAndroidPermissions()
      : createIosPermissions();
  const pendingRequests = new Map<PermissionName, Promise<void>>();

  // Android refuses a request, without a prompt, while another one is open.
  async function enqueueRequest(name: PermissionName): Promise<void> {
    await Promise.allSettled([...pendingRequests.values()]);
    try {
      await platformPermissions.requestPermission(name);
    } finally {
      pendingRequests.delete(name);
    }
  }

  return {
    checkStatuses: platformPermissions.checkStatuses,
    requestPermission(name) {
      // A double tap shares one prompt, because a second refusal is permanent on Android.
      const request = pendingRequests.get(name) ?? enqueueRequest(name);
      pendingRequests.set(name, request);
      return request;
    },
    openSettings: () => openSettings('application'),
  };
}
