import type { Tombstone } from '@crm/domain/api/sync';
import type { AnyRecord } from '@crm/domain/schema/entity';
import { ENTITY_NAMES, type EntityName } from '@crm/domain/schema/registry';
import { toUntypedReader } from '@crm/domain/sql/reader';
import { type ChangeRange, getChangedStatement } from './record-statements.ts';
import { defineStatement } from './statement.ts';
import type { Store } from './store.ts';

export interface Commit {
  changeNumber: number;
  nonce: string;
}

type WorkspaceRange = ChangeRange & { workspaceId: string };

const selectLatestCommit = defineStatement<{ workspaceId: string }, Commit>((db, bind) =>
  db
    .selectFrom('commits')
    .select(['changeNumber', 'nonce'])
    .where('workspaceId', '=', bind('workspaceId'))
    .orderBy('changeNumber', 'desc')
    .limit((eb) => eb.lit(1)),
);

const selectCommit = defineStatement<Commit & { workspaceId: string }>((db, bind) =>
  db
    .selectFrom('commits')
    .select('nonce')
    .where('workspaceId', '=', bind('workspaceId'))
    .where('changeNumber', '=', bind('changeNumber'))
    .where('nonce', '=', bind('nonce')),
);

// A commit is logged under its last change, so the one that contains `upTo` may end after it.
const selectOverlappingCommits = defineStatement<WorkspaceRange, { entityNames: string }>(
  (db, bind) => {
    const commits = db.selectFrom('commits').where('workspaceId', '=', bind('workspaceId'));
    const lastCommitNumber = commits
      .select((eb) => eb.fn.min('changeNumber').as('changeNumber'))
      .where('changeNumber', '>=', bind('upTo'));
    return commits
      .select('entityNames')
      .distinct()
      .where('changeNumber', '>', bind('after'))
      .where('changeNumber', '<=', lastCommitNumber);
  },
);

const selectTombstones = defineStatement<WorkspaceRange, Tombstone>((db, bind) =>
  db
    .selectFrom('tombstones')
    .select(['entity', 'id'])
    .where('workspaceId', '=', bind('workspaceId'))
    .where('changeNumber', '>', bind('after'))
    .where('changeNumber', '<=', bind('upTo')),
);

const selectTombstone = defineStatement<Tombstone & { workspaceId: string }>((db, bind) =>
  db
    .selectFrom('tombstones')
    .select('id')
    .where('workspaceId', '=', bind('workspaceId'))
    .where('id', '=', bind('id'))
    .where('entity', '=', bind('entity')),
);

export async function findLatestCommit({ connection, workspaceId }: Store): Promise<Commit | null> {
  const [commit] = await selectLatestCommit(connection, { workspaceId });
  return commit ?? null;
}

export async function hasCommit(
  { connection, workspaceId }: Store,
  commit: Commit,
): Promise<boolean> {
  return (await selectCommit(connection, { ...commit, workspaceId })).length > 0;
}

export async function listChangedEntities(
  { connection, workspaceId }: Store,
  range: ChangeRange,
): Promise<EntityName[]> {
  const commits = await selectOverlappingCommits(connection, { ...range, workspaceId });
  const changedNames = new Set(commits.flatMap((commit) => commit.entityNames.split(',')));
  return ENTITY_NAMES.filter((name) => changedNames.has(name));
}

/** Returns the newest `limit` records whose last change is in `range`. */
export async function listChangedRecords(
  { connection, workspaceId }: Store,
  entityName: EntityName,
  range: ChangeRange,
  limit: number,
): Promise<{ records: AnyRecord[]; oldestChangeNumber: number }> {
  const rows = await getChangedStatement(entityName)(connection, { ...range, workspaceId, limit });
  const oldestChangeNumber = rows.at(-1)?.changeNumber ?? range.after;
  const records: AnyRecord[] = rows;
  // JSON omits an undefined value, whereas `delete` would put each record in dictionary mode.
  for (const record of records) record.changeNumber = undefined;
  return { records, oldestChangeNumber };
}

export function listTombstones(
  { connection, workspaceId }: Store,
  range: ChangeRange,
): Promise<Tombstone[]> {
  return selectTombstones(connection, { ...range, workspaceId });
}

export async function hasTombstone(
  { connection, workspaceId }: Store,
  tombstone: Tombstone,
): Promise<boolean> {
  return (await selectTombstone(connection, { ...tombstone, workspaceId })).length > 0;
}

/** `ids` must fit in one statement. */
export async function hasAnyTombstone(
  store: Store,
  entity: EntityName,
  ids: readonly string[],
): Promise<boolean> {
  const [firstId] = ids;
  if (firstId === undefined) return false;
  if (ids.length === 1) return hasTombstone(store, { entity, id: firstId });
  const tombstone = await store.connection.db
    .selectFrom('tombstones')
    .select('id')
    .where('workspaceId', '=', store.workspaceId)
    .where('id', 'in', ids)
    .where('entity', '=', entity)
    .executeTakeFirst();
  return tombstone !== undefined;
}

export async function countAllRecords(store: Store): Promise<number> {
  let total = 0;
  for (const entityName of ENTITY_NAMES) {
    const { recordCount } = await toUntypedReader(store.db)
      .selectFrom(entityName as string)
      .select((eb) => eb.fn.countAll<number>().as('recordCount'))
      .executeTakeFirstOrThrow();
    total += recordCount;
  }
  return total;
}
