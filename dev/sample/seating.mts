import { groupBy } from '@crm/domain/collections';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { EventIds } from './events.mts';
import { createRecords } from './records.mts';
import type { Team } from './team.mts';

const TABLE_CAPACITY = 10;
/** The parties that would fill the last tables are left unseated. */
const EMPTY_TABLE_COUNT = 6;

/** Returns the guest ids of each table. Parties stay together. */
function assignTables(guests: RecordOf<'guests'>[]): string[][] {
  const tables: string[][] = [];
  for (const party of groupBy(guests, ({ id, partyId }) => partyId ?? id).values()) {
    const guestIds = party.map(({ id }) => id);
    const table = tables.find(({ length }) => length + guestIds.length <= TABLE_CAPACITY);
    if (table) table.push(...guestIds);
    else tables.push(guestIds);
  }
  return tables;
}

export async function createSeating({ owner }: Team, eventIds: EventIds): Promise<void> {
  const functions: RecordOf<'functions'>[] = await owner.listRecords('functions');
  const functionId = functions.find(({ title }) => title === 'Dinner')?.id;
  const invitations: RecordOf<'invitations'>[] = await owner.listRecords('invitations', {
    functionId,
  });
  const expectedIds = new Set(
    invitations.filter(({ rsvp }) => rsvp !== 'no').map(({ guestId }) => guestId),
  );
  const guests: RecordOf<'guests'>[] = await owner.listRecords('guests', {
    eventId: eventIds.wedding,
  });

  const guestIdsByTable = assignTables(guests.filter(({ id }) => expectedIds.has(id)));
  const tableIds = await createRecords(
    owner,
    'tables',
    guestIdsByTable.map((_, index) => ({
      functionId,
      name: `Table ${index + 1}`,
      capacity: TABLE_CAPACITY,
    })),
  );
  for (const [index, tableId] of tableIds.slice(0, -EMPTY_TABLE_COUNT).entries()) {
    const guestIds = guestIdsByTable[index];
    await owner.call('POST', `/v1/functions/${functionId}/seat`, { guestIds, tableId });
  }
}
