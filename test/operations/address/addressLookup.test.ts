import { launchWithDeviceState } from '../../support/deviceState';
import { START_TIME_MS } from '../../support/testContext';

const CACHE_KEYS = ['1.0000,5.0000', '2.0000,5.0000', '3.0000,5.0000'];
const [CACHE_KEY] = CACHE_KEYS;

it('puts the address on one line', async () => {
  const { addressLookup, services } = await launchWithDeviceState();
  services.geocoder.getAddress = () => ' Pier 1,\n Harbour ';

  expect(await addressLookup.lookUpAddress(CACHE_KEY)).toEqual({
    status: 'resolved',
    address: 'Pier 1, Harbour',
  });
});

it.each([
  ['a refusal', { behavior: 'refuse' }, 'failed'],
  ['an empty result', { getAddress: () => ' \0' }, 'failed'],
  [
    'a result of 401 characters',
    { getAddress: () => 'a'.repeat(401) },
    'failed',
  ],
  ['an unreachable host', { behavior: 'unreachable' }, 'unreachable'],
])('classifies %s', async (_description, changes, status) => {
  const { addressLookup, services } = await launchWithDeviceState();
  Object.assign(services.geocoder, changes);

  expect(await addressLookup.lookUpAddress(CACHE_KEY)).toEqual({ status });
});

it('classifies a timeout as unreachable when the device went offline meanwhile', async () => {
  const { addressLookup, services } = await launchWithDeviceState();
  services.geocoder.reverse = async () => {
    services.connectivity.setConnected(false);
    throw new Error('Geocoder request timed out after 10000 ms');
  };

  expect(await addressLookup.lookUpAddress(CACHE_KEY)).toEqual({
    status: 'unreachable',
  });
});

it('sends nothing while offline', async () => {
  const { addressLookup, services } = await launchWithDeviceState({
    isConnected: false,
  });

  await addressLookup.lookUpAddress(CACHE_KEY);

  expect(services.geocoder.requests).toEqual([]);
});

it('sends one request for overlapping lookups of a key', async () => {
  const { addressLookup, services } = await launchWithDeviceState();

  addressLookup.lookUpAddress(CACHE_KEY);
  addressLookup.lookUpAddress(CACHE_KEY);
  await services.clock.advanceTime(5000);

  expect(services.geocoder.requests).toHaveLength(1);
});

it('answers a resolved key while offline', async () => {
  const { addressLookup, services } = await launchWithDeviceState();
  await addressLookup.lookUpAddress(CACHE_KEY);

  services.connectivity.setConnected(false);

  expect(await addressLookup.lookUpAddress(CACHE_KEY)).toEqual({
    status: 'resolved',
    address: 'Street 1',
  });
});

it.each([
  ['a second apart', 0, [0, 1000, 2000]],
  ['one at a time', 3000, [0, 3000, 6000]],
])(
  'sends requests %s when a reply takes %p ms',
  async (_description, delayMs, expected) => {
    const { addressLookup, services } = await launchWithDeviceState();
    services.geocoder.delayMs = delayMs;

    CACHE_KEYS.forEach(cacheKey => addressLookup.lookUpAddress(cacheKey));
    await services.clock.advanceTime(10_000);

    expect(
      services.geocoder.requests.map(({ timeMs }) => timeMs - START_TIME_MS),
    ).toEqual(expected);
  },
);
