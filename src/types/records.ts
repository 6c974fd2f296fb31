export const SCHEMA_VERSION = 1;

export const COORD_FORMATS = ['decimal', 'dms'] as const;
export const CLOCK_FORMATS = ['24h', '12h'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const PAPER_SIZES = ['a4', 'letter'] as const;
export const LOGO_BACKGROUNDS = ['auto', 'light', 'dark', 'none'] as const;
export const ADDRESS_STATES = [
  'none',
  'pending',
  'resolved',
  'failed',
] as const;
export const REPORT_STATES = [
  'draft',
  'generating',
  'ready',
  'failed',
] as const;

export type CoordFormat = (typeof COORD_FORMATS)[number];
export type ClockFormat = (typeof CLOCK_FORMATS)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type PaperSize = (typeof PAPER_SIZES)[number];
export type LogoBackground = (typeof LOGO_BACKGROUNDS)[number];
export type ResolvedLogoBackground = Exclude<LogoBackground, 'auto'>;
export type AddressState = (typeof ADDRESS_STATES)[number];
/** `draft` means that the PDF is absent or outdated. */
export type ReportState = (typeof REPORT_STATES)[number];

/** A path relative to the document directory, whose absolute path can change between launches. */
export type RelativePath = string;

export interface StampOptions {
  showDateTime: boolean;
  showCoords: boolean;
  showAddress: boolean;
  showAltitude: boolean;
  showInspector: boolean;
  showCompany: boolean;
  showLogo: boolean;
  showNote: boolean;
  coordFormat: CoordFormat;
  clock: ClockFormat;
}

export interface LogoSettings {
  /** The logo with its background drawn in: the image that stamps and reports place. */
  logoUri: RelativePath | null;
  /** The trimmed logo without a background. */
  logoSourceUri: RelativePath | null;
  logoBackground: LogoBackground;
  /** What `auto` means for this logo. It depends on the margins, which the trimmed source has lost. */
  logoAutoBackground: ResolvedLogoBackground;
  /** Width divided by height of the image at `logoUri`. */
  logoAspectRatio: number | null;
  /** `#RRGGBB`, with a contrast of at least 4.5:1 against white. */
  logoAccentColor: string | null;
}

export interface Settings extends StampOptions, LogoSettings {
  inspectorName: string;
  companyName: string;
  theme: ThemePreference;
  paperSize: PaperSize;
  onboarded: boolean;
}

export type StampLineKind =
  | 'dateTime'
  | 'position'
  | 'address'
  | 'locationStatus'
  | 'identity'
  | 'note';

export interface StampLine {
  kind: StampLineKind;
  text: string;
}

export interface Photo {
  id: string;
  originalUri: RelativePath;
  /** Equals `originalUri` while `stampVersion` is 0. */
  stampedUri: RelativePath;
  thumbnailUri: RelativePath | null;
  /** Pixel size of the original, after its EXIF orientation is applied. */
  width: number;
  height: number;
  /** ISO 8601 in UTC with milliseconds, so string order is time order. */
  capturedAt: string;
  /** Positive east of UTC. */
  tzOffsetMin: number;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  altitudeM: number | null;
  fixAgeS: number | null;
  isLocationMocked: boolean;
  address: string | null;
  addressState: AddressState;
  addressAttemptCount: number;
  /** Time of the last failed attempt. */
  addressAttemptedAt: string | null;
  note: string;
  inspectorName: string;
  companyName: string;
  logoUri: RelativePath | null;
  stampOptions: StampOptions;
  /** The lines drawn into the image at `stampedUri`. */
  stampedLines: StampLine[] | null;
  stampVersion: number;
  updatedAt: string;
}

export interface Report {
  id: string;
  title: string;
  site: string | null;
  photoIds: string[];
  perPage: 1 | 2;
  includeCoords: boolean;
  pdfUri: RelativePath | null;
  pageCount: number | null;
  sizeBytes: number | null;
  state: ReportState;
  createdAt: string;
  generatedAt: string | null;
}

export interface GeocodeCacheEntry {
  /** `lat,lon` with 4 decimals each. */
  key: string;
  address: string;
  fetchedAt: string;
}

/** Lists the files of an unfinished change, so that a restart can remove those that no record refers to. */
export interface FileJournalEntry {
  paths: RelativePath[];
}
