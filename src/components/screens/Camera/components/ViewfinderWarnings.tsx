import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  DimmingPressable,
  Icon,
  Typography,
  useAnnouncement,
  type ButtonAction,
  type IconName,
} from 'src/components/common';
import { getLogoRect } from 'src/domain/stamp/stampLayout';
import { usePermissions, useSettings } from 'src/hooks';
import {
  DARK_COLORS,
  MAX_CONTROL_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
} from 'src/theme';
import type { Size } from 'src/types';
import { getLocationWarning } from '../locationDisplay';
import { useLocationSnapshot } from '../useLocationSnapshot';

interface WarningProps {
  tone: 'warning' | 'error';
  icon: IconName;
  message: string;
  action: ButtonAction | null;
}

interface ViewfinderWarningsProps {
  frameSize: Size;
  isVisible: boolean;
  errorMessage: string | null;
}

/** Opaque, unlike a Banner, because it lies over the camera image. */
function Warning({ tone, icon, message, action }: WarningProps): ReactElement {
  useAnnouncement(message);
  return (
    <DimmingPressable
      role={action ? 'button' : 'alert'}
      onPress={action?.onPress}
      style={[styles.warning, { backgroundColor: DARK_COLORS[tone] }]}
    >
      <Icon name={icon} color="onAccent" />
      <View style={styles.text}>
        <Typography
          variant="footnote"
          color="onAccent"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {message}
        </Typography>
        {action && (
          <Typography
            variant="footnote"
            weight={600}
            color="onAccent"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.link}
          >
            {action.label}
          </Typography>
        )}
      </View>
    </DimmingPressable>
  );
}

export default function ViewfinderWarnings({
  frameSize,
  isVisible,
  errorMessage,
}: ViewfinderWarningsProps): ReactElement {
  const { requestAccess, openSettings } = usePermissions();
  const { showLogo, logoAspectRatio } = useSettings();
  const warning = getLocationWarning(useLocationSnapshot(isVisible));
  const actionsByName = {
    requestAccess: {
      label: 'Allow location',
      onPress: () => requestAccess('location'),
    },
    openSettings: { label: 'Open settings', onPress: () => openSettings() },
  };
  const width =
    showLogo && logoAspectRatio !== null
      ? getLogoRect(frameSize, logoAspectRatio).x
      : frameSize.width;

  return (
    <View style={[styles.container, { width }]}>
      {errorMessage !== null && (
        <Warning
          tone="error"
          icon="alert-circle-outline"
          message={errorMessage}
          action={null}
        />
      )}
      {warning && (
        <Warning
          tone="warning"
          icon="map-marker-off-outline"
          message={warning.message}
          action={warning.actionName && actionsByName[warning.actionName]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.small,
  },
  text: { flex: 1 },
  link: { textDecorationLine: 'underline' },
});
