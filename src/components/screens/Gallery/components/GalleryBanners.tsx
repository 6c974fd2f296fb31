import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, ProgressDialog } from 'src/components/common';
import { describeUnreadableRecords } from 'src/domain/errorMessages';
import { isStampOutdated } from 'src/domain/stamp/stampLines';
import { useAppContext, useJob, useToast } from 'src/hooks';
import { restampOutdatedPhotos } from 'src/operations/photos/restampPhoto';
import { SPACING } from 'src/theme';
import type { Photo } from 'src/types';
import { formatCount } from 'src/utils/format';

interface GalleryBannersProps {
  photos: Photo[];
}

export default function GalleryBanners({
  photos,
}: GalleryBannersProps): ReactElement {
  const context = useAppContext();
  const showToast = useToast();
  const restampJob = useJob('restampPhotos');
  const outdatedIds = useMemo(
    () => photos.filter(isStampOutdated).map(photo => photo.id),
    [photos],
  );
  const unreadableCount = context.stores.photos.unreadableIds.size;

  function restampAll(): void {
    restampJob.run(async options => {
      const { restampedCount, failedCount } = await restampOutdatedPhotos(
        context,
        outdatedIds,
        options,
      );
      showToast(
        failedCount > 0
          ? `${formatCount(failedCount, 'photo')} couldn’t be re-stamped.`
          : `${formatCount(restampedCount, 'stamp')} updated.`,
      );
    });
  }

  return (
    <>
      {outdatedIds.length > 0 && (
        <View style={styles.banner}>
          <Banner
            tone="primary"
            icon="stamper"
            message={
              outdatedIds.length === 1
                ? '1 photo has new details.'
                : `${outdatedIds.length} photos have new details.`
            }
            action={{ label: 'Re-stamp all', onPress: restampAll }}
          />
        </View>
      )}
      {unreadableCount > 0 && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            message={describeUnreadableRecords(unreadableCount, 'photo')}
          />
        </View>
      )}
      {restampJob.progress && (
        <ProgressDialog
          title="Re-stamping photos"
          progress={restampJob.progress}
          onCancel={restampJob.cancel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.md, marginHorizontal: SPACING.lg },
});
