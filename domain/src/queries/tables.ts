import { compareNames } from '../rules/name-order.ts';
import type { RecordOf } from '../schema/registry.ts';
import type { Reader } from '../sql/reader.ts';

export type TableOccupancy = RecordOf<'tables'> & { seatedCount: number };

/** Sorted by name. */
export async function listTables(db: Reader, functionId: string): Promise<TableOccupancy[]> {
  const tables = await db
    .selectFrom('tables')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('invitations')
        .select(({ fn }) => fn.countAll<number>().as('seatedCount'))
        .whereRef('invitations.tableId', '=', 'tables.id')
        .$asScalar()
        .as('seatedCount'),
    )
    .where('functionId', '=', functionId)
    .execute();
  return tables.sort(compareNames);
}

export function countFreeSeats({ capacity, seatedCount }: TableOccupancy): number {
  return capacity - seatedCount;
}
