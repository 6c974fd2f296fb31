import {
  buildMetadataRows,
  describeStampChange,
} from 'src/components/screens/PhotoDetail/photoDisplay';
import {
  ALL_SWITCHES_OFF,
  createTestStampContent,
  NO_LOCATION,
} from '../../../support/stampContent';

function createPhoto(changes = {}, optionChanges = {}) {
  return {
    width: 3024,
    height: 4032,
    ...createTestStampContent(changes, optionChanges),
  };
}

function findRow(photo, label) {
  return buildMetadataRows(photo).find(row => row.label === label);
}

describe('buildMetadataRows', () => {
  it('lists every field, although the stamp hides them', () => {
    const rows = buildMetadataRows(createPhoto({}, ALL_SWITCHES_OFF));

    expect(rows.map(row => [row.label, row.value])).toEqual([
      ['Date and time', '2027-01-08 14:03:22 -05:00'],
      ['Coordinates', '40.712800, -74.006000 · ±4\u00A0m'],
      ['Address', '12 Example Street'],
      ['Altitude', '31 m'],
      ['Inspector', 'Inspector 7'],
      ['Company', 'Northspan'],
      ['Original size', '3024 × 4032 px'],
    ]);
  });

  it('leaves out empty fields', () => {
    const photo = createPhoto({
      ...NO_LOCATION,
      inspectorName: '',
      companyName: '',
    });

    expect(buildMetadataRows(photo).map(row => row.label)).toEqual([
      'Date and time',
      'Location status',
      'Original size',
    ]);
  });

  it.each([
    ['Altitude', '0 m', { altitudeM: 0 }, {}],
    ['Coordinates', '40.712800, -74.006000', { accuracyM: null }, {}],
    [
      'Coordinates',
      '40°42\'46.1"N 74°00\'21.6"W · ±4\u00A0m',
      {},
      { coordFormat: 'dms' },
    ],
    ['Date and time', '2027-01-08 02:03:22 PM -05:00', {}, { clock: '12h' }],
  ])('shows %s as %s', (label, expectedValue, changes, optionChanges) => {
    expect(findRow(createPhoto(changes, optionChanges), label).value).toBe(
      expectedValue,
    );
  });

  it.each([
    ['Location status', 'Location unavailable', NO_LOCATION],
    ['Location status', 'last known, 45s ago', { fixAgeS: 45 }],
    [
      'Location status',
      'Location set by another app',
      { isLocationMocked: true },
    ],
    [
      'Address',
      'Address pending. Waystamp will try again.',
      { address: null, addressState: 'pending' },
    ],
    ['Address', 'Not found', { address: null, addressState: 'failed' }],
  ])('warns in %s with "%s"', (label, value, changes) => {
    expect(findRow(createPhoto(changes), label)).toMatchObject({
      value,
      isWarning: true,
    });
  });
});

describe('describeStampChange', () => {
  it.each([
    ['unstamped', 'resolved', 'Saved, but not stamped yet.'],
    ['note', 'resolved', 'The note has changed.'],
    ['address', 'resolved', 'Address found for this photo.'],
    ['address', 'failed', 'The stamp is out of date.'],
  ])(
    'describes the change %s with a %s address',
    (change, addressState, expectedMessage) => {
      expect(
        describeStampChange(change, createPhoto({ addressState })).message,
      ).toBe(expectedMessage);
    },
  );
});
