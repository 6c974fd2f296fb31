import type { Clock } from 'src/types';
import type { ZonedTime } from 'src/utils/format';

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise(resolve => clock.startTimer(resolve, delayMs));
}

export function getIsoTimestamp(clock: Clock): string {
  return new Date(clock.getNowMs()).toISOString();
}

/** Returns `timeMs`, by default the current time, in the device's time zone. */
export function getLocalTime(
  clock: Clock,
  timeMs: number = clock.getNowMs(),
): ZonedTime {
  return { timeMs, offsetMin: clock.getUtcOffsetMin(timeMs) };
}
