import { walkInFields } from '@crm/domain/api/check-in';
import { ApiError } from '@crm/domain/api/errors';
import { makeOptional } from '@crm/domain/schema/field';
import { idField } from '@crm/domain/schema/field-types';
import { toObjectSchema } from '../../http/request-schemas.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { describeRecord } from '../../records/record-schemas.ts';
import type { Transaction } from '../../records/transaction.ts';
import {
  type FunctionSelection,
  getFunctionSelection,
  requireInvitations,
} from '../guests/function-selection.ts';
import { checkInGuests } from './check-in.ts';

/** The answer is yes for this function only, so the other functions' head counts stay the same. */
async function checkInWalkIn(
  transaction: Transaction,
  selection: FunctionSelection,
): Promise<void> {
  const invitations = await requireInvitations(transaction, selection, { inviteMissing: true });
  const accepted = await transaction.updateRecords(
    'invitations',
    invitations.map(({ id }) => ({ id, rsvp: 'yes' })),
  );
  await checkInGuests(transaction, accepted);
}

export const walkInRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/functions/:id/walk-ins',
  summary: 'Add a guest and check them in; the same guest id again returns that guest',
  body: toObjectSchema({ id: makeOptional(idField), ...walkInFields }),
  responses: { 201: describeRecord('guests'), 200: describeRecord('guests') },
  handle: ({ write, id: functionId, body: { id, ...values }, http }) =>
    write(async (transaction) => {
      const { eventId, eventFunction } = await getFunctionSelection(transaction, functionId, []);
      const existingGuest = id ? await transaction.findRecord('guests', id) : null;
      if (existingGuest?.eventId === eventId) return http.json(existingGuest);
      if (existingGuest) throw new ApiError('conflict', 'Another guest already has this id.');

      const input = { ...values, id: id ?? undefined, eventId };
      const guest = await transaction.createRecord('guests', input);
      await checkInWalkIn(transaction, { eventId, eventFunction, guests: [guest] });
      return http.json(await transaction.getRecord('guests', guest.id), 201);
    }),
});
