import { createStampRenderer } from 'src/imaging/stamp/stampRenderer';
import { writeTemporaryFile } from '../../dev/fakes/fileSystem';
import { createSolidJpeg } from './images';

const NO_EXIF_FIELDS = { captureTime: null, position: null, artist: null };

/** Returns a function that renders a stamped JPEG, by default of a white 600 × 800 original. */
export function createTestRenderer(services) {
  const renderer = createStampRenderer(services);
  return async ({
    original = null,
    logo = null,
    lines = [],
    exifFields = NO_EXIF_FIELDS,
  }) => {
    const base64 = await renderer.renderStampedImage({
      originalPath: writeTemporaryFile(
        services.disk,
        original ?? (await createSolidJpeg()),
      ),
      logoPath: logo && writeTemporaryFile(services.disk, logo),
      lines,
      exifFields,
    });
    return Buffer.from(base64, 'base64');
  };
}
