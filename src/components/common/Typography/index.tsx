import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  FONT_FAMILIES,
  TEXT_STYLES,
  useColors,
  type ColorRole,
  type FontWeight,
  type TextStyleName,
} from 'src/theme';

interface TypographyProps extends TextProps {
  variant?: TextStyleName;
  weight?: FontWeight;
  color?: ColorRole;
  isCentered?: boolean;
}

export default function Typography({
  variant = 'body',
  weight,
  color = 'onSurface',
  isCentered = false,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Android's font padding pushes Poppins off the centre of its line.
  text: { includeFontPadding: false },
  centered: { textAlign: 'center' },
});
