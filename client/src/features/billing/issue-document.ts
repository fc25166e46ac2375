import type { DocumentLine } from '@crm/domain/entities/billing-document';
import { getBillingLines } from '@crm/domain/queries/billing-lines';
import { listLinesWithoutService } from '@crm/domain/rules/uninvoiced-lines';
import type { Reader } from '@crm/domain/sql/reader';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { Client } from '../../data/client.ts';
import { findRecord } from '../../data/record-queries.ts';
import { sendWrite } from '../../data/writes.ts';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';

const QUOTE_CONFIRMATION = {
  title: 'Issue this quote?',
  message:
    'It gets its number and is ready to send. To change it after that, you make a new version.',
  confirmLabel: 'Issue',
};

const INVOICE_CONFIRMATION = {
  title: 'Issue this invoice?',
  message: 'It gets its number and is ready to send. After that it cannot be edited, only voided.',
  confirmLabel: 'Issue',
};

const OWN_LINE_OPTIONS = [
  {
    value: 'services',
    icon: ListPlus,
    label: 'Issue and add to services',
    description: 'Changes the event’s price and profit.',
  },
  {
    value: 'deposit',
    icon: HandCoins,
    label: 'Issue as a deposit',
    description: 'Comes off the invoice for the services.',
  },
] as const;

/** The invoice's lines that stand for no service of its event. */
export async function listOwnLines(db: Reader, invoiceId: string): Promise<DocumentLine[]> {
  const invoice = await findRecord(db, 'invoices', invoiceId);
  if (!invoice || invoice.status === 'void') return [];
  return listLinesWithoutService(await getBillingLines(db, invoice.eventId), invoice.lines);
}

export async function addOwnLinesToServices(client: Client, invoiceId: string): Promise<void> {
  await sendWrite(client, { method: 'POST', path: `/v1/invoices/${invoiceId}/add-services` });
}

export async function issueQuote(client: Client, id: string): Promise<void> {
  if (!(await confirmAction(QUOTE_CONFIRMATION))) return;
  await sendWrite(client, { method: 'POST', path: `/v1/quotes/${id}/issue` });
}

/** Only the planner knows whether a line typed by hand is a new charge or a deposit. */
export async function issueInvoice(client: Client, id: string): Promise<void> {
  const [firstLine, ...otherLines] = await listOwnLines(client.copy.db, id);
  if (firstLine) {
    const rest = otherLines.length > 0 ? `and ${otherLines.length} more are` : 'is';
    const choice = await chooseOption({
      title: INVOICE_CONFIRMATION.title,
      message: `${INVOICE_CONFIRMATION.message}\n\n“${firstLine.description}” ${rest} not among the event’s services.`,
      options: OWN_LINE_OPTIONS,
    });
    if (!choice) return;
    if (choice.value === 'services') await addOwnLinesToServices(client, id);
  } else if (!(await confirmAction(INVOICE_CONFIRMATION))) {
    return;
  }
  await sendWrite(client, { method: 'POST', path: `/v1/invoices/${id}/issue` });
}
