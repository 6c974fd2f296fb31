import { removeStoredFile } from '../../support/disk';
import { createLogoPng, createPng } from '../../support/logoImages';
import { setLogo } from '../../support/logos';
import { LONG_TEXT_CASES } from '../../support/longText';
import { POINTS_PER_MM } from '../../support/pdf';
import { getTextRect, printPages } from '../../support/pdfReports';
import { seedPhoto } from '../../support/photoRecords';
import { createTestContext } from '../../support/testContext';

const LEFT_MARGIN_PT = 36;
const TALL_LOGO = { width: 160, height: 480 };
const SQUARE_LOGO = { width: 480, height: 480 };
const WIDE_LOGO = { width: 480, height: 60 };

function createEllipsePng({ width, height }) {
  const ellipse =
    '<ellipse cx="50%" cy="50%" rx="50%" ry="50%" fill="#1D4ED8"/>';
  return createPng(width, height, ellipse);
}

async function printPage({
  logoSize = null,
  companyName = '',
  title = 'Site A',
  site = null,
}) {
  const context = await createTestContext({ companyName });
  if (logoSize) {
    await setLogo(context, await createEllipsePng(logoSize), 'none');
  }
  const [page] = await printPages(context, [await seedPhoto(context)], {
    title,
    site,
  });
  return page;
}

/** The first photo's number is at a fixed distance below the header. */
function getContentTopPt(page) {
  return page.textRuns.findLast(run => run.text === '1').rect.y;
}

describe('the logo', () => {
  it.each([
    ['1:3', TALL_LOGO, [5, 16]],
    ['1:1', SQUARE_LOGO, [16, 16]],
    ['8:1', WIDE_LOGO, [45, 6]],
  ])(
    'fits 45 × 16 mm at its proportions of %s',
    async (_name, logoSize, expectedSizeMm) => {
      const page = await printPage({ logoSize });

      const { width, height } = page.images[0].rect;
      expect(
        [width, height].map(sidePt => Math.round(sidePt / POINTS_PER_MM)),
      ).toEqual(expectedSizeMm);
    },
  );

  it.each([
    ['short text', { companyName: 'Northspan' }],
    ['the longest text', LONG_TEXT_CASES['W with no spaces']],
    [
      'the longest text and no company',
      { ...LONG_TEXT_CASES['W with no spaces'], companyName: '' },
    ],
  ])(
    'gives one header height at 1:3, 1:1 and 8:1, with %s',
    async (_name, fields) => {
      const pages = await Promise.all(
        [TALL_LOGO, SQUARE_LOGO, WIDE_LOGO].map(logoSize =>
          printPage({ ...fields, logoSize }),
        ),
      );

      expect(new Set(pages.map(getContentTopPt)).size).toBe(1);
    },
  );

  it('is left out when its file is missing', async () => {
    const context = await createTestContext();
    await setLogo(context, await createLogoPng());
    removeStoredFile(context, context.stores.settings.get().logoUri);

    const [page] = await printPages(context, [await seedPhoto(context)]);

    expect(page.images).toMatchObject([{ widthPx: 300, heightPx: 400 }]);
  });
});

describe('the header closes up', () => {
  it('starts with the company when there is no logo', async () => {
    const page = await printPage({ companyName: 'Northspan' });

    expect(getTextRect(page, 'Northspan').x).toBeCloseTo(LEFT_MARGIN_PT);
  });

  it('starts with the title when there is no logo and no company', async () => {
    const page = await printPage({});

    expect(getTextRect(page, 'Site A').x).toBeCloseTo(LEFT_MARGIN_PT);
  });

  it('gives the title the width of an absent company', async () => {
    const title = 'Rooftop installation check, north elevation';

    const page = await printPage({ logoSize: WIDE_LOGO, title });

    expect(page.textRuns[0].text).toBe(title);
  });
});

describe('the accent colour', () => {
  it.each([
    ['a blue logo', '#0000CC', '#0000CC'],
    ['a grey logo', '#555555', '#1F2937'],
  ])('with %s of %s is %s', async (_name, logoColor, expectedColor) => {
    const context = await createTestContext();
    await setLogo(context, await createLogoPng(logoColor));

    const [page] = await printPages(context, [await seedPhoto(context)]);

    expect(page.fillColors).toContain(expectedColor);
  });

  it('is slate with no logo', async () => {
    const page = await printPage({});

    expect(page.fillColors).toContain('#1F2937');
  });
});

it('names the company of the profile at generation, not at capture', async () => {
  const context = await createTestContext({ companyName: 'Southspan' });
  const photo = await seedPhoto(context, { companyName: 'Northspan' });

  const [page] = await printPages(context, [photo]);

  expect(page.textRuns[0].text).toBe('Southspan');
});

it('shows the local date of generation', async () => {
  const context = await createTestContext();
  context.services.clock.setNowMs(Date.parse('2027-02-01T03:00:00Z'));

  const [page] = await printPages(context, [await seedPhoto(context)]);

  expect(page.text).toMatch(/^Site A 2027-01-31 /);
});
