import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { SAMPLE_POSITION } from '../../dev/fakes/location';
import { createTestServices, launchApp } from './testContext';

export const POSITION_A = { lat: 40.7128, lon: -74.006 };
export const POSITION_B = { lat: 40.758, lon: -73.9855 };

/** Launches the app with a geocoder that answers `Street <lat>`. `location` sets fields of the fake provider. */
export async function launchWithDeviceState({
  location = {},
  permission = 'granted',
  isConnected = true,
} = {}) {
  const services = await createTestServices();
  Object.assign(services.location, location);
  services.permissions.statuses.location = permission;
  services.connectivity.setConnected(isConnected);
  services.geocoder.getAddress = ({ lat }) => `Street ${lat}`;
  return launchApp(services);
}

/** Moves the device and lets 1 s pass, in which the next fix arrives. */
export async function setDevicePosition({ services }, position) {
  services.location.position = { ...SAMPLE_POSITION, ...position };
  await services.clock.advanceTime(1000);
}

export async function captureAtPosition(context, position) {
  await setDevicePosition(context, position);
  return capturePhoto(context);
}

export async function suspendAndResumeApp({ services }, durationMs = 0) {
  services.appState.setForeground(false);
  await services.clock.advanceTime(durationMs);
  services.appState.setForeground(true);
  await services.clock.advanceTime(0);
}

export async function restoreConnection({ services }) {
  services.connectivity.setConnected(true);
  await services.clock.advanceTime(0);
}
