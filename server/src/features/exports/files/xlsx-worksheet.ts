import type { Cell, Sheet } from './sheet.ts';
import { renderCell, renderHeaderCell } from './xlsx-cells.ts';

export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

/** In characters. The minimum fits a date with its time. */
const MIN_COLUMN_WIDTH = 16;
const MAX_COLUMN_WIDTH = 50;
const COLUMN_PADDING = 3;
const WIDTH_SAMPLE_ROW_COUNT = 200;
const FROZEN_HEADER_VIEW =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

/** Gives A for 0, Z for 25 and AA for 26. */
function getColumnName(columnIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnName(Math.floor(columnIndex / 26) - 1) + letter;
}

function renderRow<Value>(
  rowNumber: number,
  values: Value[],
  renderValue: (address: string, value: Value) => string,
): string {
  const cells = values.map((value, index) => renderValue(getColumnName(index) + rowNumber, value));
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

function renderColumnWidth(columnIndex: number, sampleRows: Cell[][]): string {
  const texts = sampleRows
    .map((cells) => cells[columnIndex])
    .filter((cell) => typeof cell === 'string');
  const contentWidth = Math.max(MIN_COLUMN_WIDTH, ...texts.map((text) => text.length));
  const width = Math.min(contentWidth, MAX_COLUMN_WIDTH) + COLUMN_PADDING;
  return `<col min="${columnIndex + 1}" max="${columnIndex + 1}" width="${width}" customWidth="1"/>`;
}

function renderStart(headers: string[], firstRows: Cell[][]): string {
  const sampleRows = [headers, ...firstRows.slice(0, WIDTH_SAMPLE_ROW_COUNT)];
  const widths = headers.map((_, columnIndex) => renderColumnWidth(columnIndex, sampleRows));
  const headerRow = renderRow(1, headers, renderHeaderCell);
  return `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">${FROZEN_HEADER_VIEW}<cols>${widths.join('')}</cols><sheetData>${headerRow}`;
}

/** The column widths precede the rows, so the start waits for the first page. */
export async function* streamWorksheet({ headers, pages }: Sheet): AsyncGenerator<string> {
  let nextRowNumber = 2;
  let hasStarted = false;
  for await (const rows of pages) {
    if (!hasStarted) yield renderStart(headers, rows);
    hasStarted = true;
    yield rows.map((cells, index) => renderRow(nextRowNumber + index, cells, renderCell)).join('');
    nextRowNumber += rows.length;
  }
  if (!hasStarted) yield renderStart(headers, []);
  yield '</sheetData></worksheet>';
}
