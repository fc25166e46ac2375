import { ApiError } from '@crm/domain/api/errors';
import {
  IMPORT_FIELD_LABELS,
  type ImportEntityName,
  type ImportOptions,
  type ImportResult,
  MAX_IMPORT_ROWS,
} from '@crm/domain/api/imports';
import { groupBy } from '@crm/domain/collections';
import type { WriteContext } from '@crm/domain/schema/field';
import { mapColumns } from './columns.ts';
import { readFile } from './files/read-file.ts';
import { type Cell, createRowLimitError, type TableRow } from './files/table.ts';
import { countKnownHeaders, createHeaderIndex, findHeaderRow } from './headers.ts';
import type { Draft, Importer } from './importer.ts';
import { importers } from './importers/index.ts';
import { describeLayoutRow, listRowsAboveHeader } from './layout-rows.ts';
import { ColumnFormats } from './values/column-formats.ts';
import { RowReader, type SheetContext } from './values/row-reader.ts';

export interface ImportRequest {
  entityName: ImportEntityName;
  bytes: Uint8Array;
  options: ImportOptions;
  context: WriteContext;
  extraFieldLabels: Record<string, string>;
}

interface ParsedRows extends Pick<ImportResult, 'skipped' | 'warnings'> {
  drafts: Draft<unknown>[];
}

export type ParsedImport = ParsedRows &
  Pick<ImportResult, 'headerRow' | 'columns' | 'extraFieldLabels' | 'questions'>;

function readRows(
  importer: Importer,
  rows: TableRow[],
  headerCells: Cell[],
  context: SheetContext,
): ParsedRows {
  const parsed: ParsedRows = { drafts: [], skipped: [], warnings: [] };
  const namedColumnCount = headerCells.length || Infinity;
  for (const tableRow of rows) {
    const row = tableRow.number;
    const reader = new RowReader(tableRow, context);
    const layoutReason = describeLayoutRow(tableRow, headerCells);
    const records = layoutReason ? [] : importer.readRow(reader);
    if (records.length === 0) {
      parsed.skipped.push({ row, reason: layoutReason ?? reader.skipReason });
    }
    if (records.length > 0 && tableRow.cells.length > namedColumnCount) {
      reader.warnings.push(
        'This row has more cells than there are column names. Check its values.',
      );
    }
    for (const values of records) parsed.drafts.push({ row, values });
    for (const message of reader.warnings) parsed.warnings.push({ row, message });
    if (parsed.drafts.length > MAX_IMPORT_ROWS) throw createRowLimitError();
  }
  return parsed;
}

/** Turns a file into drafts. It runs in a worker thread and reads no database. */
export async function parseImport(request: ImportRequest): Promise<ParsedImport> {
  const { entityName, bytes, options, context, extraFieldLabels } = request;
  const importer = importers[entityName];
  const headerIndex = createHeaderIndex(entityName, importer.aliases);
  const { rows, questions } = await readFile(bytes, headerIndex, options.sheet);
  if (rows.length === 0 && questions.length === 0) {
    throw new ApiError('invalid', 'This file is empty.');
  }

  const header =
    options.headerRow === undefined
      ? findHeaderRow(rows, headerIndex)
      : rows.find(({ number }) => number === options.headerRow);
  const { number: headerRow, cells: headerCells } = header ?? { number: 0, cells: [] };
  const dataRows = rows.filter(({ number }) => number > headerRow);
  if (dataRows.length > MAX_IMPORT_ROWS) throw createRowLimitError();

  const fields = Object.keys({ ...IMPORT_FIELD_LABELS[entityName], ...extraFieldLabels });
  const rules = {
    headerIndex,
    fields,
    repeatableFields: importer.repeatableFields ?? [],
    extraFieldLabels,
  };
  const columns = mapColumns(headerCells, dataRows, rules, options.mapping);
  const formats = new ColumnFormats(dataRows, options);
  const columnsByField = groupBy(columns, (column) => column.field);
  const parsedRows = readRows(importer, dataRows, headerCells, {
    ...context,
    columnsByField,
    formats,
    mappedExtraFields: Object.keys(extraFieldLabels).filter((field) => columnsByField.has(field)),
  });
  if (header && options.headerRow === undefined && !countKnownHeaders(headerCells, headerIndex)) {
    const message = 'This row was read as the column names, so it is not imported.';
    parsedRows.warnings.push({ row: headerRow, message });
  }
  return {
    ...parsedRows,
    skipped: parsedRows.skipped.concat(header ? listRowsAboveHeader(rows, header) : []),
    headerRow,
    extraFieldLabels,
    columns: columns.map(({ index, labelIndex, ...shownColumn }) => shownColumn),
    questions: [...questions, ...formats.questionByParameter.values()],
  };
}
