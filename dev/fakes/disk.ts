import { StorageFullError } from 'src/types';

const DEFAULT_FREE_BYTES = 20_000_000_000;

export interface DiskChange {
  kind: 'write' | 'remove';
  /** A file's absolute path or a record's key. */
  target: string;
}

/** The state that outlives a process. Services that share a disk behave like restarts of one phone. */
export interface FakeDisk {
  files: Map<string, Uint8Array>;
  directories: Set<string>;
  values: Map<string, string>;
  freeBytes: number;
  /** Runs before each change takes effect, and fails the change by throwing. */
  beforeChange: (change: DiskChange) => void;
}

/** Copies the files, directories and values of `contents`. The new disk has free space and no `beforeChange` hook. */
export function createFakeDisk(contents: Partial<FakeDisk> = {}): FakeDisk {
  return {
    files: new Map(contents.files),
    directories: new Set(contents.directories),
    values: new Map(contents.values),
    freeBytes: DEFAULT_FREE_BYTES,
    beforeChange: () => {},
  };
}

export function beginWrite(
  disk: FakeDisk,
  target: string,
  sizeBytes: number,
): void {
  disk.beforeChange({ kind: 'write', target });
  if (sizeBytes > disk.freeBytes) {
    throw new StorageFullError(
      `The disk is full: target=${target}, sizeBytes=${sizeBytes}`,
    );
  }
}

/** Like a phone, it writes in place: an interrupted write leaves half of the file. */
export function writeDiskFile(
  disk: FakeDisk,
  path: string,
  bytes: Uint8Array,
): void {
  disk.files.set(path, bytes.slice(0, bytes.length / 2));
  beginWrite(disk, path, bytes.length);
  disk.files.set(path, bytes);
}

export function readDiskFile(disk: FakeDisk, path: string): Uint8Array {
  const bytes = disk.files.get(path);
  if (!bytes) {
    throw new Error(`No such file: path=${path}`);
  }
  return bytes;
}
