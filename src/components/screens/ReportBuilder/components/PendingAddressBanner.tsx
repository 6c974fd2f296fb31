import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from 'src/components/common';
import { useAppContext } from 'src/hooks';
import { formatCount } from 'src/utils/format';

interface PendingAddressBannerProps {
  photoIds: string[];
}

export default function PendingAddressBanner({
  photoIds,
}: PendingAddressBannerProps): ReactElement | null {
  const pendingCount = useStore(
    useAppContext().stores.photos.state,
    ({ records }) =>
      photoIds.filter(id => records.get(id)?.addressState === 'pending').length,
  );
  if (pendingCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="map-marker-question-outline"
      message={`${formatCount(
        pendingCount,
        'photo',
      )} will show “Address pending”. You can regenerate the report once the address is found.`}
    />
  );
}
