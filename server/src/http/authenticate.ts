import { ApiError } from '@crm/domain/api/errors';
import { listColumns, type RecordOf } from '@crm/domain/schema/registry';
import type { Connection } from '../database/database.ts';
import { defineStatement } from '../database/statement.ts';
import type { Services } from '../services.ts';
import { verifyAccessToken } from './access-token.ts';

export interface Session {
  id: string;
  member: RecordOf<'members'>;
}

const selectSessionMember = defineStatement<{ sessionId: string }, RecordOf<'members'>>(
  (db, bind) =>
    db
      .selectFrom('sessions')
      .innerJoin('members', (join) =>
        join
          .onRef('members.workspaceId', '=', 'sessions.workspaceId')
          .onRef('members.id', '=', 'sessions.memberId'),
      )
      .select(listColumns('members').map(({ name }) => db.dynamic.ref(`members.${name}`)))
      .where('sessions.id', '=', bind('sessionId'))
      .$castTo<RecordOf<'members'>>(),
);

export function createUnauthenticatedError(): ApiError {
  return new ApiError('unauthenticated', 'Please sign in again.');
}

/** The session is read on every request, so that signing out and removal take effect at once. */
export async function requireActiveSession(
  { database }: Services,
  sessionId: string,
  connection: Connection = database.reader,
): Promise<Session> {
  const [member] = await selectSessionMember(connection, { sessionId });
  if (!member) throw createUnauthenticatedError();
  return { id: sessionId, member };
}

export function authenticateRequest(
  services: Services,
  authorization: string | undefined,
): Promise<Session> {
  const token = /^Bearer (.+)$/i.exec(authorization ?? '')?.[1];
  const sessionId = token && verifyAccessToken(services.signingKey, token, services.clock.now());
  if (!sessionId) throw createUnauthenticatedError();
  return requireActiveSession(services, sessionId);
}
