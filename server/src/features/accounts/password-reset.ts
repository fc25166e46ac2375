import { emailFields, resetPasswordFields } from '@crm/domain/api/accounts';
import { type ApiError, createFieldError } from '@crm/domain/api/errors';
import type { Connection } from '../../database/database.ts';
import { RateLimitError } from '../../http/rate-limit-error.ts';
import { toObjectSchema } from '../../http/request-schemas.ts';
import { definePublicRoute, type Route } from '../../http/route.ts';
import { writeWorkspace } from '../../records/write-workspace.ts';
import type { Services } from '../../services.ts';
import { assertMailConfigured } from '../mail/queue-mails.ts';
import { consumeThrottle, resetThrottle } from '../throttles/throttle.ts';
import { verifyGuess } from '../throttles/verify-guess.ts';
import {
  getAccountAddressThrottle,
  listAccountThrottles,
  saveKnownAddress,
} from './account-throttles.ts';
import { type ClientInfo, getClientInfo } from './client-info.ts';
import { findAccount, setPassword } from './credentials.ts';
import { hashPassword } from './password.ts';
import {
  consumeResetCode,
  hasRecentResetCode,
  isValidLinkCode,
  mailResetCode,
  verifyResetCode,
} from './reset-codes.ts';
import { type Account, interruptHeldSyncs } from './sessions.ts';

function createWrongCodeError(): ApiError {
  return createFieldError(
    'invalid',
    'code',
    'This code is wrong or has expired. Ask for a new one.',
  );
}

/**
 * A throttled request sends a mail only when the account has no recent one. The mailbox therefore
 * holds a working link after any request, even if an attacker has exhausted the throttles.
 */
async function sendResetMail(
  services: Services,
  { email, client, isThrottled }: { email: string; client: ClientInfo; isThrottled: boolean },
): Promise<void> {
  async function findRecipient(connection: Connection): Promise<Account | undefined> {
    const account = await findAccount(connection, email);
    if (!account || !isThrottled) return account;
    const now = services.clock.now().toISOString();
    return (await hasRecentResetCode(connection, account, now)) ? undefined : account;
  }

  const account = await findRecipient(services.database.reader);
  if (!account) return;
  const author = { workspaceId: account.workspaceId, member: null };
  await writeWorkspace(services, author, async (transaction) => {
    // The account may have been removed, changed its address or been mailed since it was read.
    const currentAccount = await findRecipient(transaction.connection);
    if (currentAccount?.authUid === account.authUid)
      await mailResetCode(transaction, account, client);
  });
}

export const forgotPasswordRoute: Route = definePublicRoute({
  method: 'post',
  path: '/v1/auth/forgot-password',
  summary: 'Mail a password reset code, if the address has an account',
  body: toObjectSchema(emailFields),
  responses: { 204: null },
  async handle(request) {
    const { services, http } = request;
    const { email } = request.body;
    assertMailConfigured(services);
    const client = getClientInfo(request);
    const throttles = await listAccountThrottles(services, {
      action: 'forgot-password',
      email,
      client,
    });
    try {
      await services.database.runTransaction(async (connection) => {
        for (const throttle of throttles) await consumeThrottle({ services, connection }, throttle);
      });
    } catch (error) {
      if (error instanceof RateLimitError)
        await sendResetMail(services, { email, client, isThrottled: true });
      throw error;
    }
    await sendResetMail(services, { email, client, isThrottled: false });
    return http.body(null, 204);
  },
});

export const resetPasswordRoute: Route = definePublicRoute({
  method: 'post',
  path: '/v1/auth/reset-password',
  summary: 'Set a new password with a mailed code, and sign out every device',
  body: toObjectSchema(resetPasswordFields),
  responses: { 204: null },
  async handle(request) {
    const { services, http } = request;
    const { email, code, password } = request.body;
    const client = getClientInfo(request);
    const account = await findAccount(services.database.reader, email);
    const isLinkCode = account && (await isValidLinkCode(services, account, code));
    const isCorrect =
      isLinkCode ||
      (await verifyGuess(
        services,
        await listAccountThrottles(services, { action: 'reset-password', email, client }),
        async () => account && verifyResetCode(services, account, code, client),
      ));
    if (!account || !isCorrect) throw createWrongCodeError();

    const passwordHash = await hashPassword(password);
    const author = { workspaceId: account.workspaceId, member: null };
    await writeWorkspace(services, author, async (transaction) => {
      if (!(await consumeResetCode(transaction, account, code))) throw createWrongCodeError();
      await setPassword(transaction, account, { passwordHash, keptSessionId: null });
      // The next step is a sign-in, which earlier wrong passwords must not block.
      await saveKnownAddress(transaction, account.authUid, client);
      await resetThrottle(
        transaction,
        getAccountAddressThrottle({ action: 'sign-in', email, client }),
      );
    });
    interruptHeldSyncs(services, account.workspaceId);
    return http.body(null, 204);
  },
});
