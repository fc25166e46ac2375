import type { DocumentEntityName, DocumentLine } from '@crm/domain/entities/billing-document';
import { formatExactMoney } from '@crm/domain/format/money';
import { computeLineTotal } from '@crm/domain/rules/money';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Column, ColumnOverrides } from './column.ts';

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

export function getDocumentOverrides(): ColumnOverrides {
  return { columnsByFieldName: { lines: [] }, extraColumns: [LINES_COLUMN] };
}
