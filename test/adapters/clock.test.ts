import { createSystemClock } from 'src/adapters/clock';

beforeEach(() => jest.useFakeTimers({ now: 1_800_000_000_000 }));
afterEach(() => jest.restoreAllMocks());

it('returns the device time', () => {
  expect(createSystemClock().getNowMs()).toBe(1_800_000_000_000);
});

it.each([
  [300, -300],
  [-345, 345],
  [0, 0],
])('converts a getTimezoneOffset of %i to %i', (timezoneOffset, expected) => {
  jest.useRealTimers();
  jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(timezoneOffset);

  expect(createSystemClock().getUtcOffsetMin(0)).toBe(expected);
});

it.each([
  [999, 0],
  [1000, 1],
])('after %i ms has called a 1000 ms timer %i times', (elapsedMs, expected) => {
  const callback = jest.fn();
  createSystemClock().startTimer(callback, 1000);

  jest.advanceTimersByTime(elapsedMs);

  expect(callback).toHaveBeenCalledTimes(expected);
});

it('does not call a cancelled timer', () => {
  const callback = jest.fn();
  const cancelTimer = createSystemClock().startTimer(callback, 1000);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
