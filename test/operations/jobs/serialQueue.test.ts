import { createSerialQueue } from 'src/operations/jobs/serialQueue';
import { yieldToEventLoop } from '../../../dev/fakes/eventLoop';

it('resolves with the result of the job', async () => {
  expect(await createSerialQueue().enqueue(async () => 7)).toBe(7);
});

it('starts a job only after the previous one has settled', async () => {
  const queue = createSerialQueue();
  const events = [];
  const enqueueJob = name =>
    queue.enqueue(async () => {
      events.push(`start ${name}`);
      await yieldToEventLoop();
      events.push(`end ${name}`);
    });

  await Promise.all([enqueueJob('a'), enqueueJob('b')]);

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

describe.each([
  ['rejects', () => Promise.reject(new Error('EIO'))],
  [
    'throws',
    () => {
      throw new Error('EIO');
    },
  ],
])('when a job %s', (_name, failingJob) => {
  it('rejects with its error', async () => {
    await expect(createSerialQueue().enqueue(failingJob)).rejects.toThrow(
      'EIO',
    );
  });

  it('runs the next job', async () => {
    const queue = createSerialQueue();
    queue.enqueue(failingJob);

    expect(await queue.enqueue(async () => 7)).toBe(7);
  });
});
