import { groupBy, sumBy } from '@crm/domain/collections';
import { type EventInvoice, listEventInvoices } from '@crm/domain/queries/open-invoices';
import { getWorkspaceDate } from '@crm/domain/rules/time-zone';
import type { RecordOf } from '@crm/domain/schema/registry';
import { defineRoute, type Route } from '../../http/route.ts';
import { type Change, hasChanged } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';

type Payment = Pick<RecordOf<'payments'>, 'id' | 'invoiceId' | 'amount' | 'receivedOn' | 'note'>;

/** `surplus` is the part of `amount` that no issued invoice needs. */
function listSurplusPayments(
  payments: readonly Payment[],
  invoices: readonly EventInvoice[],
): (Payment & { surplus: number })[] {
  const totalByInvoiceId = new Map<string | null, number>(
    invoices.map(({ id, status, total }) => [id, status === 'issued' ? total : 0]),
  );
  return [...groupBy(payments, (payment) => payment.invoiceId)].flatMap(([invoiceId, group]) => {
    let excess = sumBy(group, (payment) => payment.amount) - (totalByInvoiceId.get(invoiceId) ?? 0);
    return group.flatMap((payment) => {
      const surplus = Math.min(payment.amount, excess);
      if (surplus <= 0) return [];
      excess -= surplus;
      return { ...payment, surplus };
    });
  });
}

async function applyCredit(transaction: Transaction, eventId: string): Promise<void> {
  const { db } = transaction;
  const invoices = await listEventInvoices(db, eventId, getWorkspaceDate(transaction));
  const payments = await db
    .selectFrom('payments')
    .select(['id', 'invoiceId', 'amount', 'receivedOn', 'note'])
    .where('eventId', '=', eventId)
    .orderBy('receivedOn', 'desc')
    .execute();
  const sources = listSurplusPayments(payments, invoices);

  for (const { id: invoiceId, credit } of invoices) {
    let unappliedCredit = credit;
    while (unappliedCredit > 0) {
      const source = sources.pop();
      if (!source) return;
      const { id, receivedOn, note } = source;
      const amount = Math.min(source.surplus, unappliedCredit);
      const remainder = { amount: source.amount - amount, surplus: source.surplus - amount };
      if (remainder.amount === 0) {
        await transaction.updateRecord('payments', { id, invoiceId });
      } else {
        await transaction.updateRecord('payments', { id, amount: remainder.amount });
        await transaction.createRecord('payments', {
          eventId,
          invoiceId,
          amount,
          receivedOn,
          note,
        });
      }
      if (remainder.surplus > 0) sources.push({ ...source, ...remainder });
      unappliedCredit -= amount;
    }
  }
}

/** Keeps a new invoice, such as a voided one's replacement, from asking for money already paid. */
export async function applyCreditOnIssue(
  transaction: Transaction,
  changes: Change<'invoices'>[],
): Promise<void> {
  for (const change of changes) {
    const { status, eventId } = change.current;
    if (status === 'issued' && hasChanged(change, 'status'))
      await applyCredit(transaction, eventId);
  }
}

export const applyCreditRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/events/:id/apply-credit',
  summary:
    'Move overpayments, and payments without an issued invoice, to the earliest unpaid invoices',
  responses: { 204: null },
  handle: ({ write, id, http }) =>
    write(async (transaction) => {
      await transaction.getRecord('events', id);
      await applyCredit(transaction, id);
      return http.body(null, 204);
    }),
});
