import { runWithFreeSpace } from 'src/operations/files/freeSpace';
import { StorageFullError } from 'src/types';
import { createTestContext } from '../../support/testContext';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

it('runs the job with exactly the required space', async () => {
  context.services.disk.freeBytes = 1000;

  expect(await runWithFreeSpace(context, 1000, async () => 7)).toBe(7);
});

it('does not start the job with one byte less', async () => {
  const job = jest.fn();
  context.services.disk.freeBytes = 999;

  await expect(runWithFreeSpace(context, 1000, job)).rejects.toThrow(
    StorageFullError,
  );
  expect(job).not.toHaveBeenCalled();
});

it.each([
  [999, 'Too little free space: freeBytes=999, requiredBytes=1000'],
  [1000, 'ENOENT'],
])(
  'reports a failure that leaves %i bytes as "%s"',
  async (freeBytes, expectedMessage) => {
    const result = runWithFreeSpace(context, 1000, async () => {
      context.services.disk.freeBytes = freeBytes;
      throw new Error('ENOENT');
    });

    await expect(result).rejects.toThrow(expectedMessage);
  },
);

it('runs the job when the free space is unknown', async () => {
  context.services.fileSystem.getFreeBytes = () =>
    Promise.reject(new Error('EIO'));

  expect(await runWithFreeSpace(context, 1000, async () => 7)).toBe(7);
});
