import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Controller, useWatch } from 'react-hook-form';
import { Divider } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card, StampedIllustration, SwitchRow } from 'src/components/common';
import { buildExampleStampLines } from 'src/domain/stamp/exampleStamp';
import {
  useAppContext,
  useCurrentTime,
  useSavedLogo,
  useSettings,
} from 'src/hooks';
import { ILLUSTRATIONS, RADII, SPACING } from 'src/theme';
import type { SettingsSectionProps } from '../settingsForm';

const STAMP_SWITCHES = [
  { name: 'showDateTime', label: 'Date and time' },
  { name: 'showCoords', label: 'Coordinates' },
  { name: 'showAddress', label: 'Address' },
  { name: 'showAltitude', label: 'Altitude' },
  { name: 'showInspector', label: 'Inspector' },
  { name: 'showCompany', label: 'Company' },
  { name: 'showLogo', label: 'Logo' },
  { name: 'showNote', label: 'Note' },
] as const;

export default function StampCard({
  control,
}: SettingsSectionProps): ReactElement {
  const hasGeocoder = useAppContext().services.geocoder !== null;
  const settings = { ...useSettings(), ...useWatch({ control }) };
  const lines = buildExampleStampLines(settings, useCurrentTime(), hasGeocoder);
  const logo = useSavedLogo();
  const width = useSafeAreaFrame().width - 2 * SPACING.lg;

  return (
    <Card isPadded={false}>
      <StampedIllustration
        label="Stamp preview"
        source={ILLUSTRATIONS.brightSite}
        lines={lines}
        logo={settings.showLogo ? logo : null}
        photoSize={{ width, height: (width * 4) / 3 }}
        style={styles.preview}
      />
      <View style={styles.switches}>
        {STAMP_SWITCHES.map(({ name, label }, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <Controller
              control={control}
              name={name}
              render={({ field }) => (
                <SwitchRow
                  label={label}
                  description={
                    name === 'showAddress' && !hasGeocoder
                      ? 'Not set up in this build'
                      : undefined
                  }
                  isOn={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 3 / 2,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  switches: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
