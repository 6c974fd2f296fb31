import type { ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageSourcePropType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import StampOverlay, { type StampOverlayProps } from '../StampOverlay';

interface StampedIllustrationProps extends StampOverlayProps {
  label: string;
  source: ImageSourcePropType;
  style: StyleProp<ViewStyle>;
}

export default function StampedIllustration({
  label,
  source,
  style,
  ...overlayProps
}: StampedIllustrationProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, style]}
    >
      <Image source={source} style={styles.image} />
      <StampOverlay {...overlayProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
