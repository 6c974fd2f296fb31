import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { INPUT_TEXT_STYLE, RADII, SIZES, SPACING, useColors } from 'src/theme';
import Icon, { type IconName } from '../Icon';
import Typography from '../Typography';
import { useAnnouncement } from '../useAnnouncement';

const MAX_MULTILINE_HEIGHT = 116;

export interface LabeledInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown opposite the label, for a character count. */
  hint?: string;
  icon?: IconName;
  errorMessage?: string | null;
}

export default function LabeledInput({
  label,
  hint,
  icon,
  errorMessage,
  onFocus,
  onBlur,
  ...inputProps
}: LabeledInputProps): ReactElement {
  const colors = useColors();
  useAnnouncement(errorMessage);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = errorMessage ? colors.error : validBorderColor;

  return (
    <View style={styles.container}>
      <View style={styles.labelRow}>
        <Typography
          variant="caption"
          weight={500}
          color="onSurfaceVariant"
          style={styles.label}
        >
          {label}
        </Typography>
        <Typography variant="caption" weight={500} color="onSurfaceVariant">
          {hint}
        </Typography>
      </View>
      <View>
        <View
          style={[
            styles.frame,
            inputProps.multiline && styles.multilineFrame,
            isFocused && styles.focusedFrame,
            { borderColor, backgroundColor: colors.surface },
          ]}
        >
          {icon && <Icon name={icon} color="onSurfaceVariant" />}
        </View>
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            inputProps.multiline && styles.multilineInput,
            { color: colors.onSurface },
          ]}
        />
      </View>
      {errorMessage ? (
        <Typography role="alert" variant="caption" color="error">
          {errorMessage}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  labelRow: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  // The frame lies behind the input, so its thicker focus border moves no text and all of it takes taps.
  frame: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingLeft: SPACING.lg + 1,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
  multilineFrame: { borderRadius: RADII.card },
  focusedFrame: { paddingLeft: SPACING.lg, borderWidth: 2 },
  input: {
    ...INPUT_TEXT_STYLE,
    position: 'relative',
    minHeight: SIZES.control,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
  },
  inputAfterIcon: { paddingLeft: SIZES.touchTarget },
  multilineInput: {
    minHeight: SIZES.touchTarget,
    maxHeight: MAX_MULTILINE_HEIGHT,
    marginVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
