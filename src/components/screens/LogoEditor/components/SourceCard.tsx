import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  Card,
  DimmingPressable,
  IconTile,
  LoadingView,
  TextButton,
  Typography,
} from 'src/components/common';
import { MAX_LOGO_MEGABYTES } from 'src/domain/logo/logoRules';
import type { LogoSource } from 'src/imaging/logo/logoSource';
import { ILLUSTRATIONS, RADII, SPACING, useColors } from 'src/theme';
import { createPngDataUri } from '../useLogoDraft';

const CANVAS_HEIGHT = 128;
const PLACEHOLDER_HEIGHT = 164;

interface SourceCardProps {
  source: LogoSource | null;
  isTrimmed: boolean;
  isProcessing: boolean;
  onChoose: () => void;
}

export default function SourceCard({
  source,
  isTrimmed,
  isProcessing,
  onChoose,
}: SourceCardProps): ReactElement {
  const colors = useColors();

  if (isProcessing) {
    return (
      <Card>
        <View
          style={[
            styles.placeholder,
            { backgroundColor: colors.surfaceVariant },
          ]}
        >
          <LoadingView message="Preparing your logo…" />
        </View>
      </Card>
    );
  }

  if (source === null) {
    return (
      <Card>
        <DimmingPressable
          role="button"
          aria-label="Add your company logo"
          onPress={onChoose}
          style={[
            styles.placeholder,
            styles.dashed,
            { borderColor: colors.outline },
          ]}
        >
          <IconTile icon="image-plus-outline" tone="primary" />
          <Typography weight={600} isCentered>
            Add your company logo
          </Typography>
          <Typography variant="caption" color="onSurfaceVariant" isCentered>
            Any PNG or JPEG under {MAX_LOGO_MEGABYTES} MB. It is trimmed and
            sized for you.
          </Typography>
        </DimmingPressable>
      </Card>
    );
  }

  return (
    <Card>
      <View accessible role="img" aria-label="Your logo" style={styles.canvas}>
        <Image
          source={
            source.autoBackground === 'dark'
              ? ILLUSTRATIONS.darkCheckerboard
              : ILLUSTRATIONS.lightCheckerboard
          }
          style={styles.checkerboard}
        />
        <Image
          source={{ uri: createPngDataUri(source.pngBase64) }}
          resizeMode="contain"
          style={styles.logo}
        />
      </View>
      <View style={styles.captionRow}>
        <Typography
          variant="footnote"
          color="onSurfaceVariant"
          style={styles.caption}
        >
          {isTrimmed ? 'Empty margins trimmed' : 'Your logo'}
        </Typography>
        <TextButton
          label="Replace"
          accessibilityLabel="Replace logo"
          onPress={onChoose}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: PLACEHOLDER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xxl,
    borderRadius: RADII.small,
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
  canvas: {
    height: CANVAS_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.small,
  },
  checkerboard: { position: 'absolute', width: '100%', height: '100%' },
  logo: { flex: 1, margin: SPACING.xl },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.md,
    marginRight: -SPACING.md,
  },
  caption: { flex: 1 },
});
