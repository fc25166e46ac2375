import {
  changeEmailFields,
  changePasswordFields,
  confirmPasswordFields,
} from '@crm/domain/api/accounts';
import { ApiError } from '@crm/domain/api/errors';
import { toObjectSchema } from '../../http/request-schemas.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { removeMember } from '../members/remove-member.ts';
import { confirmPassword } from './confirm-password.ts';
import { setEmail, setPassword } from './credentials.ts';
import { hashPassword } from './password.ts';
import { interruptHeldSyncs } from './sessions.ts';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/v1/account/password',
    summary: "Change the caller's password, and sign out their other devices",
    body: toObjectSchema(changePasswordFields),
    responses: { 204: null },
    async handle(request) {
      const { services, session, store, body, http } = request;
      const write = await confirmPassword(request);
      const passwordHash = await hashPassword(body.password);
      await write((transaction, account) =>
        setPassword(transaction, account, { passwordHash, keptSessionId: session.id }),
      );
      interruptHeldSyncs(services, store.workspaceId);
      return http.body(null, 204);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/v1/account/email',
    summary: "Change the caller's e-mail address",
    body: toObjectSchema(changeEmailFields),
    responses: { 204: null },
    async handle(request) {
      const write = await confirmPassword(request);
      await write((transaction, account) => setEmail(transaction, account, request.body.email));
      return request.http.body(null, 204);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/v1/account/delete',
    summary: "Delete the caller's account, and give their open work to the Owner",
    body: toObjectSchema(confirmPasswordFields),
    responses: { 204: null },
    async handle(request) {
      if (request.session.member.role === 'owner') {
        throw new ApiError(
          'conflict',
          'You are the Owner. Hand over ownership first, or delete the whole workspace.',
        );
      }
      const write = await confirmPassword(request);
      await write((transaction, account) => removeMember(transaction, account.memberId));
      return request.http.body(null, 204);
    },
  }),
];
