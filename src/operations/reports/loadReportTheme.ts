import { NEUTRAL_ACCENT_COLOR } from 'src/domain/logo/logoRules';
import {
  REPORT_FONT_WEIGHTS,
  type ReportLogo,
  type ReportTheme,
} from 'src/domain/report/reportStyles';
import type { LogoSettings } from 'src/types';
import type { AppContext } from '../appContext';
import { resolveExistingPath } from '../files/paths';

/** Resolves with null when there is no logo or its file is missing, which must not prevent a report. */
async function loadLogo(
  context: AppContext,
  { logoUri, logoAspectRatio }: LogoSettings,
): Promise<ReportLogo | null> {
  const logoPath = await resolveExistingPath(context, logoUri);
  if (logoPath === null || logoAspectRatio === null) {
    return null;
  }
  return {
    pngBase64: await context.services.fileSystem.readBase64(logoPath),
    aspectRatio: logoAspectRatio,
  };
}

export async function loadReportTheme(
  context: AppContext,
): Promise<ReportTheme> {
  const settings = context.stores.settings.get();
  return {
    paperSize: settings.paperSize,
    accentColor: settings.logoAccentColor ?? NEUTRAL_ACCENT_COLOR,
    logo: await loadLogo(context, settings),
    fonts: await Promise.all(
      REPORT_FONT_WEIGHTS.map(async weight => ({
        weight,
        base64: await context.services.fonts.readPoppinsBase64(weight),
      })),
    ),
  };
}
