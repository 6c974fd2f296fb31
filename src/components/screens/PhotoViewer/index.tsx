import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton, useGoBack } from 'src/components/common';
import { useDisplayUri, usePhoto } from 'src/hooks';
import { SPACING } from 'src/theme';
import type { ScreenProps } from 'src/types';
import ZoomableImage from './components/ZoomableImage';

export default function PhotoViewer({
  route,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const photo = usePhoto(route.params.photoId);
  const uri = useDisplayUri(photo?.stampedUri);

  return (
    <View style={styles.screen}>
      {photo && uri !== null && (
        <ZoomableImage uri={uri} aspectRatio={photo.width / photo.height} />
      )}
      <View style={[styles.closeButton, { top: insets.top + SPACING.sm }]}>
        <RoundButton
          variant="tonal"
          icon="close"
          label="Close"
          onPress={goBack}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  closeButton: { position: 'absolute', left: SPACING.md },
});
