import { createLogoPng } from '../../support/logoImages';
import { setLogo } from '../../support/logos';
import {
  findOverlaps,
  getTextRect,
  printPages,
} from '../../support/pdfReports';
import { seedPhoto, seedPhotos } from '../../support/photoRecords';
import { createTestContext } from '../../support/testContext';

describe.each([
  { paperSize: 'a4', expectedSizePt: [595, 842] },
  { paperSize: 'letter', expectedSizePt: [612, 792] },
])('5 photos at 2 per page on $paperSize', ({ paperSize, expectedSizePt }) => {
  let pages;

  beforeAll(async () => {
    const context = await createTestContext({
      paperSize,
      companyName: 'Northspan',
    });
    await setLogo(context, await createLogoPng());
    pages = await printPages(context, await seedPhotos(context, 5), {
      site: 'Block C',
      perPage: 2,
    });
  });

  it('uses that paper', () => {
    expect([pages[0].widthPt, pages[0].heightPt].map(Math.floor)).toEqual(
      expectedSizePt,
    );
  });

  it('has no cover page and no blank page', () => {
    const photoCounts = pages.map(
      page => page.images.filter(image => image.widthPx === 300).length,
    );

    expect(photoCounts).toEqual([2, 2, 1]);
  });

  it('has the logo on every page', () => {
    expect(pages.map(page => page.images[0].widthPx)).toEqual([512, 512, 512]);
  });

  it.each([0, 1, 2])(
    'starts page index %d with the company, title, site and date',
    pageIndex => {
      expect(pages[pageIndex].text).toMatch(
        /^Northspan Site A Block C · 2027-01-08 /,
      );
    },
  );

  it('numbers the pages', () => {
    expect(pages.flatMap(page => page.text.match(/Page \d+ of \d+/g))).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });

  it('numbers the photos across pages', () => {
    const photoNumbers = pages.map(page =>
      page.textRuns.map(run => run.text).filter(text => /^\d$/.test(text)),
    );

    expect(photoNumbers).toEqual([['1', '2'], ['3', '4'], ['5']]);
  });

  it('sets all text in Poppins', () => {
    const fontNames = pages.flatMap(page =>
      page.textRuns.map(run => run.fontName),
    );

    expect(new Set(fontNames)).toEqual(
      new Set(['Poppins-Regular', 'Poppins-SemiBold']),
    );
  });
});

describe.each([
  { width: 400, height: 300, perPage: 1 },
  { width: 300, height: 400, perPage: 1 },
  { width: 400, height: 400, perPage: 1 },
  { width: 400, height: 300, perPage: 2 },
  { width: 300, height: 400, perPage: 2 },
  { width: 450, height: 200, perPage: 2 },
])(
  'a $width × $height photo at $perPage per page',
  ({ width, height, perPage }) => {
    let page;

    beforeAll(async () => {
      const context = await createTestContext();
      const photo = await seedPhoto(context, { width, height, address: null });
      [page] = await printPages(context, [photo], { perPage });
    });

    it('is not cropped', () => {
      expect(page.images).toMatchObject([{ widthPx: width, heightPx: height }]);
    });

    it('is not stretched', () => {
      const { rect } = page.images[0];

      expect(rect.width / rect.height).toBeCloseTo(width / height, 2);
    });

    it('is covered by neither its number nor its caption', () => {
      expect(findOverlaps(page)).toEqual([]);
    });

    it('has its caption directly below it', () => {
      const { y, height: heightPt } = page.images[0].rect;

      expect(
        getTextRect(page, 'DATE AND TIME').y - (y + heightPt),
      ).toBeLessThan(45);
    });
  },
);

it('prints every caption field as selectable text', async () => {
  const context = await createTestContext();
  const photo = await seedPhoto(context, {
    note: 'Fixing flange loose',
    fixAgeS: 45,
  });

  const [page] = await printPages(context, [photo]);

  expect(page.text).toContain(
    [
      'DATE AND TIME 2027-01-08 14:03:22 -05:00',
      'COORDINATES 40.712800, -74.006000',
      'ACCURACY ±4 m',
      'ALTITUDE 31 m',
      'INSPECTOR Site inspector',
      'ADDRESS 12 Example Street',
      'LOCATION STATUS last known, 45s ago',
      'NOTE Fixing flange loose',
    ].join(' '),
  );
});

it('prints a note with markup as typed', async () => {
  const context = await createTestContext();
  const photo = await seedPhoto(context, { note: 'gap <5 mm & rising </div>' });

  const [page] = await printPages(context, [photo]);

  expect(page.text).toContain('gap <5 mm & rising </div>');
});

it('prints a title with reserved characters as typed', async () => {
  const context = await createTestContext();

  const [page] = await printPages(context, [await seedPhoto(context)], {
    title: 'A/B: 50% #2?',
  });

  expect(page.text).toContain('A/B: 50% #2?');
});
