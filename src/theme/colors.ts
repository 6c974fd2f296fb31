export const LIGHT_COLORS = {
  background: '#FAFAFA',
  surface: '#FFFFFF',
  surfaceVariant: '#F4F5F7',
  /** Dialogs, menus and the Camera's controls. */
  elevatedSurface: '#FFFFFF',
  onSurface: '#111827',
  onSurfaceVariant: '#4B5563',
  /** Text, icons and focus. */
  primary: '#047857',
  primaryContainer: 'rgba(16, 185, 129, 0.12)',
  /** Fills. */
  accent: '#10B981',
  onAccent: '#0A0E1A',
  outline: '#6B7280',
  outlineVariant: '#E5E7EB',
  warning: '#92400E',
  warningContainer: 'rgba(245, 158, 11, 0.12)',
  error: '#B91C1C',
  errorContainer: 'rgba(239, 68, 68, 0.12)',
  inverseSurface: '#1F2937',
  inverseOnSurface: '#FAFAFA',
  backdrop: 'rgba(10, 14, 26, 0.5)',
  switchThumb: '#FFFFFF',
  photoScrim: 'rgba(10, 14, 26, 0.55)',
  onPhoto: '#FFFFFF',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

export const DARK_COLORS: Colors = {
  background: '#0A0E1A',
  surface: '#111827',
  surfaceVariant: '#171F2E',
  elevatedSurface: '#1F2937',
  onSurface: '#FAFAFA',
  onSurfaceVariant: '#9CA3AF',
  primary: '#34D399',
  primaryContainer: 'rgba(16, 185, 129, 0.16)',
  accent: '#34D399',
  onAccent: '#0A0E1A',
  outline: '#6B7280',
  outlineVariant: '#374151',
  warning: '#FBBF24',
  warningContainer: 'rgba(245, 158, 11, 0.16)',
  error: '#F87171',
  errorContainer: 'rgba(239, 68, 68, 0.16)',
  inverseSurface: '#F4F5F7',
  inverseOnSurface: '#111827',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  switchThumb: '#FFFFFF',
  photoScrim: 'rgba(10, 14, 26, 0.55)',
  onPhoto: '#FFFFFF',
};

/** A status colour that has a matching container colour. */
export type Tone = 'primary' | 'warning' | 'error';
