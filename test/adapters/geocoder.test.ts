import axios from 'axios';
import { createGeocoder } from 'src/adapters/geocoder';
import { getGeocoderUrl } from 'src/config/env';
import { createDeferred } from '../support/deferred';

jest.mock('src/config/env');
jest.mock('axios', () => ({ get: jest.fn() }));

const HTTPS_URL = 'https://geocoder.example.com/reverse';
const sendGet = jest.mocked(axios.get);
const logError = jest.fn();

function createGeocoderWithUrl(url: string | undefined) {
  jest.mocked(getGeocoderUrl).mockReturnValue(url);
  return createGeocoder({ logError });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  sendGet.mockResolvedValue({
    status: 200,
    data: { display_name: '1 Quay Road' },
  });
});

describe.each([undefined, ''])('when GEOCODER_URL is %j', url => {
  it('returns null', () => {
    expect(createGeocoderWithUrl(url)).toBeNull();
  });

  it('logs nothing', () => {
    createGeocoderWithUrl(url);

    expect(logError).not.toHaveBeenCalled();
  });
});

it.each([
  'http://geocoder.example.com/reverse',
  'http://example.com/?next=https://example.com',
  'geocoder.example.com/reverse',
  '//geocoder.example.com/reverse',
  'https://',
  'https:///reverse',
  'https://geocoder example.com',
])('returns null for %s', url => {
  expect(createGeocoderWithUrl(url)).toBeNull();
});

it('logs a refused URL without its value', () => {
  createGeocoderWithUrl('http://geocoder.example.com/?key=abc');

  expect(logError).toHaveBeenCalledWith(
    'Address lookup is disabled',
    new Error('GEOCODER_URL must be an https:// URL without whitespace'),
  );
});

it.each([HTTPS_URL, 'https://geocoder.example.com:8443/reverse?format=jsonv2'])(
  'requests %s',
  async url => {
    await createGeocoderWithUrl(url)?.reverse(1, 2);

    expect(sendGet.mock.lastCall?.[0]).toBe(url);
  },
);

it('disables cookies', async () => {
  await createGeocoderWithUrl(HTTPS_URL)?.reverse(1, 2);

  expect(sendGet.mock.lastCall?.[1]?.withCredentials).toBe(false);
});

it.each([
  [9999, false],
  [10_000, true],
])('after %i ms without a response has aborted: %s', (elapsedMs, expected) => {
  sendGet.mockReturnValue(createDeferred().promise);
  createGeocoderWithUrl(HTTPS_URL)?.reverse(1, 2);

  jest.advanceTimersByTime(elapsedMs);

  expect(sendGet.mock.lastCall?.[1]?.signal?.aborted).toBe(expected);
});
