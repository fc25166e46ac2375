import type { WriteContext } from '@crm/domain/schema/field';
import type { RecordOf } from '@crm/domain/schema/registry';
import { v7 as createUuid } from 'uuid';
import { ChangeWriter } from '../database/change-writer.ts';
import type { Connection } from '../database/database.ts';
import { createNotFoundError, Store } from '../database/store.ts';
import type { Services } from '../services.ts';
import { buildCreatedRecord } from './build-record.ts';
import { type CreateInput, Transaction } from './transaction.ts';

export interface Author {
  workspaceId: string;
  /** Null when the server or a public page writes. */
  member: RecordOf<'members'> | null;
}

type Work<Result> = (transaction: Transaction) => Promise<Result>;

type LockWorkspace = (
  connection: Connection,
) => Promise<{ writer: ChangeWriter; workspace: RecordOf<'workspaces'> }>;

async function runWorkspaceTransaction<Result>(
  services: Services,
  { workspaceId, member }: Author,
  lockWorkspace: LockWorkspace,
  work: Work<Result>,
): Promise<Result> {
  const committed = await services.database.runTransaction(async (connection) => {
    const { writer, workspace } = await lockWorkspace(connection);
    const transaction = new Transaction({ services, connection, writer, workspace, member });
    const result = await work(transaction);
    await transaction.prepareCommit();
    return { result, transaction, writer };
  }, workspaceId);

  if (committed.writer.hasChanges) services.database.publishChange(workspaceId);
  for (const runCallback of committed.transaction.commitCallbacks)
    runCallback(committed.writer.lastChangeNumber);
  return committed.result;
}

/** Runs `work` in one transaction under the workspace's lock, then wakes its held syncs. */
export function writeWorkspace<Result>(
  services: Services,
  { workspaceId, member }: Author,
  work: Work<Result>,
): Promise<Result> {
  const lockWorkspace: LockWorkspace = async (connection) => {
    const writer = await ChangeWriter.lockWorkspace(connection, workspaceId);
    if (!writer) throw createNotFoundError('workspaces');
    const workspace = await new Store(connection, workspaceId).getRecord('workspaces', workspaceId);
    return { writer, workspace };
  };
  return runWorkspaceTransaction(services, { workspaceId, member }, lockWorkspace, work);
}

/** Creates a workspace and runs `work` in the same transaction. `work` must create its Owner. */
export function writeNewWorkspace<Result>(
  services: Services,
  input: CreateInput<'workspaces'> & WriteContext['workspace'],
  work: Work<Result>,
): Promise<Result> {
  const id = createUuid();
  const createWorkspace: LockWorkspace = async (connection) => {
    const context = {
      workspaceId: id,
      workspace: input,
      memberId: null,
      now: services.clock.now().toISOString(),
    };
    const workspace = buildCreatedRecord(
      'workspaces',
      { ...input, id },
      context,
    ) as RecordOf<'workspaces'>;
    const writer = await ChangeWriter.createCounter(connection, id);
    await writer.saveRecords('workspaces', [{ previous: null, current: workspace }]);
    return { writer, workspace };
  };
  return runWorkspaceTransaction(
    services,
    { workspaceId: id, member: null },
    createWorkspace,
    work,
  );
}
