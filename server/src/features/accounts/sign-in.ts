import { signInFields, type SignInResponse, tokensSchema } from '@crm/domain/api/accounts';
import { ApiError } from '@crm/domain/api/errors';
import * as v from 'valibot';
import { toObjectSchema } from '../../http/request-schemas.ts';
import { definePublicRoute, type Route } from '../../http/route.ts';
import { describeRecord } from '../../records/record-schemas.ts';
import type { Transaction } from '../../records/transaction.ts';
import { writeWorkspace } from '../../records/write-workspace.ts';
import { verifyGuess } from '../throttles/verify-guess.ts';
import { listAccountThrottles } from './account-throttles.ts';
import { type ClientInfo, getClientInfo } from './client-info.ts';
import { findAccount } from './credentials.ts';
import { verifyPassword } from './password.ts';
import { type Account, startSession } from './sessions.ts';

export const signInResponseSchema = v.object({
  ...tokensSchema.entries,
  member: describeRecord('members'),
  workspace: describeRecord('workspaces'),
});

export async function signInAccount(
  transaction: Transaction,
  account: Account,
  client: ClientInfo,
): Promise<SignInResponse> {
  return {
    ...(await startSession(transaction, account, client)),
    member: await transaction.getRecord('members', account.memberId),
    workspace: await transaction.getRecord('workspaces', account.workspaceId),
  };
}

function createWrongCredentialsError(): ApiError {
  return new ApiError('unauthenticated', 'That e-mail address and password do not match.');
}

export const signInRoute: Route = definePublicRoute({
  method: 'post',
  path: '/v1/auth/sign-in',
  summary: 'Sign in with an e-mail address and password',
  body: toObjectSchema(signInFields),
  responses: { 200: signInResponseSchema },
  async handle(request) {
    const { services, body, http } = request;
    const client = getClientInfo(request);
    const account = await findAccount(services.database.reader, body.email);
    const isCorrect = await verifyGuess(
      services,
      await listAccountThrottles(services, { action: 'sign-in', email: body.email, client }),
      () => verifyPassword(body.password, account?.passwordHash),
    );
    if (!account || !isCorrect) throw createWrongCredentialsError();

    const author = { workspaceId: account.workspaceId, member: null };
    const response = await writeWorkspace(services, author, async (transaction) => {
      // The account may have been removed, or its password reset, during the verification.
      const currentAccount = await findAccount(transaction.connection, body.email);
      if (currentAccount?.passwordHash !== account.passwordHash)
        throw createWrongCredentialsError();
      return signInAccount(transaction, account, client);
    });
    return http.json(response);
  },
});
