import type { Photo } from 'src/types';
import { collapseWhitespace } from 'src/utils/format';

/** Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel marks. Marks of other scripts are letters. */
const ACCENT_MARKS = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F]/g;

/** Characters that Unicode does not decompose, and the quotes that iOS types by default. */
const CHARACTER_FOLDS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_CHARACTERS = new RegExp(
  `[${Object.keys(CHARACTER_FOLDS).join('')}]`,
  'g',
);

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_MARKS, '')
    .replace(FOLDED_CHARACTERS, character => CHARACTER_FOLDS[character]);
}

export type PhotoSearch = (photos: Photo[], query: string) => Photo[];

/**
 * Returns a filter for the photos whose note or address holds every word of the query, ignoring
 * letter case and accents. It caches each record's normalized text between keystrokes.
 */
export function createPhotoSearch(): PhotoSearch {
  const textCache = new WeakMap<Photo, string>();

  function getSearchText(photo: Photo): string {
    let text = textCache.get(photo);
    if (text === undefined) {
      text = normalizeForSearch(`${photo.note} ${photo.address ?? ''}`);
      textCache.set(photo, text);
    }
    return text;
  }

  return (photos, query) => {
    const normalizedQuery = collapseWhitespace(normalizeForSearch(query));
    if (normalizedQuery === '') {
      return photos;
    }
    const words = normalizedQuery.split(' ');
    return photos.filter(photo => {
      const text = getSearchText(photo);
      return words.every(word => text.includes(word));
    });
  };
}
