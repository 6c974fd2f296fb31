import { buildStampLines } from 'src/domain/stamp/stampLines';
import { layOutStampLine } from 'src/imaging/stamp/drawStampBand';
import { createStampFonts } from 'src/imaging/stamp/stampFonts';
import {
  countChangedPixels,
  decodeImage,
  findTextColumns,
} from '../../support/imageInspection';
import { createTestStampContent, getRowText } from '../../support/stampContent';
import { createTestRenderer } from '../../support/stampRendering';
import { createTestServices } from '../../support/testContext';

const IMAGE_SIZE = { width: 600, height: 800 };
const UNASSIGNED_CODE_POINT = '\u0378';
let skia;
let fonts;
let renderStamp;

beforeAll(async () => {
  const services = await createTestServices();
  skia = services.graphics.skia;
  fonts = createStampFonts(skia, await services.fonts.loadStampFonts());
  renderStamp = createTestRenderer(services);
});

function renderRow(kind, text) {
  return renderStamp({ lines: [{ kind, text }] });
}

/** Returns the part of its text that a note's paragraph shows, without an ellipsis that Skia adds. */
function getVisibleText(note) {
  let paragraphText;
  function makeBuilder(style, provider) {
    const builder = skia.ParagraphBuilder.Make(style, provider);
    const addText = builder.addText.bind(builder);
    builder.addText = text => {
      paragraphText = text;
      return addText(text);
    };
    return builder;
  }
  const recordingSkia = { ...skia, ParagraphBuilder: { Make: makeBuilder } };
  const paragraph = layOutStampLine(
    recordingSkia,
    fonts,
    { kind: 'note', text: note },
    IMAGE_SIZE,
  );
  return paragraphText.slice(0, paragraph.getLineMetrics().at(-1).endIndex);
}

/** Sorts `words` of a one-line row by where they are drawn, from left to right. */
function sortByPosition(kind, text, words) {
  const paragraph = layOutStampLine(skia, fonts, { kind, text }, IMAGE_SIZE);
  function getLeft(word) {
    const index = text.indexOf(word);
    return paragraph.getRectsForRange(index, index + word.length)[0].x;
  }
  return [...words].sort((first, second) => getLeft(first) - getLeft(second));
}

it.each(['Crack दरार ひび割れ شرخ ⚠️', 'щ ρ ế ק ร', `°'"±·…`])(
  'has a glyph for every character of %s',
  async text => {
    const missingGlyph = await renderRow('note', UNASSIGNED_CODE_POINT);
    const missingCharacters = [];

    // The second unassigned code point shows that the comparison detects a missing glyph.
    for (const character of `${text}\u0379`) {
      if (missingGlyph.equals(await renderRow('note', character))) {
        missingCharacters.push(character);
      }
    }

    expect(missingCharacters).toEqual(['\u0379']);
  },
);

it('joins the letters of an Arabic word with no gap', async () => {
  const columns = findTextColumns(
    await decodeImage(await renderRow('note', 'مفتش')),
  );

  expect(columns).toHaveLength(columns.at(-1) - columns[0] + 1);
});

it.each([
  ['شرخ عميق B2', ['B2', 'عميق', 'شرخ']],
  ['127 محلة بغداد', ['بغداد', 'محلة', '127']],
  ['Crack סדק עמוק', ['Crack', 'עמוק', 'סדק']],
])('orders the words of %s by its first letter', (text, expected) => {
  expect(sortByPosition('note', text, text.split(' '))).toEqual(expected);
});

it('starts right-to-left text at the left margin, like the other rows', async () => {
  const columns = findTextColumns(
    await decodeImage(await renderRow('note', 'شرخ')),
  );

  expect(columns[0]).toBeLessThan(24);
});

it("keeps the company's leading number out of a right-to-left inspector name", () => {
  const content = createTestStampContent({
    inspectorName: 'QA مفتش',
    companyName: '24 Roofing',
  });
  const text = getRowText(buildStampLines(content), 'identity');

  expect(
    sortByPosition('identity', text, ['24', 'QA', 'Roofing', 'مفتش']),
  ).toEqual(['QA', 'مفتش', '24', 'Roofing']);
});

// The position row has the same style but is never cut, so it draws the expected text as given.
it.each([
  ['address', 56],
  ['note', 84],
])('ends a long %s with an ellipsis', async (kind, visibleCount) => {
  const cut = await renderRow(kind, 'W'.repeat(500));
  const expected = await renderRow('position', `${'W'.repeat(visibleCount)}…`);

  expect(await countChangedPixels(cut, expected)).toBe(0);
});

it.each([
  ['letters with a combining mark', 'e\u0301'],
  ['Thai letters with stacked marks', 'รั่'],
  ['Thai syllables', 'น้ำ'],
  ['Devanagari syllables', 'का'],
  ['Arabic letters with a vowel mark', 'شَ'],
  ['emoji sequences', '👨‍👩‍👧'],
  ['flags', '🇧🇷'],
])('cuts a long note between whole %s', (_description, character) => {
  // Each prefix moves the cut to another part of the character.
  for (const prefix of ['', '.', '..', '...', '....']) {
    const visibleText = getVisibleText(prefix + character.repeat(250));

    expect(visibleText.slice(prefix.length)).toMatch(
      new RegExp(`^(${character}){50,249}…?$`),
    );
  }
});

it.each(['น้ำน้ำ', 'काका', 'Crack شَرْخٌ', 'شَرْخٌ का', 'ひび割れ ⚠️'])(
  'leaves the short note %s whole',
  note => {
    expect(getVisibleText(note)).toBe(note);
  },
);
