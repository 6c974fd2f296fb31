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
