import { GEOCODER_URL } from '@env';

/** Returns the build's value, unvalidated. */
export function getGeocoderUrl(): string | undefined {
  return GEOCODER_URL;
}
