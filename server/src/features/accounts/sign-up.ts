import {
  createWorkspaceFields,
  joinWorkspaceFields,
  type SignInResponse,
} from '@crm/domain/api/accounts';
import { ApiError } from '@crm/domain/api/errors';
import { MILLISECONDS_PER_HOUR } from '@crm/domain/rules/durations';
import type { Values } from '@crm/domain/schema/entity';
import type { RecordOf } from '@crm/domain/schema/registry';
import { v7 as createUuid } from 'uuid';
import * as v from 'valibot';
import { isLoopbackHost } from '../../config/loopback.ts';
import { getClientAddress } from '../../http/client-address.ts';
import { jsonObjectSchema, parseInput, toObjectSchema } from '../../http/request-schemas.ts';
import { definePublicRoute, type PublicRequest, type Route } from '../../http/route.ts';
import type { Transaction } from '../../records/transaction.ts';
import { writeNewWorkspace, writeWorkspace } from '../../records/write-workspace.ts';
import type { Services } from '../../services.ts';
import { createWrongInviteError, findInvitedWorkspaceId } from '../members/invites.ts';
import { consumeThrottle } from '../throttles/throttle.ts';
import { verifyGuess } from '../throttles/verify-guess.ts';
import { claimFirstWorkspace } from '../workspace/first-workspace.ts';
import { GUESS_LIMIT } from './account-throttles.ts';
import { type ClientInfo, getClientInfo } from './client-info.ts';
import { insertAccount } from './credentials.ts';
import { hashPassword } from './password.ts';
import { signInAccount, signInResponseSchema } from './sign-in.ts';

const NEW_WORKSPACE_LIMIT = {
  limit: 20,
  windowMs: MILLISECONDS_PER_HOUR,
  message: 'There have been too many sign-ups from your network.',
};

const createWorkspaceSchema = toObjectSchema(createWorkspaceFields);
const joinWorkspaceSchema = toObjectSchema(joinWorkspaceFields);

interface NewMember extends Pick<RecordOf<'members'>, 'id' | 'displayName' | 'role'> {
  email: string;
  passwordHash: string;
}

async function addMember(
  transaction: Transaction,
  { passwordHash, ...member }: NewMember,
  client: ClientInfo,
): Promise<SignInResponse> {
  const { connection, workspaceId } = transaction;
  const authUid = createUuid();
  const email = member.email.toLowerCase();
  const account = { authUid, workspaceId, memberId: member.id, email, passwordHash };
  await insertAccount(connection, account);
  await transaction.createRecord('members', { ...member, authUid, email });
  return signInAccount(transaction, account, client);
}

/** Each workspace adds its own share of storage, mail and writes. Loopback is the operator's own. */
async function consumeSignUpThrottle(request: PublicRequest, client: ClientInfo): Promise<void> {
  if (isLoopbackHost(getClientAddress(request))) return;
  const { services } = request;
  const throttle = { ...NEW_WORKSPACE_LIMIT, key: ['new-workspace', client.addressHash] };
  await services.database.runTransaction((connection) =>
    consumeThrottle({ services, connection }, throttle),
  );
}

async function createWorkspace(
  request: PublicRequest,
  input: Values<typeof createWorkspaceFields>,
  client: ClientInfo,
): Promise<SignInResponse> {
  await consumeSignUpThrottle(request, client);
  const { services } = request;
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
    return addMember(transaction, owner, client);
  });
}

async function joinWorkspace(
  services: Services,
  input: Values<typeof joinWorkspaceFields>,
  client: ClientInfo,
): Promise<SignInResponse> {
  const { inviteCode, displayName, email } = input;
  const throttle = { ...GUESS_LIMIT, key: ['invite-code', client.addressHash] };
  const workspaceId = await verifyGuess(services, [throttle], () =>
    findInvitedWorkspaceId(
      services.database.reader,
      inviteCode,
      services.clock.now().toISOString(),
    ),
  );
  if (!workspaceId) throw createWrongInviteError();
  const member: NewMember = {
    id: createUuid(),
    role: 'member',
    displayName,
    email,
    passwordHash: await hashPassword(input.password),
  };
  return writeWorkspace(services, { workspaceId, member: null }, async (transaction) => {
    // The code may have been replaced while the password was being hashed.
    const { connection, now } = transaction;
    if (!(await findInvitedWorkspaceId(connection, inviteCode, now)))
      throw createWrongInviteError();
    return addMember(transaction, member, client);
  });
}

export const signUpRoute: Route = definePublicRoute({
  method: 'post',
  path: '/v1/auth/sign-up',
  summary: 'Create an account, with a new workspace or an invite code',
  body: jsonObjectSchema,
  documentedBody: v.union([createWorkspaceSchema, joinWorkspaceSchema]),
  responses: { 201: signInResponseSchema },
  async handle(request) {
    const { services, body, http } = request;
    const client = getClientInfo(request);
    const hasInviteCode = body.inviteCode !== undefined && body.inviteCode !== null;
    const response = hasInviteCode
      ? await joinWorkspace(services, parseInput(joinWorkspaceSchema, body), client)
      : await createWorkspace(request, parseInput(createWorkspaceSchema, body), client);
    return http.json(response, 201);
  },
});
