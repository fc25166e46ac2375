import type { ImportResult } from '@crm/domain/api/imports';
import { type Cell, formatCell, type TableRow } from './files/table.ts';
import { resemblesEmail } from './headers.ts';

const TOTAL_LABEL =
  /^(grand |sub-?)?totals?( (guests?|invited|attending|people|count|items|value|amount))?:?( \d+)?$/i;
const SECTION_LABEL = /^(bride|groom)(['’]?s)? side$|:$/i;
/** An ISO date or an international phone number. Every exported row has the former. */
const RECORD_DETAIL = /^\d{4}-\d\d-\d\d|^\+\d/;

function listFilledTexts({ cells }: TableRow): string[] {
  return cells.filter((cell) => cell !== '').map((cell) => formatCell(cell));
}

function hasRecordDetail(row: TableRow): boolean {
  return listFilledTexts(row).some((text) => RECORD_DETAIL.test(text) || resemblesEmail(text));
}

/** Returns the reason for skipping a row that belongs to the sheet's layout, or null for data. */
export function describeLayoutRow(row: TableRow, headerCells: Cell[]): string | null {
  const { cells } = row;
  if (
    cells.length === headerCells.length &&
    cells.every((cell, index) => cell === headerCells[index])
  ) {
    return 'This row repeats the column names.';
  }
  if (!/[\p{L}\p{N}]/u.test(cells.join(''))) return 'This row has only symbols.';
  const firstText = formatCell(cells.find((cell) => cell !== ''));
  if (TOTAL_LABEL.test(firstText) && !hasRecordDetail(row)) return 'This row is a total.';
  const isHeading = SECTION_LABEL.test(firstText) && listFilledTexts(row).length === 1;
  return isHeading ? 'This row is a heading.' : null;
}

/** Tells a record from a title: it has a number or an e-mail address beside another value. */
function resemblesRecord(row: TableRow): boolean {
  const texts = listFilledTexts(row);
  return texts.length > 1 && texts.some((text) => resemblesEmail(text) || !/\p{L}/u.test(text));
}

/** Lists the rows above `header` that may be records. In a single column, any of them may be. */
export function listRowsAboveHeader(rows: TableRow[], header: TableRow): ImportResult['skipped'] {
  return rows
    .filter(({ number }) => number < header.number)
    .filter((row) => header.cells.length === 1 || resemblesRecord(row))
    .map(({ number }) => ({ row: number, reason: 'This row is above the column names.' }));
}
