import { ApiError } from '@crm/domain/api/errors';
import { MAX_IMPORT_ROWS } from '@crm/domain/api/imports';

const MAX_COLUMN_COUNT = 500;
/** How many non-empty rows are searched for the header. */
export const MAX_LEADING_ROWS = 30;

/** An empty cell is ''. A Date holds a workbook's local time in its UTC fields. */
export type Cell = string | number | Date;

export interface TableRow {
  /** The row's number in a spreadsheet, or a card's position in its file; starts at 1. */
  number: number;
  cells: Cell[];
}

export function formatCell(cell: Cell = ''): string {
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell);
}

export function createRowLimitError(): ApiError {
  const limit = MAX_IMPORT_ROWS.toLocaleString('en');
  return new ApiError('too_large', `An import holds at most ${limit} rows. Split this file.`);
}

/** Drops trailing empty cells and empty rows, and throws as soon as a limit is exceeded. */
export function appendRow(rows: TableRow[], number: number, cells: Cell[]): void {
  const columnCount = cells.findLastIndex((cell) => cell !== '') + 1;
  if (columnCount === 0) return;
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new ApiError('too_large', `Row ${number} has more than ${MAX_COLUMN_COUNT} columns.`);
  }
  if (rows.length >= MAX_IMPORT_ROWS + MAX_LEADING_ROWS) throw createRowLimitError();
  rows.push({ number, cells: cells.slice(0, columnCount) });
}
