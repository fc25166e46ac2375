import { createFieldError } from '@crm/domain/api/errors';
import type { Connection } from '../../database/database.ts';
import type { Transaction } from '../../records/transaction.ts';
import { queueNotifications } from '../mail/queue-mails.ts';
import { deleteResetCodes } from './reset-codes.ts';
import { type Account, endMemberSessions } from './sessions.ts';

export function findAccount({ db }: Connection, email: string): Promise<Account | undefined> {
  return db
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', email.toLowerCase())
    .executeTakeFirst();
}

/** Throws a 409 error when the e-mail address is taken. */
export async function insertAccount({ db }: Connection, account: Account): Promise<void> {
  const inserted = await db
    .insertInto('accounts')
    .values(account)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('authUid')
    .executeTakeFirst();
  if (!inserted) {
    throw createFieldError('duplicate', 'email', 'This e-mail address already has an account.');
  }
}

/** Also revokes the reset codes, and every session but `keptSessionId`. */
export async function setPassword(
  transaction: Transaction,
  account: Account,
  { passwordHash, keptSessionId }: { passwordHash: string; keptSessionId: string | null },
): Promise<void> {
  await transaction.connection.db
    .updateTable('accounts')
    .set({ passwordHash })
    .where('authUid', '=', account.authUid)
    .execute();
  await deleteResetCodes(transaction, account);
  await endMemberSessions(transaction, account.memberId, keptSessionId);
}

/** Also revokes the reset codes that went to the previous address, and notifies that address. */
export async function setEmail(
  transaction: Transaction,
  account: Account,
  typedEmail: string,
): Promise<void> {
  const { connection } = transaction;
  const email = typedEmail.toLowerCase();
  if (email === account.email) return;
  // Unlike an update, an insert reports a taken address in the same way on every engine.
  await connection.db.deleteFrom('accounts').where('authUid', '=', account.authUid).execute();
  await insertAccount(connection, { ...account, email });
  await transaction.updateRecord('members', { id: account.memberId, email });
  await deleteResetCodes(transaction, account);
  await queueNotifications(transaction, [
    {
      to: account.email,
      subject: 'Your Event CRM e-mail address was changed',
      paragraphs: [
        `You now sign in with ${email}.`,
        "If you did not change it, tell your workspace's Owner or the person who runs your server at once.",
      ],
    },
  ]);
}
