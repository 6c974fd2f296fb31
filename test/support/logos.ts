import { renderLogo } from 'src/imaging/logo/renderLogo';
import { importLogo } from 'src/operations/logo/importLogo';
import { saveLogo } from 'src/operations/logo/storedLogo';
import { decodeImage } from './imageInspection';
import { createTestContext } from './testContext';

export function importLogoFile(context, bytes) {
  context.services.imagePicker.chooseFile = async () => bytes;
  return importLogo(context);
}

export async function setLogo(context, bytes, background = 'auto') {
  const { source } = await importLogoFile(context, bytes);
  await saveLogo(context, source, background);
}

export async function importLogoSource(bytes) {
  return (await importLogoFile(await createTestContext(), bytes)).source;
}

/** Imports a file and returns the decoded image that the stamp and the report would place. */
export async function renderLogoFile(bytes, background = 'auto') {
  const context = await createTestContext();
  const { source } = await importLogoFile(context, bytes);
  const { pngBase64 } = renderLogo(
    context.services.graphics.skia,
    source,
    background,
  );
  return decodeImage(Buffer.from(pngBase64, 'base64'));
}
