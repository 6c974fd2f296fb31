const RTL_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

function hasRightToLeftCharacter(text: string): boolean {
  return RTL_CHARACTER.test(text);
}

/** The first letter sets the paragraph direction, as `dir="auto"` does in HTML. */
export function isRightToLeft(text: string): boolean {
  const firstLetter = text.match(/\p{L}/u)?.[0] ?? '';
  return hasRightToLeftCharacter(firstLetter);
}

/**
 * Keeps the parts of one row apart when any has right-to-left text. Otherwise the bidirectional
 * algorithm moves the digits or punctuation at the edge of one part into the next.
 */
export function isolateDirections(parts: string[]): string[] {
  return parts.some(hasRightToLeftCharacter)
    ? parts.map(part => FIRST_STRONG_ISOLATE + part + POP_DIRECTIONAL_ISOLATE)
    : parts;
}
