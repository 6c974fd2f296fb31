import { findContentBounds } from 'src/domain/logo/contentBounds';
import { detectMargin } from 'src/domain/logo/margins';
import { createPixels, drawRect } from '../../support/logoImages';

const MARK = drawRect(100, 100, 200, 100);

async function findBounds(...shapes) {
  const pixels = await createPixels(400, 300, ...shapes);
  return findContentBounds(pixels, detectMargin(pixels));
}

it.each([
  ['an opaque pixel', drawRect(390, 290, 1, 1)],
  ['a faint smudge', drawRect(5, 5, 6, 6, '#00000020')],
  ['a pixel level with the mark', drawRect(10, 150, 1, 1)],
])('ignores %s far from the mark', async (_name, shape) => {
  expect(await findBounds(MARK, shape)).toEqual({
    x: 100,
    y: 100,
    width: 200,
    height: 100,
  });
});

it.each([
  ['a full stop', drawRect(306, 198, 2, 2), { x: 100, width: 208 }],
  [
    'a dotted line',
    [88, 76, 64, 52].map(x => drawRect(x, 150, 2, 2)).join(''),
    { x: 52, width: 248 },
  ],
  ['a distant hairline', drawRect(100, 270, 200, 0.2), { y: 100, height: 171 }],
  ['a small distant symbol', drawRect(370, 100, 5, 5), { x: 100, width: 275 }],
])('keeps %s', async (_name, shape, expected) => {
  expect(await findBounds(MARK, shape)).toMatchObject(expected);
});

it('returns null for a blank image', async () => {
  expect(await findBounds()).toBeNull();
});
