import type { LogoSettings, Settings } from 'src/types';

/** The regions for which Unicode CLDR gives US Letter as the paper size. */
const LETTER_REGION_CODES = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

export const NO_LOGO_SETTINGS: LogoSettings = {
  logoUri: null,
  logoSourceUri: null,
  logoBackground: 'auto',
  logoAutoBackground: 'none',
  logoAspectRatio: null,
  logoAccentColor: null,
};

export function createDefaultSettings(regionCode: string | null): Settings {
  const isLetterRegion =
    regionCode !== null && LETTER_REGION_CODES.includes(regionCode);
  return {
    inspectorName: '',
    companyName: '',
    ...NO_LOGO_SETTINGS,
    showDateTime: true,
    showCoords: true,
    showAddress: true,
    showAltitude: true,
    showInspector: true,
    showCompany: true,
    showLogo: true,
    showNote: true,
    coordFormat: 'decimal',
    clock: '24h',
    theme: 'system',
    paperSize: isLetterRegion ? 'letter' : 'a4',
    onboarded: false,
  };
}
