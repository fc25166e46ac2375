import { toLabel } from '@crm/domain/format/field-labels';
import type { FunctionKey } from '@crm/domain/queries/attendance';
import { hasInvitations, selectInvitedGuests } from '@crm/domain/queries/invitations';
import { listEventFunctions } from '@crm/domain/queries/schedule';
import { buildFunctionHeaders } from '@crm/domain/rules/function-headers';
import type { Reader } from '@crm/domain/sql/reader';
import type { Column, ColumnOverrides, ExportScope } from './column.ts';
import { getFieldHeader } from './labels.ts';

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

/** An empty cell means that the guest is not invited, unless the event has no invitations. */
function createFunctionColumn(
  db: Reader,
  { eventId, functionId }: FunctionKey,
  header: string,
): Column {
  return {
    header,
    async readCells(guests) {
      const guestIds = guests.map((guest) => guest.id);
      if (!(await hasInvitations(db, eventId))) return guestIds.map(() => null);
      const invitedGuests = await selectInvitedGuests(db, eventId, functionId)
        .where('guests.id', 'in', guestIds)
        .execute();
      const labelByGuestId = new Map(
        invitedGuests.map(({ id, functionRsvp }) => [id, toLabel(functionRsvp)]),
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
    createFunctionColumn(db, { eventId, functionId }, header),
  );
  return { extraColumns: [createPartyNumberColumn(), ...functionColumns] };
}
