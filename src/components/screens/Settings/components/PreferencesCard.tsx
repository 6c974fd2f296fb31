import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import {
  Card,
  ChoiceSelector,
  Typography,
  type Choice,
} from 'src/components/common';
import { SPACING } from 'src/theme';
import type { SettingsFormValues, SettingsSectionProps } from '../settingsForm';

type PreferenceName = 'coordFormat' | 'clock' | 'paperSize' | 'theme';

const CHOICES: {
  [Name in PreferenceName]: Choice<SettingsFormValues[Name]>[];
} = {
  coordFormat: [
    { value: 'decimal', label: 'Decimal' },
    { value: 'dms', label: 'DMS' },
  ],
  clock: [
    { value: '24h', label: '24-hour' },
    { value: '12h', label: '12-hour' },
  ],
  paperSize: [
    { value: 'a4', label: 'A4' },
    { value: 'letter', label: 'Letter' },
  ],
  theme: [
    { value: 'system', label: 'System' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
  ],
};

interface PreferenceProps extends SettingsSectionProps {
  name: PreferenceName;
  label: string;
}

function Preference({ control, name, label }: PreferenceProps): ReactElement {
  const { field } = useController({ control, name });
  return (
    <View style={styles.preference}>
      <Typography variant="caption" weight={500} color="onSurfaceVariant">
        {label}
      </Typography>
      <ChoiceSelector<string>
        label={label}
        choices={CHOICES[name]}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

export default function PreferencesCard({
  control,
}: SettingsSectionProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Preference
        control={control}
        name="coordFormat"
        label="Coordinate format"
      />
      <Preference control={control} name="clock" label="Time format" />
      <Preference
        control={control}
        name="paperSize"
        label="Report paper size"
      />
      <Preference control={control} name="theme" label="Theme" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  preference: { gap: SPACING.sm },
});
