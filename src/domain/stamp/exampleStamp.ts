import type { Settings, StampLine } from 'src/types';
import type { ZonedTime } from 'src/utils/format';
import { createStampContent } from './stampContent';
import { buildStampLines } from './stampLines';

const EXAMPLE_POSITION = {
  lat: 51.477928,
  lon: -0.001545,
  accuracyM: 4,
  altitudeM: 46,
  isMocked: false,
};

/** Returns the lines of an illustration's stamp. Every field has text, so that every switch has a visible effect. */
export function buildExampleStampLines(
  settings: Settings,
  time: ZonedTime,
  hasGeocoder: boolean,
): StampLine[] {
  return buildStampLines({
    ...createStampContent({
      settings,
      fix: { ...EXAMPLE_POSITION, timestampMs: time.timeMs },
      time,
      hasGeocoder,
    }),
    address: hasGeocoder ? 'Street address, town and postcode' : null,
    addressState: hasGeocoder ? 'resolved' : 'none',
    inspectorName: settings.inspectorName.trim() || 'Your name',
    companyName: settings.companyName.trim() || 'Your company',
    note: 'Your note about the photo',
  });
}
