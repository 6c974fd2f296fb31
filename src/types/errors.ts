/** A write failed, or was not attempted, because the device has too little free space. */
export class StorageFullError extends Error {
  name = 'StorageFullError';
}

/** A record refers to a file that does not exist. */
export class MissingFileError extends Error {
  name = 'MissingFileError';
}

/** The request got no HTTP response and did not time out: offline, DNS, TLS or a dropped connection. */
export class GeocoderUnreachableError extends Error {
  name = 'GeocoderUnreachableError';
}

/** The user cancelled the job. */
export class CancelledError extends Error {
  name = 'CancelledError';
}

export type LogoRefusalReason =
  | 'unsupportedFormat'
  | 'empty'
  | 'truncated'
  | 'unreadable'
  | 'tooManyBytes'
  | 'tooManyPixels'
  | 'blank';

export class LogoRefusedError extends Error {
  name = 'LogoRefusedError';
  reason: LogoRefusalReason;

  constructor(reason: LogoRefusalReason, detail: string) {
    super(`Logo refused as ${reason}: ${detail}`);
    this.reason = reason;
  }
}

export class ReportPhotoMissingError extends Error {
  name = 'ReportPhotoMissingError';
  /** 1-based position in the report. */
  photoNumber: number;

  constructor(photoNumber: number) {
    super(`No image file for report photo: photoNumber=${photoNumber}`);
    this.photoNumber = photoNumber;
  }
}
