import type { Rsvp } from '@crm/domain/entities/guest';
import type { Client } from '../../data/client.ts';
import { sendWrite } from '../../data/writes.ts';

export type InvitationAction = 'invite' | 'uninvite';

export async function changeInvitations(
  client: Client,
  eventId: string,
  action: InvitationAction,
  body: { guestIds: string[]; functionIds: string[]; uninviteOthers?: boolean; rsvp?: Rsvp },
): Promise<void> {
  await sendWrite(client, { method: 'POST', path: `/v1/events/${eventId}/${action}`, body });
}
