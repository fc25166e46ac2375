import type { DocumentEntityName, DocumentLine } from '@crm/domain/entities/billing-document';
import { DOCUMENT_STATE_LABELS } from '@crm/domain/format/documents';
import { formatExactMoney } from '@crm/domain/format/money';
import { type InvoiceBalance, listInvoiceBalances } from '@crm/domain/queries/invoice-balances';
import { getQuoteState } from '@crm/domain/rules/document-states';
import { computeLineTotal } from '@crm/domain/rules/money';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Cell } from '../files/sheet.ts';
import type { Column, ColumnOverrides, ExportScope } from './column.ts';

/** Gives "Dinner: 1.5 × $33.33 = $50.00 + 20% tax". */
function formatLine(line: DocumentLine, currency: string): string {
  const price = formatExactMoney(line.price, currency, 'en');
  const total = formatExactMoney(computeLineTotal(line), currency, 'en');
  const tax = line.taxRate === 0 ? '' : ` + ${line.taxRate}% tax`;
  return `${line.description}: ${line.qty} × ${price} = ${total}${tax}`;
}

const LINES_COLUMN: Column = {
  header: 'Lines',
  readCells: (records) =>
    (records as RecordOf<DocumentEntityName>[]).map(({ lines, currency }) =>
      lines.map((line) => formatLine(line, currency)).join('\n'),
    ),
};

export function getQuoteOverrides({ today }: ExportScope): ColumnOverrides {
  const statusColumn: Column = {
    header: 'Status',
    readCells: (quotes) =>
      (quotes as RecordOf<'quotes'>[]).map(
        (quote) => DOCUMENT_STATE_LABELS[getQuoteState(quote, today)],
      ),
  };
  return {
    columnsByFieldName: { lines: [], status: [statusColumn] },
    extraColumns: [LINES_COLUMN],
  };
}

function createBalanceColumn(
  { store, today }: ExportScope,
  header: string,
  toCell: (invoice: InvoiceBalance) => Cell,
): Column {
  return {
    header,
    async readCells(invoices) {
      const ids = invoices.map((invoice) => invoice.id);
      const selection = store.db.selectFrom('invoices').where('id', 'in', ids);
      const balances = await listInvoiceBalances(selection, today);
      const cellById = new Map(balances.map((invoice) => [invoice.id, toCell(invoice)]));
      return ids.map((id) => cellById.get(id) ?? null);
    },
  };
}

export function getInvoiceOverrides(scope: ExportScope): ColumnOverrides {
  const statusColumns = [
    createBalanceColumn(scope, 'Status', ({ state }) => DOCUMENT_STATE_LABELS[state]),
    createBalanceColumn(scope, 'Paid', ({ paidAmount, currency }) => ({
      kind: 'amount',
      amount: paidAmount,
      currency,
    })),
    createBalanceColumn(scope, 'Balance', ({ balance, currency }) => ({
      kind: 'amount',
      amount: balance,
      currency,
    })),
  ];
  return { columnsByFieldName: { lines: [], status: statusColumns }, extraColumns: [LINES_COLUMN] };
}
