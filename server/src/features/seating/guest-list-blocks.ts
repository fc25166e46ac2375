import { setImmediate } from 'node:timers/promises';
import { groupBy } from '@crm/domain/collections';
import { formatCount } from '@crm/domain/format/count';
import { joinDetails, RSVP_LABELS } from '@crm/domain/format/labels';
import { type Attendee, selectAttendees } from '@crm/domain/queries/attendance';
import { isInvited } from '@crm/domain/queries/invitations';
import type { ScheduledFunction } from '@crm/domain/queries/schedule';
import { listTables } from '@crm/domain/queries/tables';
import { compareNames } from '@crm/domain/rules/name-order';
import { getZonedTime } from '@crm/domain/rules/time-zone';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import type { PdfTable } from '../../pdf/pdf-document.ts';

type ListedGuest = Pick<Attendee, 'name' | 'partyName' | 'meal' | 'dietaryNeeds'>;

interface Column<Guest> {
  title: string;
  flex: number;
  getText: (guest: Guest) => string | null | undefined;
}

const FUNCTION_RSVP_COLUMN: Column<Attendee> = {
  title: 'RSVP',
  flex: 2,
  getText: (guest) => RSVP_LABELS[guest.functionRsvp],
};

/** Notes are left out: they are the team's own, and a printed list goes to venues and caterers. */
function buildGuestTable<Guest extends ListedGuest>(
  title: string,
  guests: Guest[],
  extraColumns: Column<Guest>[],
): PdfTable {
  const columns: Column<Guest>[] = [
    { title: 'Name', flex: 5, getText: (guest) => guest.name },
    { title: 'Party', flex: 4, getText: (guest) => guest.partyName },
    ...extraColumns,
    {
      title: 'Meal and needs',
      flex: 5,
      getText: (guest) => joinDetails(guest.meal, guest.dietaryNeeds),
    },
  ];
  return {
    type: 'table',
    title,
    columns: columns.map(({ getText, ...column }) => column),
    rows: guests
      .toSorted(compareNames)
      .map((guest) => columns.map(({ getText }) => getText(guest) ?? '')),
  };
}

export function listInvitedGuests(
  db: Reader,
  eventId: string,
  functionId: string,
): Promise<Attendee[]> {
  return selectAttendees(db, { eventId, functionId }).where(isInvited(db, eventId)).execute();
}

/** Lists every guest once, with the functions at which they are expected. */
export async function buildEventList(
  db: Reader,
  event: RecordOf<'events'>,
  functions: ScheduledFunction[],
): Promise<PdfTable> {
  const guests = await db
    .selectFrom('guests')
    .leftJoin('parties', 'parties.id', 'guests.partyId')
    .selectAll('guests')
    .select('parties.name as partyName')
    .where('guests.eventId', '=', event.id)
    .execute();
  const titlesByGuestId = new Map(guests.map(({ id }): [string, string[]] => [id, []]));
  for (const { id: functionId, title } of functions) {
    // Each function's list can be thousands of rows, so other requests run in between.
    await setImmediate();
    for (const guest of await listInvitedGuests(db, event.id, functionId)) {
      if (guest.isExpected) titlesByGuestId.get(guest.id)?.push(title);
    }
  }

  function describeFunctions({ id }: { id: string }): string {
    const titles = titlesByGuestId.get(id) ?? [];
    return titles.length > 1 && titles.length === functions.length ? 'All' : titles.join(', ');
  }

  return buildGuestTable(formatCount(guests.length, 'guest'), guests, [
    { title: 'RSVP', flex: 2, getText: (guest) => RSVP_LABELS[guest.rsvp] },
    { title: 'Functions', flex: 6, getText: describeFunctions },
  ]);
}

/** The "Arrived" column can be filled in by hand at a door without a device. */
export async function buildFunctionList(
  db: Reader,
  event: RecordOf<'events'>,
  eventFunction: ScheduledFunction,
): Promise<PdfTable> {
  const guests = await listInvitedGuests(db, event.id, eventFunction.id);
  return buildGuestTable(formatCount(guests.length, 'guest'), guests, [
    FUNCTION_RSVP_COLUMN,
    { title: 'Table', flex: 3, getText: (guest) => guest.tableName },
    {
      title: 'Arrived',
      flex: 2,
      getText: ({ checkedInAt }) => checkedInAt && getZonedTime(checkedInAt, event.timeZone),
    },
  ]);
}

/** One block for each table, then one for the unseated. A function without tables has none. */
export async function buildTableLists(
  db: Reader,
  event: RecordOf<'events'>,
  { id: functionId, title }: ScheduledFunction,
): Promise<PdfTable[]> {
  const tables = await listTables(db, functionId);
  if (tables.length === 0) return [];
  const guests = await listInvitedGuests(db, event.id, functionId);
  const guestsByTableId = groupBy(
    guests.filter((guest) => guest.isExpected),
    (guest) => guest.tableId,
  );
  const buildBlock = (tableId: string | null, ...details: string[]): PdfTable =>
    buildGuestTable(joinDetails(title, ...details), guestsByTableId.get(tableId) ?? [], [
      FUNCTION_RSVP_COLUMN,
    ]);

  const blocks = tables.map(({ id, name, seatedCount, capacity }) =>
    buildBlock(id, name, `${seatedCount} of ${formatCount(capacity, 'seat')}`),
  );
  return guestsByTableId.has(null) ? [...blocks, buildBlock(null, 'Unseated')] : blocks;
}
