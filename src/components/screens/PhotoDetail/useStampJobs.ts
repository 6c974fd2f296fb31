import { useAppContext, useJob, usePhotoSharing, useToast } from 'src/hooks';
import { restampPhoto } from 'src/operations/photos/restampPhoto';

export interface StampJobs {
  /** True during Re-stamp, and while Share updates an outdated stamp. */
  isRestamping: boolean;
  restamp(): void;
  share(): void;
}

export function useStampJobs(photoId: string): StampJobs {
  const context = useAppContext();
  const showToast = useToast();
  const restamping = useJob('restampPhotos');
  const sharing = usePhotoSharing();

  return {
    isRestamping:
      restamping.isRunning || sharing.progress?.phase === 'restamping',
    restamp: () =>
      restamping.run(async () => {
        await restampPhoto(context, photoId);
        showToast('Stamp updated.');
      }),
    share: () => sharing.share([photoId]),
  };
}
