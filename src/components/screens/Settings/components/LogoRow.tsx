import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { DimmingPressable, Icon, Typography } from 'src/components/common';
import { LOGO_BACKGROUND_COLORS } from 'src/domain/logo/logoRules';
import { useSavedLogo, useSettings } from 'src/hooks';
import { RADII, SPACING, useColors } from 'src/theme';
import type { LogoSettings } from 'src/types';

interface LogoRowProps {
  onPress: () => void;
}

/** Continues the logo's own background, or gives a logo without one the colour that it is legible on. */
function getTileColor({
  logoBackground,
  logoAutoBackground,
}: LogoSettings): string {
  const isDark =
    logoBackground === 'dark' ||
    (logoBackground !== 'light' && logoAutoBackground === 'dark');
  return LOGO_BACKGROUND_COLORS[isDark ? 'dark' : 'light'];
}

export default function LogoRow({ onPress }: LogoRowProps): ReactElement {
  const colors = useColors();
  const settings = useSettings();
  const logo = useSavedLogo();
  const backgroundColor = logo ? getTileColor(settings) : colors.surfaceVariant;

  return (
    <DimmingPressable
      role="button"
      aria-label="Company logo"
      onPress={onPress}
      style={styles.row}
    >
      <View
        testID="logo-tile"
        style={[
          styles.tile,
          { backgroundColor, borderColor: colors.outlineVariant },
        ]}
      >
        {logo ? (
          <Image
            source={{ uri: logo.uri }}
            resizeMode="contain"
            style={styles.logo}
          />
        ) : (
          <Icon name="image-plus-outline" size={26} color="primary" />
        )}
      </View>
      <View style={styles.text}>
        <Typography variant="bodySmall" weight={500}>
          Company logo
        </Typography>
        <Typography variant="caption" color="onSurfaceVariant">
          {logo ? 'On photos and reports' : 'Add it to photos and reports'}
        </Typography>
      </View>
      <Icon name="chevron-right" size={24} color="onSurfaceVariant" />
    </DimmingPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xs,
  },
  tile: {
    width: 78,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.small,
  },
  logo: { width: '100%', height: '100%' },
  text: { flex: 1 },
});
