import type { Kysely } from 'kysely';
import { createEntityTable, createWorkspaceIndex } from '../migration-steps.ts';

const DOCUMENT_COLUMNS = {
  status: 'text',
  title: 'text?',
  lines: 'text',
  terms: 'text?',
  currency: 'text',
  subtotal: 'bigint',
  tax: 'bigint',
  total: 'bigint',
  number: 'text?',
  issuedOn: 'text?',
  businessDetails: 'text?',
  clientDetails: 'text?',
  mailedAt: 'text?',
} as const;

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(
    db,
    'quotes',
    {
      leadId: 'text?',
      eventId: 'text?',
      ...DOCUMENT_COLUMNS,
      validUntil: 'text?',
      version: 'bigint',
      seriesId: 'text?',
      answeredAt: 'text?',
      answeredBy: 'text?',
    },
    ['leadId', 'eventId', 'status', 'seriesId'],
  );
  await createEntityTable(
    db,
    'invoices',
    {
      eventId: 'text',
      ...DOCUMENT_COLUMNS,
      dueOn: 'text',
      paymentInstructions: 'text?',
      voidedAt: 'text?',
    },
    ['eventId', 'status'],
  );
  await createEntityTable(
    db,
    'payments',
    { eventId: 'text', invoiceId: 'text?', amount: 'bigint', receivedOn: 'text', note: 'text?' },
    ['eventId', 'invoiceId'],
  );
  await createWorkspaceIndex(db, 'payments', ['receivedOn']);
}
