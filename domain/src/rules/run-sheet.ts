import { joinDetails } from '../format/labels.ts';
import type { RunSheetFunction, ScheduledCue } from '../queries/run-sheet.ts';

export interface NowAndNext {
  /** The cues that have started and not ended. */
  current: ScheduledCue[];
  /** The cues that share the earliest start still to come. */
  next: ScheduledCue[];
}

export function listCues(functions: readonly RunSheetFunction[]): ScheduledCue[] {
  return functions
    .flatMap(({ cues }) => cues)
    .sort((left, right) => Date.parse(left.startAt) - Date.parse(right.startAt));
}

/** Keeps the cues of one vendor or member, and only the functions that have any. Null keeps all. */
export function filterRunSheet(
  functions: RunSheetFunction[],
  responsibleId: string | null,
): RunSheetFunction[] {
  if (responsibleId === null) return functions;
  const isIncluded = ({ vendorId, assigneeId }: ScheduledCue): boolean =>
    vendorId === responsibleId || assigneeId === responsibleId;
  return functions
    .map((eventFunction) => ({ ...eventFunction, cues: eventFunction.cues.filter(isIncluded) }))
    .filter(({ cues }) => cues.length > 0);
}

export function findNowAndNext(functions: readonly RunSheetFunction[], now: string): NowAndNext {
  const cues = listCues(functions);
  const nextStartAt = cues.find(({ startAt }) => startAt > now)?.startAt;
  return {
    current: cues.filter(({ startAt, endAt }) => startAt <= now && now < endAt),
    next: cues.filter(({ startAt }) => startAt === nextStartAt),
  };
}

export function getCueStatus(
  { current, next }: NowAndNext,
  cue: ScheduledCue,
): 'Now' | 'Next' | null {
  if (current.includes(cue)) return 'Now';
  return next.includes(cue) ? 'Next' : null;
}

export function formatResponsible({ vendorName, assigneeName }: ScheduledCue): string {
  return joinDetails(vendorName, assigneeName);
}

export function formatCueDuration({ durationMinutes }: ScheduledCue): string {
  return durationMinutes === null ? '' : `${durationMinutes} min`;
}

/** Gives "New York time" for America/New_York. */
export function formatZoneName(timeZone: string): string {
  return `${timeZone.replace(/^.*\//, '').replaceAll('_', ' ')} time`;
}
