import { buildPhotoFileName, buildReportFileName } from 'src/domain/fileNames';
import { createPhotoRecord } from '../support/photoRecords';

describe('buildReportFileName', () => {
  const TIME = { timeMs: Date.parse('2027-01-09T03:00:00Z'), offsetMin: -300 };

  it.each([
    ['Site A', 'Site A 2027-01-08.pdf'],
    ['A/B: 50% #2?', 'A B 50 2 2027-01-08.pdf'],
    ['a\\b*"<c>|', 'a b c 2027-01-08.pdf'],
    ['a\n\0b', 'a b 2027-01-08.pdf'],
    ['../../roof', 'roof 2027-01-08.pdf'],
    ['???', 'Report 2027-01-08.pdf'],
    ['屋上 Café 🚧', '屋上 Café 🚧 2027-01-08.pdf'],
    ['Roof\uD83D', 'Roof 2027-01-08.pdf'],
    ['Roof\u202E', 'Roof 2027-01-08.pdf'],
  ])('names the title %j as %s', (title, expectedName) => {
    expect(buildReportFileName(title, TIME)).toBe(expectedName);
  });

  it.each([
    ['CJK', '屋'.repeat(100), '屋'.repeat(66)],
    ['emoji', `屋${'🚧'.repeat(49)}屋`, `屋${'🚧'.repeat(49)}`],
  ])(
    'cuts a long %s title between characters',
    (_name, title, expectedTitle) => {
      expect(buildReportFileName(title, TIME)).toBe(
        `${expectedTitle} 2027-01-08.pdf`,
      );
    },
  );
});

describe('buildPhotoFileName', () => {
  it.each([
    [[], '2027-01-08_14-03-22.jpg'],
    [['2027-01-08_14-03-22.jpg'], '2027-01-08_14-03-22_2.jpg'],
    [
      ['2027-01-08_14-03-22.jpg', '2027-01-08_14-03-22_2.jpg'],
      '2027-01-08_14-03-22_3.jpg',
    ],
  ])('follows %j with %s', (usedNames, expectedName) => {
    expect(buildPhotoFileName(createPhotoRecord(), new Set(usedNames))).toBe(
      expectedName,
    );
  });

  it('keeps a hidden capture time out of the name', () => {
    const photo = createPhotoRecord({ stampOptions: { showDateTime: false } });

    expect(buildPhotoFileName(photo, new Set())).toBe('Photo.jpg');
  });
});
