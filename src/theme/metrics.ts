export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { small: 12, card: 20, dialog: 28, full: 999 };

export const SIZES = {
  control: 52,
  selector: 36,
  shutter: 84,
  touchTarget: 48,
  header: 56,
};

export const DURATIONS_MS = { short: 120, long: 240 };

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;

/** Caps the system text size inside controls, whose width is fixed. Other text scales freely. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export const CARD_SHADOW = '0 4px 16px rgba(10, 14, 26, 0.06)';
