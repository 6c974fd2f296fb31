import { getContrastRatio, parseHexColor } from 'src/domain/color';
import { DARK_COLORS, LIGHT_COLORS } from 'src/theme/colors';

const SURFACES = ['background', 'surface', 'surfaceVariant', 'elevatedSurface'];
const TONES = ['primary', 'warning', 'error'];

function pairWithSurfaces(roles) {
  return roles.flatMap(role => SURFACES.map(surface => [role, surface]));
}

function compositeColor(rgbaColor, hexBackground) {
  const [red, green, blue, alpha] = rgbaColor.match(/[\d.]+/g).map(Number);
  const background = parseHexColor(hexBackground);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + background[index] * (1 - alpha),
  );
}

function getHexContrastRatio(first, second) {
  return getContrastRatio(parseHexColor(first), parseHexColor(second));
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_themeName, colors) => {
  it.each([
    ...pairWithSurfaces(['onSurface', 'onSurfaceVariant', ...TONES]),
    ['onAccent', 'accent'],
    ['inverseOnSurface', 'inverseSurface'],
  ])('has 4.5:1 for %s on %s', (textRole, surfaceRole) => {
    expect(
      getHexContrastRatio(colors[textRole], colors[surfaceRole]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(pairWithSurfaces(TONES))(
    'has 4.5:1 for %s on its container over %s',
    (tone, surfaceRole) => {
      const background = compositeColor(
        colors[`${tone}Container`],
        colors[surfaceRole],
      );

      expect(
        getContrastRatio(parseHexColor(colors[tone]), background),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});

it.each(['warning', 'error'])(
  'has 4.5:1 on the Camera’s opaque %s banner',
  tone => {
    expect(
      getHexContrastRatio(DARK_COLORS.onAccent, DARK_COLORS[tone]),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
