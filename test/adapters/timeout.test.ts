import { createSystemClock } from 'src/adapters/clock';
import { enforceTimeout } from 'src/adapters/timeout';
import { createDeferred } from '../support/deferred';
import { flushPromises } from './support';

const onLateResult = jest.fn();
const OPTIONS = {
  clock: createSystemClock(),
  timeoutMs: 1000,
  description: 'readFile',
  onLateResult,
};

beforeEach(() => {
  jest.useFakeTimers();
  onLateResult.mockClear();
});

it('resolves with a result that arrives in time', async () => {
  expect(await enforceTimeout(Promise.resolve('data'), OPTIONS)).toBe('data');
});

it('does not release a result that arrives in time', async () => {
  await enforceTimeout(Promise.resolve('data'), OPTIONS);
  await jest.runAllTimersAsync();

  expect(onLateResult).not.toHaveBeenCalled();
});

it.each([
  ['resolves', () => Promise.resolve('data')],
  ['rejects', () => Promise.reject(new Error('EIO'))],
])('cancels the timer when the call %s', async (_, startCall) => {
  await Promise.allSettled([enforceTimeout(startCall(), OPTIONS)]);

  expect(jest.getTimerCount()).toBe(0);
});

it('rejects when the call does not settle in time', async () => {
  const result = enforceTimeout(createDeferred().promise, OPTIONS);

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toThrow('readFile timed out after 1000 ms');
});

it('releases a late result', async () => {
  const nativeCall = createDeferred<string>();
  enforceTimeout(nativeCall.promise, OPTIONS).catch(() => {});

  jest.advanceTimersByTime(1000);
  nativeCall.resolve('data');
  await flushPromises();

  expect(onLateResult).toHaveBeenCalledWith('data');
});
