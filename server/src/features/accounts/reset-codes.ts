import { RESET_CODE_LIFETIME_MINUTES } from '@crm/domain/api/accounts';
import { addMilliseconds, MILLISECONDS_PER_MINUTE } from '@crm/domain/rules/durations';
import { generateCode, normalizeCode } from '../../crypto/random-code.ts';
import { createSignature } from '../../crypto/signature.ts';
import type { Connection } from '../../database/database.ts';
import type { Transaction } from '../../records/transaction.ts';
import type { Services } from '../../services.ts';
import { queueRecoveryMail } from '../mail/queue-mails.ts';
import type { ClientInfo } from './client-info.ts';
import type { Account } from './sessions.ts';

const MAX_FAILURE_COUNT = 5;
const CODE_LIFETIME_MS = RESET_CODE_LIFETIME_MINUTES * MILLISECONDS_PER_MINUTE;
/** 130 bits cannot be guessed, so a link's code needs no throttle that an attacker could exhaust. */
const LINK_CODE_LENGTH = 26;

function hashCode(
  { signingKey }: Pick<Services, 'signingKey'>,
  account: Account,
  code: string,
): string {
  return createSignature(signingKey, `reset-code.${account.authUid}.${normalizeCode(code)}`);
}

/** An account has one code per client address, so an attacker's request cannot replace the user's. */
export async function mailResetCode(
  transaction: Transaction,
  account: Account,
  { addressHash }: ClientInfo,
): Promise<void> {
  const { services, connection, workspaceId, now } = transaction;
  const code = generateCode();
  const linkCode = generateCode(LINK_CODE_LENGTH);
  const reset = {
    codeHash: hashCode(services, account, code),
    linkCodeHash: hashCode(services, account, linkCode),
    failureCount: 0,
    expiresAt: addMilliseconds(now, CODE_LIFETIME_MS),
  };
  await connection.db
    .insertInto('password-resets')
    .values({ ...reset, authUid: account.authUid, addressHash, workspaceId })
    .onConflict((conflict) => conflict.columns(['authUid', 'addressHash']).doUpdateSet(reset))
    .execute();

  const query = new URLSearchParams({ email: account.email, code: linkCode }).toString();
  const mail = {
    to: account.email,
    subject: 'Reset your Event CRM password',
    paragraphs: [
      `Your code is ${code}`,
      `It works once, within ${RESET_CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this e-mail: your password stays as it is.`,
    ],
    button: {
      label: 'Choose a new password',
      url: `${services.publicUrl}/reset-password?${query}`,
    },
  };
  await queueRecoveryMail(transaction, mail, reset.expiresAt);
}

/** Whether the account has a code with more than half of its lifetime left. */
export async function hasRecentResetCode(
  { db }: Connection,
  account: Account,
  now: string,
): Promise<boolean> {
  const reset = await db
    .selectFrom('password-resets')
    .select('authUid')
    .where('authUid', '=', account.authUid)
    .where('expiresAt', '>', addMilliseconds(now, CODE_LIFETIME_MS / 2))
    .executeTakeFirst();
  return reset !== undefined;
}

export async function isValidLinkCode(
  services: Services,
  account: Account,
  code: string,
): Promise<boolean> {
  const reset = await services.database.reader.db
    .selectFrom('password-resets')
    .select('authUid')
    .where('authUid', '=', account.authUid)
    .where('linkCodeHash', '=', hashCode(services, account, code))
    .where('expiresAt', '>', services.clock.now().toISOString())
    .executeTakeFirst();
  return reset !== undefined;
}

/** A wrong code counts against the code that the same address requested, and no one else's. */
export function verifyResetCode(
  services: Services,
  account: Account,
  code: string,
  { addressHash }: ClientInfo,
): Promise<boolean> {
  return services.database.runTransaction(async ({ db }) => {
    const reset = await db
      .selectFrom('password-resets')
      .select('authUid')
      .where('authUid', '=', account.authUid)
      .where('codeHash', '=', hashCode(services, account, code))
      .where('failureCount', '<', MAX_FAILURE_COUNT)
      .where('expiresAt', '>', services.clock.now().toISOString())
      .executeTakeFirst();
    if (reset) return true;
    await db
      .updateTable('password-resets')
      .set((eb) => ({ failureCount: eb('failureCount', '+', 1) }))
      .where('authUid', '=', account.authUid)
      .where('addressHash', '=', addressHash)
      .execute();
    return false;
  });
}

/** Returns false when a concurrent request has used the code. */
export async function consumeResetCode(
  { services, connection }: Transaction,
  account: Account,
  code: string,
): Promise<boolean> {
  const hash = hashCode(services, account, code);
  const reset = await connection.db
    .deleteFrom('password-resets')
    .where('authUid', '=', account.authUid)
    .where((eb) => eb.or({ codeHash: hash, linkCodeHash: hash }))
    .returning('authUid')
    .executeTakeFirst();
  return reset !== undefined;
}

export async function deleteResetCodes(
  { connection }: Transaction,
  account: Account,
): Promise<void> {
  await connection.db
    .deleteFrom('password-resets')
    .where('authUid', '=', account.authUid)
    .execute();
}
