import {
  ADDRESS_STATES,
  CLOCK_FORMATS,
  COORD_FORMATS,
  LOGO_BACKGROUNDS,
  PAPER_SIZES,
  REPORT_STATES,
  THEME_PREFERENCES,
  type FileJournalEntry,
  type GeocodeCacheEntry,
  type Photo,
  type Report,
  type Settings,
  type StampLine,
  type StampOptions,
} from 'src/types';
import {
  createArrayGuard,
  isBoolean,
  isNullableNumber,
  isNullableString,
  isNumber,
  isString,
  isTimestamp,
  createObjectGuard,
  createEnumGuard,
  type FieldGuards,
} from './typeGuards';

const STAMP_OPTION_GUARDS: FieldGuards<StampOptions> = {
  showDateTime: isBoolean,
  showCoords: isBoolean,
  showAddress: isBoolean,
  showAltitude: isBoolean,
  showInspector: isBoolean,
  showCompany: isBoolean,
  showLogo: isBoolean,
  showNote: isBoolean,
  coordFormat: createEnumGuard(COORD_FORMATS),
  clock: createEnumGuard(CLOCK_FORMATS),
};

export const isSettings = createObjectGuard<Settings>({
  ...STAMP_OPTION_GUARDS,
  inspectorName: isString,
  companyName: isString,
  logoUri: isNullableString,
  logoSourceUri: isNullableString,
  logoBackground: createEnumGuard(LOGO_BACKGROUNDS),
  logoAutoBackground: createEnumGuard(['light', 'dark', 'none']),
  logoAspectRatio: isNullableNumber,
  logoAccentColor: isNullableString,
  theme: createEnumGuard(THEME_PREFERENCES),
  paperSize: createEnumGuard(PAPER_SIZES),
  onboarded: isBoolean,
});

const isStampLineArray = createArrayGuard(
  createObjectGuard<StampLine>({ kind: isString, text: isString }),
);

export const isPhoto = createObjectGuard<Photo>({
  id: isString,
  originalUri: isString,
  stampedUri: isString,
  thumbnailUri: isNullableString,
  width: isNumber,
  height: isNumber,
  capturedAt: isTimestamp,
  tzOffsetMin: isNumber,
  lat: isNullableNumber,
  lon: isNullableNumber,
  accuracyM: isNullableNumber,
  altitudeM: isNullableNumber,
  fixAgeS: isNullableNumber,
  isLocationMocked: isBoolean,
  address: isNullableString,
  addressState: createEnumGuard(ADDRESS_STATES),
  addressAttemptCount: isNumber,
  addressAttemptedAt: isNullableString,
  note: isString,
  inspectorName: isString,
  companyName: isString,
  logoUri: isNullableString,
  stampOptions: createObjectGuard<StampOptions>(STAMP_OPTION_GUARDS),
  stampedLines: value => value === null || isStampLineArray(value),
  stampVersion: isNumber,
  updatedAt: isString,
});

export const isReport = createObjectGuard<Report>({
  id: isString,
  title: isString,
  site: isNullableString,
  photoIds: createArrayGuard(isString),
  perPage: createEnumGuard([1, 2]),
  includeCoords: isBoolean,
  pdfUri: isNullableString,
  pageCount: isNullableNumber,
  sizeBytes: isNullableNumber,
  state: createEnumGuard(REPORT_STATES),
  createdAt: isTimestamp,
  generatedAt: isNullableString,
});

export const isGeocodeCacheEntry = createObjectGuard<GeocodeCacheEntry>({
  key: isString,
  address: isString,
  fetchedAt: isString,
});

export const isFileJournalEntry = createObjectGuard<FileJournalEntry>({
  paths: createArrayGuard(isString),
});
