import {
  addMilliseconds,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_HOUR,
  MILLISECONDS_PER_MINUTE,
} from '@crm/domain/rules/durations';
import type { Transaction } from '../../records/transaction.ts';
import type { Services } from '../../services.ts';
import type { Throttle } from '../throttles/throttle.ts';
import type { ClientInfo } from './client-info.ts';

const KNOWN_ADDRESS_LIFETIME_MS = 180 * MILLISECONDS_PER_DAY;

export const GUESS_LIMIT = { limit: 10, windowMs: 15 * MILLISECONDS_PER_MINUTE };

const SIGN_IN_MESSAGE = 'There have been too many tries, but you can still reset your password.';
const RESET_MESSAGE =
  'There have been too many tries, but you can still use the link in our newest e-mail.';

// `limit` is for one account from one address. `accountLimit` is twice that, so a single
// address can never exhaust it.
const LIMITS_BY_ACTION = {
  'sign-in': { ...GUESS_LIMIT, accountLimit: 20, addressLimit: 30, message: SIGN_IN_MESSAGE },
  'reset-password': { ...GUESS_LIMIT, accountLimit: 20, addressLimit: 30, message: RESET_MESSAGE },
  'forgot-password': {
    limit: 5,
    windowMs: MILLISECONDS_PER_HOUR,
    accountLimit: 10,
    addressLimit: 30,
    message: RESET_MESSAGE,
  },
};

export interface AccountAttempt {
  action: keyof typeof LIMITS_BY_ACTION;
  email: string;
  client: ClientInfo;
}

export async function saveKnownAddress(
  { connection, workspaceId, now }: Transaction,
  authUid: string,
  { addressHash }: ClientInfo,
): Promise<void> {
  const expiresAt = addMilliseconds(now, KNOWN_ADDRESS_LIFETIME_MS);
  await connection.db
    .insertInto('known-addresses')
    .values({ authUid, addressHash, workspaceId, expiresAt })
    .onConflict((conflict) =>
      conflict.columns(['authUid', 'addressHash']).doUpdateSet({ expiresAt }),
    )
    .execute();
}

async function isKnownAddress(
  { database, clock }: Services,
  { email, client }: AccountAttempt,
): Promise<boolean> {
  const row = await database.reader.db
    .selectFrom('accounts')
    .innerJoin('known-addresses', 'known-addresses.authUid', 'accounts.authUid')
    .select('addressHash')
    .where('email', '=', email.toLowerCase())
    .where('addressHash', '=', client.addressHash)
    .where('expiresAt', '>', clock.now().toISOString())
    .executeTakeFirst();
  return row !== undefined;
}

/** Counts the attempts on one account from one address. */
export function getAccountAddressThrottle({ action, email, client }: AccountAttempt): Throttle {
  const { limit, windowMs, message } = LIMITS_BY_ACTION[action];
  return { key: [action, email.toLowerCase(), client.addressHash], limit, windowMs, message };
}

/**
 * An address from which the account has signed in is exempt from the two shared throttles, so
 * neither an attacker elsewhere nor a colleague's failed attempts can lock its owner out.
 */
export async function listAccountThrottles(
  services: Services,
  attempt: AccountAttempt,
): Promise<Throttle[]> {
  const accountAddressThrottle = getAccountAddressThrottle(attempt);
  if (await isKnownAddress(services, attempt)) return [accountAddressThrottle];

  const { action, email, client } = attempt;
  const { accountLimit, addressLimit, windowMs, message } = LIMITS_BY_ACTION[action];
  return [
    accountAddressThrottle,
    { key: [action, email.toLowerCase()], limit: accountLimit, windowMs, message },
    { key: [action, client.addressHash], limit: addressLimit, windowMs, message },
  ];
}
