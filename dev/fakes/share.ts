import type { Share, SharedMimeType } from 'src/types';
import { readDiskFile, type FakeDisk } from './disk';
import { yieldToEventLoop } from './eventLoop';
import { createExclusiveRunner } from './exclusiveRunner';
import { CACHE_DIRECTORY } from './fileSystem';

const MAX_FILE_NAME_BYTES = 255;

export interface SharedFile {
  name: string;
  mimeType: SharedMimeType;
  bytes: Uint8Array;
}

export interface FakeShare extends Share {
  /** Receives the files of each share sheet. */
  onShare: (files: SharedFile[]) => void;
  onSave: (file: SharedFile) => void;
}

function readSharedFile(
  disk: FakeDisk,
  path: string,
  mimeType: SharedMimeType,
): SharedFile {
  if (!path.startsWith(`${CACHE_DIRECTORY}/`)) {
    throw new Error(
      `Android shares only files in the cache directory: path=${path}`,
    );
  }
  const name = path.slice(path.lastIndexOf('/') + 1);
  if (
    /[%#?]/.test(name) ||
    new TextEncoder().encode(name).length > MAX_FILE_NAME_BYTES
  ) {
    throw new Error(`The file name is invalid on a phone: name=${name}`);
  }
  return { name, mimeType, bytes: readDiskFile(disk, path) };
}

export function createFakeShare(disk: FakeDisk): FakeShare {
  const runExclusively = createExclusiveRunner('Share');
  const share: FakeShare = {
    onShare: () => {},
    onSave: () => {},
    shareFiles: (paths, mimeType) =>
      runExclusively(async () => {
        await yieldToEventLoop();
        share.onShare(paths.map(path => readSharedFile(disk, path, mimeType)));
      }),
    savePdf: path =>
      runExclusively(async () => {
        await yieldToEventLoop();
        share.onSave(readSharedFile(disk, path, 'application/pdf'));
        return 'savedToDownloads' as const;
      }),
  };
  return share;
}
