import { Skia } from '@shopify/react-native-skia';
import { MissingFileError } from 'src/types';
import type { Clock, FileSystem, Graphics } from 'src/types';
import { encodeFileUri } from './fileUri';
import { enforceTimeout } from './timeout';

const LOAD_TIMEOUT_MS = 30_000;

export function createGraphics(fileSystem: FileSystem, clock: Clock): Graphics {
  return {
    skia: Skia,
    // Data.fromURI never rejects. For an unreadable file it stays pending on Android
    // and resolves with empty data on iOS.
    async loadImageData(path) {
      if (!(await fileSystem.exists(path))) {
        throw new MissingFileError(`Image file does not exist: ${path}`);
      }
      return enforceTimeout(Skia.Data.fromURI(encodeFileUri(path)), {
        clock,
        timeoutMs: LOAD_TIMEOUT_MS,
        description: `Reading ${path}`,
        onLateResult: data => data.dispose(),
      });
    },
    shouldCopyIccProfile: true,
  };
}
