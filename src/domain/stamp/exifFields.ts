import { formatLocationStatus, getCoordinates } from 'src/domain/location/fix';
import type { Coordinates } from 'src/types';
import { getCaptureTime, type ZonedTime } from 'src/utils/format';
import type { StampContent } from './stampContent';

export interface ExifPosition extends Coordinates {
  accuracyM: number | null;
  altitudeM: number | null;
}

export interface ExifFields {
  captureTime: ZonedTime | null;
  position: ExifPosition | null;
  artist: string | null;
}

function selectPosition(content: StampContent): ExifPosition | null {
  const { showCoords, showAltitude } = content.stampOptions;
  const coordinates = getCoordinates(content);
  // EXIF cannot carry the caveat of a stale or mocked fix.
  if (
    !showCoords ||
    coordinates === null ||
    formatLocationStatus(content) !== ''
  ) {
    return null;
  }
  return {
    ...coordinates,
    accuracyM: content.accuracyM,
    altitudeM: showAltitude ? content.altitudeM : null,
  };
}

/** Selects the metadata of a stamped image. A field whose stamp switch is off is null. */
export function selectExifFields(content: StampContent): ExifFields {
  const { showDateTime, showInspector } = content.stampOptions;
  return {
    captureTime: showDateTime ? getCaptureTime(content) : null,
    position: selectPosition(content),
    artist:
      showInspector && content.inspectorName !== ''
        ? content.inspectorName
        : null,
  };
}
