import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StampedIllustration } from 'src/components/common';
import { ILLUSTRATIONS, SPACING } from 'src/theme';
import type { LogoImage, Size } from 'src/types';

/** The logo shows as large as it is on a photo that fills a phone's screen. */
const PHOTO_SIZE: Size = { width: 420, height: 560 };
const PHOTO_ZOOM = 1.9;

const PHOTOS = [
  { label: 'The logo on a bright photo', source: ILLUSTRATIONS.brightSite },
  { label: 'The logo on a dark photo', source: ILLUSTRATIONS.darkSite },
];

interface PhotoPreviewsProps {
  logo: LogoImage | null;
}

export default function PhotoPreviews({
  logo,
}: PhotoPreviewsProps): ReactElement {
  return (
    <View style={styles.row}>
      {PHOTOS.map(({ label, source }) => (
        <StampedIllustration
          key={label}
          label={label}
          source={source}
          zoom={PHOTO_ZOOM}
          lines={[]}
          logo={logo}
          photoSize={PHOTO_SIZE}
          style={styles.photo}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  photo: { flex: 1, height: 124, borderRadius: 16 },
});
