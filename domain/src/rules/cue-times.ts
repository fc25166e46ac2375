import type { RecordOf } from '../schema/registry.ts';
import { MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY } from './durations.ts';

export type CueStart = Pick<RecordOf<'cues'>, 'startTime' | 'startsNextDay'>;

const NIGHT_END_TIME = '05:00';
const NOON = '12:00';

/** Whether `cueTime` most likely means the night after the function's day. */
export function inferStartsNextDay(
  cueTime: string,
  { startTime, endTime, endsNextDay }: RecordOf<'functions'>,
): boolean {
  if (cueTime >= startTime) return false;
  const isWithinFunction = endsNextDay && cueTime <= endTime;
  return isWithinFunction || (cueTime < NIGHT_END_TIME && startTime >= NOON);
}

/** Returns the wall-clock minutes from the start of the function's day. */
export function toMinuteOfDay({ startTime, startsNextDay }: CueStart): number {
  const minutes = Date.parse(`1970-01-01T${startTime}:00Z`) / MILLISECONDS_PER_MINUTE;
  return startsNextDay ? minutes + MINUTES_PER_DAY : minutes;
}

/** Returns null when the result is on neither the function's day nor the next. */
export function shiftCueStart(start: CueStart, minutes: number): CueStart | null {
  const minuteOfDay = toMinuteOfDay(start) + minutes;
  if (minuteOfDay < 0 || minuteOfDay >= 2 * MINUTES_PER_DAY) return null;
  return {
    startTime: new Date(minuteOfDay * MILLISECONDS_PER_MINUTE).toISOString().slice(11, 16),
    startsNextDay: minuteOfDay >= MINUTES_PER_DAY,
  };
}
