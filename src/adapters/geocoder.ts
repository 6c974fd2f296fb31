import { getGeocoderUrl } from 'src/config/env';
import { isHttpsUrl } from 'src/config/isHttpsUrl';
import { createHttpGeocoder } from 'src/networking/httpGeocoder';
import type { Geocoder, Logger } from 'src/types';

/** Returns null unless the build has an HTTPS GEOCODER_URL. */
export function createGeocoder(logger: Logger): Geocoder | null {
  const url = getGeocoderUrl();
  if (!url) {
    return null;
  }
  if (!isHttpsUrl(url)) {
    // The value can contain an API key, so it stays out of the log.
    logger.logError(
      'Address lookup is disabled',
      new Error('GEOCODER_URL must be an https:// URL without whitespace'),
    );
    return null;
  }
  return createHttpGeocoder(url);
}
