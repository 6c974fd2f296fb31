/**
 * Every path is absolute and has no URI scheme. A write rejects with StorageFullError when
 * the platform identifies a full disk, and rejects when the parent directory is missing.
 */
export interface FileSystem {
  documentDirectory: string;
  cacheDirectory: string;
  /** Returns a URI that `Image` and the PDF viewer can load. */
  resolveDisplayUri(path: string): string;
  exists(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  /** Android overstates this value, so callers keep a margin. */
  getFreeBytes(): Promise<number>;
  /** Reads the whole file, or at most its first `maxByteCount` bytes. */
  readBase64(path: string, maxByteCount?: number): Promise<string>;
  /** Not atomic: a failure can leave a partial file. */
  writeBase64(path: string, base64: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory recursively. Resolves when `path` does not exist. */
  removePath(path: string): Promise<void>;
  /** Recursive and idempotent. The directory is excluded from cloud backup. */
  makeDirectory(path: string): Promise<void>;
  /** Removes the files that the camera, the picker, the resizer and the PDF writer left behind. */
  removeTemporaryFiles(): Promise<void>;
}

/** Synchronous; each write is atomic and throws when it fails. */
export interface KeyValueStorage {
  getAllKeys(): string[];
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
}
