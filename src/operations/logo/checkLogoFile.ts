import type { LogoFileSizes } from 'src/domain/logo/copySize';
import {
  LOGO_SIZE_LIMIT_BYTES,
  MAX_LOGO_PIXEL_COUNT,
} from 'src/domain/logo/logoRules';
import {
  hasDisplayMetadata,
  hasExifData,
  inspectImage,
} from 'src/imaging/imageHeader';
import { readImageSize } from 'src/imaging/skiaImages';
import { LogoRefusedError } from 'src/types';
import type { AppContext } from '../appContext';

export interface LogoFile extends LogoFileSizes {
  path: string;
  hasDisplayMetadata: boolean;
}

/** Rejects with LogoRefusedError unless the file is a whole PNG or JPEG within the limits. It decodes no pixels. */
export async function checkLogoFile(
  context: AppContext,
  path: string,
): Promise<LogoFile> {
  const { fileSystem, graphics } = context.services;
  const sizeBytes = await fileSystem.getSizeBytes(path);
  if (sizeBytes === 0) {
    throw new LogoRefusedError('empty', 'sizeBytes=0');
  }
  if (sizeBytes >= LOGO_SIZE_LIMIT_BYTES) {
    throw new LogoRefusedError('tooManyBytes', `sizeBytes=${sizeBytes}`);
  }

  const bytes = atob(await fileSystem.readBase64(path));
  const inspection = inspectImage(bytes);
  if (inspection.status !== 'complete') {
    throw new LogoRefusedError(inspection.status, `sizeBytes=${sizeBytes}`);
  }
  const { width, height } = inspection.size;
  if (width * height > MAX_LOGO_PIXEL_COUNT) {
    throw new LogoRefusedError(
      'tooManyPixels',
      `width=${width}, height=${height}`,
    );
  }
  return {
    path,
    storedSize: inspection.size,
    uprightSize: hasExifData(bytes)
      ? await readImageSize(graphics, path)
      : inspection.size,
    hasDisplayMetadata: hasDisplayMetadata(bytes),
  };
}
