import { findCharacterBoundary } from 'src/domain/stamp/characterBoundary';

it.each([
  ['abc', 2, 2],
  ['abc', 3, 3],
  ['काका', 3, 2],
  ['น้ำน้ำ', 5, 3],
  ['\u0301\u0301', 1, 0],
])('moves a cut of %j from index %p to %p', (text, index, expected) => {
  expect(findCharacterBoundary(text, index)).toBe(expected);
});
