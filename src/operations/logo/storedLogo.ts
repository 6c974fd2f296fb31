import { NEUTRAL_ACCENT_COLOR } from 'src/domain/logo/logoRules';
import { NO_LOGO_SETTINGS } from 'src/domain/settings';
import type { LogoSource } from 'src/imaging/logo/logoSource';
import { renderLogo } from 'src/imaging/logo/renderLogo';
import { readImageSize } from 'src/imaging/skiaImages';
import type { LogoBackground, RelativePath } from 'src/types';
import type { AppContext } from '../appContext';
import { runFileTransaction } from '../files/fileTransaction';
import { PROCESSING_FREE_BYTES, runWithFreeSpace } from '../files/freeSpace';
import { allocateFilePath, resolvePath } from '../files/paths';

function getCurrentLogoPaths(context: AppContext): (RelativePath | null)[] {
  const { logoUri, logoSourceUri } = context.stores.settings.get();
  return [logoUri, logoSourceUri];
}

/** Writes new files, so photos that were taken with the previous logo keep it. */
export function saveLogo(
  context: AppContext,
  source: LogoSource,
  background: LogoBackground,
): Promise<void> {
  const { fileSystem, graphics } = context.services;
  return runWithFreeSpace(context, PROCESSING_FREE_BYTES, async () => {
    const renderedLogo = renderLogo(graphics.skia, source, background);
    const logoUri = await allocateFilePath(context, 'logos');
    const logoSourceUri = await allocateFilePath(context, 'logos');

    await runFileTransaction(
      context,
      [logoUri, logoSourceUri, ...getCurrentLogoPaths(context)],
      async () => {
        await fileSystem.writeBase64(
          resolvePath(context, logoUri),
          renderedLogo.pngBase64,
        );
        await fileSystem.writeBase64(
          resolvePath(context, logoSourceUri),
          source.pngBase64,
        );
        context.stores.settings.update({
          logoUri,
          logoSourceUri,
          logoBackground: background,
          logoAutoBackground: source.autoBackground,
          logoAspectRatio: renderedLogo.aspectRatio,
          logoAccentColor: source.accentColor,
        });
      },
    );
  });
}

export function removeLogo(context: AppContext): Promise<void> {
  return runFileTransaction(context, getCurrentLogoPaths(context), () =>
    context.stores.settings.update(NO_LOGO_SETTINGS),
  );
}

/** Reads the saved logo's trimmed source, so that its background can change. Resolves with null when there is no logo. */
export async function loadLogoSource(
  context: AppContext,
): Promise<LogoSource | null> {
  const { fileSystem, graphics } = context.services;
  const { logoSourceUri, logoAutoBackground, logoAccentColor } =
    context.stores.settings.get();
  if (logoSourceUri === null) {
    return null;
  }
  const path = resolvePath(context, logoSourceUri);
  return {
    size: await readImageSize(graphics, path),
    pngBase64: await fileSystem.readBase64(path),
    autoBackground: logoAutoBackground,
    accentColor: logoAccentColor ?? NEUTRAL_ACCENT_COLOR,
  };
}
