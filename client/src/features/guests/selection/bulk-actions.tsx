import { listDistinct } from '@crm/domain/collections';
import { formatCount } from '@crm/domain/format/count';
import { getRsvpSubjectId } from '@crm/domain/queries/parties';
import { splitLabels } from '@crm/domain/schema/labels-field';
import type { ValuesOf } from '@crm/domain/schema/registry';
import type { Client } from '../../../data/client.ts';
import { sendBatch } from '../../../data/writes.ts';
import { chooseOption } from '../../../ui/dialogs/choose-option.tsx';
import { confirmAction } from '../../../ui/dialogs/confirm-action.tsx';
import { openDialog } from '../../../ui/dialogs/dialog-host.tsx';
import { pickRecord } from '../../../ui/form/record-picker.tsx';
import { mailRsvpLinks } from '../../rsvp/send-links.ts';
import type { GuestOverview } from '../guest-overview.ts';
import { type Guest, listGuestIds } from '../guest-queries.ts';
import { changeInvitations, type InvitationAction } from '../invitation-writes.ts';
import { createPartySource } from '../party-source.tsx';
import { RSVP_OPTIONS } from '../rsvp-button.tsx';
import { InviteDialog } from './invite-dialog.tsx';
import { TagDialog } from './tag-dialog.tsx';

export interface BulkContext {
  client: Client;
  overview: GuestOverview;
  /** The function that the list is filtered by. */
  functionId: string | null;
  guests: Guest[];
}

/** Resolves to a confirmation to show, or to null when the user cancelled. */
export type BulkAction = (context: BulkContext) => Promise<string | null>;

async function updateGuests(
  { client, guests }: BulkContext,
  getValues: (guest: Guest) => Partial<ValuesOf<'guests'>>,
): Promise<string> {
  await sendBatch(
    client,
    guests.map((guest) => ({
      action: 'update',
      entity: 'guests',
      id: guest.id,
      values: getValues(guest),
    })),
  );
  return `Updated ${formatCount(guests.length, 'guest')}.`;
}

export function createInvitationAction(action: InvitationAction): BulkAction {
  return ({ overview, guests }) =>
    openDialog<string>((close) => (
      <InviteDialog
        action={action}
        overview={overview}
        guestIds={guests.map(({ id }) => id)}
        onClose={close}
      />
    ));
}

export const moveToParty: BulkAction = async (context) => {
  const source = createPartySource(context.overview.eventId);
  const partyId = await pickRecord({ title: 'Put in a party', source });
  return partyId && updateGuests(context, () => ({ partyId }));
};

export const addTag: BulkAction = (context) =>
  openDialog<string>((close) => (
    <TagDialog
      suggestions={context.overview.facets.tags}
      saveTag={(text) =>
        updateGuests(context, ({ tags }) => ({ tags: [...tags, ...splitLabels(text)] }))
      }
      onClose={close}
    />
  ));

export const removeTag: BulkAction = async (context) => {
  const usedTags = listDistinct(context.guests.flatMap(({ tags }) => tags));
  const options = usedTags.map((tag) => ({ value: tag, label: tag }));
  const option = await chooseOption({ title: 'Remove a tag', options });
  if (!option) return null;
  return updateGuests(context, ({ tags }) => ({
    tags: tags.filter((tag) => tag !== option.value),
  }));
};

/** Applies to the function that the list is filtered by, or else to the whole event. */
export const setRsvp: BulkAction = async (context) => {
  const { client, overview, functionId, guests } = context;
  const eventFunction = overview.functions.find(({ id }) => id === functionId);
  const title = `RSVP for ${eventFunction?.title ?? 'the whole event'}`;
  const option = await chooseOption({ title, options: RSVP_OPTIONS });
  if (!option) return null;
  const values = { rsvp: option.value };
  if (!eventFunction) return updateGuests(context, () => values);

  const { eventId } = overview;
  const filter = { eventId, functionId, rsvp: 'all', group: null, searchText: '' } as const;
  const invitedIds = new Set(await listGuestIds(client.copy.db, filter));
  const guestIds = guests.map(({ id }) => id).filter((id) => invitedIds.has(id));
  if (guestIds.length === 0) return `None of them is invited to ${eventFunction.title}.`;
  const selection = { guestIds, functionIds: [eventFunction.id] };
  await changeInvitations(client, eventId, 'invite', { ...selection, ...values });
  return `Updated ${formatCount(guestIds.length, 'answer')}.`;
};

export const mailLinks: BulkAction = ({ client, overview, guests }) => {
  const guestIdByParty = new Map(guests.map((guest) => [getRsvpSubjectId(guest), guest.id]));
  return mailRsvpLinks(client, overview.eventId, [...guestIdByParty.values()]);
};

export const deleteGuests: BulkAction = async ({ client, guests }) => {
  const selectedGuests = formatCount(guests.length, 'guest');
  const isConfirmed = await confirmAction({
    title: `Delete ${selectedGuests}?`,
    message: 'This also deletes their invitations and answers. This cannot be undone.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return null;
  await sendBatch(
    client,
    guests.map(({ id }) => ({ action: 'delete', entity: 'guests', id })),
  );
  return `Deleted ${selectedGuests}.`;
};
