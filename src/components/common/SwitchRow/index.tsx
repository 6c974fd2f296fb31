import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { DURATIONS_MS, RADII, SIZES, SPACING, useColors } from 'src/theme';
import DimmingPressable from '../DimmingPressable';
import Typography from '../Typography';

const THUMB_SIZE = 22;
const MAX_THUMB_OFFSET = 18;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export default function SwitchRow({
  label,
  description,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? MAX_THUMB_OFFSET : 0, {
          duration: DURATIONS_MS.short,
        }),
      },
    ],
  }));

  return (
    <DimmingPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Typography variant="bodySmall" weight={500}>
          {label}
        </Typography>
        {description !== undefined && (
          <Typography variant="caption" color="onSurfaceVariant">
            {description}
          </Typography>
        )}
      </View>
      <View
        style={[
          styles.track,
          { backgroundColor: isOn ? colors.accent : colors.outline },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.switchThumb },
            thumbStyle,
          ]}
        />
      </View>
    </DimmingPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  track: {
    width: THUMB_SIZE + MAX_THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.full },
});
