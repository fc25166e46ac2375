import type { Rsvp } from '@crm/domain/entities/guest';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Client } from '../../data/client.ts';
import { sendWrite, updateRecord } from '../../data/writes.ts';
import type { Guest } from './guest-queries.ts';

export type InvitationAction = 'invite' | 'uninvite';

export async function changeInvitations(
  client: Client,
  eventId: string,
  action: InvitationAction,
  body: { guestIds: string[]; functionIds: string[]; uninviteOthers?: boolean },
): Promise<void> {
  await sendWrite(client, { method: 'POST', path: `/v1/events/${eventId}/${action}`, body });
}

/** Uses the invite action, because creating an event's first invitation would un-invite the rest. */
export async function inviteWithRsvp(
  client: Client,
  guest: Guest,
  functionId: string,
  rsvp: Rsvp,
): Promise<void> {
  const selection = { guestIds: [guest.id], functionIds: [functionId] };
  await changeInvitations(client, guest.eventId, 'invite', selection);
  const { body } = await client.api.send<{ items: RecordOf<'invitations'>[] }>({
    method: 'GET',
    path: `/v1/invitations?guestId=${guest.id}&functionId=${functionId}`,
  });
  for (const invitation of body.items)
    await updateRecord(client, 'invitations', invitation, { rsvp });
}
