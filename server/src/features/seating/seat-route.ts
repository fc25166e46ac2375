import { guestIdsSchema } from '@crm/domain/api/invitations';
import { idField } from '@crm/domain/schema/field-types';
import * as v from 'valibot';
import { defineRoute, type Route } from '../../http/route.ts';
import { getFunctionSelection, requireInvitations } from '../guests/function-selection.ts';

export const seatRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/functions/:id/seat',
  summary: 'Seat all of the guests at a table, or none; a null tableId unseats them',
  body: v.object({ guestIds: guestIdsSchema, tableId: v.nullable(idField.schema) }),
  responses: { 204: null },
  async handle({ write, id: functionId, body: { guestIds, tableId }, http }) {
    await write(async (transaction) => {
      const selection = await getFunctionSelection(transaction, functionId, guestIds);
      const invitations = await requireInvitations(transaction, selection);
      await transaction.updateRecords(
        'invitations',
        invitations.map(({ id }) => ({ id, tableId })),
      );
    });
    return http.body(null, 204);
  },
});
