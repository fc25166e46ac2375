import { createFieldError } from '@crm/domain/api/errors';
import { groupBy } from '@crm/domain/collections';
import { formatCount } from '@crm/domain/format/count';
import { countFreeSeats, listTables } from '@crm/domain/queries/tables';
import { type Change, hasChanged, listCurrentRecords } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';

export async function assertSeatsValid(
  { db }: Transaction,
  changes: Change<'invitations'>[],
): Promise<void> {
  const newSeats = listCurrentRecords(
    changes.filter((change) => change.current.tableId !== null && hasChanged(change, 'tableId')),
  );
  for (const [functionId, functionSeats] of groupBy(newSeats, (seat) => seat.functionId)) {
    const tables = await listTables(db, functionId);
    const tableById = new Map(tables.map((table) => [table.id, table]));
    for (const [tableId, seats] of groupBy(functionSeats, (seat) => seat.tableId)) {
      const table = tableId && tableById.get(tableId);
      if (!table)
        throw createFieldError('invalid', 'tableId', 'That table belongs to another function.');
      if (countFreeSeats(table) >= 0) continue;
      const freeSeats = formatCount(countFreeSeats(table) + seats.length, 'free seat');
      const message = `${table.name} has ${freeSeats}, too few for ${formatCount(seats.length, 'guest')}.`;
      throw createFieldError('overbooked', 'tableId', message);
    }
  }
}

export async function assertCapacitiesSufficient(
  { db }: Transaction,
  changes: Change<'tables'>[],
): Promise<void> {
  const reducedTables = listCurrentRecords(
    changes.filter(({ previous, current }) => previous && current.capacity < previous.capacity),
  );
  for (const functionId of new Set(reducedTables.map((table) => table.functionId))) {
    const overbooked = (await listTables(db, functionId)).find(
      (table) => countFreeSeats(table) < 0,
    );
    if (!overbooked) continue;
    const guests = formatCount(overbooked.seatedCount, 'guest');
    const message = `${overbooked.name} seats ${guests} already. Move some of them first.`;
    throw createFieldError('overbooked', 'capacity', message);
  }
}
