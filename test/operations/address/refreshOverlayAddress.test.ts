import { refreshOverlayAddress } from 'src/operations/address/refreshOverlayAddress';
import {
  captureAtPosition,
  launchWithDeviceState,
  POSITION_A,
  POSITION_B,
  setDevicePosition,
} from '../../support/deviceState';
import { createFix } from '../../support/stampContent';

it('stores the address with the position that it belongs to', async () => {
  const context = await launchWithDeviceState();

  await refreshOverlayAddress(context);

  expect(context.stores.overlayAddress.getState().lastAddress).toEqual({
    ...POSITION_A,
    address: 'Street 40.7128',
  });
});

it.each([
  [9999, 1],
  [10_000, 2],
])(
  'after %p ms at a new position, has sent %p requests',
  async (elapsedMs, expected) => {
    const context = await launchWithDeviceState();
    await refreshOverlayAddress(context);
    await setDevicePosition(context, POSITION_B);
    await context.services.clock.advanceTime(elapsedMs - 1000);

    await refreshOverlayAddress(context);

    expect(context.services.geocoder.requests).toHaveLength(expected);
  },
);

it('sends nothing with the address switched off', async () => {
  const context = await launchWithDeviceState();
  context.stores.settings.update({ showAddress: false });

  await refreshOverlayAddress(context);

  expect(context.services.geocoder.requests).toEqual([]);
});

it.each([
  ['no fix', null],
  ['an approximate fix', createFix({ accuracyM: 2000 })],
])('sends nothing with %s', async (_description, position) => {
  const context = await launchWithDeviceState({ location: { position } });

  await refreshOverlayAddress(context);

  expect(context.services.geocoder.requests).toEqual([]);
});

it('sends nothing unless the Camera asks', async () => {
  const { services } = await launchWithDeviceState();

  await services.clock.advanceTime(30_000);

  expect(services.geocoder.requests).toEqual([]);
});

it('keeps the last address when a lookup fails', async () => {
  const context = await launchWithDeviceState();
  await refreshOverlayAddress(context);
  context.services.geocoder.behavior = 'refuse';
  await setDevicePosition(context, { lat: 40.7129 });
  await context.services.clock.advanceTime(10_000);

  await refreshOverlayAddress(context);

  expect(context.stores.overlayAddress.getState().lastAddress.address).toBe(
    'Street 40.7128',
  );
});

it('persists no movement history', async () => {
  const context = await launchWithDeviceState();

  await refreshOverlayAddress(context);

  expect(context.stores.geocodeCache.getAll()).toEqual([]);
});

it("does not give the overlay's address to a photo in the next cache cell", async () => {
  const context = await launchWithDeviceState();
  await refreshOverlayAddress(context);
  context.services.connectivity.setConnected(false);

  const photo = await captureAtPosition(context, { lat: 40.7129 });

  expect(photo).toMatchObject({ address: null, addressState: 'pending' });
});
