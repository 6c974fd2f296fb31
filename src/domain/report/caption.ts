import { formatLocationStatus, getCoordinates } from 'src/domain/location/fix';
import type { Photo, Report } from 'src/types';
import {
  formatAccuracy,
  formatAltitude,
  formatCoordinates,
  formatDateTime,
  getCaptureTime,
} from 'src/utils/format';

/** Indexed by photos per page. More lines would squeeze the photo off the page. */
const MAX_NOTE_LINE_COUNTS = { 1: 20, 2: 8 };
const JOINED_LINE_SEPARATOR = ' | ';
/** A printed line holds this many of the widest common characters: `W` and CJK. */
const MIN_CHARACTERS_PER_LINE = 58;

export interface CaptionField {
  label: string;
  value: string;
}

function formatNote(note: string, perPage: Report['perPage']): string {
  const lines = note
    .split(/[\n\r\v\f\u0085\u2028\u2029]/)
    .map(line => line.trim())
    .filter(line => line !== '');
  return lines.join(
    lines.length > MAX_NOTE_LINE_COUNTS[perPage] ? JOINED_LINE_SEPARATOR : '\n',
  );
}

/** Returns the rows of fields under a photo, without empty fields and empty rows. */
export function buildCaptionRows(
  photo: Photo,
  { perPage, includeCoords }: Pick<Report, 'perPage' | 'includeCoords'>,
): CaptionField[][] {
  const { accuracyM, altitudeM, stampOptions } = photo;
  const coordinates = includeCoords ? getCoordinates(photo) : null;
  const rows = [
    [
      {
        label: 'Date and time',
        value: formatDateTime(getCaptureTime(photo), stampOptions.clock),
      },
      {
        label: 'Coordinates',
        value: coordinates
          ? formatCoordinates(coordinates, stampOptions.coordFormat)
          : '',
      },
      {
        label: 'Accuracy',
        value:
          coordinates && accuracyM !== null ? formatAccuracy(accuracyM) : '',
      },
      {
        label: 'Altitude',
        value: altitudeM === null ? '' : formatAltitude(altitudeM),
      },
      { label: 'Inspector', value: photo.inspectorName },
    ],
    [
      { label: 'Address', value: photo.address ?? '' },
      { label: 'Location status', value: formatLocationStatus(photo) },
    ],
    [{ label: 'Note', value: formatNote(photo.note, perPage) }],
  ];
  return rows
    .map(row => row.filter(field => field.value !== ''))
    .filter(row => row.length > 0);
}

/** Returns a high estimate of the printed lines. The document has no script that could measure them. */
export function estimateLineCount(rows: CaptionField[][]): number {
  return rows
    .map(row => row.map(field => field.value).join(' '))
    .flatMap(text => text.split('\n'))
    .reduce(
      (sum, line) => sum + Math.ceil(line.length / MIN_CHARACTERS_PER_LINE),
      0,
    );
}
