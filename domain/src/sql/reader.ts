import { type Expression, type Kysely, type RawBuilder, sql } from 'kysely';
import { splitIntoChunks } from '../collections.ts';
import type { AnyRecord } from '../schema/entity.ts';
import type { EntityTables } from '../schema/registry.ts';

/** Read access to one workspace's records, on the server or in the device's copy. */
export type Reader = Pick<Kysely<EntityTables>, 'selectFrom' | 'selectNoFrom'>;

type UntypedReader = Pick<Kysely<Record<string, AnyRecord>>, 'selectFrom'>;

/** Stays well below the bound-parameter limits of SQLite and PostgreSQL. */
const MAX_LIST_PARAMETERS = 1000;

/** For generic code, where the table is a run-time value. */
export function toUntypedReader(db: Reader): UntypedReader {
  return db as unknown as UntypedReader;
}

/** Runs an `in (...)` query over any number of values, including none. */
export async function queryInChunks<Value, Row>(
  values: readonly Value[],
  runQuery: (chunk: Value[]) => Promise<Row[]>,
): Promise<Row[]> {
  const results: Row[][] = [];
  for (const chunk of splitIntoChunks(values, MAX_LIST_PARAMETERS)) {
    results.push(await runQuery(chunk));
  }
  return results.flat();
}

/**
 * Sums an integer column, giving 0 for no rows. The double is exact up to 2^53; above that it
 * rounds, where an integer sum would make the driver throw.
 */
export function sumColumn(column: Expression<number | null>): RawBuilder<number> {
  return sql<number>`coalesce(sum(cast(${column} as double precision)), 0)`;
}
