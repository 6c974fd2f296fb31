import { createSingleFlight } from 'src/operations/jobs/singleFlight';

it.each([
  ['the same key share the first job', 'a', ['first', 'first']],
  ['different keys run their own jobs', 'b', ['first', 'second']],
])('overlapping calls with %s', async (_name, secondKey, expectedResults) => {
  const singleFlight = createSingleFlight();

  const results = await Promise.all([
    singleFlight.run('a', async () => 'first'),
    singleFlight.run(secondKey, async () => 'second'),
  ]);

  expect(results).toEqual(expectedResults);
});

it('passes a rejection to every overlapping call', async () => {
  const singleFlight = createSingleFlight();
  singleFlight.run('a', () => Promise.reject(new Error('EIO')));

  await expect(singleFlight.run('a', async () => 'second')).rejects.toThrow(
    'EIO',
  );
});

it.each([
  ['resolved', async () => 'first'],
  ['rejected', () => Promise.reject(new Error('EIO'))],
])(
  'starts a new job after the previous one has %s',
  async (_name, firstJob) => {
    const singleFlight = createSingleFlight();
    await Promise.allSettled([singleFlight.run('a', firstJob)]);

    expect(await singleFlight.run('a', async () => 'second')).toBe('second');
  },
);
