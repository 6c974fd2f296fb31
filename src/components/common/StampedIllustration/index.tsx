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
  /** Enlarges the illustration from its top right corner. */
  zoom?: number;
  style: StyleProp<ViewStyle>;
}

export default function StampedIllustration({
  label,
  source,
  zoom = 1,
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
      <Image
        source={source}
        style={[
          styles.image,
          { width: `${zoom * 100}%`, height: `${zoom * 100}%` },
        ]}
      />
      <StampOverlay {...overlayProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute', top: 0, right: 0 },
});
