import type { Connection } from '../database.ts';
import { LOCK_TIMEOUT_MS, NO_TIMEOUT } from './connection.ts';

const LOCK_KEY_SQL = 'hashtext(current_schema()), hashtext($1)';

/**
 * Queues the transaction behind the workspace's transactions in other processes. Only the statement
 * timeout bounds this wait, because a long import is not an outage as other lock waits are.
 */
export async function acquireWorkspaceLock(
  { execute }: Connection,
  workspaceId: string,
): Promise<void> {
  const acquiredRows = await execute(`select 1 where pg_try_advisory_xact_lock(${LOCK_KEY_SQL})`, [
    workspaceId,
  ]);
  if (acquiredRows.length > 0) return;
  await execute(`set local lock_timeout = ${NO_TIMEOUT}`, []);
  await execute(`select pg_advisory_xact_lock(${LOCK_KEY_SQL})`, [workspaceId]);
  await execute(`set local lock_timeout = ${LOCK_TIMEOUT_MS}`, []);
}
