import type { Clock } from 'src/types';
import { yieldToEventLoop } from './eventLoop';

interface Timer {
  dueMs: number;
  callback: () => void;
}

export interface FakeClock extends Clock {
  utcOffsetMin: number;
  /** Changes the device clock, as a user can. Timers are unaffected. */
  setNowMs(nowMs: number): void;
  /** Lets time pass: it runs each timer that falls due, and the promises that the timer resolves. */
  advanceTime(durationMs: number): Promise<void>;
}

export function createFakeClock(
  startMs: number,
  utcOffsetMin: number,
): FakeClock {
  const timers = new Set<Timer>();
  let epochMs = startMs;
  let elapsedMs = 0;

  function findNextTimer(endMs: number): Timer | undefined {
    return Array.from(timers)
      .sort((first, second) => first.dueMs - second.dueMs)
      .find(timer => timer.dueMs <= endMs);
  }

  const clock: FakeClock = {
    utcOffsetMin,
    getNowMs: () => epochMs + elapsedMs,
    getUtcOffsetMin: () => clock.utcOffsetMin,
    setNowMs(nowMs) {
      epochMs = nowMs - elapsedMs;
    },
    startTimer(callback, delayMs) {
      const timer = { dueMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    async advanceTime(durationMs) {
      const endMs = elapsedMs + durationMs;
      await yieldToEventLoop();
      for (
        let timer = findNextTimer(endMs);
        timer;
        timer = findNextTimer(endMs)
      ) {
        timers.delete(timer);
        elapsedMs = timer.dueMs;
        timer.callback();
        await yieldToEventLoop();
      }
      elapsedMs = endMs;
    },
  };
  return clock;
}
