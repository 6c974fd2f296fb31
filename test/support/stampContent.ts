import { SAMPLE_POSITION } from '../../dev/fakes/location';
export const ALL_SWITCHES_OFF = {
  showDateTime: false,
  showCoords: false,
  showAddress: false,
  showAltitude: false,
  showInspector: false,
  showCompany: false,
  showLogo: false,
  showNote: false,
};

export function createFix(changes = {}) {
  return { ...SAMPLE_POSITION, timestampMs: 0, ...changes };
}

/** Returns stamp content with every field set and every switch on. */
export function createTestStampContent(changes = {}, optionChanges = {}) {
  return {
    capturedAt: '2027-01-08T19:03:22.000Z',
    tzOffsetMin: -300,
    lat: 40.7128,
    lon: -74.006,
    accuracyM: 3.6,
    altitudeM: 31.2,
    fixAgeS: 0,
    isLocationMocked: false,
    address: '12 Example Street',
    addressState: 'resolved',
    note: 'Crack above the door',
    inspectorName: 'Inspector 7',
    companyName: 'Northspan',
    logoUri: null,
    stampOptions: {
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
      ...optionChanges,
    },
    ...changes,
  };
}

export const NO_LOCATION = {
  lat: null,
  lon: null,
  accuracyM: null,
  altitudeM: null,
  fixAgeS: null,
  address: null,
  addressState: 'none',
};

/** Returns null when `lines` has no row of that kind. */
export function getRowText(lines, kind) {
  return lines.find(line => line.kind === kind)?.text ?? null;
}
