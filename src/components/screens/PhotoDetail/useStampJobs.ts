import { useAppContext, useJob, usePhotoSharing, useToast } from 'src/hooks';
import { restampPhoto } from 'src/operations/photos/restampPhoto';

export interface StampJobs {
  /** True during Re-stamp, and while Share updates an outdated stamp. */
  isRestamping: boolean;
  startRestamping(): void;
  startSharing(): void;
}

export function useStampJobs(photoId: string): StampJobs {
  const context = useAppContext();
  const showToast = useToast();
  const restampJob = useJob('restampPhotos');
  const shareJob = usePhotoSharing();

  return {
    isRestamping:
      restampJob.isRunning || shareJob.progress?.phase === 'restamping',
    startRestamping: () =>
      restampJob.run(async () => {
        await restampPhoto(context, photoId);
        showToast('Stamp updated.');
      }),
    startSharing: () => shareJob.startSharing([photoId]),
  };
}
