type ExclusiveRunner = <T>(job: () => Promise<T>) => Promise<T>;

/** Rejects overlapping calls, which the native library would answer with a promise that never settles. */
export function createExclusiveRunner(serviceName: string): ExclusiveRunner {
  let isRunning = false;
  return async job => {
    if (isRunning) {
      throw new Error(`Calls to ${serviceName} must not overlap`);
    }
    isRunning = true;
    try {
      return await job();
    } finally {
      isRunning = false;
    }
  };
}
