import type { FileSystem } from 'src/types';
import { encodeBase64, decodeBase64 } from './base64';
import { beginWrite, readDiskFile, writeDiskFile, type FakeDisk } from './disk';

const DOCUMENT_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';
const TEMPORARY_DIRECTORY = '/tmp';
const DIRECTORY_SIZE_BYTES = 4096;

/** Writes a file as the camera, the picker, the resizer and the PDF writer do. */
export function writeTemporaryFile(disk: FakeDisk, bytes: Uint8Array): string {
  const path = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}`;
  writeDiskFile(disk, path, bytes);
  return path;
}

export function createFakeFileSystem(
  disk: FakeDisk,
  documentDirectory: string = DOCUMENT_DIRECTORY,
): FileSystem {
  function writeFile(path: string, bytes: Uint8Array): void {
    const directory = path.slice(0, path.lastIndexOf('/'));
    if (!disk.directories.has(directory)) {
      throw new Error(`No such directory: path=${directory}`);
    }
    writeDiskFile(disk, path, bytes);
  }

  async function copyFile(
    sourcePath: string,
    destinationPath: string,
  ): Promise<void> {
    // Android overwrites the destination, but iOS rejects.
    if (disk.files.has(destinationPath)) {
      throw new Error(
        `The destination exists: destinationPath=${destinationPath}`,
      );
    }
    writeFile(destinationPath, readDiskFile(disk, sourcePath));
  }

  async function removePath(path: string): Promise<void> {
    disk.beforeChange({ kind: 'remove', target: path });
    if (disk.files.delete(path)) {
      return;
    }
    disk.directories.delete(path);
    for (const entries of [disk.files, disk.directories]) {
      Array.from(entries.keys())
        .filter(entryPath => entryPath.startsWith(`${path}/`))
        .forEach(entryPath => entries.delete(entryPath));
    }
  }

  return {
    documentDirectory,
    cacheDirectory: CACHE_DIRECTORY,
    resolveDisplayUri: path => `file://${path}`,
    exists: async path => disk.files.has(path) || disk.directories.has(path),
    getSizeBytes: async path => readDiskFile(disk, path).length,
    getFreeBytes: async () => disk.freeBytes,
    readBase64: async (path, maxByteCount) =>
      encodeBase64(readDiskFile(disk, path).subarray(0, maxByteCount)),
    writeBase64: async (path, base64) => writeFile(path, decodeBase64(base64)),
    copyFile,
    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      disk.files.delete(sourcePath);
    },
    removePath,
    async makeDirectory(path) {
      if (!disk.directories.has(path)) {
        beginWrite(disk, path, DIRECTORY_SIZE_BYTES);
        disk.directories.add(path);
      }
    },
    removeTemporaryFiles: () => removePath(TEMPORARY_DIRECTORY),
  };
}
