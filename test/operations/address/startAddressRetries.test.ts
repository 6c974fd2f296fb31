import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { deletePhotos } from 'src/operations/photos/deletePhotos';
import { getPhoto } from 'src/operations/photos/updatePhoto';
import {
  launchWithDeviceState,
  POSITION_A,
  POSITION_B,
  restoreConnection,
  setDevicePosition,
} from '../../support/deviceState';
import {
  createTestServices,
  launchApp,
  START_TIME_MS,
} from '../../support/testContext';

let context;
let services;
let photo;

beforeEach(async () => {
  context = await launchWithDeviceState({ isConnected: false });
  services = context.services;
  photo = await capturePhoto(context);
});

it('asks about the position of the photo, not that of the device', async () => {
  await setDevicePosition(context, POSITION_B);

  await restoreConnection(context);

  expect(services.geocoder.requests).toMatchObject([POSITION_A]);
});

it('retries at launch', async () => {
  const restarted = await launchApp(
    await createTestServices({ disk: services.disk }),
  );

  await restarted.services.clock.advanceTime(0);

  expect(getPhoto(restarted, photo.id).addressState).toBe('resolved');
});

it('sends nothing in the background', async () => {
  services.appState.setForeground(false);

  await restoreConnection(context);
  await services.clock.advanceTime(60_000);

  expect(services.geocoder.requests).toEqual([]);
});

it('retries on return to the foreground', async () => {
  services.appState.setForeground(false);
  await restoreConnection(context);

  services.appState.setForeground(true);
  await services.clock.advanceTime(0);

  expect(getPhoto(context, photo.id).addressState).toBe('resolved');
});

it('retries within 10 s when a connection starts to carry traffic', async () => {
  services.geocoder.behavior = 'unreachable';
  await restoreConnection(context);

  services.geocoder.behavior = 'resolve';
  await services.clock.advanceTime(10_000);

  expect(getPhoto(context, photo.id).addressState).toBe('resolved');
});

it('counts no attempt while the geocoder is unreachable', async () => {
  services.geocoder.behavior = 'unreachable';

  await restoreConnection(context);
  await services.clock.advanceTime(60_000);

  expect(getPhoto(context, photo.id)).toMatchObject({
    addressState: 'pending',
    addressAttemptCount: 0,
  });
});

it('stores nothing for a photo that is deleted during its lookup', async () => {
  services.geocoder.delayMs = 5000;
  await restoreConnection(context);

  await deletePhotos(context, [photo.id]);
  await services.clock.advanceTime(5000);

  expect([
    ...context.stores.photos.getAll(),
    ...context.stores.geocodeCache.getAll(),
  ]).toEqual([]);
});

describe('with 80 pending photos in 3 cache cells', () => {
  beforeEach(async () => {
    for (let index = 1; index < 80; index++) {
      const id = `photo-${index}`;
      const lat = 40.7128 + (index % 3) / 1e4 + index / 1e7;
      context.stores.photos.save(id, { ...photo, id, lat });
    }
    await restoreConnection(context);
    await services.clock.advanceTime(30_000);
  });

  it('sends 3 requests, a second apart', () => {
    expect(services.geocoder.requests).toMatchObject([
      { lat: 40.7128, timeMs: START_TIME_MS },
      { lat: 40.7129, timeMs: START_TIME_MS + 1000 },
      { lat: 40.713, timeMs: START_TIME_MS + 2000 },
    ]);
  });

  it.each([
    ['Street 40.7128', 27],
    ['Street 40.7129', 27],
    ['Street 40.713', 26],
  ])('gives %s to the %p photos of its cell', (address, expected) => {
    const photos = context.stores.photos.getAll();

    expect(photos.filter(record => record.address === address)).toHaveLength(
      expected,
    );
  });
});
