import axios from 'axios';
import type { AxiosResponse } from 'axios';
import { GeocoderUnreachableError } from 'src/types';
import type { Coordinates, Geocoder } from 'src/types';
import { formatDecimalDegrees } from 'src/utils/format';

const DEFAULT_TIMEOUT_MS = 10_000;
const COORDINATE_DECIMAL_COUNT = 4;

/** axios leaves a body that is not JSON as a string, which has no `display_name` either. */
type ResponseBody = { display_name?: unknown } | null | undefined;

async function sendRequest(
  url: string,
  { lat, lon }: Coordinates,
  timeoutMs: number,
): Promise<AxiosResponse<ResponseBody>> {
  // Android reports axios's own timeout as a network error, the same as being offline.
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
  try {
    return await axios.get<ResponseBody>(url, {
      params: {
        lat: formatDecimalDegrees(lat, COORDINATE_DECIMAL_COUNT),
        lon: formatDecimalDegrees(lon, COORDINATE_DECIMAL_COUNT),
      },
      headers: {
        Accept: 'application/json',
        // Cached requests would be a movement history on disk.
        'Cache-Control': 'no-store',
        // Geocoding services commonly refuse an HTTP library's default value.
        'User-Agent': 'Waystamp',
      },
      // React Native sends and stores cookies by default.
      withCredentials: false,
      signal: timeoutController.signal,
      validateStatus: () => true,
    });
  } catch (error) {
    if (timeoutController.signal.aborted) {
      throw new Error(`Geocoder request timed out after ${timeoutMs} ms`);
    }
    // The axios error holds the coordinates and any API key in the URL, so only its text is kept.
    throw new GeocoderUnreachableError(`Geocoder request failed: ${error}`);
  } finally {
    clearTimeout(timer);
  }
}

function parseAddress({ status, data }: AxiosResponse<ResponseBody>): string {
  if (status < 200 || status >= 300) {
    throw new Error(`Geocoder responded with HTTP status ${status}`);
  }
  const address = data?.display_name;
  if (typeof address !== 'string' || address.trim() === '') {
    throw new Error(
      'Geocoder response is not JSON with a non-empty display_name',
    );
  }
  return address.trim();
}

/** `url` is called as given, so check a configured value with `isHttpsUrl` first. */
export function createHttpGeocoder(
  url: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Geocoder {
  return {
    async reverse(lat, lon) {
      return parseAddress(await sendRequest(url, { lat, lon }, timeoutMs));
    },
  };
}
