/** As base64 this stays under Android's HTML limit, and the PDF stays under 12 MB. */
const REPORT_BUDGET_BYTES = 10_500_000;
/** The PDF embeds the outline of every distinct character; a CJK glyph takes about this much. */
const GLYPH_BYTES = 900;

export interface ImageStep {
  longEdgePx: number;
  quality: number;
}

/** From best to smallest. A photo starts at the first step whose `minBudgetBytes` its budget reaches. */
const IMAGE_STEPS = [
  { longEdgePx: 2400, quality: 85, minBudgetBytes: 700_000 },
  { longEdgePx: 2000, quality: 80, minBudgetBytes: 400_000 },
  { longEdgePx: 1600, quality: 75, minBudgetBytes: 250_000 },
  { longEdgePx: 1400, quality: 70, minBudgetBytes: 170_000 },
  { longEdgePx: 1200, quality: 65, minBudgetBytes: 150_000 },
  { longEdgePx: 1100, quality: 60, minBudgetBytes: 125_000 },
  { longEdgePx: 1000, quality: 60, minBudgetBytes: 0 },
  { longEdgePx: 900, quality: 55, minBudgetBytes: 0 },
  { longEdgePx: 800, quality: 50, minBudgetBytes: 0 },
  { longEdgePx: 640, quality: 45, minBudgetBytes: 0 },
];
const SMALLEST_STEP = IMAGE_STEPS[IMAGE_STEPS.length - 1];

/** Returns the bytes that are left for photos after the logo, the fonts and the glyphs of `text`. */
export function getImageBudgetBytes(
  embeddedBase64Files: string[],
  text: string,
): number {
  const embeddedBytes = embeddedBase64Files.reduce(
    (sum, base64) => sum + (base64.length * 3) / 4,
    0,
  );
  return REPORT_BUDGET_BYTES - embeddedBytes - new Set(text).size * GLYPH_BYTES;
}

export function getFirstImageStep(budgetBytes: number): ImageStep {
  return (
    IMAGE_STEPS.find(step => budgetBytes >= step.minBudgetBytes) ??
    SMALLEST_STEP
  );
}

/**
 * Returns the step to try after `step` gave `sizeBytes`, or null when that result is final. Each
 * try decodes the whole photo, so steps that are estimated to exceed the budget are skipped.
 */
export function getNextImageStep(
  step: ImageStep,
  sizeBytes: number,
  budgetBytes: number,
): ImageStep | null {
  if (
    sizeBytes <= budgetBytes ||
    step.longEdgePx === SMALLEST_STEP.longEdgePx
  ) {
    return null;
  }
  const estimateBytes = (candidate: ImageStep): number =>
    sizeBytes *
    (candidate.longEdgePx / step.longEdgePx) ** 2 *
    (candidate.quality / step.quality);
  return (
    IMAGE_STEPS.find(candidate => estimateBytes(candidate) <= budgetBytes) ??
    SMALLEST_STEP
  );
}
