export const MAX_LOGO_MEGABYTES = 5;
export const MAX_LOGO_MEGAPIXELS = 40;
/** A file must be smaller than this. */
export const LOGO_SIZE_LIMIT_BYTES = MAX_LOGO_MEGABYTES * 1024 * 1024;
export const MAX_LOGO_PIXEL_COUNT = MAX_LOGO_MEGAPIXELS * 1_000_000;

export const LOGO_LONG_EDGE_PX = 512;
export const MIN_SHARP_LOGO_LONG_EDGE_PX = 128;

export const LOGO_BACKGROUND_COLORS = { light: '#FFFFFF', dark: '#0A0E1A' };
/** The accent colour of a report with a neutral logo, or with none. */
export const NEUTRAL_ACCENT_COLOR = '#1F2937';
