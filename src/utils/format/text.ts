/** `1 photo`, `6 photos` */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinParts(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces each run of white space, line breaks and control characters with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}
