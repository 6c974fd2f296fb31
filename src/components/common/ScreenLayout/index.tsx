import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTROL_FONT_SCALE, SIZES, SPACING, useColors } from 'src/theme';
import RoundButton from '../RoundButton';
import Typography from '../Typography';
import { useGoBack } from '../useGoBack';

interface ScreenLayoutProps extends PropsWithChildren {
  title: string;
  /** Replaces the Back button. */
  leadingAction?: ReactNode;
  trailingAction?: ReactNode;
  /** Stays above the keyboard. Without a footer, the content pads itself for the bottom inset. */
  footer?: ReactNode;
}

export default function ScreenLayout({
  title,
  leadingAction,
  trailingAction,
  footer,
  children,
}: ScreenLayoutProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const borderColor = colors.outlineVariant;

  // Edge to edge, Android does not resize the window for the keyboard either. The negative offset
  // lets the keyboard cover the footer's bottom inset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.fill,
        { paddingTop: insets.top, backgroundColor: colors.background },
      ]}
    >
      <View style={[styles.header, { borderColor }]}>
        <View style={styles.leading}>
          {leadingAction ?? (
            <RoundButton icon="arrow-left" label="Back" onPress={goBack} />
          )}
        </View>
        <Typography
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {title}
        </Typography>
        <View style={styles.trailing}>{trailingAction}</View>
      </View>
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: insets.bottom + SPACING.md,
              borderColor,
              backgroundColor: colors.surface,
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: SIZES.header,
    paddingHorizontal: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  footer: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
