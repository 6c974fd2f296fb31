/**
 * Holds the next call of an asynchronous method before it starts. Resolves, once that call
 * is made, with the function that lets it continue.
 */
function pauseNextCall(service, methodName) {
  const method = service[methodName];
  return new Promise(onPaused => {
    service[methodName] = async (...parameters) => {
      service[methodName] = method;
      await new Promise(resume => onPaused(resume));
      return method(...parameters);
    };
  });
}

/** Starts a job and resolves when it is held at its first call of the method. */
export async function startPausedJob(service, methodName, startJob) {
  const paused = pauseNextCall(service, methodName);
  const result = startJob();
  return { result, resume: await paused };
}

/** A cancelled generation rejects at once, but its print continues in the queue. */
export function waitForReportQueue(context) {
  return context.reportQueue.enqueue(async () => {});
}
