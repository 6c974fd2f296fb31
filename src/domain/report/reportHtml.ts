import escapeHtml from 'escape-html';
import type { Photo } from 'src/types';
import { buildCaptionRows, type CaptionField } from './caption';
import { getPageCount, type ReportDefinition } from './reportRules';
import { buildReportCss, type ReportTheme } from './reportStyles';

/** Above these character counts the text is set smaller, which leaves more room for the photos. */
const COMPACT_HEADER_LENGTH = 150;
const COMPACT_CAPTION_LENGTH = 560;

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

export interface ReportImage {
  photo: Photo;
  jpegBase64: string;
  sizeBytes: number;
}

export interface ReportContent {
  definition: Omit<ReportDefinition, 'id' | 'photoIds'>;
  companyName: string;
  /** `2027-01-08` */
  generationDate: string;
  images: ReportImage[];
  theme: ReportTheme;
}

function buildTextElement(className: string, text: string): string {
  return text === ''
    ? ''
    : `<div class="${className}" dir="auto">${escapeHtml(text)}</div>`;
}

function buildHeader({
  definition: { title, site },
  companyName,
  generationDate,
  theme,
}: ReportContent): string {
  const isCompact =
    [title, site, companyName].join('').length > COMPACT_HEADER_LENGTH;
  const logoHtml = theme.logo ? '<div class="logo"></div>' : '';
  const siteHtml = site ? `<bdi>${escapeHtml(site)}</bdi> · ` : '';
  return `<header class="${isCompact ? 'compact' : ''}">
<div class="brand">${logoHtml}${buildTextElement('company', companyName)}</div>
<div class="heading">
<h1 dir="auto">${escapeHtml(title)}</h1>
<div class="subtitle">${siteHtml}<span class="date">${generationDate}</span></div>
</div>
</header>`;
}

function buildCaptionRow(fields: CaptionField[]): string {
  const fieldsHtml = fields.map(
    ({ label, value }) =>
      `<div class="field">${buildTextElement('label', label)}${buildTextElement(
        'value',
        value,
      )}</div>`,
  );
  return `<div class="row">${fieldsHtml.join('')}</div>`;
}

function buildSlot(
  { definition, images }: ReportContent,
  imageIndex: number,
): string {
  if (imageIndex >= images.length) {
    return '<div class="slot"></div>';
  }
  const { photo, jpegBase64 } = images[imageIndex];
  const rows = buildCaptionRows(photo, definition);
  const captionLength = rows
    .flat()
    .reduce((sum, field) => sum + field.value.length, 0);
  const isCompact =
    definition.perPage === 2 && captionLength > COMPACT_CAPTION_LENGTH;
  const photoNumber = imageIndex + 1;
  return `<div class="slot">
<div class="photo"><img alt="Photo ${photoNumber}" src="data:image/jpeg;base64,${jpegBase64}"><div class="number">${photoNumber}</div></div>
<div class="caption ${isCompact ? 'compact' : ''}">${rows
    .map(buildCaptionRow)
    .join('')}</div>
</div>`;
}

/** Each page has its own header and footer, because WebKit prints neither page counters nor repeated elements. */
function buildPage(
  content: ReportContent,
  pageIndex: number,
  pageCount: number,
): string {
  const { perPage } = content.definition;
  const slots = Array.from({ length: perPage }, (_, slotIndex) =>
    buildSlot(content, pageIndex * perPage + slotIndex),
  );
  return `<section class="page">
${buildHeader(content)}
${slots.join('\n')}
<footer><div class="sender"><bdi>${escapeHtml(
    content.companyName,
  )}</bdi></div><div>Page ${pageIndex + 1} of ${pageCount}</div></footer>
</section>`;
}

/** Returns a self-contained document: it has no script and requests nothing. */
export function buildReportHtml(content: ReportContent): string {
  const pageCount = getPageCount(
    content.images.length,
    content.definition.perPage,
  );
  const pages = Array.from({ length: pageCount }, (_, pageIndex) =>
    buildPage(content, pageIndex, pageCount),
  );
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(content.definition.title)}</title>
<style>${buildReportCss(content.theme)}</style>
</head>
<body>${pages.join('\n')}</body>
</html>`;
}
