import { buildStampLines } from 'src/domain/stamp/stampLines';
import {
  ALL_SWITCHES_OFF,
  createTestStampContent,
  getRowText,
  NO_LOCATION,
} from '../../support/stampContent';

function buildRowText(kind, changes, optionChanges = {}) {
  return getRowText(
    buildStampLines(createTestStampContent(changes, optionChanges)),
    kind,
  );
}

it('orders the rows from the time to the note', () => {
  expect(buildStampLines(createTestStampContent({ fixAgeS: 45 }))).toEqual([
    { kind: 'dateTime', text: '2027-01-08 14:03:22 -05:00' },
    { kind: 'position', text: '40.712800, -74.006000 · ±4 m · Alt 31 m' },
    { kind: 'address', text: '12 Example Street' },
    { kind: 'locationStatus', text: 'last known, 45s ago' },
    { kind: 'identity', text: 'Inspector 7 · Northspan' },
    { kind: 'note', text: 'Crack above the door' },
  ]);
});

it.each([
  ['showDateTime', ['2027-01-08 14:03:22 -05:00']],
  ['showCoords', ['40.712800, -74.006000 · ±4 m']],
  ['showAddress', ['12 Example Street']],
  ['showAltitude', ['Alt 31 m']],
  ['showInspector', ['Inspector 7']],
  ['showCompany', ['Northspan']],
  ['showLogo', []],
  ['showNote', ['Crack above the door']],
])('shows only its own field when %s alone is on', (switchName, expected) => {
  const content = createTestStampContent(
    {},
    { ...ALL_SWITCHES_OFF, [switchName]: true },
  );

  expect(buildStampLines(content).map(line => line.text)).toEqual(expected);
});

it.each([
  ['showCoords', 'last known, 45s ago'],
  ['showAddress', 'last known, 45s ago'],
  ['showAltitude', 'last known, 45s ago'],
  ['showDateTime', null],
])('gives the location status with %s alone as %p', (switchName, expected) => {
  const options = { ...ALL_SWITCHES_OFF, [switchName]: true };

  expect(buildRowText('locationStatus', { fixAgeS: 45 }, options)).toBe(
    expected,
  );
});

it('uses the 12h clock', () => {
  expect(buildRowText('dateTime', {}, { clock: '12h' })).toBe(
    '2027-01-08 02:03:22 PM -05:00',
  );
});

it('uses the DMS format', () => {
  expect(buildRowText('position', {}, { coordFormat: 'dms' })).toBe(
    `40°42'46.1"N 74°00'21.6"W · ±4 m · Alt 31 m`,
  );
});

it.each([
  [{ altitudeM: null }, '40.712800, -74.006000 · ±4 m'],
  [{ altitudeM: -44.4 }, '40.712800, -74.006000 · ±4 m · Alt -44 m'],
  [{ accuracyM: null }, '40.712800, -74.006000 · Alt 31 m'],
  [{ lat: 0, lon: 0, altitudeM: 0 }, '0.000000, 0.000000 · ±4 m · Alt 0 m'],
  [NO_LOCATION, null],
])('builds the position row for %j', (changes, expected) => {
  expect(buildRowText('position', changes)).toBe(expected);
});

it.each([
  ['pending', 'Address pending'],
  ['failed', null],
  ['none', null],
])('gives the address row in the state %s as %p', (addressState, expected) => {
  expect(buildRowText('address', { address: null, addressState })).toBe(
    expected,
  );
});

it.each([
  ['First\n\nSecond', 'First Second'],
  [' \n ', null],
])('gives the row of the note %j as %p', (note, expected) => {
  expect(buildRowText('note', { note })).toBe(expected);
});

it.each([
  ['', 'Northspan', 'Northspan'],
  ['Inspector 7', '', 'Inspector 7'],
  ['', '', null],
  ['Inspector\n7', 'North\nspan', 'Inspector 7 · North span'],
])(
  'gives the row of the names %j and %j as %p',
  (inspectorName, companyName, expected) => {
    expect(buildRowText('identity', { inspectorName, companyName })).toBe(
      expected,
    );
  },
);

it('isolates the direction of each name when one is right-to-left', () => {
  const names = { inspectorName: 'مفتش', companyName: '24 Hour Roofing' };

  expect(buildRowText('identity', names)).toBe(
    '\u2068مفتش\u2069 · \u206824 Hour Roofing\u2069',
  );
});
