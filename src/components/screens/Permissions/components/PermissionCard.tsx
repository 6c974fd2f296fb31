import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Icon,
  IconTile,
  TextButton,
  Typography,
  type IconName,
} from 'src/components/common';
import { usePermissions } from 'src/hooks';
import { MAX_CONTROL_FONT_SCALE, SPACING } from 'src/theme';
import type { PermissionName } from 'src/types';

const APPROXIMATE_TEXT =
  'Approximate only. Stamps can be off by kilometres and have no address.';

const CARD_CONTENT: Record<
  PermissionName,
  { icon: IconName; title: string; reason: string; deniedText: string }
> = {
  camera: {
    icon: 'camera-outline',
    title: 'Camera',
    reason: 'To take your site photos.',
    deniedText: 'Not allowed. You can’t take photos without it.',
  },
  location: {
    icon: 'map-marker-outline',
    title: 'Location',
    reason: 'To stamp the position, altitude and address.',
    deniedText: 'Not allowed. Photos won’t show where they were taken.',
  },
};

interface PermissionCardProps {
  name: PermissionName;
}

export default function PermissionCard({
  name,
}: PermissionCardProps): ReactElement {
  const { statuses, requestAccess, openSettings } = usePermissions();
  const status = statuses[name];
  const { icon, title, reason, deniedText } = CARD_CONTENT[name];
  const descriptions = {
    undetermined: reason,
    granted: reason,
    denied: deniedText,
    approximate: APPROXIMATE_TEXT,
  };
  const isRestricted = status === 'denied' || status === 'approximate';

  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} tone={isRestricted ? 'warning' : 'primary'} />
        <View style={styles.text}>
          <Typography weight={600}>{title}</Typography>
          <Typography
            variant="footnote"
            color={isRestricted ? 'warning' : 'onSurfaceVariant'}
          >
            {descriptions[status]}
          </Typography>
        </View>
        {status === 'undetermined' && (
          <Button
            label="Allow"
            accessibilityLabel={`Allow ${name}`}
            size="compact"
            onPress={() => requestAccess(name)}
          />
        )}
        {status === 'granted' && (
          <View style={styles.granted}>
            <Icon name="check-circle" size={18} color="primary" />
            <Typography
              variant="footnote"
              weight={600}
              color="primary"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              Allowed
            </Typography>
          </View>
        )}
      </View>
      {isRestricted && (
        <View style={styles.actions}>
          <TextButton
            label="Ask again"
            accessibilityLabel={`Ask again for ${name}`}
            onPress={() => requestAccess(name)}
          />
          <TextButton label="Open settings" onPress={openSettings} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  granted: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    margin: -SPACING.md,
  },
});
