import { getRegionCode } from 'src/adapters/region';

it.each([
  ['en-US', 'US'],
  ['fil-PH', 'PH'],
  ['zh-Hant-TW', 'TW'],
  ['ar-EG-u-nu-latn', 'EG'],
  ['de', null],
  ['sr-Latn', null],
  ['es-419', null],
  ['th-u-ca-buddhist', null],
])('reads the region of the locale %s as %s', (locale, expected) => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale } as Intl.ResolvedDateTimeFormatOptions);

  expect(getRegionCode()).toBe(expected);
});
