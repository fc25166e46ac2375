import { groupBy } from '../collections.ts';
import { addDays } from '../rules/calendar-date.ts';
import { addMilliseconds, MILLISECONDS_PER_MINUTE } from '../rules/durations.ts';
import { getFunctionInstants } from '../rules/function-times.ts';
import { toInstant } from '../rules/time-zone.ts';
import type { RecordOf } from '../schema/registry.ts';
import type { Reader } from '../sql/reader.ts';
import { listEventFunctions, type ScheduledFunction } from './schedule.ts';

/** How long a last cue without a duration lasts, when it starts after its function has ended. */
const DEFAULT_DURATION_MINUTES = 30;

type NamedCue = RecordOf<'cues'> & { assigneeName: string | null; vendorName: string | null };

export interface ScheduledCue extends NamedCue {
  /** The date at the venue on which the cue starts. */
  date: string;
  startAt: string;
  endAt: string;
}

export type RunSheetFunction = ScheduledFunction & { cues: ScheduledCue[] };

function listEventCues(db: Reader, eventId: string): Promise<NamedCue[]> {
  return db
    .selectFrom('event-days as day')
    .innerJoin('functions', 'functions.eventDayId', 'day.id')
    .innerJoin('cues', 'cues.functionId', 'functions.id')
    .leftJoin('members', 'members.id', 'cues.assigneeId')
    .leftJoin('vendors', 'vendors.id', 'cues.vendorId')
    .selectAll('cues')
    .select(['members.displayName as assigneeName', 'vendors.name as vendorName'])
    .where('day.eventId', '=', eventId)
    .orderBy('cues.startsNextDay')
    .orderBy('cues.startTime')
    .orderBy('cues.id')
    .execute();
}

function addMinutes(instant: string, minutes: number): string {
  return addMilliseconds(instant, minutes * MILLISECONDS_PER_MINUTE);
}

/** `cues` must be sorted by start. */
function scheduleCues(
  cues: NamedCue[],
  eventFunction: ScheduledFunction,
  timeZone: string,
): ScheduledCue[] {
  const functionEndAt = getFunctionInstants(eventFunction, timeZone).endAt;
  const datedCues = cues.map((cue) => ({
    ...cue,
    date: addDays(eventFunction.date, cue.startsNextDay ? 1 : 0),
  }));
  const cuesByStart = groupBy(datedCues, (cue) => toInstant(cue.date, cue.startTime, timeZone));
  const starts = [...cuesByStart.keys()];

  return [...cuesByStart].flatMap(([startAt, simultaneousCues], index) => {
    const defaultEndAt =
      starts[index + 1] ??
      (startAt < functionEndAt ? functionEndAt : addMinutes(startAt, DEFAULT_DURATION_MINUTES));
    return simultaneousCues.map((cue) => ({
      ...cue,
      startAt,
      endAt: cue.durationMinutes ? addMinutes(startAt, cue.durationMinutes) : defaultEndAt,
    }));
  });
}

/** Lists the event's functions with their cues, both in the order in which they start. */
export async function listRunSheet(
  db: Reader,
  eventId: string,
  timeZone: string,
): Promise<RunSheetFunction[]> {
  const functions = await listEventFunctions(db, eventId);
  const cuesByFunctionId = groupBy(await listEventCues(db, eventId), (cue) => cue.functionId);
  return functions.map((eventFunction) => ({
    ...eventFunction,
    cues: scheduleCues(cuesByFunctionId.get(eventFunction.id) ?? [], eventFunction, timeZone),
  }));
}
