import { NEUTRAL_ACCENT_COLOR } from 'src/domain/logo/logoRules';
import {
  REPORT_FONT_WEIGHTS,
  type ReportTheme,
} from 'src/domain/report/reportStyles';
import type { AppContext } from '../appContext';
import { resolveExistingPath } from '../files/paths';

export async function loadReportTheme(
  context: AppContext,
): Promise<ReportTheme> {
  const { fileSystem, fonts } = context.services;
  const { paperSize, logoUri, logoAspectRatio, logoAccentColor } =
    context.stores.settings.get();
  const logoPath = await resolveExistingPath(context, logoUri);
  return {
    paperSize,
    accentColor: logoAccentColor ?? NEUTRAL_ACCENT_COLOR,
    logo:
      logoPath !== null && logoAspectRatio !== null
        ? {
            pngBase64: await fileSystem.readBase64(logoPath),
            aspectRatio: logoAspectRatio,
          }
        : null,
    fonts: await Promise.all(
      REPORT_FONT_WEIGHTS.map(async weight => ({
        weight,
        base64: await fonts.readPoppinsBase64(weight),
      })),
    ),
  };
}
