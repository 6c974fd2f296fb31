import type { Clock } from 'src/types';

interface TimeoutOptions<Result> {
  clock: Clock;
  timeoutMs: number;
  /** Names the call in the error message. */
  description: string;
  /** Releases a result that arrives after the timeout, which no caller receives. */
  onLateResult: (result: Result) => void;
}

/** Bounds a native call that cannot be cancelled and may never settle. */
export function enforceTimeout<Result>(
  nativeCall: Promise<Result>,
  { clock, timeoutMs, description, onLateResult }: TimeoutOptions<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    let hasTimedOut = false;
    const cancelTimer = clock.startTimer(() => {
      hasTimedOut = true;
      reject(new Error(`${description} timed out after ${timeoutMs} ms`));
    }, timeoutMs);

    nativeCall
      .finally(cancelTimer)
      .then(
        result => (hasTimedOut ? onLateResult(result) : resolve(result)),
        reject,
      );
  });
}
