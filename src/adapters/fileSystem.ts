import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { StorageFullError } from 'src/types';
import type { FileSystem } from 'src/types';
import { encodeFileUri } from './fileUri';
import { hasErrorCode } from './nativeError';
import { listTemporaryFiles } from './temporaryFiles';

const IOS_OUT_OF_SPACE_CODE = 'NSCocoaErrorDomain:640';
const IOS_ENOSPC_CODE = 'NSPOSIXErrorDomain:28';

// Android names the cause only in the message. On iOS, writeFile reports every
// failure as ENOENT, so only the other calls identify a full disk.
function rethrowWriteError(error: Error): never {
  const isStorageFull =
    error.message.includes('ENOSPC') ||
    hasErrorCode(error, IOS_OUT_OF_SPACE_CODE) ||
    hasErrorCode(error, IOS_ENOSPC_CODE);
  throw isStorageFull ? new StorageFullError(error.message) : error;
}

async function removePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // Android has no distinct error code for a missing path.
    if (await exists(path)) {
      throw error;
    }
  }
}

export function createFileSystem(): FileSystem {
  return {
    documentDirectory: DocumentDirectoryPath,
    cacheDirectory: CachesDirectoryPath,
    resolveDisplayUri: encodeFileUri,
    exists,
    getSizeBytes: async path => (await stat(path)).size,
    getFreeBytes: async () => (await getFSInfo()).freeSpace,
    readBase64: (path, maxByteCount) =>
      maxByteCount === undefined
        ? readFile(path, 'base64')
        : read(path, maxByteCount, 0, 'base64'),
    writeBase64: (path, base64) =>
      writeFile(path, base64, 'base64').catch(rethrowWriteError),
    moveFile: (sourcePath, destinationPath) =>
      moveFile(sourcePath, destinationPath).catch(rethrowWriteError),
    copyFile: (sourcePath, destinationPath) =>
      copyFile(sourcePath, destinationPath).catch(rethrowWriteError),
    removePath,
    // Android ignores the option; its manifest disables backup for the whole app.
    makeDirectory: path =>
      mkdir(path, { NSURLIsExcludedFromBackupKey: true }).catch(
        rethrowWriteError,
      ),
    async removeTemporaryFiles() {
      const paths = await listTemporaryFiles();
      await Promise.all(paths.map(removePath));
    },
  };
}
