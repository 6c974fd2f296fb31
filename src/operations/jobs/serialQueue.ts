export interface SerialQueue {
  /** Starts `job` after every earlier job has settled. A job must not wait for a later job of the same queue. */
  enqueue<T>(job: () => Promise<T>): Promise<T>;
}

export function createSerialQueue(): SerialQueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return {
    enqueue(job) {
      const result = lastJob.then(job);
      // The caller handles a rejection through `result`; the queue continues.
      lastJob = result.catch(() => {});
      return result;
    },
  };
}
