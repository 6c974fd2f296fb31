import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, useColors, type Tone } from 'src/theme';
import Icon, { type IconName } from '../Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export default function IconTile({ icon, tone }: IconTileProps): ReactElement {
  const colors = useColors();
  const backgroundColor =
    colors[tone ? (`${tone}Container` as const) : 'surfaceVariant'];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} size={22} color={tone ?? 'onSurfaceVariant'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
