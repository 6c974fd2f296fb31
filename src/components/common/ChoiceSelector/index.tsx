import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MAX_CONTROL_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
  useColors,
} from 'src/theme';
import DimmingPressable from '../DimmingPressable';
import Icon, { type IconName } from '../Icon';
import Typography from '../Typography';

const HIT_SLOP = (SIZES.touchTarget - SIZES.selector) / 2;

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoiceSelectorProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function ChoiceSelector<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceSelectorProps<Value>): ReactElement {
  const colors = useColors();
  const selectedStyle = {
    backgroundColor: colors.accent,
    borderColor: colors.accent,
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const contentColor = isSelected ? 'onAccent' : 'onSurface';
        return (
          <DimmingPressable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.touchTarget}
          >
            <View
              style={[
                styles.choice,
                isSelected
                  ? selectedStyle
                  : { borderColor: colors.outlineVariant },
              ]}
            >
              {choice.icon && (
                <Icon name={choice.icon} size={18} color={contentColor} />
              )}
              <Typography
                variant="footnote"
                weight={isSelected ? 600 : 500}
                color={contentColor}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={styles.label}
              >
                {choice.label}
              </Typography>
            </View>
          </DimmingPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginVertical: -HIT_SLOP,
  },
  touchTarget: { flex: 1, paddingVertical: HIT_SLOP },
  label: { flexShrink: 1 },
  choice: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.selector,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
});
