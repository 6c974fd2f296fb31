import { createPhotoSearch } from 'src/domain/gallery/photoSearch';
import { createPhotoRecord } from '../../support/photoRecords';

const PHOTOS = [
  createPhotoRecord({
    id: 'roof',
    note: 'Roof leak (5 mm)',
    address: '12 Example Street',
  }),
  createPhotoRecord({ id: 'wall', note: 'Wall\nleak', address: null }),
];

it.each([
  ['', ['roof', 'wall']],
  ['  ', ['roof', 'wall']],
  ['lea', ['roof', 'wall']],
  ['example', ['roof']],
  [' street  leak ', ['roof']],
  ['wall leak', ['wall']],
  ['(5', ['roof']],
  ['roof wall', []],
  ['.*', []],
  ['null', []],
  ['inspector', []],
])('filters by %j to %j', (query, expectedIds) => {
  expect(createPhotoSearch()(PHOTOS, query).map(photo => photo.id)).toEqual(
    expectedIds,
  );
});

it.each([
  ['São Paulo', 'SAO'],
  ['cafe', 'Café'],
  ['Hauptstraße', 'strasse'],
  ['Łódź', 'lodz'],
  ['İSTANBUL', 'istanbul'],
  ['Đà Nẵng', 'da nang'],
  ['Οδός', 'ΟΔΟΣ'],
  ['شَرْخ', 'شرخ'],
  ['外壁のひび割れ', 'ひび'],
  ['１２番地', '12'],
  ["owner's gate", 'owner’s'],
])('finds %s by %s', (note, query) => {
  expect(
    createPhotoSearch()([createPhotoRecord({ note })], query),
  ).toHaveLength(1);
});

it('finds a note that was edited after an earlier search', () => {
  const searchPhotos = createPhotoSearch();
  searchPhotos(PHOTOS, 'gutter');

  expect(
    searchPhotos([{ ...PHOTOS[0], note: 'Gutter' }], 'gutter'),
  ).toHaveLength(1);
});
