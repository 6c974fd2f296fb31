import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { StampedIllustration } from 'src/components/common';
import { fitAspectRatio } from 'src/domain/geometry';
import { buildExampleStampLines } from 'src/domain/stamp/exampleStamp';
import { useAppContext, useCurrentTime, useSettings } from 'src/hooks';
import { ILLUSTRATIONS, RADII, SPACING } from 'src/theme';

const COLLAGE_ASPECT_RATIO = 1.5;
/** The height that the rest of the screen needs to show both permissions without scrolling. */
const OTHER_CONTENT_HEIGHT = 500;
const MIN_COLLAGE_HEIGHT = 120;

export default function ExamplePhotos(): ReactElement | null {
  const frame = useSafeAreaFrame();
  const hasGeocoder = useAppContext().services.geocoder !== null;
  const lines = buildExampleStampLines(
    { ...useSettings(), showNote: false },
    useCurrentTime(),
    hasGeocoder,
  );

  const size = fitAspectRatio(COLLAGE_ASPECT_RATIO, {
    width: frame.width - 2 * SPACING.lg,
    height: frame.height - OTHER_CONTENT_HEIGHT,
  });
  if (size.height < MIN_COLLAGE_HEIGHT) {
    return null;
  }
  const longEdge = size.height * 0.9;
  const landscapeSize = { width: longEdge, height: longEdge * 0.75 };
  const portraitSize = { width: longEdge * 0.75, height: longEdge };

  return (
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
  );
}

const styles = StyleSheet.create({
  collage: { alignSelf: 'center' },
  photo: {
    position: 'absolute',
    borderRadius: RADII.small,
    boxShadow: '0 8px 20px rgba(10, 14, 26, 0.25)',
  },
  landscape: { left: '1%', top: '17%', transform: [{ rotate: '-5deg' }] },
  portrait: { right: '2%', top: '4%', transform: [{ rotate: '4deg' }] },
});
