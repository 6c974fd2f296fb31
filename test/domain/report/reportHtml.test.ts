import { getImageBudgetBytes } from 'src/domain/report/imageBudget';
import { buildReportHtml } from 'src/domain/report/reportHtml';
import { createPhotoRecord } from '../../support/photoRecords';

const LOGO = {
  pngBase64: 'TE9HTw==',
  aspectRatio: 1,
};

function buildHtml({
  title = 'Site A',
  site = null,
  companyName = '',
  logo = LOGO,
  photoCount = 1,
  jpegBase64 = 'SlBFRw==',
  ...photoFields
} = {}) {
  const image = {
    photo: createPhotoRecord(photoFields),
    jpegBase64,
    sizeBytes: 4,
  };
  return buildReportHtml({
    definition: { title, site, perPage: 1, includeCoords: true },
    companyName,
    generationDate: '2027-01-08',
    images: Array(photoCount).fill(image),
    theme: {
      paperSize: 'a4',
      accentColor: '#1F2937',
      logo,
      fonts: [{ weight: 400, base64: 'Rk9OVA==' }],
    },
  });
}

it.each(['title', 'site', 'companyName', 'inspectorName', 'address', 'note'])(
  'escapes markup in %s',
  fieldName => {
    expect(buildHtml({ [fieldName]: '<script>' })).not.toContain('<script');
  },
);

it('embeds the logo once for all pages', () => {
  expect(buildHtml({ photoCount: 3 }).match(/TE9HTw==/g)).toHaveLength(1);
});

it('refers to no resource outside the document', () => {
  expect(buildHtml().match(/(?<=url\(|src="|href=")[^)"]+/g)).toEqual([
    'data:font/ttf;base64,Rk9OVA==',
    'data:image/png;base64,TE9HTw==',
    'data:image/jpeg;base64,SlBFRw==',
  ]);
});

it('forbids scripts and requests to any host', () => {
  expect(buildHtml()).toContain(
    `"Content-Security-Policy" content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'"`,
  );
});

it('stays within 15 MB with the whole image budget and the longest escaped text', () => {
  const html = buildHtml({
    photoCount: 100,
    jpegBase64: Buffer.alloc(getImageBudgetBytes([], '') / 100).toString(
      'base64',
    ),
    title: '"'.repeat(100),
    site: '"'.repeat(100),
    companyName: '"'.repeat(80),
    inspectorName: '"'.repeat(60),
    address: '"'.repeat(300),
    note: '"'.repeat(500),
  });

  expect(Buffer.byteLength(html)).toBeLessThanOrEqual(15_000_000);
});

it('makes each page a box that WebKit does not paginate', () => {
  expect(buildHtml()).toContain('.page { display: inline-flex;');
});
