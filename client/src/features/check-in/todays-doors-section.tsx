import { joinDetails } from '@crm/domain/format/labels';
import { listEventFunctions, type ScheduledFunction } from '@crm/domain/queries/schedule';
import { addDays } from '@crm/domain/rules/calendar-date';
import { getFunctionInstants } from '@crm/domain/rules/function-times';
import { getZonedDate } from '@crm/domain/rules/time-zone';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useNow } from '../../ui/clock.ts';
import { formatTime } from '../../ui/date-format.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { ListSection } from '../../ui/list/list-section.tsx';
import { createChooseFunctionAction, createFunctionAction } from '../schedule/function-screens.ts';

const INITIAL_DOOR_COUNT = 3;

interface TodaysDoor {
  id: string;
  event: RecordOf<'events'>;
  /** Null for an event that has no functions. */
  eventFunction: ScheduledFunction | null;
  startAt: string;
}

/** "Today" is the venue's. A function is listed until it ends, also when that is after midnight. */
async function listTodaysDoors(db: Reader, now: string, limit: number): Promise<TodaysDoor[]> {
  const utcDate = getZonedDate(now, 'UTC');
  const nearbyDays = await db
    .selectFrom('event-days as day')
    .innerJoin('events', 'events.id', 'day.eventId')
    .selectAll('events')
    .select('day.date')
    .where((eb) => eb.between('day.date', addDays(utcDate, -2), addDays(utcDate, 1)))
    .where('events.status', 'not in', ['completed', 'cancelled'])
    .execute();

  const doors: TodaysDoor[] = [];
  for (const { date, ...event } of nearbyDays) {
    const today = getZonedDate(now, event.timeZone);
    if (date !== today && date !== addDays(today, -1)) continue;
    const functions = await listEventFunctions(db, event.id);
    if (functions.length === 0 && date === today)
      doors.push({ id: event.id, event, eventFunction: null, startAt: now });
    for (const eventFunction of functions.filter((candidate) => candidate.date === date)) {
      const { startAt, endAt } = getFunctionInstants(eventFunction, event.timeZone);
      if (endAt >= now) doors.push({ id: eventFunction.id, event, eventFunction, startAt });
    }
  }
  return doors.sort((left, right) => left.startAt.localeCompare(right.startAt)).slice(0, limit);
}

function TodaysDoorRow({ event, eventFunction }: TodaysDoor): ReactNode {
  const client = useClient();
  const { icon, onPress } = eventFunction
    ? createFunctionAction('check-in', eventFunction.id)
    : createChooseFunctionAction('check-in', client, event);
  return (
    <ListRow
      title={eventFunction?.title ?? event.name}
      subtitle={
        eventFunction
          ? joinDetails(formatTime(eventFunction.startTime), event.name, eventFunction.venue)
          : 'Add a function to check guests in'
      }
      icon={icon}
      hasChevron
      onPress={onPress}
    />
  );
}

export function TodaysDoorsSection(): ReactNode {
  return (
    <ListSection
      title="Check-in today"
      listRows={listTodaysDoors}
      filter={useNow()}
      initialRowCount={INITIAL_DOOR_COUNT}
      renderRow={(door) => <TodaysDoorRow {...door} />}
    />
  );
}
