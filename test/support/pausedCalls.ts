import { createDeferred } from './deferred';

/** Pauses the next call of an asynchronous method before it starts. `whenPaused` resolves once that call is made. */
export function pauseNextCall(service, methodName) {
  const method = service[methodName];
  const pause = createDeferred();
  const resumption = createDeferred();
  service[methodName] = async (...parameters) => {
    service[methodName] = method;
    pause.resolve();
    await resumption.promise;
    return method(...parameters);
  };
  return { whenPaused: pause.promise, resumeCall: resumption.resolve };
}

/** Starts a job and resolves when it is paused at its first call of the method. */
export async function startPausedJob(service, methodName, startJob) {
  const { whenPaused, resumeCall } = pauseNextCall(service, methodName);
  const result = startJob();
  await whenPaused;
  return { result, resumeJob: resumeCall };
}
