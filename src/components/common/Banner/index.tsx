import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING, useColors, type Tone } from 'src/theme';
import Icon, { type IconName } from '../Icon';
import TextButton, { type ButtonAction } from '../TextButton';
import Typography from '../Typography';
import { useAnnouncement } from '../useAnnouncement';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface BannerProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: ButtonAction;
}

export default function Banner({
  tone,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      style={[
        styles.banner,
        !action && styles.withoutAction,
        { backgroundColor: colors[`${tone}Container`] },
      ]}
    >
      <Icon name={icon} color={tone} />
      <Typography
        role="alert"
        variant="footnote"
        color={tone}
        style={styles.message}
      >
        {message}
      </Typography>
      {action && <TextButton {...action} color={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.md,
    borderRadius: RADII.small,
  },
  withoutAction: { paddingRight: SPACING.md },
  message: { flex: 1, marginLeft: SPACING.sm, paddingVertical: SPACING.sm },
});
