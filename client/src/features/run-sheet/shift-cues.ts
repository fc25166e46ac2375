import { createFieldError } from '@crm/domain/api/errors';
import type { RunSheetFunction, ScheduledCue } from '@crm/domain/queries/run-sheet';
import { type CueStart, shiftCueStart, toMinuteOfDay } from '@crm/domain/rules/cue-times';
import { listCues } from '@crm/domain/rules/run-sheet';
import type { Client } from '../../data/client.ts';
import { sendBatch } from '../../data/writes.ts';

export interface CueShift {
  /** As they were before the shift. */
  cues: ScheduledCue[];
  /** Negative when running early. */
  minutes: number;
}

/** Lists a cue and those that start with or after it, in its function or in all of `dayFunctions`. */
export function listFollowingCues(
  dayFunctions: RunSheetFunction[],
  firstCueId: string | null,
  isWholeDay: boolean,
): ScheduledCue[] {
  const cues = listCues(dayFunctions);
  const firstCue = cues.find(({ id }) => id === firstCueId);
  if (!firstCue) return [];
  return cues.filter(
    ({ startAt, functionId }) =>
      startAt >= firstCue.startAt && (isWholeDay || functionId === firstCue.functionId),
  );
}

/** Sends absolute times, so a retry, or the same shift from a second device, changes nothing more. */
function saveStarts(client: Client, starts: (CueStart & { id: string })[]): Promise<void> {
  return sendBatch(
    client,
    starts.map(({ id, startTime, startsNextDay }) => ({
      action: 'update',
      entity: 'cues',
      id,
      values: { startTime, startsNextDay },
    })),
  );
}

export async function applyCueShift(client: Client, { cues, minutes }: CueShift): Promise<void> {
  const starts = cues.map((cue) => {
    const start = shiftCueStart(cue, minutes);
    if (start) return { id: cue.id, ...start };
    throw createFieldError('invalid', 'minutes', `That would move “${cue.title}” to another day.`);
  });
  await saveStarts(client, starts);
}

/** A cue that has since been deleted, or given another time, is left as it is. */
export async function undoCueShift(
  client: Client,
  { cues, minutes }: CueShift,
  currentFunctions: RunSheetFunction[],
): Promise<void> {
  const currentMinuteById = new Map(
    listCues(currentFunctions).map((cue) => [cue.id, toMinuteOfDay(cue)]),
  );
  const restorableCues = cues.filter((cue) => {
    const currentMinute = currentMinuteById.get(cue.id);
    const isAwaitingSync = currentMinute === toMinuteOfDay(cue);
    return isAwaitingSync || currentMinute === toMinuteOfDay(cue) + minutes;
  });
  await saveStarts(client, restorableCues);
}
