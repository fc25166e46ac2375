import { type ApiError, createFieldError } from '@crm/domain/api/errors';
import type { Connection } from '../../database/database.ts';
import { createUnauthenticatedError, type Session } from '../../http/authenticate.ts';
import type { MemberRequest } from '../../http/route.ts';
import type { Transaction } from '../../records/transaction.ts';
import { verifyGuess } from '../throttles/verify-guess.ts';
import { GUESS_LIMIT } from './account-throttles.ts';
import { verifyPassword } from './password.ts';
import type { Account } from './sessions.ts';

type WriteAsAccount = (
  work: (transaction: Transaction, account: Account) => Promise<void>,
) => Promise<void>;

/** A 400 error, because after a 401 the app would refresh its token and guess again. */
function createWrongPasswordError(): ApiError {
  return createFieldError('invalid', 'currentPassword', 'This is not your current password.');
}

async function getAccount({ db }: Connection, { member }: Session): Promise<Account> {
  const account = await db
    .selectFrom('accounts')
    .selectAll()
    .where('authUid', '=', member.authUid)
    .executeTakeFirst();
  if (!account) throw createUnauthenticatedError();
  return account;
}

/** Verifies the caller's password. The `write` that it returns fails if that has changed since. */
export async function confirmPassword({
  services,
  session,
  write,
  body,
}: MemberRequest<unknown, { currentPassword: string }>): Promise<WriteAsAccount> {
  const { passwordHash } = await getAccount(services.database.reader, session);
  // Keyed by session, so that a stolen device cannot stop its owner from changing the password.
  const throttle = { ...GUESS_LIMIT, key: ['confirm-password', session.id] };
  const isCorrect = await verifyGuess(services, [throttle], () =>
    verifyPassword(body.currentPassword, passwordHash),
  );
  if (!isCorrect) throw createWrongPasswordError();

  return (work) =>
    write(async (transaction) => {
      const account = await getAccount(transaction.connection, session);
      if (account.passwordHash !== passwordHash) throw createWrongPasswordError();
      await work(transaction, account);
    });
}
