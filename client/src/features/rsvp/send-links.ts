import type { RsvpMailResult } from '@crm/domain/api/rsvp';
import { formatCount } from '@crm/domain/format/count';
import { getRsvpSubjectId, listPartyMembers } from '@crm/domain/queries/parties';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Client } from '../../data/client.ts';
import { updateOptimistically } from '../../data/optimistic-updates.ts';
import { sendWrite } from '../../data/writes.ts';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { openExternalUrl } from '../../ui/external-url.ts';
import { ensureLink } from '../links/shared-links.ts';

function formatPartyCount(count: number): string {
  return formatCount(count, 'party', 'parties');
}

function describeResult({
  sentCount,
  recentlySentCount,
  withoutEmailCount,
  uninvitedCount,
}: RsvpMailResult): string {
  const sentences = [
    sentCount > 0 ? `Sending to ${formatPartyCount(sentCount)}.` : 'Nothing was sent.',
    recentlySentCount > 0 && `${formatPartyCount(recentlySentCount)} got it a few minutes ago.`,
    withoutEmailCount > 0 && `No e-mail address for ${formatPartyCount(withoutEmailCount)}.`,
    uninvitedCount > 0 && `Left out ${formatPartyCount(uninvitedCount)} not invited to anything.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** `guestIds` holds one guest of each party. Resolves to a confirmation, or null when cancelled. */
export async function mailRsvpLinks(
  client: Client,
  eventId: string,
  guestIds: string[],
): Promise<string | null> {
  const isConfirmed = await confirmAction({
    title: `E-mail ${formatPartyCount(guestIds.length)}?`,
    message:
      'Each party with an e-mail address gets one message with its own RSVP link. Replies come to you.',
    confirmLabel: 'Send',
  });
  if (!isConfirmed) return null;
  const path = `/v1/events/${eventId}/send-rsvp-links`;
  const response = await sendWrite<RsvpMailResult>(client, {
    method: 'POST',
    path,
    body: { guestIds },
  });
  return describeResult(response.body);
}

/** Sends the link of `guest`'s party. Without a phone number, WhatsApp asks for the recipient. */
export async function sendLinkByWhatsApp(
  client: Client,
  eventName: string,
  guest: Pick<RecordOf<'guests'>, 'id' | 'partyId'>,
): Promise<void> {
  const members = await listPartyMembers(client.copy.db, guest);
  const options = members.flatMap(({ name, phone }) =>
    phone ? [{ value: phone, label: name }] : [],
  );
  const recipient =
    options.length > 1 ? await chooseOption({ title: 'Send to', options }) : options[0];
  if (recipient === null) return;

  const { url } = await ensureLink(client, { kind: 'rsvp', targetId: getRsvpSubjectId(guest) });
  const text = `You are invited to ${eventName}. Please tell us whether you can come: ${url}`;
  const digits = recipient?.value.slice(1) ?? '';
  await openExternalUrl(`https://wa.me/${digits}?text=${encodeURIComponent(text)}`);
  await updateOptimistically(client, 'guests', guest, { rsvpSentAt: new Date().toISOString() });
}
