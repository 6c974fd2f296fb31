import { createLogoPng } from '../../support/logoImages';
import { setLogo } from '../../support/logos';
import { LONG_TEXT_CASES } from '../../support/longText';
import { POINTS_PER_MM } from '../../support/pdf';
import {
  findOverlaps,
  getTextRect,
  printPages,
} from '../../support/pdfReports';
import { seedPhotos } from '../../support/photoRecords';
import { createTestContext } from '../../support/testContext';

const MIN_MARGIN_PT = 35;
const PHOTO_NUMBER = /^\d$/;

const LAYOUTS = [
  { paperSize: 'a4', perPage: 1, expectedPageCount: 3 },
  { paperSize: 'a4', perPage: 2, expectedPageCount: 2 },
  { paperSize: 'letter', perPage: 1, expectedPageCount: 3 },
  { paperSize: 'letter', perPage: 2, expectedPageCount: 2 },
];

// A count is also right on a machine that has no font for the script and prints placeholder glyphs.
function countCharacters(text) {
  return Array.from(text.replace(/[\s|]/g, '')).length;
}

/** Returns the text between the last Note label and the footer. */
function readLastNote(page, pageLabel) {
  const labelIndex = page.textRuns.findLastIndex(run => run.text === 'NOTE');
  const footerY = getTextRect(page, pageLabel).y - 1;
  return page.textRuns
    .slice(labelIndex + 1)
    .filter(run => run.rect.y < footerY && !PHOTO_NUMBER.test(run.text))
    .map(run => run.text)
    .join('');
}

describe.each(Object.entries(LONG_TEXT_CASES))(
  'with every field full of %s',
  (_name, fields) => {
    const { title, site, companyName, ...photoFields } = fields;

    describe.each(LAYOUTS)(
      'on $paperSize at $perPage per page',
      ({ paperSize, perPage, expectedPageCount }) => {
        let pages;

        beforeAll(async () => {
          const context = await createTestContext({ companyName, paperSize });
          await setLogo(context, await createLogoPng());
          const photos = await seedPhotos(context, 3, {
            ...photoFields,
            fixAgeS: 2400,
            isLocationMocked: true,
            stampOptions: { clock: '12h', coordFormat: 'dms' },
          });
          pages = await printPages(context, photos, { title, site, perPage });
        });

        it('has the exact page count', () => {
          expect(pages).toHaveLength(expectedPageCount);
        });

        it('prints every character of the note', () => {
          const printedNote = readLastNote(
            pages[0],
            `Page 1 of ${expectedPageCount}`,
          );

          expect(countCharacters(printedNote)).toBe(
            countCharacters(fields.note),
          );
        });

        it('overlaps nothing', () => {
          expect(pages.flatMap(findOverlaps)).toEqual([]);
        });

        it('keeps the text between the margins', () => {
          const { textRuns, widthPt } = pages[0];

          const overflowingRuns = textRuns.filter(
            ({ rect }) =>
              rect.x < MIN_MARGIN_PT ||
              rect.x + rect.width > widthPt - MIN_MARGIN_PT,
          );

          expect(overflowingRuns).toEqual([]);
        });

        it('leaves the photo at least 30 mm of height', () => {
          const [, photoImage] = pages[0].images;

          expect(photoImage.rect.height / POINTS_PER_MM).toBeGreaterThan(30);
        });
      },
    );
  },
);
