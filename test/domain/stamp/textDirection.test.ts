import { isRightToLeft } from 'src/domain/stamp/textDirection';

it.each([
  ['شرخ', true],
  ['סדק', true],
  ['127-1, محلة', true],
  ['\u2068مفتش\u2069', true],
  ['Crack شرخ', false],
  ['١٢ Example Street', false],
  ['ひび割れ', false],
  ['12', false],
  ['', false],
])('takes %j as right-to-left: %p', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
