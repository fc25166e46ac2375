import { type DateRange, listDates } from '@crm/domain/rules/calendar-date';
import type { EntityTables, RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import type { SelectQueryBuilder } from 'kysely';
import { matchesSearch } from '../../data/copy/search.ts';
import { getEndOfDay, getStartOfDay } from '../../ui/device-time.ts';

type Appointment = RecordOf<'appointments'>;

/** `endAt` is exclusive, so back-to-back intervals do not overlap. */
type Interval = Pick<Appointment, 'startAt' | 'endAt'>;

function toInterval({ from, to }: DateRange): Interval {
  return { startAt: getStartOfDay(from), endAt: getEndOfDay(to) };
}

function selectOverlapping(
  db: Reader,
  { startAt, endAt }: Interval,
): SelectQueryBuilder<EntityTables, 'appointments', object> {
  return db
    .selectFrom('appointments')
    .where('startAt', '<', endAt)
    .where('endAt', '>', startAt)
    .orderBy('startAt');
}

/** Includes the appointments that started earlier and continue into the device's `date`. */
export function listDayAppointments(
  db: Reader,
  date: string,
  limit: number,
): Promise<Appointment[]> {
  return selectOverlapping(db, toInterval({ from: date, to: date }))
    .selectAll()
    .limit(limit)
    .execute();
}

/** Returns the dates within `range` that have an appointment. */
export async function listAppointmentDates(db: Reader, range: DateRange): Promise<string[]> {
  const intervals = await selectOverlapping(db, toInterval(range))
    .select(['startAt', 'endAt'])
    .execute();
  return listDates(range).filter((date) => {
    const day = toInterval({ from: date, to: date });
    return intervals.some(({ startAt, endAt }) => startAt < day.endAt && endAt > day.startAt);
  });
}

/** Upcoming appointments come first, soonest first; past ones follow, latest first. */
export async function listAppointments(
  db: Reader,
  { today, leadId, searchText = '' }: { today: string; leadId?: string; searchText?: string },
  limit: number,
): Promise<Appointment[]> {
  const matches = db
    .selectFrom('appointments')
    .selectAll()
    .where((eb) => eb.and({ leadId }))
    .where(matchesSearch(searchText, 'appointments'))
    .limit(limit);
  const [upcoming, past] = await Promise.all([
    matches.where('endAt', '>', getStartOfDay(today)).orderBy('startAt').execute(),
    matches.where('endAt', '<=', getStartOfDay(today)).orderBy('startAt', 'desc').execute(),
  ]);
  return [...upcoming, ...past].slice(0, limit);
}

/** A form's values. `id` is null for a new appointment. */
export type Booking = Record<'id' | 'assigneeId' | 'startAt' | 'endAt', string | null>;

/** Returns the assignee's other appointments that overlap the booking. */
export async function listConflicts(
  db: Reader,
  { id, assigneeId, startAt, endAt }: Booking,
  limit: number,
): Promise<Appointment[]> {
  if (assigneeId === null || startAt === null || endAt === null) return [];
  return selectOverlapping(db, { startAt, endAt })
    .selectAll()
    .where('assigneeId', '=', assigneeId)
    .where('id', 'is not', id)
    .limit(limit)
    .execute();
}
