import { collapseWhitespace, formatCount, joinParts } from 'src/utils/format';

it.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [2, '2 photos'],
])('formats a count of %p as %s', (count, expected) => {
  expect(formatCount(count, 'photo')).toBe(expected);
});

it('joins only the parts that have text', () => {
  expect(joinParts(['a', '', null, false, 'b'])).toBe('a · b');
});

it.each([
  ['spaces', '  a   b '],
  ['line breaks', 'a\r\n\u2028b\n'],
  ['control characters', 'a\u0007\u0085b\0'],
])('collapses %s into one space', (_kind, text) => {
  expect(collapseWhitespace(text)).toBe('a b');
});

it('keeps the joiners that shape Persian words and emoji', () => {
  expect(collapseWhitespace('a\u200Cb\u200Dc')).toBe('a\u200Cb\u200Dc');
});
