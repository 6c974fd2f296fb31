import {
  getPageCount,
  hasHiddenCoordinates,
  isPrintedPhotoCurrent,
} from 'src/domain/report/reportRules';
import { createPhotoRecord } from '../../support/photoRecords';

it.each([
  [0, 2, 0],
  [2, 1, 2],
  [1, 2, 1],
  [5, 2, 3],
  [100, 2, 50],
])(
  'gives %d photos at %d per page a page count of %d',
  (photoCount, perPage, expectedCount) => {
    expect(getPageCount(photoCount, perPage)).toBe(expectedCount);
  },
);

describe('hasHiddenCoordinates', () => {
  it.each([
    [true, { showCoords: false }],
    [false, { showAddress: false }],
  ])('is %s when one photo was taken with %j', (expected, stampOptions) => {
    expect(
      hasHiddenCoordinates([
        createPhotoRecord(),
        createPhotoRecord({ stampOptions }),
      ]),
    ).toBe(expected);
  });
});

describe('isPrintedPhotoCurrent', () => {
  it.each([
    [false, { note: 'Changed' }],
    [false, { address: '14 Example Street' }],
    [true, { stampVersion: 2 }],
  ])('is %s after the change %j', (expected, changes) => {
    expect(
      isPrintedPhotoCurrent(createPhotoRecord(), createPhotoRecord(changes)),
    ).toBe(expected);
  });

  it('is false for a deleted photo', () => {
    expect(isPrintedPhotoCurrent(createPhotoRecord(), undefined)).toBe(false);
  });
});
