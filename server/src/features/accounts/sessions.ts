import { randomUUID } from 'node:crypto';
import type { Tokens } from '@crm/domain/api/accounts';
import { MILLISECONDS_PER_DAY } from '@crm/domain/rules/calendar-date';
import type { Connection } from '../../database/database.ts';
import type { ServerTables } from '../../database/tables.ts';
import { createAccessToken } from '../../http/access-token.ts';
import type { Services } from '../../services.ts';
import { createSignature, isValidSignature } from '../../signature.ts';

const SESSION_IDLE_TIMEOUT_MS = 180 * MILLISECONDS_PER_DAY;

type SessionRow = ServerTables['sessions'];
export type Account = ServerTables['accounts'];

/**
 * A refresh token is a signed session id and generation. It is deterministic, so a retried or
 * concurrent refresh receives the same successor.
 */
function createTokens({ signingKey, clock }: Services, session: SessionRow): Tokens {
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
  services: Services,
  { db }: Connection,
  account: Account,
): Promise<Tokens> {
  const now = services.clock.now().toISOString();
  const { authUid, workspaceId, memberId } = account;
  const session = {
    id: randomUUID(),
    authUid,
    workspaceId,
    memberId,
    generation: 0,
    userAgent: null,
    createdAt: now,
    refreshedAt: now,
  };
  await db.insertInto('sessions').values(session).execute();
  return createTokens(services, session);
}

export async function endSession({ db }: Connection, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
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
  const idleCutoff = new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS).toISOString();
  return services.database.runTransaction(async (connection) => {
    const session = await connection.db
      .updateTable('sessions')
      .set({ generation, refreshedAt: now.toISOString() })
      .where('id', '=', sessionId)
      .where('generation', '<=', generation)
      .where('refreshedAt', '>', idleCutoff)
      .returningAll()
      .executeTakeFirst();
    if (session) return createTokens(services, session);
    // A token that is used after its successor may have been stolen, so the session ends.
    await endSession(connection, sessionId);
    return null;
  });
}
