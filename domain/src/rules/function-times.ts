import type { RecordOf } from '../schema/registry.ts';
import { addDays } from './calendar-date.ts';
import { toInstant } from './time-zone.ts';

type FunctionTimes = Pick<RecordOf<'functions'>, 'startTime' | 'endTime' | 'endsNextDay'> & {
  date: string;
};

/** `timeZone` is the event's, in which the function's times are local. */
export function getFunctionInstants(
  { date, startTime, endTime, endsNextDay }: FunctionTimes,
  timeZone: string,
): { startAt: string; endAt: string } {
  return {
    startAt: toInstant(date, startTime, timeZone),
    endAt: toInstant(endsNextDay ? addDays(date, 1) : date, endTime, timeZone),
  };
}
