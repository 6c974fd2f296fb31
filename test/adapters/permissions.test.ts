import { createPermissions } from 'src/adapters/permissions';
import { createDeferred } from '../support/deferred';
import { flushPromises, setPlatform } from './support';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const library = jest.requireMock('react-native-permissions');
const CAMERA = 'android.permission.CAMERA';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

function grantAndroidPermissions(grantedPermissions: string[]) {
  library.checkMultiple.mockImplementation(async (permissions: string[]) =>
    Object.fromEntries(
      permissions.map(permission => [
        permission,
        grantedPermissions.includes(permission) ? 'granted' : 'denied',
      ]),
    ),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  grantAndroidPermissions([]);
});

it("opens the app's page in the system settings", async () => {
  await createPermissions().openSettings();

  expect(library.openSettings).toHaveBeenCalledWith('application');
});

describe('on Android', () => {
  it.each([
    [[], 'undetermined', 'undetermined'],
    [[CAMERA], 'granted', 'undetermined'],
    [[COARSE_LOCATION], 'undetermined', 'approximate'],
    [[FINE_LOCATION, COARSE_LOCATION], 'undetermined', 'granted'],
  ])(
    'reads the grants %j as camera %s and location %s',
    async (grants, camera, location) => {
      grantAndroidPermissions(grants);

      expect(await createPermissions().checkStatuses()).toEqual({
        camera,
        location,
      });
    },
  );

  it.each([
    ['camera', [CAMERA]],
    ['location', [FINE_LOCATION, COARSE_LOCATION]],
  ] as const)('requests %s as %j', async (name, expected) => {
    await createPermissions().requestPermission(name);

    expect(library.requestMultiple).toHaveBeenCalledWith(expected);
  });

  it.each([
    ['camera', { camera: 'denied', location: 'undetermined' }],
    ['location', { camera: 'undetermined', location: 'denied' }],
  ] as const)('remembers a refusal of %s', async (name, expected) => {
    const permissions = createPermissions();

    await permissions.requestPermission(name);

    expect(await permissions.checkStatuses()).toEqual(expected);
  });

  it('reports a grant in the system settings after a refusal', async () => {
    const permissions = createPermissions();
    await permissions.requestPermission('camera');

    grantAndroidPermissions([CAMERA]);

    expect((await permissions.checkStatuses()).camera).toBe('granted');
  });

  it('does not count a failed request as a refusal', async () => {
    library.requestMultiple.mockRejectedValueOnce(new Error('No activity'));
    const permissions = createPermissions();

    await Promise.allSettled([permissions.requestPermission('camera')]);

    expect((await permissions.checkStatuses()).camera).toBe('undetermined');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    setPlatform('ios');
    library.check.mockResolvedValue('denied');
    library.checkLocationAccuracy.mockResolvedValue('full');
  });

  it.each([
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
    ['granted', 'granted'],
    ['limited', 'granted'],
  ])('reads the native status %s as %s', async (nativeStatus, expected) => {
    library.check.mockResolvedValue(nativeStatus);

    expect(await createPermissions().checkStatuses()).toEqual({
      camera: expected,
      location: expected,
    });
  });

  it('does not check the accuracy without the permission', async () => {
    await createPermissions().checkStatuses();

    expect(library.checkLocationAccuracy).not.toHaveBeenCalled();
  });

  it.each([
    ['camera', 'ios.permission.CAMERA'],
    ['location', 'ios.permission.LOCATION_WHEN_IN_USE'],
  ] as const)('requests %s as %s', async (name, expected) => {
    await createPermissions().requestPermission(name);

    expect(library.request.mock.calls).toEqual([[expected]]);
  });

  describe('with reduced accuracy', () => {
    beforeEach(() => {
      library.check.mockResolvedValue('granted');
      library.checkLocationAccuracy.mockResolvedValue('reduced');
    });

    it('reports an approximate location', async () => {
      expect((await createPermissions().checkStatuses()).location).toBe(
        'approximate',
      );
    });

    it('requests the precise location', async () => {
      await createPermissions().requestPermission('location');

      expect(library.requestLocationAccuracy).toHaveBeenCalledWith({
        purposeKey: 'StampPreciseLocation',
      });
    });
  });
});

describe('overlapping requests', () => {
  it('does not open a second prompt while one is open', async () => {
    library.requestMultiple.mockReturnValueOnce(createDeferred().promise);
    const permissions = createPermissions();

    permissions.requestPermission('camera');
    permissions.requestPermission('location');
    await flushPromises();

    expect(library.requestMultiple.mock.calls).toEqual([[[CAMERA]]]);
  });

  it('opens the next prompt after a request fails', async () => {
    library.requestMultiple.mockRejectedValueOnce(new Error('No activity'));
    const permissions = createPermissions();

    await Promise.allSettled([
      permissions.requestPermission('location'),
      permissions.requestPermission('camera'),
    ]);

    expect(library.requestMultiple).toHaveBeenLastCalledWith([CAMERA]);
  });

  it('opens one prompt for two requests of the same permission', async () => {
    const permissions = createPermissions();

    await Promise.all([
      permissions.requestPermission('camera'),
      permissions.requestPermission('camera'),
    ]);

    expect(library.requestMultiple).toHaveBeenCalledTimes(1);
  });

  it('opens the prompt again once the first one has closed', async () => {
    const permissions = createPermissions();

    await permissions.requestPermission('camera');
    await permissions.requestPermission('camera');

    expect(library.requestMultiple).toHaveBeenCalledTimes(2);
  });
});
