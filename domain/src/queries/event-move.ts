import { addDays } from '../rules/calendar-date.ts';
import { getZonedDate, getZonedTime, toInstant } from '../rules/time-zone.ts';
import type { EntityName, RecordOf } from '../schema/registry.ts';
import type { Reader } from '../sql/reader.ts';
import { type ItemAvailability, listShortages } from './availability.ts';
import { listEventDays } from './schedule.ts';

export const MAX_MOVE_DAYS = 3660;

/** One field of one record that moves with its event. `from` and `to` are dates or instants. */
export interface DateShift {
  entity: EntityName;
  id: string;
  field: string;
  label: string;
  from: string;
  to: string;
}

export interface EventMove {
  shifts: DateShift[];
  /** The items of which the event holds more than is free on its new days. */
  shortages: ItemAvailability[];
}

interface DatedRow {
  id: string;
  label: string;
  from: string | null;
}

async function listDays(db: Reader, eventId: string): Promise<DatedRow[]> {
  const days = await listEventDays(db, eventId);
  return days.map(({ id, date }, index) => ({ id, label: `Day ${index + 1}`, from: date }));
}

function listOpenTasks(db: Reader, eventId: string): Promise<DatedRow[]> {
  return db
    .selectFrom('tasks')
    .select(['id', 'title as label', 'dueAt as from'])
    .where('parentType', '=', 'event')
    .where('parentId', '=', eventId)
    .where('status', '=', 'open')
    .orderBy('dueAt')
    .execute();
}

async function listDraftInvoices(db: Reader, eventId: string): Promise<DatedRow[]> {
  const invoices = await db
    .selectFrom('invoices')
    .select(['id', 'lines', 'dueOn'])
    .where('eventId', '=', eventId)
    .where('status', '=', 'draft')
    .orderBy('dueOn')
    .execute();
  return invoices.map(({ id, lines, dueOn }) => ({
    id,
    label: lines[0]?.description ?? '',
    from: dueOn,
  }));
}

function listVendorPayments(db: Reader, eventId: string): Promise<DatedRow[]> {
  return db
    .selectFrom('event-services')
    .select(['id', 'name as label', 'vendorDueOn as from'])
    .where('eventId', '=', eventId)
    .orderBy('vendorDueOn')
    .execute();
}

function listArrivals(db: Reader, eventId: string): Promise<DatedRow[]> {
  return db
    .selectFrom('guests')
    .select(['id', 'name as label', 'arrivalDate as from'])
    .where('eventId', '=', eventId)
    .where('arrivalDate', 'is not', null)
    .orderBy('arrivalDate')
    .execute();
}

function buildShifts<Name extends EntityName>(
  entity: Name,
  field: keyof RecordOf<Name> & string,
  rows: DatedRow[],
  shiftValue: (value: string) => string,
): DateShift[] {
  return rows.flatMap(({ id, label, from }) =>
    from === null ? [] : [{ entity, id, field, label, from, to: shiftValue(from) }],
  );
}

/** Works out what moving `event` by `dayCount` days would change. It writes nothing. */
export async function planEventMove(
  db: Reader,
  event: RecordOf<'events'>,
  dayCount: number,
): Promise<EventMove> {
  if (dayCount === 0) return { shifts: [], shortages: [] };
  const { id, timeZone, rsvpDeadline, status } = event;
  const shiftDate = (date: string): string => addDays(date, dayCount);
  // Keeps the local time at the venue, also across a daylight-saving transition.
  const shiftInstant = (instant: string): string =>
    toInstant(
      shiftDate(getZonedDate(instant, timeZone)),
      getZonedTime(instant, timeZone),
      timeZone,
    );

  const dayShifts = buildShifts('event-days', 'date', await listDays(db, id), shiftDate);
  const newDates = dayShifts.map((shift) => shift.to);
  const deadline = { id, label: 'Last day to answer', from: rsvpDeadline };
  return {
    shifts: [
      ...dayShifts,
      ...buildShifts('tasks', 'dueAt', await listOpenTasks(db, id), shiftInstant),
      ...buildShifts('invoices', 'dueOn', await listDraftInvoices(db, id), shiftDate),
      ...buildShifts('event-services', 'vendorDueOn', await listVendorPayments(db, id), shiftDate),
      ...buildShifts('events', 'rsvpDeadline', [deadline], shiftDate),
      ...buildShifts('guests', 'arrivalDate', await listArrivals(db, id), shiftDate),
    ],
    shortages:
      status === 'cancelled' ? [] : await listShortages(db, { eventId: id, dates: newDates }),
  };
}
