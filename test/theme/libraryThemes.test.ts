import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import {
  createNavigationTheme,
  createPaperTheme,
  DARK_COLORS,
  LIGHT_COLORS,
} from 'src/theme';

const APP_COLORS = [
  ...Object.values(LIGHT_COLORS),
  ...Object.values(DARK_COLORS),
  'transparent',
];

function flattenColors({ elevation, ...colors }) {
  return { ...colors, ...elevation };
}

describe.each([
  ['light', false, MD3LightTheme, '#FAFAFA'],
  ['dark', true, MD3DarkTheme, '#0A0E1A'],
])('the %s theme', (_themeName, isDark, materialTheme, expectedBackground) => {
  const paperTheme = createPaperTheme(isDark, false);

  it('sets every Material colour role to one of the app’s tokens', () => {
    const colors = flattenColors(paperTheme.colors);
    const materialRoles = Object.keys(flattenColors(materialTheme.colors));

    expect(
      materialRoles.filter(role => !APP_COLORS.includes(colors[role])),
    ).toEqual([]);
  });

  it('sets every Material text style in Poppins', () => {
    const families = Object.values(paperTheme.fonts).map(
      font => font.fontFamily,
    );

    expect(new Set(families)).toEqual(new Set(['Poppins-Regular']));
  });

  it('gives the navigator the same background', () => {
    expect(createNavigationTheme(paperTheme)).toMatchObject({
      dark: isDark,
      colors: { background: expectedBackground },
    });
  });
});

it.each([
  [false, 1],
  [true, 0],
])(
  'with isMotionReduced=%s scales animations by %i',
  (isMotionReduced, expectedScale) => {
    expect(createPaperTheme(false, isMotionReduced).animation.scale).toBe(
      expectedScale,
    );
  },
);
