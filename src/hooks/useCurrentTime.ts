import { useEffect, useReducer } from 'react';
import { getLocalTime } from 'src/operations/time';
import type { ZonedTime } from 'src/utils/format';
import { useAppContext } from './useAppContext';

const SECOND_MS = 1000;

/** Returns the current time. While `isTicking`, the component renders again as each second starts. */
export function useCurrentTime(isTicking: boolean = false): ZonedTime {
  const { clock } = useAppContext().services;
  const [tickCount, incrementTickCount] = useReducer(
    (count: number) => count + 1,
    0,
  );

  useEffect(
    () =>
      isTicking
        ? clock.startTimer(
            incrementTickCount,
            SECOND_MS - (clock.getNowMs() % SECOND_MS),
          )
        : undefined,
    [clock, isTicking, tickCount],
  );

  return getLocalTime(clock);
}
