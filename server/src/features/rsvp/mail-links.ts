import { ApiError } from '@crm/domain/api/errors';
import { guestIdsSchema } from '@crm/domain/api/invitations';
import { type RsvpMailResult, rsvpMailResultSchema } from '@crm/domain/api/rsvp';
import { groupBy } from '@crm/domain/collections';
import { isEveryoneInvitedTo, selectEventInvitations } from '@crm/domain/queries/invitations';
import { getRsvpSubjectId } from '@crm/domain/queries/parties';
import { MILLISECONDS_PER_MINUTE } from '@crm/domain/rules/durations';
import type { RecordOf } from '@crm/domain/schema/registry';
import * as v from 'valibot';
import { formatLongDate } from '../../format/format-date.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import type { Transaction } from '../../records/transaction.ts';
import { processInChunks } from '../../records/yielding-chunks.ts';
import { getSelectedGuests } from '../guests/selection.ts';
import { ensureLinks } from '../links/links.ts';
import { queueMails } from '../mail/queue-mails.ts';
import type { Mail } from '../mail/render-mail.ts';
import { claimFirstAttempt } from '../throttles/throttle.ts';
import { getClosedMessage } from './party-view.ts';

/** Makes a retried request, or a second planner's, send no second mail. */
const RESEND_INTERVAL_MS = 10 * MILLISECONDS_PER_MINUTE;

type Member = Pick<RecordOf<'guests'>, 'id' | 'name' | 'email' | 'partyId'>;

interface Recipient {
  guestId: string;
  subjectId: string;
  name: string;
  email: string;
}

/** Lists the members of each party that holds one of `guestIds`, sorted by id. */
async function listSelectedParties(
  transaction: Transaction,
  eventId: string,
  guestIds: string[],
): Promise<Member[][]> {
  const selectedById = await getSelectedGuests(transaction, eventId, guestIds);
  const guests = await transaction.db
    .selectFrom('guests')
    .select(['id', 'name', 'email', 'partyId'])
    .where('eventId', '=', eventId)
    .orderBy('id')
    .execute();
  const parties = [...groupBy(guests, getRsvpSubjectId).values()];
  return parties.filter((members) => members.some(({ id }) => selectedById.has(id)));
}

async function listInvitedParties(
  { db }: Transaction,
  eventId: string,
  parties: Member[][],
): Promise<Member[][]> {
  if (await isEveryoneInvitedTo(db, eventId)) return parties;
  const rows = await selectEventInvitations(db, eventId).select('guestId').distinct().execute();
  const invitedIds = new Set(rows.map(({ guestId }) => guestId));
  return parties.filter((members) => members.some(({ id }) => invitedIds.has(id)));
}

function findRecipient(members: Member[]): Recipient | null {
  const addressee = members.find((member) => member.email !== null);
  if (!addressee?.email) return null;
  const { id: guestId, name, email } = addressee;
  return { guestId, subjectId: getRsvpSubjectId(addressee), name, email };
}

async function listDueRecipients(
  transaction: Transaction,
  recipients: Recipient[],
): Promise<Recipient[]> {
  const dueRecipients: Recipient[] = [];
  await processInChunks(recipients, async (chunk) => {
    for (const recipient of chunk) {
      const key = ['rsvp-mail', transaction.workspaceId, recipient.subjectId, recipient.email];
      if (await claimFirstAttempt(transaction, key, RESEND_INTERVAL_MS))
        dueRecipients.push(recipient);
    }
  });
  return dueRecipients;
}

async function mailLinks(
  transaction: Transaction,
  event: RecordOf<'events'>,
  recipients: Recipient[],
): Promise<void> {
  const { member, workspace, now } = transaction;
  const targetIds = recipients.map(({ subjectId }) => subjectId);
  const linkBySubjectId = await ensureLinks(transaction, { kind: 'rsvp', targetIds });
  const deadline = event.rsvpDeadline ? ` by ${formatLongDate(event.rsvpDeadline)}` : '';
  const mails = recipients.map(({ subjectId, name, email }): Mail => {
    const link = linkBySubjectId.get(subjectId);
    return {
      to: email,
      replyTo: member?.email,
      subject: `You are invited: ${event.name}`,
      paragraphs: [
        `Dear ${name},`,
        `Please tell us${deadline} whether you can come. The same link holds the times and your pass for the door.`,
        workspace.name,
      ],
      button: link && { label: 'Answer the invitation', url: link.url },
    };
  });
  await queueMails(transaction, mails);
  await transaction.updateRecords(
    'guests',
    recipients.map(({ guestId }) => ({ id: guestId, rsvpSentAt: now })),
  );
}

export const mailRsvpLinksRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/events/:id/send-rsvp-links',
  summary: 'Mail one RSVP link to the party of each of the guests',
  body: v.object({ guestIds: guestIdsSchema }),
  responses: { 200: rsvpMailResultSchema },
  handle: ({ write, id, body, http }) =>
    write(async (transaction) => {
      const event = await transaction.getRecord('events', id);
      if (getClosedMessage(event, transaction.now)) {
        const message =
          "The links no longer take answers. Check the deadline and the event's status.";
        throw new ApiError('conflict', message);
      }
      const parties = await listSelectedParties(transaction, id, body.guestIds);
      const invitedParties = await listInvitedParties(transaction, id, parties);
      const recipients = invitedParties
        .map(findRecipient)
        .filter((recipient) => recipient !== null);
      const dueRecipients = await listDueRecipients(transaction, recipients);
      await mailLinks(transaction, event, dueRecipients);
      return http.json({
        sentCount: dueRecipients.length,
        recentlySentCount: recipients.length - dueRecipients.length,
        withoutEmailCount: invitedParties.length - recipients.length,
        uninvitedCount: parties.length - invitedParties.length,
      } satisfies RsvpMailResult);
    }),
});
