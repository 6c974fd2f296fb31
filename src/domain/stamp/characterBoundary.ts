/** Marks, and the Thai and Lao vowel AM, which Unicode classes as a letter. */
const CONTINUATION_CHARACTER = /[\p{M}\u0E33\u0EB3]/u;

/** Returns the nearest index at or before `index` that separates no letter from its marks. Hermes has no Intl.Segmenter. */
export function findCharacterBoundary(text: string, index: number): number {
  let boundary = index;
  while (boundary > 0 && CONTINUATION_CHARACTER.test(text.charAt(boundary))) {
    boundary--;
  }
  return boundary;
}
