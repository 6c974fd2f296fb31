import { execFileSync } from 'node:child_process';

// A process reads its locale and time zone once, at start.
const SCRIPT = `
  const { buildPhotoFileName } = require('./src/domain/fileNames');
  const { getCacheKey } = require('./src/domain/location/address');
  const { buildStampLines } = require('./src/domain/stamp/stampLines');
  const photo = require('./test/support/stampContent').createTestStampContent({ fixAgeS: 2400 });
  const [dateTime, position, , status] = buildStampLines(photo).map(line => line.text);
  console.log(JSON.stringify({
    locale: Intl.NumberFormat().resolvedOptions().locale,
    dateTime,
    position,
    status,
    fileName: buildPhotoFileName(photo, new Set()),
    cacheKey: getCacheKey(photo),
  }));
`;

it.each([
  ['pt-BR', 'America/Sao_Paulo'],
  ['ar-EG', 'Africa/Cairo'],
  ['fa-IR', 'Asia/Tehran'],
])(
  'keeps ASCII digits and the stored offset on a device in %s, %s',
  (locale, timeZone) => {
    const output = execFileSync(
      process.execPath,
      ['--require', 'tsx/cjs', '--eval', SCRIPT],
      {
        env: {
          ...process.env,
          LC_ALL: `${locale.replace('-', '_')}.UTF-8`,
          TZ: timeZone,
        },
        encoding: 'utf8',
      },
    );

    expect(JSON.parse(output)).toEqual({
      locale,
      dateTime: '2027-01-08 14:03:22 -05:00',
      position: '40.712800, -74.006000 · ±4 m · Alt 31 m',
      status: 'last known, 2400s ago',
      fileName: '2027-01-08_14-03-22.jpg',
      cacheKey: '40.7128,-74.0060',
    });
  },
);
