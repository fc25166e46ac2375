import { emailFields, resetPasswordFields } from '@crm/domain/api/accounts';
import { type ApiError, createFieldError } from '@crm/domain/api/errors';
import { toObjectSchema } from '../../http/request-schemas.ts';
import { definePublicRoute, type Route } from '../../http/route.ts';
import { writeWorkspace } from '../../records/write-workspace.ts';
import { assertMailConfigured } from '../mail/queue-mails.ts';
import { consumeThrottle, resetThrottle } from '../throttles/throttle.ts';
import { verifyGuess } from '../throttles/verify-guess.ts';
import {
  getAccountAddressThrottle,
  listAccountThrottles,
  rememberAddress,
} from './account-throttles.ts';
import { getClientInfo } from './client-info.ts';
import { findAccount, setPassword } from './credentials.ts';
import { hashPassword } from './password.ts';
import { consumeResetCode, mailResetCode, verifyResetCode } from './reset-codes.ts';
import { interruptHeldSyncs } from './sessions.ts';

function createWrongCodeError(): ApiError {
  return createFieldError(
    'invalid',
    'code',
    'This code is wrong or has expired. Ask for a new one.',
  );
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
    await services.database.runTransaction(async (connection) => {
      for (const throttle of throttles) await consumeThrottle({ services, connection }, throttle);
    });

    const account = await findAccount(services.database.reader, email);
    if (!account) return http.body(null, 204);
    const author = { workspaceId: account.workspaceId, member: null };
    await writeWorkspace(services, author, async (transaction) => {
      // The account may have been removed, or changed its address, since it was read.
      const currentAccount = await findAccount(transaction.connection, email);
      if (currentAccount?.authUid === account.authUid)
        await mailResetCode(transaction, account, client);
    });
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
    const isCorrect = await verifyGuess(
      services,
      await listAccountThrottles(services, { action: 'reset-password', email, client }),
      async () => account && verifyResetCode(services, account, code, client),
    );
    if (!account || !isCorrect) throw createWrongCodeError();

    const passwordHash = await hashPassword(password);
    const author = { workspaceId: account.workspaceId, member: null };
    await writeWorkspace(services, author, async (transaction) => {
      if (!(await consumeResetCode(transaction, account, code))) throw createWrongCodeError();
      await setPassword(transaction, account, { passwordHash, keptSessionId: null });
      // The next step is a sign-in, which earlier wrong passwords must not block.
      await rememberAddress(transaction, account.authUid, client);
      await resetThrottle(
        transaction,
        getAccountAddressThrottle({ action: 'sign-in', email, client }),
      );
    });
    interruptHeldSyncs(services, account.workspaceId);
    return http.body(null, 204);
  },
});
