import { CancelledError } from 'src/types';

const ABORT_MESSAGE = 'The job was aborted through its signal';

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CancelledError(ABORT_MESSAGE);
  }
}

export function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new CancelledError(ABORT_MESSAGE)),
    );
  });
}
