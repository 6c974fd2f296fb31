/** sRGB channels from 0 to 255. */
export type Rgb = [red: number, green: number, blue: number];

export function parseHexColor(hexColor: string): Rgb {
  const parseChannel = (start: number): number =>
    parseInt(hexColor.slice(start, start + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

export function formatHexColor(color: Rgb): string {
  const digits = color.map(channel => channel.toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

/** The angle on the colour wheel: 0 is red, 120 green and 240 blue. */
export function getHueDegrees([red, green, blue]: Rgb): number {
  const radians = Math.atan2(
    Math.sqrt(3) * (green - blue),
    2 * red - green - blue,
  );
  return ((radians * 180) / Math.PI + 360) % 360;
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance([red, green, blue]: Rgb): number {
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** The WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(first: Rgb, second: Rgb): number {
  const ratio =
    (getRelativeLuminance(first) + 0.05) /
    (getRelativeLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
