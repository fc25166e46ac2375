import { getCurrencyDigits } from '@crm/domain/rules/currency';
import { parseDecimal } from '@crm/domain/rules/decimal';
import { type Money, toMajorUnits } from '@crm/domain/rules/money';
import Papa from 'papaparse';
import type { Cell, Sheet } from './sheet.ts';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
/** Text that already looks escaped is escaped again, because an import removes one apostrophe. */
const FORMULA_START = /^'*[=+\-@]/;

/** "12.345" dinars could also be read as 12,345; a trailing zero leaves one reading. */
function formatAmount({ amount, currency }: Money): string {
  const digitCount = getCurrencyDigits(currency);
  const text = toMajorUnits(amount, currency).toFixed(digitCount);
  return parseDecimal(text, digitCount, '.')?.isAmbiguous ? `${text}0` : text;
}

function formatCell(cell: Cell): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell);
  if (typeof cell === 'string') return FORMULA_START.test(cell) ? `'${cell}` : cell;
  switch (cell.kind) {
    case 'amount':
      return formatAmount(cell);
    case 'percent':
      return `${(cell.ratio * 100).toFixed(1)}%`;
    case 'date':
      return cell.date;
    case 'dateTime':
      return new Date(cell.localTimestamp).toISOString().slice(0, 16).replace('T', ' ');
  }
}

function formatRows(rows: Cell[][]): string {
  if (rows.length === 0) return '';
  const texts = rows.map((cells) => cells.map(formatCell));
  // Some spreadsheets also split at semicolons and tabs.
  const needsQuotes = (text: string): boolean => /[;\t]/.test(text);
  return Papa.unparse(texts, { newline: NEWLINE, quotes: needsQuotes }) + NEWLINE;
}

/** Several sheets become sections, each under its name. */
export async function* streamCsv(sheets: readonly Sheet[]): AsyncGenerator<string> {
  const hasSections = sheets.length > 1;
  yield BYTE_ORDER_MARK;
  for (const { name, headers, pages } of sheets) {
    if (hasSections) yield formatRows([[name]]);
    yield formatRows([headers]);
    for await (const rows of pages) yield formatRows(rows);
    if (hasSections) yield NEWLINE;
  }
}
