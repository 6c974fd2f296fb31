import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card, IconTile, Typography } from 'src/components/common';
import { SPACING } from 'src/theme';
import type { Photo } from 'src/types';
import { buildMetadataRows } from '../photoDisplay';

interface MetadataCardProps {
  photo: Photo;
}

export default function MetadataCard({
  photo,
}: MetadataCardProps): ReactElement {
  return (
    <Card>
      {buildMetadataRows(photo).map(
        ({ icon, label, value, isWarning }, index) => (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <View accessible style={styles.row}>
              <IconTile icon={icon} tone={isWarning ? 'warning' : undefined} />
              <View style={styles.text}>
                <Typography variant="caption" color="onSurfaceVariant">
                  {label}
                </Typography>
                <Typography
                  selectable
                  variant="bodySmall"
                  weight={500}
                  color={isWarning ? 'warning' : 'onSurface'}
                >
                  {value}
                </Typography>
              </View>
            </View>
          </Fragment>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
