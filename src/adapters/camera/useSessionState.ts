import { useEffect, useState } from 'react';
import type { CameraStatus, Logger } from 'src/types';

interface SessionListeners {
  onConfigured: () => void;
  onStarted: () => void;
  onStopped: () => void;
  onInterruptionStarted: () => void;
  onInterruptionEnded: () => void;
  onError: (error: Error) => void;
}

/** Derives one state from the events of a camera session. */
export function useSessionState(
  isActive: boolean,
  logger: Logger,
): { state: CameraStatus['state']; listeners: SessionListeners } {
  const [isConfigured, setIsConfigured] = useState(false);
  const [isStarted, setIsStarted] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    // A stopped session may miss the end of an interruption, which would disable the shutter permanently.
    if (isActive) {
      setIsInterrupted(false);
    }
  }, [isActive]);

  function getState(): CameraStatus['state'] {
    if (hasFailed) {
      return 'error';
    }
    if (isActive && isInterrupted) {
      return 'interrupted';
    }
    return isActive && isConfigured && isStarted ? 'ready' : 'starting';
  }

  return {
    state: getState(),
    listeners: {
      onConfigured: () => setIsConfigured(true),
      onStarted() {
        setIsStarted(true);
        // A failed session starts again when its screen or the app becomes active.
        setHasFailed(false);
      },
      onStopped: () => setIsStarted(false),
      onInterruptionStarted: () => setIsInterrupted(true),
      onInterruptionEnded: () => setIsInterrupted(false),
      onError(error) {
        logger.logError('Camera session failed', error);
        setHasFailed(true);
      },
    },
  };
}
