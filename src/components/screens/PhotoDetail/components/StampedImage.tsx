import { useState, type ReactElement } from 'react';
import { Image, Keyboard, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import {
  Card,
  DimmingPressable,
  LoadingView,
  MessageView,
} from 'src/components/common';
import { fitAspectRatio } from 'src/domain/geometry';
import { useDisplayUri } from 'src/hooks';
import { RADII, useColors } from 'src/theme';
import type { Photo, Size } from 'src/types';

interface StampedImageProps {
  photo: Photo;
  maxSize: Size;
  isRestamping: boolean;
}

export default function StampedImage({
  photo,
  maxSize,
  isRestamping,
}: StampedImageProps): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const uri = useDisplayUri(photo.stampedUri);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  function openViewer(): void {
    Keyboard.dismiss();
    navigation.navigate('PhotoViewer', { photoId: photo.id });
  }

  return (
    <View>
      {uri === null || uri === failedUri ? (
        <Card isPadded={false}>
          <MessageView
            icon="image-off-outline"
            tone="warning"
            title="Image file missing"
            message="Re-stamp draws it again if the original is still on this phone. Its details are safe."
          />
        </Card>
      ) : (
        <DimmingPressable
          role="button"
          aria-label="View photo full screen"
          onPress={openViewer}
          style={[
            styles.frame,
            fitAspectRatio(photo.width / photo.height, maxSize),
            { backgroundColor: colors.surfaceVariant },
          ]}
        >
          <Image
            source={{ uri }}
            // Android otherwise decodes a file once, at the view's size, which is small while the keyboard is open.
            resizeMethod="scale"
            fadeDuration={0}
            onError={() => setFailedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
        </DimmingPressable>
      )}
      {isRestamping && <LoadingView message="Updating stamp…" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADII.small },
});
