import { emailFields, memberInviteSchema } from '@crm/domain/api/accounts';
import { ApiError } from '@crm/domain/api/errors';
import { member as memberEntity } from '@crm/domain/entities/member';
import { pickWritableValues } from '@crm/domain/schema/validate';
import { jsonObjectSchema, toObjectSchema } from '../../http/request-schemas.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { describeInput, describeRecord } from '../../records/record-schemas.ts';
import { mailInvitation } from './invitation-mail.ts';
import { getCurrentInvite, replaceInvite } from './invites.ts';
import { removeMember } from './remove-member.ts';
import { transferOwnership } from './transfer-ownership.ts';

export const memberRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/v1/invite',
    summary: 'Read the invite code',
    access: 'owner',
    responses: { 200: memberInviteSchema },
    handle: async ({ write, http }) => http.json(await write(getCurrentInvite)),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/invite',
    summary: 'Replace the invite code',
    access: 'owner',
    responses: { 200: memberInviteSchema },
    handle: async ({ write, http }) => http.json(await write(replaceInvite)),
  }),
  defineRoute({
    method: 'post',
    path: '/v1/invite/send',
    summary: 'Send the invite code by e-mail',
    access: 'owner',
    body: toObjectSchema(emailFields),
    responses: { 204: null },
    async handle({ session, write, body, http }) {
      await write((transaction) => mailInvitation(transaction, session.member, body.email));
      return http.body(null, 204);
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/v1/members/:id',
    summary: "Change the caller's profile; the Owner can change anyone's",
    body: jsonObjectSchema,
    documentedBody: describeInput(memberEntity.fields, 'update'),
    responses: { 200: describeRecord('members') },
    async handle({ session, write, id, body, http }) {
      if (session.member.role !== 'owner' && session.member.id !== id) {
        throw new ApiError('forbidden', "Only the Owner can change someone else's profile.");
      }
      const input = { ...pickWritableValues(memberEntity, body), id };
      return http.json(await write((transaction) => transaction.updateRecord('members', input)));
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/v1/members/:id',
    summary: 'Remove a member and give their open work to the Owner',
    access: 'owner',
    responses: { 204: null },
    async handle({ write, id, http }) {
      await write((transaction) => removeMember(transaction, id));
      return http.body(null, 204);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/v1/members/:id/make-owner',
    summary: 'Transfer ownership of the workspace to a member',
    access: 'owner',
    responses: { 200: describeRecord('members') },
    handle: async ({ write, id, http }) =>
      http.json(await write((transaction) => transferOwnership(transaction, id))),
  }),
];
