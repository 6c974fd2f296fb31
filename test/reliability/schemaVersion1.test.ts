import { createHash } from 'node:crypto';
import { getStampChange } from 'src/domain/stamp/stampLines';
import { sharePhotos } from 'src/operations/photos/sharePhotos';
import { loadFixtureDisk } from '../support/fixtureDisk';
import { generateTestReport } from '../support/reports';
import { launchAppFromDisk } from '../support/seededApp';
import { getSharedFiles } from '../support/testContext';
import { listIntegrityViolations } from './support/storageChecks';

const ID_PREFIX = '00000000-0000-4000-8000-0000000000';
const PHOTO_IDS = ['05', '31', '38', '45'].map(suffix => ID_PREFIX + suffix);
const REPORT_IDS = ['13', '23', '50', '51'].map(suffix => ID_PREFIX + suffix);
const ADDRESS = '12 Example Street, Manhattan, New York 10007';

let context;

beforeEach(async () => {
  context = await launchAppFromDisk(loadFixtureDisk('schema-version-1'));
});

// Phones hold data like this. When a test below fails, write a migration; never edit the fixture.
it('has an unedited fixture', () => {
  const { values, files } = loadFixtureDisk('schema-version-1');
  const hash = createHash('sha256');
  [...values, ...files].flat().forEach(part => hash.update(part));

  expect(hash.digest('hex')).toBe(
    'bad770d1413f554c2b13cdc39181ffd3e5c3a05fda7b30dafce85e38d99f14c7',
  );
});

it('opens the settings', () => {
  expect(context.stores.settings.get()).toMatchObject({
    inspectorName: 'Inspector 7',
    companyName: 'Southspan',
    logoUri: `logos/${ID_PREFIX}27.png`,
    logoSourceUri: `logos/${ID_PREFIX}28.png`,
    logoBackground: 'none',
    logoAutoBackground: 'light',
    logoAspectRatio: 1,
    logoAccentColor: '#1D4ED8',
    showCoords: true,
    showAltitude: false,
    coordFormat: 'dms',
    clock: '12h',
    theme: 'dark',
    paperSize: 'letter',
    onboarded: true,
  });
});

it.each([
  ['width', [90, 120, 120, 120]],
  ['height', [120, 90, 90, 90]],
  ['tzOffsetMin', [-300, -180, 0, 0]],
  ['lat', [40.7128, -1.455833, 51.5072, null]],
  ['lon', [-74.006, -48.503887, -0.1276, null]],
  ['accuracyM', [3.6, 0.02, 12, null]],
  ['altitudeM', [31.2, null, -44.4, null]],
  ['fixAgeS', [0, 0, 45, null]],
  ['isLocationMocked', [false, true, false, false]],
  ['address', [ADDRESS, null, null, null]],
  ['addressState', ['resolved', 'failed', 'pending', 'none']],
  ['addressAttemptCount', [0, 3, 0, 0]],
  ['addressAttemptedAt', [null, '2027-01-08T19:09:52.000Z', null, null]],
  ['note', ['Crack दरार ひび割れ\ngap <5 mm', '', '', '']],
  ['inspectorName', Array(4).fill('Inspector 7')],
  ['companyName', ['Northspan', 'Southspan', 'Southspan', 'Southspan']],
  ['stampVersion', [2, 1, 1, 0]],
])('opens the %s of each photo', (fieldName, expectedValues) => {
  const photos = context.stores.photos.getMany(PHOTO_IDS);

  expect(photos.map(photo => photo[fieldName])).toEqual(expectedValues);
});

it('opens the files and the stamp options of a photo', () => {
  expect(context.stores.photos.get(PHOTO_IDS[0])).toMatchObject({
    originalUri: `originals/${ID_PREFIX}04.jpg`,
    stampedUri: `stamped/${ID_PREFIX}11.jpg`,
    thumbnailUri: `thumbnails/${ID_PREFIX}07.jpg`,
    logoUri: `logos/${ID_PREFIX}01.png`,
    stampOptions: { showAltitude: true, coordFormat: 'decimal', clock: '24h' },
  });
});

it('knows which stamps are outdated', () => {
  const photos = context.stores.photos.getMany(PHOTO_IDS);

  expect(photos.map(getStampChange)).toEqual([
    null,
    'address',
    null,
    'unstamped',
  ]);
});

it.each([
  ['title', ['Site A', 'Site B', 'Site C', 'Site D']],
  ['site', ['Pier 4', null, null, null]],
  [
    'photoIds',
    [[PHOTO_IDS[0]], [], [PHOTO_IDS[2]], [PHOTO_IDS[2], PHOTO_IDS[0]]],
  ],
  ['perPage', [1, 1, 1, 2]],
  ['includeCoords', [true, true, true, false]],
  ['pageCount', [1, 1, null, null]],
  ['sizeBytes', [28184, 20882, null, null]],
  // The last report is stored as `generating`.
  ['state', ['ready', 'draft', 'failed', 'failed']],
])('opens the %s of each report', (fieldName, expectedValues) => {
  const reports = context.stores.reports.getMany(REPORT_IDS);

  expect(reports.map(report => report[fieldName])).toEqual(expectedValues);
});

it('opens the cached address', () => {
  expect(context.stores.geocodeCache.get('40.7128,-74.0060').address).toBe(
    ADDRESS,
  );
});

it('finds every file of every record, and no other', () => {
  expect(listIntegrityViolations(context)).toEqual([]);
});

it('removes only the partial PDF that the journal lists', () => {
  const removedPaths = Array.from(
    loadFixtureDisk('schema-version-1').files.keys(),
  ).filter(path => !context.services.disk.files.has(path));

  expect(removedPaths).toEqual([`/documents/reports/${ID_PREFIX}52.pdf`]);
});

it('shares each photo under its local capture time', async () => {
  await sharePhotos(context, PHOTO_IDS);

  expect(getSharedFiles(context).map(file => file.name)).toEqual([
    '2027-01-08_14-03-22.jpg',
    '2027-01-08_16-04-22.jpg',
    '2027-01-08_19-11-48.jpg',
    '2027-01-08_19-11-58.jpg',
  ]);
});

it('prints every photo', async () => {
  const photos = context.stores.photos.getMany(PHOTO_IDS);

  expect((await generateTestReport(context, photos)).pageCount).toBe(4);
});
