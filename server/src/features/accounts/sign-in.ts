import { signInFields, type SignInResponse } from '@crm/domain/api/accounts';
import { ApiError } from '@crm/domain/api/errors';
import * as v from 'valibot';
import type { Connection } from '../../database/database.ts';
import { Store } from '../../database/store.ts';
import { toObjectSchema } from '../../http/request-schemas.ts';
import { definePublicRoute, type Route } from '../../http/route.ts';
import { describeRecord } from '../../records/record-schemas.ts';
import { writeWorkspace } from '../../records/write-workspace.ts';
import type { Services } from '../../services.ts';
import { verifyPassword } from './password.ts';
import { tokensSchema } from './session-routes.ts';
import { type Account, startSession } from './sessions.ts';

export const signInResponseSchema = v.object({
  ...tokensSchema.entries,
  member: describeRecord('members'),
  workspace: describeRecord('workspaces'),
});

export function findAccount({ db }: Connection, email: string): Promise<Account | undefined> {
  return db
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', email.toLowerCase())
    .executeTakeFirst();
}

export async function signInAccount(
  services: Services,
  connection: Connection,
  account: Account,
): Promise<SignInResponse> {
  const store = new Store(connection, account.workspaceId);
  return {
    ...(await startSession(services, connection, account)),
    member: await store.getRecord('members', account.memberId),
    workspace: await store.getRecord('workspaces', account.workspaceId),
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
  async handle({ services, body, http }) {
    const account = await findAccount(services.database.reader, body.email);
    const isCorrect = await verifyPassword(body.password, account?.passwordHash);
    if (!account || !isCorrect) throw createWrongCredentialsError();

    const author = { workspaceId: account.workspaceId, member: null };
    const response = await writeWorkspace(services, author, async ({ connection }) => {
      // The account may have been removed, or its password reset, during the verification.
      const currentAccount = await findAccount(connection, body.email);
      if (currentAccount?.passwordHash !== account.passwordHash)
        throw createWrongCredentialsError();
      return signInAccount(services, connection, account);
    });
    return http.json(response);
  },
});
