import { buildCaptionRows, estimateLineCount } from 'src/domain/report/caption';
import { createPhotoRecord } from '../../support/photoRecords';

const LAYOUT = { perPage: 1, includeCoords: true };

function buildFields(changes, layoutChanges = {}) {
  const rows = buildCaptionRows(createPhotoRecord(changes), {
    ...LAYOUT,
    ...layoutChanges,
  });
  return Object.fromEntries(
    rows.flat().map(({ label, value }) => [label, value]),
  );
}

it('lists every field, whatever the stamp switches hide', () => {
  const stampOptions = {
    showDateTime: false,
    showCoords: false,
    showAddress: false,
    showAltitude: false,
    showInspector: false,
    showNote: false,
  };

  expect(buildFields({ note: 'No cracking', stampOptions })).toEqual({
    'Date and time': '2027-01-08 14:03:22 -05:00',
    Coordinates: '40.712800, -74.006000',
    Accuracy: '±4 m',
    Altitude: '31 m',
    Inspector: 'Site inspector',
    Address: '12 Example Street',
    Note: 'No cracking',
  });
});

it('leaves out the coordinates and the accuracy when includeCoords is off', () => {
  expect(Object.keys(buildFields({}, { includeCoords: false }))).toEqual([
    'Date and time',
    'Altitude',
    'Inspector',
    'Address',
  ]);
});

it.each([
  ['Coordinates', { lat: null, lon: null }],
  ['Accuracy', { accuracyM: null }],
  ['Altitude', { altitudeM: null }],
  ['Inspector', { inspectorName: '' }],
  ['Address', { address: null, addressState: 'pending' }],
  ['Location status', { fixAgeS: 30 }],
  ['Note', { note: ' \n ' }],
])('leaves out %s for %j', (label, changes) => {
  expect(buildFields(changes)).not.toHaveProperty(label);
});

it('leaves out empty rows', () => {
  expect(
    buildCaptionRows(createPhotoRecord({ address: null }), LAYOUT),
  ).toHaveLength(1);
});

it.each([
  ['Altitude', { altitudeM: 0 }, '0 m'],
  ['Coordinates', { lat: 0, lon: 0 }, '0.000000, 0.000000'],
  [
    'Coordinates',
    { stampOptions: { coordFormat: 'dms' } },
    '40°42\'46.1"N 74°00\'21.6"W',
  ],
  [
    'Date and time',
    { stampOptions: { clock: '12h' } },
    '2027-01-08 02:03:22 PM -05:00',
  ],
  ['Date and time', { tzOffsetMin: 330 }, '2027-01-09 00:33:22 +05:30'],
  ['Location status', { lat: null, lon: null }, 'Location unavailable'],
  ['Location status', { fixAgeS: 31 }, 'last known, 31s ago'],
  [
    'Location status',
    { isLocationMocked: true },
    'Location set by another app',
  ],
])('shows %s for %j as %s', (label, changes, expectedValue) => {
  expect(buildFields(changes)[label]).toBe(expectedValue);
});

it('keeps the location status when includeCoords is off', () => {
  expect(
    buildFields({ isLocationMocked: true }, { includeCoords: false }),
  ).toHaveProperty('Location status');
});

it.each(['a\nb', 'a\r\nb', 'a\u2028b', 'a \n\n \n b'])(
  'shows the note %j as two lines',
  note => {
    expect(buildFields({ note }).Note).toBe('a\nb');
  },
);

it.each([
  [8, 2, 'a\na'],
  [9, 2, 'a | a'],
  [20, 1, 'a\na'],
  [21, 1, 'a | a'],
])(
  'separates %d note lines at %d per page as %j',
  (lineCount, perPage, expectedText) => {
    expect(
      buildFields({ note: 'a\n'.repeat(lineCount) }, { perPage }).Note,
    ).toContain(expectedText);
  },
);

it.each([
  ['58 characters', 1, 'W'.repeat(58)],
  ['59 characters', 2, 'W'.repeat(59)],
  ['2 line breaks', 3, 'a\nb\nc'],
])('estimates %s as a line count of %d', (_name, expectedCount, value) => {
  expect(estimateLineCount([[{ label: 'Note', value }]])).toBe(expectedCount);
});
