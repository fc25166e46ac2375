import { listEventFunctions } from '@crm/domain/queries/schedule';
import { buildFunctionHeaders } from '@crm/domain/rules/function-headers';
import type { Reader } from '@crm/domain/sql/reader';
import type { Column, ColumnOverrides, ExportScope } from './column.ts';
import { getFieldHeader, toLabel } from './labels.ts';

/** Numbers the parties as they appear, because two of them may share a name. */
function createPartyNumberColumn(): Column {
  const numberByPartyId = new Map<string, number>();
  function getPartyNumber(partyId: string): number {
    const number = numberByPartyId.get(partyId) ?? numberByPartyId.size + 1;
    numberByPartyId.set(partyId, number);
    return number;
  }
  return {
    header: getFieldHeader('guests', 'partyNumber'),
    readCells: (guests) =>
      guests.map(({ partyId }) => (typeof partyId === 'string' ? getPartyNumber(partyId) : null)),
  };
}

/** An empty cell means that the guest has no invitation to the function. */
function createFunctionColumn(db: Reader, functionId: string, header: string): Column {
  return {
    header,
    async readCells(guests) {
      const guestIds = guests.map((guest) => guest.id);
      const invitations = await db
        .selectFrom('invitations')
        .select(['guestId', 'rsvp'])
        .where('guestId', 'in', guestIds)
        .where('functionId', '=', functionId)
        .execute();
      const labelByGuestId = new Map(
        invitations.map(({ guestId, rsvp }) => [guestId, toLabel(rsvp)]),
      );
      return guestIds.map((id) => labelByGuestId.get(id) ?? null);
    },
  };
}

/** Parties and functions belong to one event, so only a list filtered by event has these columns. */
export async function getGuestOverrides({
  store: { db },
  filters: { eventId },
}: ExportScope): Promise<ColumnOverrides> {
  if (typeof eventId !== 'string') return {};
  const headerByFunctionId = buildFunctionHeaders(await listEventFunctions(db, eventId));
  const functionColumns = Object.entries(headerByFunctionId).map(([functionId, header]) =>
    createFunctionColumn(db, functionId, header),
  );
  return { extraColumns: [createPartyNumberColumn(), ...functionColumns] };
}
