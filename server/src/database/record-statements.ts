import type { AnyRecord } from '@crm/domain/schema/entity';
import { type EntityName, listColumns } from '@crm/domain/schema/registry';
import {
  type Expression,
  type Kysely,
  type RawBuilder,
  type SelectQueryBuilder,
  sql,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { defineStatement, type Statement } from './statement.ts';
import type { ServerTables } from './tables.ts';

const MAX_CACHED_STATEMENTS = 500;

type UntypedTables = Record<string, Record<string, unknown>>;

export interface ChangeRange {
  /** Exclusive. */
  after: number;
  /** Inclusive. */
  upTo: number;
}

function toUntyped(db: Kysely<ServerTables>): Kysely<UntypedTables> {
  return db as unknown as Kysely<UntypedTables>;
}

/** Caches one statement per combination of arguments. */
function memoizeFactory<Args extends (string | number)[], Result extends object>(
  create: (...args: Args) => Result,
): (...args: Args) => Result {
  const cache = new LRUCache<string, Result>({ max: MAX_CACHED_STATEMENTS });
  return (...args) => {
    const key = args.join();
    const cached = cache.get(key);
    if (cached) return cached;
    const result = create(...args);
    cache.set(key, result);
    return result;
  };
}

function selectRecords(
  db: Kysely<ServerTables>,
  entityName: EntityName,
  workspaceId: Expression<unknown>,
): SelectQueryBuilder<UntypedTables, string, AnyRecord> {
  return toUntyped(db)
    .selectFrom(entityName as string)
    .select(listColumns(entityName).map((column) => column.name))
    .where('workspaceId', '=', workspaceId)
    .$castTo<AnyRecord>();
}

/** Without the cast, SQLite prepares the statement again for every bound limit. */
function castLimit(limit: Expression<unknown>): RawBuilder<number> {
  return sql`cast(${limit} as integer)`;
}

export const getFindStatement = memoizeFactory((entityName: EntityName) =>
  defineStatement<{ workspaceId: string; id: string }, AnyRecord>((db, bind) =>
    selectRecords(db, entityName, bind('workspaceId')).where('id', '=', bind('id')),
  ),
);

/** Takes `workspaceId`, `after`, `limit`, and one parameter for each of `filterNames`. */
export const getListStatement = memoizeFactory((entityName: EntityName, ...filterNames: string[]) =>
  defineStatement<Record<string, unknown>, AnyRecord>((db, bind) => {
    let query = selectRecords(db, entityName, bind('workspaceId'));
    for (const name of filterNames) query = query.where(name, '=', bind(name));
    return query
      .where('id', '>', bind('after'))
      .orderBy('id')
      .limit(castLimit(bind('limit')));
  }),
);

export const getChangedStatement = memoizeFactory((entityName: EntityName) =>
  defineStatement<
    ChangeRange & { workspaceId: string; limit: number },
    AnyRecord & { changeNumber: number }
  >((db, bind) =>
    selectRecords(db, entityName, bind('workspaceId'))
      .select(sql.ref<number>('changeNumber').as('changeNumber'))
      .where('changeNumber', '>', bind('after'))
      .where('changeNumber', '<=', bind('upTo'))
      .orderBy('changeNumber', 'desc')
      .limit(castLimit(bind('limit'))),
  ),
);

/** Takes a flat list of values: for each row, its columns and then its change number. */
export const getUpsertStatement = memoizeFactory(
  (
    entityName: EntityName,
    rowCount: number,
    ...updatedColumns: string[]
  ): Statement<unknown[], unknown> => {
    const columnNames = [...listColumns(entityName).map((column) => column.name), 'changeNumber'];
    const assignments = [...updatedColumns, 'changeNumber'].map(
      (name) => [name, sql.ref(`excluded.${name}`)] as const,
    );

    return defineStatement<unknown[]>((db, bind) => {
      const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
        Object.fromEntries(
          columnNames.map((name, index) => [name, bind(rowIndex * columnNames.length + index)]),
        ),
      );
      return toUntyped(db)
        .insertInto(entityName as string)
        .values(rows)
        .onConflict((conflict) =>
          conflict.columns(['workspaceId', 'id']).doUpdateSet(Object.fromEntries(assignments)),
        );
    });
  },
);
