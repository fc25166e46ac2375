import { ApiError } from '@crm/domain/api/errors';
import { inviteSchema, uninviteSchema } from '@crm/domain/api/invitations';
import type { Rsvp } from '@crm/domain/entities/guest';
import { hasInvitations, listGuestInvitations } from '@crm/domain/queries/invitations';
import type { RecordOf } from '@crm/domain/schema/registry';
import { defineRoute, type Route } from '../../http/route.ts';
import type { Transaction } from '../../records/transaction.ts';
import { ensureGuestInvitations, ensureInvitations, inviteGuests } from './invitations.ts';
import { assertEventHasFunctions, getSelectedGuests } from './selection.ts';
import { withdrawInvitations } from './uninvite.ts';

function listFunctionInvitations(
  { db }: Transaction,
  functionIds: string[],
): Promise<RecordOf<'invitations'>[]> {
  return db.selectFrom('invitations').selectAll().where('functionId', 'in', functionIds).execute();
}

async function setAnswers(
  transaction: Transaction,
  { guestIds, functionIds }: { guestIds: string[]; functionIds: string[] },
  rsvp: Rsvp,
): Promise<void> {
  const invitations = await listGuestInvitations(transaction.db, guestIds);
  const selected = invitations.filter(({ functionId }) => functionIds.includes(functionId));
  await transaction.updateRecords(
    'invitations',
    selected.map(({ id }) => ({ id, rsvp })),
  );
}

const inviteRoute = defineRoute({
  method: 'post',
  path: '/v1/events/:id/invite',
  summary: 'Invite guests to functions; without `rsvp`, existing invitations keep their answers',
  body: inviteSchema,
  responses: { 204: null },
  async handle({ write, id, body, http }) {
    await write(async (transaction) => {
      const guestById = await getSelectedGuests(transaction, id, body.guestIds);
      await assertEventHasFunctions(transaction, id, body.functionIds);
      const guests = [...guestById.values()];
      await ensureGuestInvitations(transaction, id, guests);
      await inviteGuests(transaction, guests, body.functionIds);
      if (body.rsvp) await setAnswers(transaction, body, body.rsvp);
      if (!body.uninviteOthers) return;
      await ensureInvitations(transaction, id);
      const invitations = await listFunctionInvitations(transaction, body.functionIds);
      const others = invitations.filter(({ guestId }) => !guestById.has(guestId));
      await withdrawInvitations(transaction, others);
    });
    return http.body(null, 204);
  },
});

const uninviteRoute = defineRoute({
  method: 'post',
  path: '/v1/events/:id/uninvite',
  summary: 'Un-invite guests from functions',
  body: uninviteSchema,
  responses: { 204: null },
  async handle({ write, id, body, http }) {
    await write(async (transaction) => {
      const guestById = await getSelectedGuests(transaction, id, body.guestIds);
      await assertEventHasFunctions(transaction, id, body.functionIds);
      await ensureInvitations(transaction, id);
      const invitations = await listFunctionInvitations(transaction, body.functionIds);
      const selected = invitations.filter(({ guestId }) => guestById.has(guestId));
      await withdrawInvitations(transaction, selected);
      if (!(await hasInvitations(transaction.db, id))) {
        throw new ApiError(
          'conflict',
          'Keep at least one guest invited. Without invitations, everyone counts as invited to everything.',
        );
      }
    });
    return http.body(null, 204);
  },
});

export const invitationRoutes: Route[] = [inviteRoute, uninviteRoute];
