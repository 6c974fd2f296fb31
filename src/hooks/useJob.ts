import { useRef, useState } from 'react';
import { getErrorMessage, type UserAction } from 'src/domain/errorMessages';
import { CancelledError, type JobOptions, type JobProgress } from 'src/types';
import { useAppContext } from './useAppContext';
import { useToast } from './useToast';

export interface JobState {
  isRunning: boolean;
  progress: JobProgress | null;
  cancel(): void;
}

interface Job extends JobState {
  /** Does nothing while an earlier call is running, so a double tap acts once. Never rejects. */
  run(task: (options: JobOptions) => unknown): Promise<void>;
}

/** Runs a user's action. A failure's message goes to `onError`, or to a toast without it. */
export function useJob(
  action: UserAction,
  onError?: (message: string) => void,
): Job {
  const { logger } = useAppContext().services;
  const showToast = useToast();
  const controller = useRef<AbortController | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<JobProgress | null>(null);

  async function run(task: (options: JobOptions) => unknown): Promise<void> {
    if (controller.current !== null) {
      return;
    }
    controller.current = new AbortController();
    setIsRunning(true);
    try {
      await task({
        signal: controller.current.signal,
        onProgress: setProgress,
      });
    } catch (error) {
      if (!(error instanceof CancelledError)) {
        logger.logError(`A user action failed: action=${action}`, error);
        (onError ?? showToast)(getErrorMessage(action, error));
      }
    } finally {
      controller.current = null;
      setIsRunning(false);
      setProgress(null);
    }
  }

  return {
    isRunning,
    progress,
    run,
    cancel: () => controller.current?.abort(),
  };
}
