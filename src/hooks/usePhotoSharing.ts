import { sharePhotos } from 'src/operations/photos/sharePhotos';
import { formatCount } from 'src/utils/format';
import { useAppContext } from './useAppContext';
import { useJob, type JobState } from './useJob';
import { useToast } from './useToast';

interface PhotoSharing extends JobState {
  startSharing(photoIds: string[]): void;
}

export function usePhotoSharing(): PhotoSharing {
  const context = useAppContext();
  const showToast = useToast();
  const { run, ...jobState } = useJob('sharePhotos');

  return {
    ...jobState,
    startSharing: photoIds =>
      run(async options => {
        const { restampedCount } = await sharePhotos(
          context,
          photoIds,
          options,
        );
        if (restampedCount > 0) {
          showToast(
            `${formatCount(restampedCount, 'stamp')} updated before sharing.`,
          );
        }
      }),
  };
}
