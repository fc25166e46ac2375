import { createFieldError } from '@crm/domain/api/errors';
import { type Cell, formatCell, type TableRow } from './files/table.ts';
import { type HeaderIndex, normalizeHeader, resemblesEmail, resemblesPhone } from './headers.ts';
import { toMatchKey } from './match-key.ts';

const SAMPLE_ROW_COUNT = 200;
const MAX_SHOWN_LENGTH = 100;
const NAME_FIELDS = new Set(['name', 'firstName']);

export interface Column {
  index: number;
  header: string;
  field: string | null;
  example: string;
  /** The column that says what kind of value this one holds, as "Phone 1 - Label" does. */
  labelIndex: number | null;
}

export interface ColumnRules {
  headerIndex: HeaderIndex;
  /** The first one names the record. */
  fields: readonly string[];
  repeatableFields: readonly string[];
  /** These labels must match a header exactly, since digits may be all that tells them apart. */
  extraFieldLabels: Record<string, string>;
}

type Mapping = (string | null)[];

function mapByHeader(
  headers: string[],
  { headerIndex, repeatableFields, extraFieldLabels }: ColumnRules,
): Mapping {
  const extraIndex: HeaderIndex = new Map(
    Object.entries(extraFieldLabels).map(([field, label]) => [
      toMatchKey(label),
      { field, rank: 0 },
    ]),
  );
  const matches = headers.map(
    (header) => extraIndex.get(toMatchKey(header)) ?? headerIndex.get(normalizeHeader(header)),
  );
  // A repeated name header begins another person, whose phone and e-mail are not the first one's.
  const secondPersonIndex = matches.findIndex(
    (match, index) => match && NAME_FIELDS.has(match.field) && matches.indexOf(match) < index,
  );
  return matches.map((match, index) => {
    if (!match) return null;
    const hasBetterColumn = matches.some(
      (other, otherIndex) =>
        other?.field === match.field && (other.rank - match.rank || otherIndex - index) < 0,
    );
    const isFirstPerson = secondPersonIndex < 0 || index < secondPersonIndex;
    const canRepeat = isFirstPerson && repeatableFields.includes(match.field);
    return hasBetterColumn && !canRepeat ? null : match.field;
  });
}

/** Without known headers, only phones, e-mail addresses and the first text column are mapped. */
function mapByContent(samples: Cell[][], { fields }: ColumnRules): Mapping {
  const [nameField = null] = fields;
  const mapping = samples.map((cells) => {
    const isMostly = (test: (cell: Cell) => boolean): boolean =>
      cells.filter(test).length * 2 >= Math.max(1, cells.length);
    if (isMostly(resemblesEmail)) return 'email';
    if (isMostly(resemblesPhone)) return 'phone';
    return isMostly((cell) => /\p{L}/u.test(formatCell(cell))) ? nameField : null;
  });
  return mapping.map((field, index) =>
    field !== null && fields.includes(field) && mapping.indexOf(field) === index ? field : null,
  );
}

function parseMapping(text: string, { fields }: ColumnRules): Mapping {
  const mapping = text.split(',').map((field) => field || null);
  if (mapping.some((field) => field !== null && !fields.includes(field))) {
    throw createFieldError('invalid', 'mapping', `Map columns to: ${fields.join(', ')}.`);
  }
  return mapping;
}

function findLabelIndex(headers: string[], header: string): number | null {
  const prefix = /^(.+ - )value$/i.exec(header)?.[1];
  if (prefix === undefined) return null;
  const index = headers.findIndex(
    (other) => other.startsWith(prefix) && /(label|type)$/i.test(other),
  );
  return index < 0 ? null : index;
}

export function mapColumns(
  headerCells: readonly Cell[],
  dataRows: readonly TableRow[],
  rules: ColumnRules,
  requestedMapping: string | undefined,
): Column[] {
  const length = dataRows.reduce((max, row) => Math.max(max, row.cells.length), headerCells.length);
  const headers = Array.from({ length }, (_, index) =>
    formatCell(headerCells[index]).slice(0, MAX_SHOWN_LENGTH),
  );
  const sampleRows = dataRows.slice(0, SAMPLE_ROW_COUNT);
  const samples = headers.map((_, index) =>
    sampleRows.map(({ cells }) => cells[index] ?? '').filter((cell) => cell !== ''),
  );

  const headerMapping = mapByHeader(headers, rules);
  const detectedMapping = headerMapping.some(Boolean)
    ? headerMapping
    : mapByContent(samples, rules);
  const mapping =
    requestedMapping === undefined ? detectedMapping : parseMapping(requestedMapping, rules);

  return headers.map((header, index) => ({
    index,
    header: header || `Column ${index + 1}`,
    field: mapping[index] ?? null,
    example: formatCell(samples[index]?.[0]).slice(0, MAX_SHOWN_LENGTH),
    labelIndex: findLabelIndex(headers, header),
  }));
}
