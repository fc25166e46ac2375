// Built on `formatToParts`, because Hermes has no Temporal and no `timeZoneName: 'longOffset'`.
import { MILLISECONDS_PER_DAY } from './durations.ts';

const formatByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormat(timeZone: string): Intl.DateTimeFormat {
  // Zone names are case-insensitive; a lower-case key keeps the cache bounded.
  const cacheKey = timeZone.toLowerCase();
  let format = formatByTimeZone.get(cacheKey);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    formatByTimeZone.set(cacheKey, format);
  }
  return format;
}

export function isTimeZone(name: string): boolean {
  if (!/^[A-Za-z][\w/+-]{1,63}$/.test(name)) return false;
  try {
    getFormat(name);
    return true;
  } catch {
    return false;
  }
}

/** Returns the local time in `timeZone`, encoded as a UTC timestamp with minute precision. */
export function toLocalTimestamp(timestamp: number, timeZone: string): number {
  // iOS throws on zone names newer than its database; UTC keeps such a screen usable.
  const parts = getFormat(isTimeZone(timeZone) ? timeZone : 'UTC').formatToParts(timestamp);
  const readPart = (type: string): number =>
    Number(parts.find((part) => part.type === type)?.value);
  return Date.UTC(
    readPart('year'),
    readPart('month') - 1,
    readPart('day'),
    // Some engines format midnight as hour 24.
    readPart('hour') % 24,
    readPart('minute'),
  );
}

/** Returns the calendar date of `instant` in `timeZone`. */
export function getZonedDate(instant: string, timeZone: string): string {
  return new Date(toLocalTimestamp(Date.parse(instant), timeZone)).toISOString().slice(0, 10);
}

/** Returns the `HH:MM` local time of `instant` in `timeZone`. */
export function getZonedTime(instant: string, timeZone: string): string {
  return new Date(toLocalTimestamp(Date.parse(instant), timeZone)).toISOString().slice(11, 16);
}

/**
 * Converts a local date and time to an instant. At a daylight-saving transition, a repeated time
 * resolves to its first occurrence and a skipped time moves forward.
 */
export function toInstant(date: string, time: string, timeZone: string): string {
  const localTimestamp = Date.parse(`${date}T${time}:00Z`);
  const applyOffsetAt = (timestamp: number): number =>
    localTimestamp - (toLocalTimestamp(timestamp, timeZone) - timestamp);
  const withEarlierOffset = applyOffsetAt(localTimestamp - MILLISECONDS_PER_DAY);
  const withLaterOffset = applyOffsetAt(localTimestamp + MILLISECONDS_PER_DAY);
  const exactMatch = [withEarlierOffset, withLaterOffset].find(
    (timestamp) => toLocalTimestamp(timestamp, timeZone) === localTimestamp,
  );
  return new Date(exactMatch ?? withEarlierOffset).toISOString();
}

/** Returns the calendar date of `now` in the workspace's zone. */
export function getWorkspaceDate(context: {
  now: string;
  workspace: { timeZone: string };
}): string {
  return getZonedDate(context.now, context.workspace.timeZone);
}
