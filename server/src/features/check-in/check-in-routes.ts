import { checkInSchema, undoCheckInSchema } from '@crm/domain/api/check-in';
import * as v from 'valibot';
import { defineRoute, type Route } from '../../http/route.ts';
import { describeRecord } from '../../records/record-schemas.ts';
import {
  getFunctionSelection,
  listSelectedInvitations,
  requireInvitations,
} from '../guests/function-selection.ts';
import { checkInGuests, undoCheckIns } from './check-in.ts';

const invitationSchema = describeRecord('invitations');

const checkInInvitationRoute = defineRoute({
  method: 'post',
  path: '/v1/invitations/:id/check-in',
  summary: 'Check a guest in; a second arrival gets 409, saying when and by whom',
  responses: { 200: invitationSchema },
  async handle({ write, id, http }) {
    const { checkedIn } = await write(async (transaction) =>
      checkInGuests(transaction, [await transaction.getRecord('invitations', id)]),
    );
    return http.json(checkedIn[0]);
  },
});

const undoInvitationRoute = defineRoute({
  method: 'post',
  path: '/v1/invitations/:id/undo-check-in',
  summary: "Undo a guest's check-in",
  responses: { 204: null },
  async handle({ write, id, http }) {
    await write((transaction) => undoCheckIns(transaction, [{ id }]));
    return http.body(null, 204);
  },
});

const checkInGuestsRoute = defineRoute({
  method: 'post',
  path: '/v1/functions/:id/check-in',
  summary: 'Check guests in, also without invitations; 409 when all of them are already in',
  body: checkInSchema,
  responses: {
    200: v.object({
      checkedIn: v.array(invitationSchema),
      alreadyCheckedIn: v.array(invitationSchema),
    }),
  },
  async handle({ write, id, body: { guestIds, inviteMissing }, http }) {
    const result = await write(async (transaction) => {
      const selection = await getFunctionSelection(transaction, id, guestIds);
      const invitations = await requireInvitations(transaction, selection, { inviteMissing });
      return checkInGuests(transaction, invitations);
    });
    return http.json(result);
  },
});

const undoGuestsRoute = defineRoute({
  method: 'post',
  path: '/v1/functions/:id/undo-check-in',
  summary: 'Undo the check-ins of several guests',
  body: undoCheckInSchema,
  responses: { 204: null },
  async handle({ write, id, body, http }) {
    await write(async (transaction) => {
      const selection = await getFunctionSelection(transaction, id, body.guestIds);
      await undoCheckIns(transaction, await listSelectedInvitations(transaction, selection));
    });
    return http.body(null, 204);
  },
});

export const checkInRoutes: Route[] = [
  checkInInvitationRoute,
  undoInvitationRoute,
  checkInGuestsRoute,
  undoGuestsRoute,
];
