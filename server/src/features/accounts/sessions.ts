import { randomUUID } from 'node:crypto';
import type { Tokens } from '@crm/domain/api/accounts';
import { MILLISECONDS_PER_DAY } from '@crm/domain/rules/durations';
import { createSignature, isValidSignature } from '../../crypto/signature.ts';
import type { Connection } from '../../database/database.ts';
import type { ServerTables } from '../../database/tables.ts';
import { createAccessToken } from '../../http/access-token.ts';
import type { Transaction } from '../../records/transaction.ts';
import type { Services } from '../../services.ts';
import { saveKnownAddress } from './account-throttles.ts';
import type { ClientInfo } from './client-info.ts';

const SESSION_IDLE_TIMEOUT_MS = 180 * MILLISECONDS_PER_DAY;

type SessionRow = ServerTables['sessions'];
export type Account = ServerTables['accounts'];

/**
 * A refresh token is a signed session id and generation. It is deterministic, so a retried or
 * concurrent refresh receives the same successor.
 */
function createTokens({ signingKey, clock }: Transaction['services'], session: SessionRow): Tokens {
  const claims = `${session.id}.${session.generation + 1}`;
  return {
    token: createAccessToken(
      signingKey,
      { authUid: session.authUid, sessionId: session.id },
      clock.now(),
    ),
    refreshToken: `${claims}.${createSignature(signingKey, `refresh.${claims}`)}`,
  };
}

export async function startSession(
  transaction: Transaction,
  account: Account,
  client: ClientInfo,
): Promise<Tokens> {
  const { services, connection, now } = transaction;
  const { authUid, workspaceId, memberId } = account;
  const session = {
    id: randomUUID(),
    authUid,
    workspaceId,
    memberId,
    generation: 0,
    userAgent: client.userAgent,
    createdAt: now,
    refreshedAt: now,
  };
  await connection.db.insertInto('sessions').values(session).execute();
  await saveKnownAddress(transaction, authUid, client);
  return createTokens(services, session);
}

export async function endSession({ db }: Connection, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function endMemberSessions(
  { connection, workspaceId }: Transaction,
  memberId: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await connection.db
    .deleteFrom('sessions')
    .where('workspaceId', '=', workspaceId)
    .where('memberId', '=', memberId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
}

/** An interrupted sync checks its session again, so a signed-out device gets its 401 at once. */
export function interruptHeldSyncs({ database }: Services, workspaceId: string): void {
  database.publishChange(workspaceId);
}

/** A session that was last refreshed at or before the returned instant has expired. */
export function getIdleCutoff(now: Date): string {
  return new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS).toISOString();
}

/** Returns null when the token is refused. */
export async function refreshSession(
  services: Services,
  refreshToken: string,
): Promise<Tokens | null> {
  const [sessionId = '', generationText = '', signature = ''] = refreshToken.split('.');
  if (!isValidSignature(services.signingKey, `refresh.${sessionId}.${generationText}`, signature))
    return null;

  const generation = Number(generationText);
  const now = services.clock.now();
  return services.database.runTransaction(async (connection) => {
    const session = await connection.db
      .updateTable('sessions')
      .set({ generation, refreshedAt: now.toISOString() })
      .where('id', '=', sessionId)
      .where('generation', '<=', generation)
      .where('refreshedAt', '>', getIdleCutoff(now))
      .returningAll()
      .executeTakeFirst();
    if (session) return createTokens(services, session);
    // A token that is used after its successor may have been stolen, so the session ends.
    await endSession(connection, sessionId);
    return null;
  });
}
