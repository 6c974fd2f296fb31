import { fitAspectRatio } from 'src/domain/geometry';
import type { PaperSize, PoppinsWeight, Size } from 'src/types';
import { NUMBER_GUTTER_PX, PAGE_MARGIN_PX, PAGE_SIZES_PX } from './pageLayout';

export const REPORT_FONT_WEIGHTS: PoppinsWeight[] = [400, 600];
export const REPORT_COLORS = {
  paper: '#FFFFFF',
  text: '#111827',
  secondaryText: '#4B5563',
  rule: '#D1D5DB',
  photoFrame: '#F4F5F7',
};
/** 45 × 16 mm in CSS pixels. */
export const HEADER_LOGO_BOX: Size = { width: 170, height: 60 };

export interface ReportLogo {
  pngBase64: string;
  aspectRatio: number;
}

export interface ReportTheme {
  paperSize: PaperSize;
  accentColor: string;
  logo: ReportLogo | null;
  fonts: { weight: PoppinsWeight; base64: string }[];
}

// Older Android WebViews lack `gap`, `inset` and `aspect-ratio`.
const LAYOUT_CSS = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
  color: ${REPORT_COLORS.text};
  font: 400 12px/16px Poppins, -apple-system, system-ui, sans-serif;
  font-variant-ligatures: no-common-ligatures;
  text-rendering: geometricPrecision;
  word-break: break-word;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
/*
 * WebKit first paginates on a shorter sheet, and a caption that breaks there keeps the added height
 * at its photo's expense. Nothing breaks inside an inline box, so the page is one.
 */
.page { display: inline-flex; flex-direction: column; vertical-align: top; overflow: hidden; padding: 40px ${PAGE_MARGIN_PX}px 10px; }
section + section { page-break-before: always; }

header { display: flex; flex: none; align-items: center; padding-bottom: 14px; border-bottom: 3px solid var(--accent); }
.brand { display: flex; flex: none; align-items: center; margin-right: 16px; }
.company { max-width: 260px; font-size: 14px; font-weight: 600; line-height: 18px; }
.company.compact { font-size: 11px; line-height: 15px; }
.heading { flex: 1; min-width: 0; text-align: left; }
.brand + .heading { text-align: right; }
h1 { font-size: 19px; font-weight: 600; line-height: 25px; }
h1.compact { font-size: 13px; line-height: 17px; }
.subtitle { margin-top: 2px; color: ${REPORT_COLORS.secondaryText}; }
.date { white-space: nowrap; }
.subtitle.compact, .caption.compact { font-size: 10px; line-height: 13px; }

.slot { display: flex; flex: 1 1 0; flex-direction: column; min-height: 0; padding: 12px 0 10px; }
.slot + .slot:not(:empty) { border-top: 1px solid ${REPORT_COLORS.rule}; }
.frame { position: relative; flex: 1 1 0; min-height: 0; margin-bottom: 3px; border-radius: 10px; background: ${REPORT_COLORS.photoFrame}; }
.frame img { position: absolute; top: 0; left: 0; width: 100%; height: 100%; padding: 0 ${NUMBER_GUTTER_PX}px; object-fit: contain; }
.frame.full-width img { padding: ${NUMBER_GUTTER_PX}px 0; }
.number {
  position: absolute; top: 9px; left: 7px; width: 29px; border-radius: 12px;
  background: var(--accent); color: ${REPORT_COLORS.paper}; font-size: 11px; font-weight: 600;
  line-height: 24px; text-align: center; white-space: nowrap;
}
.caption { flex: none; }
.caption.compact { padding-top: 3px; }
.row { display: flex; flex-wrap: wrap; margin-right: -24px; }
.field { margin: 7px 24px 0 0; }
.row:first-child .field { flex-grow: 1; text-align: left; }
.label {
  color: ${REPORT_COLORS.secondaryText}; font-size: 8.5px; font-weight: 600; line-height: 13px;
  letter-spacing: 0.4px; text-transform: uppercase;
}
.value { white-space: pre-line; unicode-bidi: plaintext; }
.compact .field { display: flex; align-items: baseline; margin-top: 4px; }
.compact .label { flex: none; margin-right: 6px; }
.compact .field:first-child .label, .compact .row + .row .label { min-width: 84px; }

footer {
  display: flex; flex: none; padding-top: 10px; border-top: 1px solid ${REPORT_COLORS.rule};
  color: ${REPORT_COLORS.secondaryText}; font-size: 10px; white-space: nowrap;
}
.sender { flex: 1; min-width: 0; margin-right: 24px; overflow: hidden; text-overflow: ellipsis; }`;

/** The logo is declared once, as a background. Its column has a fixed width, so its shape never changes how the text wraps. */
function buildLogoCss(logo: ReportLogo): string {
  const { width, height } = fitAspectRatio(logo.aspectRatio, HEADER_LOGO_BOX);
  return `
.brand { width: ${HEADER_LOGO_BOX.width}px; min-height: ${HEADER_LOGO_BOX.height}px; }
.brand.with-company { width: 356px; }
.company { max-width: 174px; margin-left: 12px; }
.logo {
  flex: none; width: ${width}px; height: ${height}px;
  background: url(data:image/png;base64,${logo.pngBase64}) center / contain no-repeat;
}`;
}

export function buildReportCss({
  paperSize,
  accentColor,
  logo,
  fonts,
}: ReportTheme): string {
  const { width, height } = PAGE_SIZES_PX[paperSize];
  return [
    ...fonts.map(
      ({ weight, base64 }) =>
        `@font-face { font-family: Poppins; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`,
    ),
    `body { width: ${width}px; --accent: ${accentColor}; }`,
    `.page { width: ${width}px; height: ${height}px; }`,
    LAYOUT_CSS,
    logo ? buildLogoCss(logo) : '',
  ].join('\n');
}
