import { formatContactName } from '@crm/domain/entities/contact';
import type { Store } from '../../../database/store.ts';
import type { CreateInput } from '../../../records/transaction.ts';
import { visitInChunks } from '../../../records/yielding-chunks.ts';
import type { ImportPlan } from '../import-plan.ts';
import type { Draft } from '../importer.ts';
import { toMatchKey } from '../match-key.ts';
import { ContactDirectory } from './contact-directory.ts';
import type { Person } from './person-columns.ts';

export interface LeadValues {
  lead: CreateInput<'leads'> & { title: string };
  person: Person;
  owner: string | null;
  notes: string | null;
}

/** Maps a lead's key to the row that adds it, or to undefined when it is already saved. */
type LeadIndex = Map<string, number | undefined>;

/** Indexes each lead by its title with its contact's id, and with its contact's name. */
async function loadLeadIndex({ db }: Store): Promise<LeadIndex> {
  const leads = await db
    .selectFrom('leads')
    .leftJoin('contacts', 'contacts.id', 'leads.contactId')
    .select(['leads.title', 'leads.contactId', 'contacts.firstName', 'contacts.lastName'])
    .execute();
  const index: LeadIndex = new Map();
  await visitInChunks(leads, (lead) => {
    index.set(toMatchKey(lead.title, lead.contactId), undefined);
    index.set(toMatchKey(lead.title, formatContactName(lead)), undefined);
  });
  return index;
}

async function loadMemberIdByKey({ db }: Store): Promise<Map<string, string>> {
  const members = await db
    .selectFrom('members')
    .select(['id', 'displayName', 'email'])
    .where('removedAt', 'is', null)
    .execute();
  return new Map(
    members.flatMap(({ id, displayName, email }) => [
      [toMatchKey(displayName), id],
      [toMatchKey(email), id],
    ]),
  );
}

/** A company alone is not a contact. An address without a name takes the lead's title. */
function getContactPerson({ lead, person }: LeadValues): Person | null {
  const hasAddress = person.phone !== null || person.email !== null;
  if (!hasAddress && person.name === person.company) return null;
  return person.name === null ? { ...person, firstName: lead.title } : person;
}

export async function planLeads(plan: ImportPlan, drafts: Draft<LeadValues>[]): Promise<void> {
  const directory = await ContactDirectory.loadDirectory(plan);
  const leadIndex = await loadLeadIndex(plan.store);
  const memberIdByKey = await loadMemberIdByKey(plan.store);

  function findOwnerId(row: number, owner: string | null): string | undefined {
    if (owner === null) return undefined;
    const ownerId = memberIdByKey.get(toMatchKey(owner));
    if (!ownerId) plan.addWarning(row, `${owner} is not in your team, so this lead is yours.`);
    return ownerId;
  }

  await visitInChunks(drafts, ({ row, values }) => {
    const { lead, notes } = values;
    const { company } = values.person;
    const person = getContactPerson(values);
    const match = person && directory.findContact(person);
    const contact = person && formatContactName(match ?? person);
    // A name alone cannot tell namesakes apart, so it matches the lead of any of them.
    const hasAddress = Boolean(person?.phone ?? person?.email);
    const key = toMatchKey(lead.title, match && hasAddress ? match.id : contact);
    const isNewContact = person !== null && !match;
    if (!isNewContact && leadIndex.has(key)) {
      return plan.skipDuplicate(row, lead.title, leadIndex.get(key));
    }

    const companyId = directory.findOrAddCompany(company);
    const contactId = person && (match ?? directory.addContact(row, person)).id;
    const ownerId = findOwnerId(row, values.owner);
    const leadId = plan.addRecord('leads', { ...lead, contactId, companyId, ownerId });
    if (notes !== null) plan.addRecord('activities', { leadId, body: notes, at: lead.createdAt });
    leadIndex.set(toMatchKey(lead.title, contactId), row).set(toMatchKey(lead.title, contact), row);
    plan.acceptRow(row, { ...lead, contact, company });
  });
}
