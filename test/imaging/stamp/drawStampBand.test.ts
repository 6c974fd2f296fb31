import {
  decodeImage,
  findTextColumns,
  getBandHeight,
  getColorName,
} from '../../support/imageInspection';
import { createTestRenderer } from '../../support/stampRendering';
import { createTestServices } from '../../support/testContext';

// On 600 × 800 the text is 20 px, a line 27 px, the margin 18 px and the padding 25 px in all.
const DATE_TIME = { kind: 'dateTime', text: '2027-01-08 14:03:22 -05:00' };
const NOTE = { kind: 'note', text: 'Crack' };
const FIVE_LINE_TEXT = Array(5).fill('W'.repeat(20)).join(' ');
let renderStamp;

beforeAll(async () => {
  renderStamp = createTestRenderer(await createTestServices());
});

async function drawBand(lines) {
  return decodeImage(await renderStamp({ lines }));
}

it.each([
  ['no rows', [], 0],
  ['one row', [DATE_TIME], 52],
  ['two rows', [DATE_TIME, { kind: 'identity', text: 'Northspan' }], 79],
  ['a note alone, with no rule', [NOTE], 52],
  ['a row, a rule and a note', [DATE_TIME, NOTE], 96],
])('makes the band as tall as %s', async (_description, lines, expected) => {
  expect(getBandHeight(await drawBand(lines))).toBe(expected);
});

it.each([
  ['address', 2, 79],
  ['note', 3, 106],
  ['dateTime', 5, 160],
  ['position', 5, 160],
  ['locationStatus', 5, 160],
  ['identity', 5, 160],
])(
  'draws a five-line %s row on %p lines',
  async (kind, _lineCount, expected) => {
    expect(
      getBandHeight(await drawBand([{ kind, text: FIVE_LINE_TEXT }])),
    ).toBe(expected);
  },
);

it.each([
  [0, 799, 'band'],
  [599, 799, 'band'],
  [599, 748, 'band'],
  [599, 747, 'white'],
])(
  'colours the pixel %p, %p of a one-row stamp as %s',
  async (x, y, expected) => {
    expect(getColorName(await drawBand([DATE_TIME]), x, y)).toBe(expected);
  },
);

it('draws a lighter rule above the note', async () => {
  const image = await drawBand([DATE_TIME, NOTE]);

  expect(image.getPixel(500, 751)[0]).toBeGreaterThan(120);
});

it('draws the date and time in a heavier, wider weight than the position', async () => {
  const semibold = await drawBand([{ kind: 'dateTime', text: 'Northspan' }]);
  const regular = await drawBand([{ kind: 'position', text: 'Northspan' }]);

  expect(findTextColumns(semibold).length).toBeGreaterThan(
    findTextColumns(regular).length,
  );
});

it.each([
  ['identity', 'W', 140],
  ['note', 'W', 500],
  ['note', 'ひび割れ', 125],
  ['note', 'รอยร้าว', 70],
  ['note', 'شرخ', 160],
])(
  'keeps a long %s row of %s with no spaces inside the margins',
  async (kind, word, count) => {
    const columns = findTextColumns(
      await drawBand([{ kind, text: word.repeat(count) }]),
    );

    expect(columns[0]).toBeGreaterThanOrEqual(17);
    expect(columns.at(-1)).toBeLessThanOrEqual(582);
  },
);
