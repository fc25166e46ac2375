import { splitFullName } from '@crm/domain/entities/contact';
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_HOUR } from '@crm/domain/rules/durations';
import type { RecordOf } from '@crm/domain/schema/registry';
import { sql } from 'kysely';
import { v7 as createUuid } from 'uuid';
import { createSignature } from '../../crypto/signature.ts';
import { hasTombstone } from '../../database/change-log.ts';
import type { Transaction } from '../../records/transaction.ts';
import { queueNotifications } from '../mail/queue-mails.ts';
import { consumeThrottle } from '../throttles/throttle.ts';
import { formatLeadNote, formatLeadTitle, listMailParagraphs } from './describe-enquiry.ts';
import type { Enquiry } from './parse-enquiry.ts';

const ADDRESS_LIMIT = {
  limit: 10,
  windowMs: MILLISECONDS_PER_HOUR,
  message: 'Too many enquiries have come from your network.',
};
/** Above what one address can send in a day, so that a single sender cannot close the form. */
const LINK_LIMIT = {
  limit: 300,
  windowMs: MILLISECONDS_PER_DAY,
  message: 'This form has received too many enquiries today.',
};

interface Submission {
  enquiry: Enquiry;
  linkId: string;
  clientAddress: string;
  /** When the sender loaded the form. */
  issuedAtMs: number;
}

/**
 * Returns null for a repeated submission. The same answers on forms loaded on the same day give the
 * same id. Once that lead is deleted its id is unusable, and the form's load time gives the next.
 */
async function findUnusedLeadId(
  transaction: Transaction,
  { enquiry, linkId, issuedAtMs }: Submission,
): Promise<string | null> {
  const digest = createSignature(
    transaction.services.signingKey,
    `enquiry-lead.${linkId}.${JSON.stringify(enquiry)}`,
  );
  const dayStartMs = issuedAtMs - (issuedAtMs % MILLISECONDS_PER_DAY);
  for (const msecs of [dayStartMs, issuedAtMs]) {
    const id = createUuid({ msecs, random: Buffer.from(digest, 'base64url') });
    if (await transaction.findRecord('leads', id)) return null;
    if (!(await hasTombstone(transaction, { entity: 'leads', id }))) return id;
  }
  return null;
}

/** A null address matches nothing. Names are not compared, because a namesake is another person. */
async function findOrCreateContact(
  transaction: Transaction,
  { name, email, phone }: Enquiry,
): Promise<RecordOf<'contacts'>> {
  const contacts = transaction.db.selectFrom('contacts').selectAll().orderBy('id').limit(1);
  return (
    (await contacts.where(sql`lower("email")`, '=', sql`lower(${email})`).executeTakeFirst()) ??
    (await contacts.where('phone', '=', phone).executeTakeFirst()) ??
    (await transaction.createRecord('contacts', { ...splitFullName(name), email, phone }))
  );
}

async function notifyOwner(
  transaction: Transaction,
  enquiry: Enquiry,
  leadId: string,
): Promise<void> {
  const { services, workspace } = transaction;
  const owner = await transaction.getRecord('members', workspace.ownerId);
  if (owner.email === null) return;
  await queueNotifications(transaction, [
    {
      to: owner.email,
      replyTo: enquiry.email,
      subject: `New enquiry from ${enquiry.name}`,
      paragraphs: listMailParagraphs(enquiry, workspace),
      button: { label: 'Open the lead', url: `${services.publicUrl}/leads/${leadId}` },
    },
  ]);
}

/** A repeated submission changes nothing and does not count towards the limits. */
export async function saveEnquiry(transaction: Transaction, submission: Submission): Promise<void> {
  const { enquiry, linkId, clientAddress } = submission;
  const leadId = await findUnusedLeadId(transaction, submission);
  if (leadId === null) return;

  await consumeThrottle(transaction, { ...ADDRESS_LIMIT, key: ['enquiry', linkId, clientAddress] });
  await consumeThrottle(transaction, { ...LINK_LIMIT, key: ['enquiry', linkId] });

  const contact = await findOrCreateContact(transaction, enquiry);
  await transaction.createRecord('leads', {
    id: leadId,
    title: formatLeadTitle(enquiry),
    contactId: contact.id,
    companyId: contact.companyId,
    source: 'Enquiry form',
    value: enquiry.budget ?? 0,
    eventDate: enquiry.eventDate,
    guestCount: enquiry.guestCount,
    followUpAt: transaction.now,
  });
  const body = formatLeadNote(enquiry, transaction.workspace, contact);
  if (body !== '') await transaction.createRecord('activities', { leadId, body });
  await notifyOwner(transaction, enquiry, leadId);
}
