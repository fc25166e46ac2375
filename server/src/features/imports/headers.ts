import { IMPORT_FIELD_LABELS, type ImportEntityName } from '@crm/domain/api/imports';
import { foldText } from '@crm/domain/rules/search-text';
import { type Cell, formatCell, MAX_LEADING_ROWS, type TableRow } from './files/table.ts';
import { splitAliases } from './match-key.ts';

const MAX_HEADER_LENGTH = 100;

/** Maps a normalised header to its field. Of two columns for one field, the lower rank wins. */
export type HeaderIndex = Map<string, { field: string; rank: number }>;

/** Reduces "E-mail 2 Address" to "emailaddress", and "Price (EUR)" to "price". */
export function normalizeHeader(header: Cell): string {
  return foldText(formatCell(header).slice(0, MAX_HEADER_LENGTH))
    .replace(/^(deal|person) - /, '')
    .replaceAll('#', 'number')
    .replace(/\(.*?\)|\P{L}/gu, '');
}

export function createHeaderIndex(
  entityName: ImportEntityName,
  aliasesByField: Partial<Record<string, string>>,
): HeaderIndex {
  const entries = Object.entries(IMPORT_FIELD_LABELS[entityName]).flatMap(([field, label]) =>
    [label, ...splitAliases(aliasesByField[field] ?? label), field].map(
      (alias, rank) => [normalizeHeader(alias), { field, rank }] as const,
    ),
  );
  // Reversed so that the first declaration of a header wins.
  return new Map(entries.reverse());
}

export function countKnownHeaders(cells: readonly Cell[], headerIndex: HeaderIndex): number {
  return cells.filter((cell) => headerIndex.has(normalizeHeader(cell))).length;
}

export function resemblesEmail(cell: Cell): boolean {
  return /\S@\S/.test(formatCell(cell));
}

export function resemblesPhone(cell: Cell): boolean {
  return /^[+(]?\d[\d\s()./-]{7,}$/.test(formatCell(cell));
}

function resemblesAddress(cell: Cell = ''): boolean {
  return resemblesEmail(cell) || resemblesPhone(cell);
}

/** Detects headers in an unknown language: a word above a column of phones or e-mail addresses. */
function isUnknownHeader(firstRow: TableRow, nextRows: TableRow[]): boolean {
  if (firstRow.cells.some(resemblesAddress)) return false;
  return firstRow.cells.some(
    (header, index) =>
      /^\p{L}[\p{L} .-]+$/u.test(formatCell(header)) &&
      nextRows.some(({ cells }) => resemblesAddress(cells[index])),
  );
}

/** Returns the leading row with the most known headers, or undefined for a list without headers. */
export function findHeaderRow(rows: TableRow[], headerIndex: HeaderIndex): TableRow | undefined {
  const leadingRows = rows.slice(0, MAX_LEADING_ROWS);
  let best: { row?: TableRow; knownCount: number } = { knownCount: 0 };
  let widthAbove = 0;
  for (const [index, row] of leadingRows.entries()) {
    const knownCount = row.cells.some(resemblesAddress)
      ? 0
      : countKnownHeaders(row.cells, headerIndex);
    // One known word inside a list is data, such as a guest named "Guest".
    const continuesColumn =
      row.cells.length === 1 && leadingRows[index - 2]?.number === row.number - 2;
    const isPlausible = knownCount > 1 || (widthAbove <= 1 && !continuesColumn);
    if (isPlausible && knownCount > best.knownCount) best = { row, knownCount };
    widthAbove = Math.max(widthAbove, row.cells.length);
  }
  const [firstRow, ...nextRows] = leadingRows;
  return best.row ?? (firstRow && isUnknownHeader(firstRow, nextRows) ? firstRow : undefined);
}
