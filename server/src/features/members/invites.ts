import { randomInt } from 'node:crypto';
import type { Invite } from '@crm/domain/api/accounts';
import { createFieldError } from '@crm/domain/api/errors';
import { MILLISECONDS_PER_DAY } from '@crm/domain/rules/calendar-date';
import type { Connection } from '../../database/database.ts';
import type { Transaction } from '../../records/transaction.ts';

const INVITE_LIFETIME_MS = 7 * MILLISECONDS_PER_DAY;
const CODE_LENGTH = 8;
// Excludes 0, 1, I and O, which are easily confused when typed.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

function generateCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

function addSignUpUrl({ services }: Transaction, invite: Omit<Invite, 'url'>): Invite {
  return { ...invite, url: `${services.publicUrl}/sign-up?inviteCode=${invite.inviteCode}` };
}

export async function replaceInvite(transaction: Transaction): Promise<Invite> {
  const { connection, workspaceId, now } = transaction;
  const invite = {
    inviteCode: generateCode(),
    expiresAt: new Date(Date.parse(now) + INVITE_LIFETIME_MS).toISOString(),
  };
  await connection.db
    .insertInto('invites')
    .values({ ...invite, workspaceId })
    .onConflict((conflict) => conflict.column('workspaceId').doUpdateSet(invite))
    .execute();
  return addSignUpUrl(transaction, invite);
}

/** Creates an invite when the workspace has no unexpired one. */
export async function getCurrentInvite(transaction: Transaction): Promise<Invite> {
  const invite = await transaction.connection.db
    .selectFrom('invites')
    .select(['inviteCode', 'expiresAt'])
    .where('workspaceId', '=', transaction.workspaceId)
    .where('expiresAt', '>', transaction.now)
    .executeTakeFirst();
  return invite ? addSignUpUrl(transaction, invite) : replaceInvite(transaction);
}

/** Throws a 400 error when `inviteCode` is unknown or expired. */
export async function getInvitedWorkspaceId(
  { db }: Connection,
  inviteCode: string,
  now: string,
): Promise<string> {
  const invite = await db
    .selectFrom('invites')
    .select('workspaceId')
    .where('inviteCode', '=', inviteCode.toUpperCase().replaceAll(/[\s-]/g, ''))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!invite) {
    throw createFieldError(
      'invalid',
      'inviteCode',
      'This invite code is wrong or has expired. Ask the Owner for a new one.',
    );
  }
  return invite.workspaceId;
}
