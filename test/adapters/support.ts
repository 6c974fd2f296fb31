import { Platform } from 'react-native';

export function setPlatform(os: string, version?: number): void {
  Object.defineProperty(Platform, 'OS', { value: os, configurable: true });
  Object.defineProperty(Platform, 'Version', {
    value: version,
    configurable: true,
  });
}

export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

export function flushPromises(): Promise<void> {
  return new Promise(jest.requireActual('timers').setImmediate);
}
