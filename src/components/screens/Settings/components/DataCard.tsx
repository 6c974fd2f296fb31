import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  IconTile,
  Typography,
  type IconName,
} from 'src/components/common';
import { describeNetworkUse } from 'src/domain/privacyText';
import { useAppContext } from 'src/hooks';
import { SPACING } from 'src/theme';

interface DataNoticeProps {
  icon: IconName;
  title: string;
  text: string;
}

function DataNotice({ icon, title, text }: DataNoticeProps): ReactElement {
  return (
    <View style={styles.notice}>
      <IconTile icon={icon} tone="primary" />
      <View style={styles.text}>
        <Typography variant="bodySmall" weight={500}>
          {title}
        </Typography>
        <Typography variant="footnote" color="onSurfaceVariant">
          {text}
        </Typography>
      </View>
    </View>
  );
}

export default function DataCard(): ReactElement {
  const { geocoder, appVersion } = useAppContext().services;
  return (
    <>
      <Card>
        <DataNotice
          icon="cellphone-lock"
          title="Everything lives on this phone"
          text="Nothing is uploaded or backed up. Removing the app removes your photos and reports, so share the ones you need to keep."
        />
        <DataNotice
          icon="map-marker-outline"
          title="Street addresses"
          text={describeNetworkUse(geocoder !== null)}
        />
      </Card>
      <Typography variant="caption" color="onSurfaceVariant" isCentered>
        Waystamp {appVersion}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
