import { createStores, hasUnreadableRecords } from 'src/store';
import { createFakeKeyValueStorage } from '../../dev/fakes/keyValueStorage';
import { loadFixtureDisk } from '../support/fixtureDisk';

const STORE_NAMES = {
  settings: 'settings',
  photo: 'photos',
  report: 'reports',
  geocode: 'geocodeCache',
  journal: 'fileJournal',
};

/** Opens the fixture with `changes` merged into its first record of `recordType`. */
function openStoresWithChanges(recordType, changes) {
  const disk = loadFixtureDisk('schema-version-1');
  const key = Array.from(disk.values.keys()).find(storedKey =>
    storedKey.startsWith(`${recordType}:`),
  );
  const { schemaVersion, record } = JSON.parse(disk.values.get(key));
  disk.values.set(
    key,
    JSON.stringify({ schemaVersion, record: { ...record, ...changes } }),
  );
  return createStores(createFakeKeyValueStorage(disk), null);
}

it.each([
  ['settings', { theme: 'sepia' }],
  ['settings', { showLogo: 'true' }],
  ['photo', { originalUri: null }],
  ['photo', { capturedAt: 'yesterday' }],
  ['photo', { lat: '40.7128' }],
  ['photo', { stampOptions: {} }],
  ['photo', { stampedLines: [{ kind: 'note' }] }],
  ['report', { photoIds: [1] }],
  ['report', { perPage: 3 }],
  ['geocode', { address: null }],
  ['journal', { paths: 'originals' }],
])('treats a %s record with %j as unreadable', (recordType, changes) => {
  const stores = openStoresWithChanges(recordType, changes);

  expect(stores[STORE_NAMES[recordType]].unreadableIds.size).toBe(1);
});

it('keeps a field that it does not know', () => {
  const { photos } = openStoresWithChanges('photo', { headingDeg: 90 });

  expect(photos.getAll()[0].headingDeg).toBe(90);
});

it.each([
  ['settings', true, { theme: null }],
  ['photo', true, { id: null }],
  ['report', true, { id: null }],
  ['geocode', false, { key: null }],
  ['journal', false, { paths: null }],
])(
  'hasUnreadableRecords with an unreadable %s record is %s',
  (recordType, expected, changes) => {
    expect(
      hasUnreadableRecords(openStoresWithChanges(recordType, changes)),
    ).toBe(expected);
  },
);
