import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from 'src/types';

const { CAMERA, ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } =
  PERMISSIONS.ANDROID;
// Android 12 and later ignore a request for the fine location alone.
const LOCATION_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

export function createAndroidPermissions(): Omit<Permissions, 'openSettings'> {
  // A check cannot tell a refusal from a permission that was never requested. This set is
  // not persisted, because a dismissed prompt also looks like a refusal.
  const requestedNames = new Set<PermissionName>();

  function getStatus(
    name: PermissionName,
    isGranted: boolean,
  ): PermissionStatus {
    if (isGranted) {
      return 'granted';
    }
    return requestedNames.has(name) ? 'denied' : 'undetermined';
  }

  return {
    async checkStatuses() {
      const results = await checkMultiple([CAMERA, ...LOCATION_PERMISSIONS]);
      const hasFineLocation = results[ACCESS_FINE_LOCATION] === 'granted';
      const hasCoarseLocation = results[ACCESS_COARSE_LOCATION] === 'granted';
      return {
        camera: getStatus('camera', results[CAMERA] === 'granted'),
        location:
          hasCoarseLocation && !hasFineLocation
            ? 'approximate'
            : getStatus('location', hasFineLocation),
      };
    },
    async requestPermission(name) {
      await requestMultiple(
        name === 'camera' ? [CAMERA] : LOCATION_PERMISSIONS,
      );
      requestedNames.add(name);
    },
  };
}
