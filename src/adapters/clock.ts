import type { Clock } from 'src/types';

export function createSystemClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    // getTimezoneOffset is positive west of UTC. Unary minus would give -0 for UTC itself.
    getUtcOffsetMin: timeMs => 0 - new Date(timeMs).getTimezoneOffset(),
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
