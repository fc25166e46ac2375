// The first workspace is the operator's own. Its id is stored rather than derived from creation
// times, so that an untrusted workspace does not inherit its rights when it is deleted.
import type { Store } from '../../database/store.ts';

const STATE_NAME = 'first-workspace-id';

/** Returns false when another workspace was first. Of concurrent callers, exactly one wins. */
export async function claimFirstWorkspace({ connection, workspaceId }: Store): Promise<boolean> {
  const row = await connection.db
    .insertInto('server-state')
    .values({ name: STATE_NAME, value: workspaceId })
    .onConflict((conflict) => conflict.column('name').doNothing())
    .returning('name')
    .executeTakeFirst();
  return row !== undefined;
}

export async function isFirstWorkspace({ connection, workspaceId }: Store): Promise<boolean> {
  const row = await connection.db
    .selectFrom('server-state')
    .select('value')
    .where('name', '=', STATE_NAME)
    .executeTakeFirst();
  return row?.value === workspaceId;
}

/** Once no workspace is left, the next one to be created is the first again. */
export async function releaseFirstWorkspace({ connection }: Store): Promise<void> {
  await connection.db
    .deleteFrom('server-state')
    .where('name', '=', STATE_NAME)
    .where((eb) => eb.not(eb.exists(eb.selectFrom('workspaces').select('id'))))
    .execute();
}
