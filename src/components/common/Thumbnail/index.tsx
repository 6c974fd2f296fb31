import { useState, type ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADII, useColors } from 'src/theme';
import Icon, { type IconName } from '../Icon';

interface ThumbnailProps {
  uri: string | null;
  /** Shown when there is no image or it cannot be loaded. */
  fallbackIcon?: IconName;
  style: StyleProp<ViewStyle>;
}

export default function Thumbnail({
  uri,
  fallbackIcon = 'image-off-outline',
  style,
}: ThumbnailProps): ReactElement {
  const colors = useColors();
  // A list reuses this component for other images, so the state names the URI that failed.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View
      style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}
    >
      {uri === null || uri === failedUri ? (
        <Icon name={fallbackIcon} size={24} color="onSurfaceVariant" />
      ) : (
        <Image
          source={{ uri }}
          fadeDuration={0}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.small,
  },
});
