import { createAppContext } from 'src/operations/appContext';
import {
  refreshPermissions,
  requestPermission,
} from 'src/operations/permissions';
import { startLocationTracking } from 'src/operations/startLocationTracking';
import {
  launchWithDeviceState,
  POSITION_A,
  suspendAndResumeApp,
} from '../support/deviceState';
import { createTestServices } from '../support/testContext';

it.each([
  ['granted', true],
  ['approximate', true],
  ['denied', false],
  ['undetermined', false],
])('watches under the permission %s: %p', async (permission, expected) => {
  const { services } = await launchWithDeviceState({ permission });

  expect(services.location.isWatching).toBe(expected);
});

it.each([
  ['undetermined', 'approximate', false],
  ['approximate', 'granted', true],
])(
  'starts a watch when the permission goes from %s to %s, with isPrecise %p',
  async (permission, promptResult, isPrecise) => {
    const context = await launchWithDeviceState({ permission });
    const watchPosition = jest.spyOn(
      context.services.location,
      'watchPosition',
    );
    context.services.permissions.promptResults.location = promptResult;

    await requestPermission(context, 'location');

    expect(watchPosition.mock.calls).toMatchObject([[{ isPrecise }]]);
  },
);

it('gets a fix after the permission is granted in the system settings', async () => {
  const context = await launchWithDeviceState({ permission: 'denied' });
  context.services.permissions.statuses.location = 'granted';

  await suspendAndResumeApp(context);

  expect(context.stores.location.getState().fix).toMatchObject(POSITION_A);
});

it('drops the fix after the permission is revoked', async () => {
  const context = await launchWithDeviceState();
  context.services.permissions.statuses.location = 'denied';

  await suspendAndResumeApp(context);
  await context.services.clock.advanceTime(20_000);

  expect(context.stores.location.getState().fix).toBeNull();
});

it('does not watch in the background', async () => {
  const { services } = await launchWithDeviceState();

  services.appState.setForeground(false);
  await services.clock.advanceTime(60_000);

  expect(services.location.isWatching).toBe(false);
});

it('watches again in the foreground', async () => {
  const context = await launchWithDeviceState();

  await suspendAndResumeApp(context);

  expect(context.services.location.isWatching).toBe(true);
});

it('does not restart a watch that delivers fixes', async () => {
  const { services } = await launchWithDeviceState();
  const watchPosition = jest.spyOn(services.location, 'watchPosition');

  await services.clock.advanceTime(60_000);

  expect(watchPosition).not.toHaveBeenCalled();
});

it('reports an error while location is switched off', async () => {
  const { stores } = await launchWithDeviceState({
    location: { isEnabled: false },
  });

  expect(stores.location.getState()).toMatchObject({
    fix: null,
    hasWatchError: true,
  });
});

it('keeps the last fix when location is switched off', async () => {
  const { services, stores } = await launchWithDeviceState();

  services.location.isEnabled = false;
  await services.clock.advanceTime(15_000);

  expect(stores.location.getState()).toMatchObject({
    fix: POSITION_A,
    hasWatchError: true,
  });
});

it('recovers within 15 s after location is switched on again', async () => {
  const { services, stores } = await launchWithDeviceState({
    location: { isEnabled: false },
  });

  services.location.isEnabled = true;
  await services.clock.advanceTime(15_000);

  expect(stores.location.getState()).toMatchObject({
    fix: POSITION_A,
    hasWatchError: false,
  });
});

it('never watches again after it is stopped', async () => {
  const context = createAppContext(await createTestServices());
  await refreshPermissions(context);
  const stopTracking = startLocationTracking(context);

  stopTracking();
  await suspendAndResumeApp(context);
  await context.services.clock.advanceTime(60_000);

  expect(context.services.location.isWatching).toBe(false);
});
