import type { ResolvedLogoBackground, Size } from 'src/types';

/** A trimmed logo without a background. It stays in memory until the user saves it. */
export interface LogoSource {
  pngBase64: string;
  size: Size;
  autoBackground: ResolvedLogoBackground;
  accentColor: string;
}
