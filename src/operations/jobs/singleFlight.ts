export interface SingleFlight {
  /** Starts `job`, unless a job with `key` is running: then it returns that job's promise. */
  run<T>(key: string, job: () => Promise<T>): Promise<T>;
}

export function createSingleFlight(): SingleFlight {
  const runningJobs = new Map<string, Promise<unknown>>();
  return {
    run<T>(key: string, job: () => Promise<T>): Promise<T> {
      if (!runningJobs.has(key)) {
        runningJobs.set(
          key,
          job().finally(() => runningJobs.delete(key)),
        );
      }
      return runningJobs.get(key) as Promise<T>;
    },
  };
}
