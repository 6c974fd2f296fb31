import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADII, SPACING, useColors, type Tone } from 'src/theme';
import Icon, { type IconName } from '../Icon';
import Typography from '../Typography';

interface MessageViewProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** Fills its parent with an empty or error state. The children are its actions. */
export default function MessageView({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: MessageViewProps): ReactElement {
  const colors = useColors();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View
        style={[
          styles.iconCircle,
          { backgroundColor: colors[`${tone}Container`] },
        ]}
      >
        <Icon name={icon} size={42} color={tone} />
      </View>
      <Typography role="heading" variant="headline" isCentered>
        {title}
      </Typography>
      <Typography
        variant="bodySmall"
        color="onSurfaceVariant"
        isCentered
        style={styles.message}
      >
        {message}
      </Typography>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  iconCircle: {
    width: 88,
    height: 88,
    marginBottom: SPACING.md,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 320, marginBottom: SPACING.lg },
});
