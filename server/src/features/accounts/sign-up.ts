import {
  createWorkspaceFields,
  joinWorkspaceFields,
  type SignInResponse,
} from '@crm/domain/api/accounts';
import { ApiError, createFieldError } from '@crm/domain/api/errors';
import type { Values } from '@crm/domain/schema/entity';
import type { RecordOf } from '@crm/domain/schema/registry';
import { v7 as createUuid } from 'uuid';
import * as v from 'valibot';
import { jsonObjectSchema, parseInput, toObjectSchema } from '../../http/request-schemas.ts';
import { definePublicRoute, type Route } from '../../http/route.ts';
import type { Transaction } from '../../records/transaction.ts';
import { writeNewWorkspace, writeWorkspace } from '../../records/write-workspace.ts';
import type { Services } from '../../services.ts';
import { getInvitedWorkspaceId } from '../members/invites.ts';
import { claimFirstWorkspace } from '../workspace/first-workspace.ts';
import { hashPassword } from './password.ts';
import { signInAccount, signInResponseSchema } from './sign-in.ts';

const createWorkspaceSchema = toObjectSchema(createWorkspaceFields);
const joinWorkspaceSchema = toObjectSchema(joinWorkspaceFields);

interface NewMember extends Pick<RecordOf<'members'>, 'id' | 'displayName' | 'role'> {
  email: string;
  passwordHash: string;
}

async function addMember(
  services: Services,
  transaction: Transaction,
  { passwordHash, ...member }: NewMember,
): Promise<SignInResponse> {
  const authUid = createUuid();
  const email = member.email.toLowerCase();
  const account = await transaction.connection.db
    .insertInto('accounts')
    .values({
      authUid,
      workspaceId: transaction.workspaceId,
      memberId: member.id,
      email,
      passwordHash,
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!account) {
    throw createFieldError(
      'duplicate',
      'email',
      'This e-mail address already has an account. Sign in instead.',
    );
  }
  await transaction.createRecord('members', { ...member, authUid, email });
  return signInAccount(services, transaction.connection, account);
}

async function createWorkspace(
  services: Services,
  input: Values<typeof createWorkspaceFields>,
): Promise<SignInResponse> {
  const { workspaceName, currency, timeZone, region, displayName, email } = input;
  const owner: NewMember = {
    id: createUuid(),
    role: 'owner',
    displayName,
    email,
    passwordHash: await hashPassword(input.password),
  };
  const workspace = { name: workspaceName, ownerId: owner.id, currency, timeZone, region };
  return writeNewWorkspace(services, workspace, async (transaction) => {
    const isFirstWorkspace = await claimFirstWorkspace(transaction);
    if (!isFirstWorkspace && services.settings.signUp === 'invite-only') {
      throw new ApiError(
        'forbidden',
        'This server takes no new workspaces. Ask your team for an invite code, and join with it.',
      );
    }
    return addMember(services, transaction, owner);
  });
}

async function joinWorkspace(
  services: Services,
  input: Values<typeof joinWorkspaceFields>,
): Promise<SignInResponse> {
  const { inviteCode, displayName, email } = input;
  const workspaceId = await getInvitedWorkspaceId(
    services.database.reader,
    inviteCode,
    services.clock.now().toISOString(),
  );
  const member: NewMember = {
    id: createUuid(),
    role: 'member',
    displayName,
    email,
    passwordHash: await hashPassword(input.password),
  };
  return writeWorkspace(services, { workspaceId, member: null }, async (transaction) => {
    // The code may have been replaced while the password was being hashed.
    await getInvitedWorkspaceId(transaction.connection, inviteCode, transaction.now);
    return addMember(services, transaction, member);
  });
}

export const signUpRoute: Route = definePublicRoute({
  method: 'post',
  path: '/v1/auth/sign-up',
  summary: 'Create an account, with a new workspace or an invite code',
  body: jsonObjectSchema,
  documentedBody: v.union([createWorkspaceSchema, joinWorkspaceSchema]),
  responses: { 201: signInResponseSchema },
  async handle({ services, body, http }) {
    const hasInviteCode = body.inviteCode !== undefined && body.inviteCode !== null;
    const response = hasInviteCode
      ? await joinWorkspace(services, parseInput(joinWorkspaceSchema, body))
      : await createWorkspace(services, parseInput(createWorkspaceSchema, body));
    return http.json(response, 201);
  },
});
