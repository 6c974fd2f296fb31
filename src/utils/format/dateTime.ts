import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { ClockFormat } from 'src/types';

dayjs.extend(utc);

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** An instant and the UTC offset in which it is shown. */
export interface ZonedTime {
  timeMs: number;
  offsetMin: number;
}

function formatZonedTime(time: ZonedTime, pattern: string): string {
  // dayjs's utcOffset() reads values up to 16 as hours and depends on the device time zone.
  return dayjs.utc(time.timeMs + time.offsetMin * MINUTE_MS).format(pattern);
}

/** `-05:00` */
export function formatUtcOffset(offsetMin: number): string {
  const sign = offsetMin < 0 ? '-' : '+';
  return sign + dayjs.utc(Math.abs(offsetMin) * MINUTE_MS).format('HH:mm');
}

export function getCaptureTime(photo: {
  capturedAt: string;
  tzOffsetMin: number;
}): ZonedTime {
  return { timeMs: Date.parse(photo.capturedAt), offsetMin: photo.tzOffsetMin };
}

/** `2027-01-08 14:03:22 -05:00` or `2027-01-08 02:03:22 PM -05:00` */
export function formatDateTime(time: ZonedTime, clock: ClockFormat): string {
  const pattern =
    clock === '24h' ? 'YYYY-MM-DD HH:mm:ss' : 'YYYY-MM-DD hh:mm:ss A';
  return `${formatZonedTime(time, pattern)} ${formatUtcOffset(time.offsetMin)}`;
}

/** `2027-01-08` */
export function formatDate(time: ZonedTime): string {
  return formatZonedTime(time, 'YYYY-MM-DD');
}

/** `14:03` or `2:03 PM` */
export function formatTimeOfDay(time: ZonedTime, clock: ClockFormat): string {
  return formatZonedTime(time, clock === '24h' ? 'HH:mm' : 'h:mm A');
}

/** `2027-01-08_14-03-22` */
export function formatFileTimestamp(time: ZonedTime): string {
  return formatZonedTime(time, 'YYYY-MM-DD_HH-mm-ss');
}

/** `2027:01:08 14:03:22` */
export function formatExifDateTime(time: ZonedTime): string {
  return formatZonedTime(time, 'YYYY:MM:DD HH:mm:ss');
}

/** Days from 1970-01-01 to the calendar date of `time`. */
export function getDayIndex(time: ZonedTime): number {
  return Math.floor((time.timeMs + time.offsetMin * MINUTE_MS) / DAY_MS);
}

/** `Today`, `Yesterday` or `Wed 6 Jan 2027` */
export function formatDayLabel(dayIndex: number, todayIndex: number): string {
  if (dayIndex === todayIndex) {
    return 'Today';
  }
  if (dayIndex === todayIndex - 1) {
    return 'Yesterday';
  }
  return dayjs.utc(dayIndex * DAY_MS).format('ddd D MMM YYYY');
}
