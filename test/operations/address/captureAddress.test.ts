import { capturePhoto } from 'src/operations/photos/capturePhoto';
import { deletePhotos } from 'src/operations/photos/deletePhotos';
import { getPhoto } from 'src/operations/photos/updatePhoto';
import {
  captureAtPosition,
  launchWithDeviceState,
  POSITION_B,
} from '../../support/deviceState';
import { getRowText } from '../../support/stampContent';
import { createTestServices, launchApp } from '../../support/testContext';

it('sends only the coordinates rounded to 4 decimals', async () => {
  const context = await launchWithDeviceState();

  await captureAtPosition(context, { lat: 40.712849, lon: -74.005951 });

  expect(context.services.geocoder.requests).toMatchObject([
    { lat: 40.7128, lon: -74.006 },
  ]);
});

it.each([
  [900, 'Street 40.7128'],
  [1100, 'Address pending'],
])(
  'with a reply after %p ms, stamps "%s" within 1 s',
  async (delayMs, expected) => {
    const context = await launchWithDeviceState();
    context.services.geocoder.delayMs = delayMs;

    const capture = capturePhoto(context);
    await context.services.clock.advanceTime(1000);

    expect(getRowText((await capture).stampedLines, 'address')).toBe(expected);
  },
);

it('stores an address that arrives after the stamp is drawn', async () => {
  const context = await launchWithDeviceState();
  context.services.geocoder.delayMs = 5000;
  const capture = capturePhoto(context);
  await context.services.clock.advanceTime(1000);
  const photo = await capture;

  await context.services.clock.advanceTime(4000);

  expect(getPhoto(context, photo.id).address).toBe('Street 40.7128');
});

it.each([
  ['no fix', { position: null }, {}],
  ['the address switched off', {}, { showAddress: false }],
])(
  'sends nothing for a photo with %s',
  async (_description, location, settings) => {
    const context = await launchWithDeviceState({ location });
    context.stores.settings.update(settings);

    await capturePhoto(context);
    await context.services.clock.advanceTime(30_000);

    expect(context.services.geocoder.requests).toEqual([]);
  },
);

it('has no address in a build without a geocoder', async () => {
  const context = await launchApp({
    ...(await createTestServices()),
    geocoder: null,
  });

  expect((await capturePhoto(context)).addressState).toBe('none');
});

it('reuses the address of the cache cell offline, after a restart', async () => {
  const context = await launchWithDeviceState();
  await capturePhoto(context);
  const restarted = await launchApp(
    await createTestServices({ disk: context.services.disk }),
  );
  restarted.services.connectivity.setConnected(false);

  const photo = await captureAtPosition(restarted, { lat: 40.71284 });

  expect(photo.address).toBe('Street 40.7128');
});

it('keeps only the cache entries that photos use, after a restart', async () => {
  const context = await launchWithDeviceState();
  await capturePhoto(context);
  const deletedPhoto = await captureAtPosition(context, POSITION_B);
  await deletePhotos(context, [deletedPhoto.id]);

  const restarted = await launchApp(
    await createTestServices({ disk: context.services.disk }),
  );

  expect(restarted.stores.geocodeCache.getAll()).toEqual([
    {
      key: '40.7128,-74.0060',
      address: 'Street 40.7128',
      fetchedAt: '2027-01-08T19:03:22.000Z',
    },
  ]);
});
