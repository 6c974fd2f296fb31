import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
} from 'react-native-permissions';
import type { PermissionStatus as NativeStatus } from 'react-native-permissions';
import type {
  Permissions,
  PermissionStatus,
  PermissionStatuses,
} from 'src/types';

const { CAMERA, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const PRECISE_LOCATION_PURPOSE_KEY = 'StampPreciseLocation';

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  // The library's `denied` means "not requested yet", and `unavailable` "restricted by a policy".
  denied: 'undetermined',
  unavailable: 'denied',
  blocked: 'denied',
  granted: 'granted',
  limited: 'granted',
};

async function checkLocationStatus(): Promise<PermissionStatuses['location']> {
  const status = STATUS_BY_NATIVE_STATUS[await check(LOCATION_WHEN_IN_USE)];
  // checkLocationAccuracy rejects without the permission.
  if (status !== 'granted') {
    return status;
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

export function createIosPermissions(): Omit<Permissions, 'openSettings'> {
  return {
    async checkStatuses() {
      return {
        camera: STATUS_BY_NATIVE_STATUS[await check(CAMERA)],
        location: await checkLocationStatus(),
      };
    },
    async requestPermission(name) {
      if (name === 'camera') {
        await request(CAMERA);
      } else if ((await checkLocationStatus()) === 'approximate') {
        await requestLocationAccuracy({
          purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
        });
      } else {
        await request(LOCATION_WHEN_IN_USE);
      }
    },
  };
}
