import { fitAspectRatio } from 'src/domain/geometry';
import type { PaperSize, PoppinsWeight, Size } from 'src/types';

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

// With a fixed pixel width, Chromium and WebKit print at the same scale. A page is 22 px shorter
// than its sheet, so that rounding never spills onto a blank sheet.
const PAGE_SIZES_PX: Record<PaperSize, Size> = {
  a4: { width: 794, height: 1100 },
  letter: { width: 816, height: 1034 },
};

export interface ReportTheme {
  paperSize: PaperSize;
  accentColor: string;
  logo: { pngBase64: string; aspectRatio: number } | null;
  fonts: { weight: PoppinsWeight; base64: string }[];
}

const LAYOUT_CSS = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
  color: ${REPORT_COLORS.text};
  font: 400 12px/16px Poppins, -apple-system, system-ui, sans-serif;
  font-variant-ligatures: no-common-ligatures;
  word-break: break-word;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
.page { display: flex; flex-direction: column; overflow: hidden; padding: 40px 48px 10px; }
.page + .page { page-break-before: always; }

header { display: flex; flex: none; align-items: center; padding-bottom: 14px; border-bottom: 3px solid var(--accent); }
.brand { display: flex; flex: none; align-items: center; min-height: ${HEADER_LOGO_BOX.height}px; }
.company { max-width: 300px; margin-right: 16px; font-size: 14px; font-weight: 600; line-height: 18px; }
.heading { flex: 1; min-width: 0; text-align: right; }
h1 { font-size: 19px; font-weight: 600; line-height: 25px; }
.subtitle { margin-top: 2px; color: ${REPORT_COLORS.secondaryText}; }
.date { white-space: nowrap; }
header.compact h1 { font-size: 13px; line-height: 17px; }
header.compact .company, header.compact .subtitle { font-size: 10px; line-height: 13px; }

.slot { display: flex; flex: 1 1 0; flex-direction: column; min-height: 0; padding: 12px 0 10px; }
.slot + .slot:not(:empty) { border-top: 1px solid ${REPORT_COLORS.rule}; }
.photo { position: relative; flex: 1 1 0; min-height: 0; margin-bottom: 3px; border-radius: 10px; background: ${REPORT_COLORS.photoFrame}; }
.photo img { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: contain; }
.number {
  position: absolute; top: 9px; left: 9px; min-width: 31px; padding: 4px 8px; border-radius: 12px;
  background: var(--accent); color: ${REPORT_COLORS.paper}; font-weight: 600; text-align: center;
}
.caption { flex: none; }
.caption.compact { font-size: 10px; line-height: 13px; }
.row { display: flex; flex-wrap: wrap; margin-right: -36px; }
.field { margin: 7px 36px 0 0; }
.label {
  color: ${REPORT_COLORS.secondaryText}; font-size: 8.5px; font-weight: 600; line-height: 13px;
  letter-spacing: 0.4px; text-transform: uppercase;
}
.value { white-space: pre-line; }

footer {
  display: flex; flex: none; padding-top: 10px; border-top: 1px solid ${REPORT_COLORS.rule};
  color: ${REPORT_COLORS.secondaryText}; font-size: 10px; white-space: nowrap;
}
.sender { flex: 1; min-width: 0; margin-right: 24px; overflow: hidden; text-overflow: ellipsis; }`;

/** The logo is declared once, as a background. The text columns have fixed widths, so its shape never changes the header's height. */
function buildLogoCss({
  pngBase64,
  aspectRatio,
}: NonNullable<ReportTheme['logo']>): string {
  const { width, height } = fitAspectRatio(aspectRatio, HEADER_LOGO_BOX);
  return `
.brand { width: 372px; }
.company { max-width: 174px; }
.logo {
  flex: none; width: ${width.toFixed(2)}px; height: ${height.toFixed(
    2,
  )}px; margin-right: 12px;
  background: url(data:image/png;base64,${pngBase64}) center / contain no-repeat;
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
