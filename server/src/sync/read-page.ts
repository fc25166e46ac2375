import type { SyncPage } from '@crm/domain/api/sync';
import type { AnyRecord } from '@crm/domain/schema/entity';
import { ENTITY_NAMES, type EntityName } from '@crm/domain/schema/registry';
import {
  type Commit,
  countAllRecords,
  findLatestCommit,
  hasCommit,
  listChangedEntities,
  listChangedRecords,
  listTombstones,
} from '../database/change-log.ts';
import type { ChangeRange } from '../database/record-statements.ts';
import type { Store } from '../database/store.ts';
import {
  type Backfill,
  createResyncError,
  type Cursor,
  decodeCursor,
  encodeCursor,
} from './cursor.ts';

type PageContents = Pick<SyncPage, 'changes' | 'tombstones'>;

function addRecords({ changes }: PageContents, entityName: EntityName, records: AnyRecord[]): void {
  if (records.length > 0) changes[entityName] = [...(changes[entityName] ?? []), ...records];
}

function createInitialCursor(commit: Commit): Cursor {
  const { changeNumber } = commit;
  const [entityName = 'workspaces'] = ENTITY_NAMES;
  return {
    position: changeNumber,
    commit,
    backfill: {
      startNumber: changeNumber,
      entityName,
      upTo: changeNumber,
      sentCount: 0,
      totalCount: null,
    },
  };
}

async function isInHistory(store: Store, cursor: Cursor, latestCommit: Commit): Promise<boolean> {
  const { commit, position } = cursor;
  if (position > commit.changeNumber) return false;
  if (commit.changeNumber === latestCommit.changeNumber) return commit.nonce === latestCommit.nonce;
  return hasCommit(store, commit);
}

async function readNewChanges(store: Store, range: ChangeRange): Promise<PageContents> {
  if (range.upTo === range.after) return { changes: {}, tombstones: [] };
  const contents = { changes: {}, tombstones: await listTombstones(store, range) };
  for (const entityName of await listChangedEntities(store, range)) {
    const { records } = await listChangedRecords(
      store,
      entityName,
      range,
      range.upTo - range.after,
    );
    addRecords(contents, entityName, records);
  }
  return contents;
}

/** Adds up to `pageSize` older records to `contents`, and returns the backfill that remains. */
async function addBackfill(
  store: Store,
  contents: PageContents,
  backfill: Backfill,
  pageSize: number,
): Promise<Backfill | null> {
  let remainingCount = pageSize;
  for (const entityName of ENTITY_NAMES.slice(ENTITY_NAMES.indexOf(backfill.entityName))) {
    const upTo = entityName === backfill.entityName ? backfill.upTo : backfill.startNumber;
    const { records, oldestChangeNumber } = await listChangedRecords(
      store,
      entityName,
      { after: 0, upTo },
      remainingCount,
    );
    addRecords(contents, entityName, records);
    remainingCount -= records.length;
    if (remainingCount > 0) continue;
    return {
      startNumber: backfill.startNumber,
      entityName,
      upTo: oldestChangeNumber - 1,
      sentCount: backfill.sentCount + pageSize,
      totalCount: backfill.totalCount ?? (await countAllRecords(store)),
    };
  }
  return null;
}

/**
 * Reads one page without a snapshot. That is safe because a record that changes during the read
 * gets a number above `latestCommit`, so a later page carries it.
 */
export async function readSyncPage(
  store: Store,
  since: string | undefined,
  pageSize: number,
): Promise<SyncPage> {
  const latestCommit = await findLatestCommit(store);
  if (!latestCommit) throw createResyncError();
  const cursor = since ? decodeCursor(since) : createInitialCursor(latestCommit);
  if (!(await isInHistory(store, cursor, latestCommit))) throw createResyncError();

  const position = Math.min(latestCommit.changeNumber, cursor.position + pageSize);
  const contents = await readNewChanges(store, { after: cursor.position, upTo: position });
  const backfill =
    cursor.backfill && (await addBackfill(store, contents, cursor.backfill, pageSize));
  return {
    ...contents,
    cursor: encodeCursor({ position, commit: latestCommit, backfill }),
    more: position < latestCommit.changeNumber || backfill !== null,
    position,
    progress:
      backfill && backfill.sentCount / Math.max(backfill.sentCount, backfill.totalCount ?? 0),
  };
}
