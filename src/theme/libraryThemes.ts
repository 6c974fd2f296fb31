import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { FONT_FAMILIES } from './typography';

export type PaperTheme = MD3Theme & { colors: Colors };

/** Sets every Material colour role, so that none keeps its default purple. */
function createMaterialColors(
  colors: Colors,
  inverseColors: Colors,
): PaperTheme['colors'] {
  return {
    ...colors,
    onPrimary: colors.background,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.background,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    tertiary: colors.warning,
    onTertiary: colors.background,
    tertiaryContainer: colors.warningContainer,
    onTertiaryContainer: colors.warning,
    onError: colors.background,
    onErrorContainer: colors.error,
    onBackground: colors.onSurface,
    surfaceDisabled: colors.outlineVariant,
    onSurfaceDisabled: colors.outline,
    inversePrimary: inverseColors.primary,
    shadow: colors.backdrop,
    scrim: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.elevatedSurface,
      level3: colors.elevatedSurface,
      level4: colors.elevatedSurface,
      level5: colors.elevatedSurface,
    },
  };
}

export function createPaperTheme(
  isDark: boolean,
  isMotionReduced: boolean,
): PaperTheme {
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    colors: isDark
      ? createMaterialColors(DARK_COLORS, LIGHT_COLORS)
      : createMaterialColors(LIGHT_COLORS, DARK_COLORS),
    fonts: configureFonts({
      config: {
        fontFamily: FONT_FAMILIES[400],
        fontWeight: '400',
        letterSpacing: 0,
      },
    }),
    animation: { scale: isMotionReduced ? 0 : 1 },
  };
}

export function createNavigationTheme({
  dark,
  colors,
}: PaperTheme): NavigationTheme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
