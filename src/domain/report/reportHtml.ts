import escapeHtml from 'escape-html';
import type { Photo } from 'src/types';
import {
  buildCaptionRows,
  estimateLineCount,
  type CaptionField,
} from './caption';
import { getFrameLayout } from './pageLayout';
import { getPageCount, type ReportDefinition } from './reportRules';
import { buildReportCss, type ReportTheme } from './reportStyles';

// Longer text is set smaller, which leaves more room for the photos.
const MAX_FULL_SIZE_LENGTHS = { companyName: 44, title: 56, site: 40 };
const MAX_FULL_SIZE_CAPTION_LINE_COUNTS = { 1: 24, 2: 10 };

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

function getSizeClass(size: number, maxFullSize: number): string {
  return size > maxFullSize ? 'compact' : '';
}

function buildTextElement(className: string, text: string): string {
  return `<div class="${className}" dir="auto">${escapeHtml(text)}</div>`;
}

function buildBrand({ companyName, theme }: ReportContent): string {
  const logoHtml = theme.logo ? '<div class="logo"></div>' : '';
  if (companyName === '') {
    return theme.logo ? `<div class="brand">${logoHtml}</div>` : '';
  }
  const sizeClass = getSizeClass(
    companyName.length,
    MAX_FULL_SIZE_LENGTHS.companyName,
  );
  const companyHtml = buildTextElement(`company ${sizeClass}`, companyName);
  return `<div class="brand with-company">${logoHtml}${companyHtml}</div>`;
}

function buildHeading({ definition, generationDate }: ReportContent): string {
  const { title } = definition;
  const site = definition.site ?? '';
  const titleClass = getSizeClass(title.length, MAX_FULL_SIZE_LENGTHS.title);
  const siteClass = getSizeClass(site.length, MAX_FULL_SIZE_LENGTHS.site);
  const siteHtml = site === '' ? '' : `<bdi>${escapeHtml(site)}</bdi> · `;
  return `<div class="heading">
<h1 class="${titleClass}" dir="auto">${escapeHtml(title)}</h1>
<div class="subtitle ${siteClass}">${siteHtml}<span class="date">${generationDate}</span></div>
</div>`;
}

function buildField({ label, value }: CaptionField): string {
  const valueHtml = buildTextElement('value', value);
  return `<div class="field"><div class="label">${label}</div>${valueHtml}</div>`;
}

function buildCaption({ definition }: ReportContent, photo: Photo): string {
  const rows = buildCaptionRows(photo, definition);
  const sizeClass = getSizeClass(
    estimateLineCount(rows),
    MAX_FULL_SIZE_CAPTION_LINE_COUNTS[definition.perPage],
  );
  const rowsHtml = rows
    .map(fields => `<div class="row">${fields.map(buildField).join('')}</div>`)
    .join('');
  return `<div class="caption ${sizeClass}">${rowsHtml}</div>`;
}

function buildSlot(content: ReportContent, imageIndex: number): string {
  if (imageIndex >= content.images.length) {
    return '<div class="slot"></div>';
  }
  const { photo, jpegBase64 } = content.images[imageIndex];
  const photoNumber = imageIndex + 1;
  const { isFullWidth, maxHeightPx } = getFrameLayout(
    photo,
    content.definition.perPage,
    content.theme.paperSize,
  );
  const frameClass = isFullWidth ? 'frame full-width' : 'frame';
  return `<div class="slot">
<div class="${frameClass}" style="max-height: ${maxHeightPx}px">
<img alt="Photo ${photoNumber}" src="data:image/jpeg;base64,${jpegBase64}">
<div class="number">${photoNumber}</div>
</div>
${buildCaption(content, photo)}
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
  const senderHtml = `<bdi>${escapeHtml(content.companyName)}</bdi>`;
  const pageLabel = `Page ${pageIndex + 1} of ${pageCount}`;
  return `<section><div class="page">
<header>${buildBrand(content)}${buildHeading(content)}</header>
${slots.join('\n')}
<footer><div class="sender">${senderHtml}</div><div>${pageLabel}</div></footer>
</div></section>`;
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
