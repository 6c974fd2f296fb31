import type { ExifFields, ExifPosition } from 'src/domain/stamp/exifFields';
import type { Size } from 'src/types';
import {
  formatExifDateTime,
  formatUtcOffset,
  type ZonedTime,
} from 'src/utils/format';
import {
  createBytesValue,
  createLongValue,
  createRationalValue,
  createShortValue,
  createTextValue,
  encodeDirectory,
  type TiffEntries,
  type TiffValue,
} from './tiffDirectory';

const EXIF_IDENTIFIER = 'Exif\0\0';
/** Big-endian, with the first directory at offset 8. */
const TIFF_HEADER = 'MM\0*\0\0\0\x08';
const MILLISECONDS_PER_DEGREE = 3_600_000;
const MILLISECONDS_PER_MINUTE = 60_000;

const ORIENTATION_UPRIGHT = 1;
const RESOLUTION_UNIT_INCH = 2;
const CHROMA_CENTERED = 1;
const COLOR_SPACE_SRGB = 1;
const COLOR_SPACE_UNCALIBRATED = 0xffff;

const TAGS = {
  orientation: 274,
  xResolution: 282,
  yResolution: 283,
  resolutionUnit: 296,
  artist: 315,
  yCbCrPositioning: 531,
  exifPointer: 34665,
  gpsPointer: 34853,
  exifVersion: 36864,
  dateTimeOriginal: 36867,
  offsetTimeOriginal: 36881,
  componentsConfiguration: 37121,
  flashpixVersion: 40960,
  colorSpace: 40961,
  pixelXDimension: 40962,
  pixelYDimension: 40963,
  gpsVersion: 0,
  latitudeRef: 1,
  latitude: 2,
  longitudeRef: 3,
  longitude: 4,
  altitudeRef: 5,
  altitude: 6,
  positioningError: 31,
};

function createAngleValue(degrees: number): TiffValue {
  const arcMs = Math.round(Math.abs(degrees) * MILLISECONDS_PER_DEGREE);
  return createRationalValue(
    [
      Math.floor(arcMs / MILLISECONDS_PER_DEGREE),
      Math.floor((arcMs % MILLISECONDS_PER_DEGREE) / MILLISECONDS_PER_MINUTE),
      (arcMs % MILLISECONDS_PER_MINUTE) / 1000,
    ],
    1000,
  );
}

function buildGpsEntries({
  lat,
  lon,
  altitudeM,
  accuracyM,
}: ExifPosition): TiffEntries {
  const entries: TiffEntries = [
    [TAGS.gpsVersion, createBytesValue('byte', '\x02\x03\0\0')],
    [TAGS.latitudeRef, createTextValue(lat < 0 ? 'S' : 'N')],
    [TAGS.latitude, createAngleValue(lat)],
    [TAGS.longitudeRef, createTextValue(lon < 0 ? 'W' : 'E')],
    [TAGS.longitude, createAngleValue(lon)],
  ];
  if (altitudeM !== null) {
    entries.push(
      [
        TAGS.altitudeRef,
        createBytesValue('byte', altitudeM < 0 ? '\x01' : '\0'),
      ],
      [TAGS.altitude, createRationalValue([Math.abs(altitudeM)], 10)],
    );
  }
  if (accuracyM !== null) {
    entries.push([
      TAGS.positioningError,
      createRationalValue([Math.ceil(accuracyM)], 1),
    ]);
  }
  return entries;
}

function buildExifEntries(
  time: ZonedTime | null,
  size: Size,
  hasIccProfile: boolean,
): TiffEntries {
  return [
    [TAGS.exifVersion, createBytesValue('undefined', '0232')],
    [TAGS.dateTimeOriginal, time && createTextValue(formatExifDateTime(time))],
    [
      TAGS.offsetTimeOriginal,
      time && createTextValue(formatUtcOffset(time.offsetMin)),
    ],
    [
      TAGS.componentsConfiguration,
      createBytesValue('undefined', '\x01\x02\x03\0'),
    ],
    [TAGS.flashpixVersion, createBytesValue('undefined', '0100')],
    [
      TAGS.colorSpace,
      createShortValue(
        hasIccProfile ? COLOR_SPACE_UNCALIBRATED : COLOR_SPACE_SRGB,
      ),
    ],
    [TAGS.pixelXDimension, createShortValue(size.width)],
    [TAGS.pixelYDimension, createShortValue(size.height)],
  ];
}

function buildImageEntries(
  { artist, position }: ExifFields,
  exifOffset: number,
  gpsOffset: number,
): TiffEntries {
  return [
    [TAGS.orientation, createShortValue(ORIENTATION_UPRIGHT)],
    [TAGS.xResolution, createRationalValue([72], 1)],
    [TAGS.yResolution, createRationalValue([72], 1)],
    [TAGS.resolutionUnit, createShortValue(RESOLUTION_UNIT_INCH)],
    [TAGS.artist, artist === null ? null : createTextValue(artist)],
    [TAGS.yCbCrPositioning, createShortValue(CHROMA_CENTERED)],
    [TAGS.exifPointer, createLongValue(exifOffset)],
    [TAGS.gpsPointer, position && createLongValue(gpsOffset)],
  ];
}

/** Returns the content of a JPEG's APP1 segment as a binary string, for an image whose pixels are upright. */
export function buildExifPayload(
  fields: ExifFields,
  size: Size,
  hasIccProfile: boolean,
): string {
  const imageOffset = TIFF_HEADER.length;
  // The image directory's length does not depend on the offsets that it holds.
  const exifOffset =
    imageOffset +
    encodeDirectory(buildImageEntries(fields, 0, 0), imageOffset).length;
  const exifDirectory = encodeDirectory(
    buildExifEntries(fields.captureTime, size, hasIccProfile),
    exifOffset,
  );
  const gpsOffset = exifOffset + exifDirectory.length;
  const gpsDirectory = fields.position
    ? encodeDirectory(buildGpsEntries(fields.position), gpsOffset)
    : '';
  const imageDirectory = encodeDirectory(
    buildImageEntries(fields, exifOffset, gpsOffset),
    imageOffset,
  );
  return (
    EXIF_IDENTIFIER +
    TIFF_HEADER +
    imageDirectory +
    exifDirectory +
    gpsDirectory
  );
}
