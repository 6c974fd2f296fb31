import { createNativeServices } from 'src/adapters/createNativeServices';
import { createAppContext } from 'src/operations/appContext';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(async () => {}),
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('axios', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({ CommonResolutions: {} }));
jest.mock('src/config/env');

const { mkdir } = jest.requireMock('@dr.pogodin/react-native-fs');
const { watchPosition } = jest.requireMock(
  '@react-native-community/geolocation',
);

beforeEach(() => {
  jest.clearAllMocks();
});

it('gives a fresh install a context that is not onboarded', () => {
  const { stores } = createAppContext(createNativeServices());

  expect(stores.settings.get().onboarded).toBe(false);
});

it('excludes the records from backup', () => {
  createNativeServices();

  expect(mkdir).toHaveBeenCalledWith('/documents/mmkv', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('starts no location watch', () => {
  createNativeServices();

  expect(watchPosition).not.toHaveBeenCalled();
});
