import type { Invite } from '@crm/domain/api/accounts';
import { type ApiError, createFieldError } from '@crm/domain/api/errors';
import { addMilliseconds, MILLISECONDS_PER_DAY } from '@crm/domain/rules/durations';
import { generateCode, normalizeCode } from '../../crypto/random-code.ts';
import type { Connection } from '../../database/database.ts';
import type { Transaction } from '../../records/transaction.ts';
import { canMailOutsiders } from '../mail/queue-mails.ts';

const INVITE_LIFETIME_MS = 7 * MILLISECONDS_PER_DAY;

async function describeInvite(
  transaction: Transaction,
  invite: Pick<Invite, 'inviteCode' | 'expiresAt'>,
): Promise<Invite> {
  return {
    ...invite,
    url: `${transaction.services.publicUrl}/sign-up?inviteCode=${invite.inviteCode}`,
    canSendByMail: await canMailOutsiders(transaction),
  };
}

export async function replaceInvite(transaction: Transaction): Promise<Invite> {
  const { connection, workspaceId, now } = transaction;
  const invite = {
    inviteCode: generateCode(),
    expiresAt: addMilliseconds(now, INVITE_LIFETIME_MS),
  };
  await connection.db
    .insertInto('invites')
    .values({ ...invite, workspaceId })
    .onConflict((conflict) => conflict.column('workspaceId').doUpdateSet(invite))
    .execute();
  return describeInvite(transaction, invite);
}

/** Creates an invite when the workspace has no unexpired one. */
export async function getCurrentInvite(transaction: Transaction): Promise<Invite> {
  const invite = await transaction.connection.db
    .selectFrom('invites')
    .select(['inviteCode', 'expiresAt'])
    .where('workspaceId', '=', transaction.workspaceId)
    .where('expiresAt', '>', transaction.now)
    .executeTakeFirst();
  return invite ? describeInvite(transaction, invite) : replaceInvite(transaction);
}

/** Returns null when `inviteCode` is unknown or expired. */
export async function findInvitedWorkspaceId(
  { db }: Connection,
  inviteCode: string,
  now: string,
): Promise<string | null> {
  const invite = await db
    .selectFrom('invites')
    .select('workspaceId')
    .where('inviteCode', '=', normalizeCode(inviteCode))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return invite?.workspaceId ?? null;
}

export function createWrongInviteError(): ApiError {
  return createFieldError(
    'invalid',
    'inviteCode',
    'This invite code is wrong or has expired. Ask the Owner for a new one.',
  );
}
