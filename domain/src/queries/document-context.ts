import type { BillingDetails, DocumentEntityName } from '../entities/billing-document.ts';
import { formatContactName } from '../entities/contact.ts';
import type { RecordOf } from '../schema/registry.ts';
import type { Reader } from '../sql/reader.ts';

export type BillingDocument = RecordOf<DocumentEntityName>;

/** What a document takes from its lead or event, as it is now. */
export interface DocumentContext {
  parentName: string | null;
  ownerId: string | null;
  clientEmail: string | null;
  clientDetails: BillingDetails | null;
}

interface ParentLinks {
  name: string;
  ownerId: string;
  contactId: string | null;
  companyId: string | null;
}

export function getDocumentParent(document: BillingDocument): {
  entityName: 'leads' | 'events';
  id: string;
} {
  return 'leadId' in document && document.leadId !== null
    ? { entityName: 'leads', id: document.leadId }
    : { entityName: 'events', id: document.eventId ?? '' };
}

async function findParentLinks(
  db: Reader,
  document: BillingDocument,
): Promise<ParentLinks | undefined> {
  const { entityName, id } = getDocumentParent(document);
  if (entityName === 'leads') {
    return db
      .selectFrom('leads')
      .select(['title as name', 'ownerId', 'contactId', 'companyId'])
      .where('id', '=', id)
      .executeTakeFirst();
  }
  return db
    .selectFrom('events')
    .select(['name', 'ownerId', 'clientContactId as contactId', 'clientCompanyId as companyId'])
    .where('id', '=', id)
    .executeTakeFirst();
}

function buildClientDetails(
  contact: RecordOf<'contacts'> | undefined,
  company: RecordOf<'companies'> | undefined,
): BillingDetails | null {
  const contactName = contact ? formatContactName(contact) : null;
  const name = company?.name ?? contactName;
  if (name === null) return null;
  return {
    name,
    contactName: company ? contactName : null,
    address: company?.address ?? contact?.address ?? null,
    taxNumber: company?.taxNumber ?? contact?.taxNumber ?? null,
  };
}

export function buildBusinessDetails(workspace: RecordOf<'workspaces'>): BillingDetails {
  const { name, businessName, address, taxNumber } = workspace;
  return { name: businessName ?? name, contactName: null, address, taxNumber };
}

export async function loadDocumentContext(
  db: Reader,
  document: BillingDocument,
): Promise<DocumentContext> {
  const links = await findParentLinks(db, document);
  const contact = await db
    .selectFrom('contacts')
    .selectAll()
    .where('id', '=', links?.contactId ?? '')
    .executeTakeFirst();
  const company = await db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', links?.companyId ?? '')
    .executeTakeFirst();
  return {
    parentName: links?.name ?? null,
    ownerId: links?.ownerId ?? null,
    clientEmail: contact?.email ?? company?.email ?? null,
    clientDetails: buildClientDetails(contact, company),
  };
}
