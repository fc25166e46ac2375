import type { SelectQueryBuilder } from 'kysely';
import { getInvoiceState, type InvoiceState } from '../rules/document-states.ts';
import type { EntityTables, RecordOf } from '../schema/registry.ts';
import { type Reader, sumColumn } from '../sql/reader.ts';

export type InvoiceSelection = SelectQueryBuilder<EntityTables, 'invoices', object>;

const SUMMARY_COLUMNS = [
  'id',
  'eventId',
  'number',
  'status',
  'currency',
  'subtotal',
  'tax',
  'total',
  'issuedOn',
  'dueOn',
] as const;

export type InvoiceBalance = Pick<RecordOf<'invoices'>, (typeof SUMMARY_COLUMNS)[number]> & {
  /** Payments less refunds. */
  paidAmount: number;
  /** What is still to pay: negative when overpaid, and 0 for a draft or voided invoice. */
  balance: number;
  state: InvoiceState;
};

/** Keeps the order of `selection`. `today` is the calendar date in the workspace's zone. */
export async function listInvoiceBalances(
  selection: InvoiceSelection,
  today: string,
): Promise<InvoiceBalance[]> {
  const rows = await selection
    .select(SUMMARY_COLUMNS)
    .select((eb) =>
      eb
        .selectFrom('payments')
        .select((payment) => sumColumn(payment.ref('payments.amount')).as('sum'))
        .whereRef('payments.invoiceId', '=', 'invoices.id')
        .as('paidAmount'),
    )
    .execute();
  return rows.map((row) => {
    const paidAmount = row.paidAmount ?? 0;
    const balance = row.status === 'issued' ? row.total - paidAmount : 0;
    return { ...row, paidAmount, balance, state: getInvoiceState(row, paidAmount, today) };
  });
}

export async function findInvoiceBalance(
  db: Reader,
  invoiceId: string,
  today: string,
): Promise<InvoiceBalance | null> {
  const selection = db.selectFrom('invoices').where('id', '=', invoiceId);
  const [invoice] = await listInvoiceBalances(selection, today);
  return invoice ?? null;
}
