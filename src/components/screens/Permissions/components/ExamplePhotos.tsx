import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StampedIllustration } from 'src/components/common';
import { fitAspectRatio } from 'src/domain/geometry';
import { buildExampleStampLines } from 'src/domain/stamp/exampleStamp';
import { useAppContext, useCurrentTime, useSettings } from 'src/hooks';
import { ILLUSTRATIONS, RADII } from 'src/theme';
import type { Size } from 'src/types';

const COLLAGE_ASPECT_RATIO = 1.5;
const MIN_COLLAGE_HEIGHT = 80;

/** Fills the height that the rest of the screen leaves, which on a small phone is none. */
export default function ExamplePhotos(): ReactElement {
  const hasGeocoder = useAppContext().services.geocoder !== null;
  const lines = buildExampleStampLines(
    { ...useSettings(), showNote: false },
    useCurrentTime(),
    hasGeocoder,
  );
  const [availableSize, setAvailableSize] = useState<Size>({
    width: 0,
    height: 0,
  });

  const size = fitAspectRatio(COLLAGE_ASPECT_RATIO, availableSize);
  const longEdge = size.height * 0.9;
  const landscapeSize = { width: longEdge, height: longEdge * 0.75 };
  const portraitSize = { width: longEdge * 0.75, height: longEdge };

  return (
    <View
      style={styles.container}
      onLayout={event => setAvailableSize(event.nativeEvent.layout)}
    >
      {size.height >= MIN_COLLAGE_HEIGHT && (
        <View style={[styles.collage, size]}>
          <StampedIllustration
            label="Example of a stamped site photo"
            source={ILLUSTRATIONS.brightSite}
            lines={lines}
            logo={null}
            photoSize={landscapeSize}
            style={[styles.photo, styles.landscape, landscapeSize]}
          />
          <StampedIllustration
            label="Example of a stamped rooftop photo"
            source={ILLUSTRATIONS.rooftop}
            lines={lines}
            logo={null}
            photoSize={portraitSize}
            style={[styles.photo, styles.portrait, portraitSize]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  collage: { position: 'absolute' },
  photo: {
    position: 'absolute',
    borderRadius: RADII.small,
    boxShadow: '0 8px 20px rgba(10, 14, 26, 0.25)',
  },
  landscape: { left: '1%', top: '17%', transform: [{ rotate: '-5deg' }] },
  portrait: { right: '2%', top: '4%', transform: [{ rotate: '4deg' }] },
});
