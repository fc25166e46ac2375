import { toLabel } from '@crm/domain/format/field-labels';
import type { AnyRecord } from '@crm/domain/schema/entity';
import { type EntityName, getEntity } from '@crm/domain/schema/registry';
import type { Column, ColumnOverrides, ExportScope } from './columns/column.ts';
import { listDeclaredColumns } from './columns/declared-columns.ts';
import { getInvoiceOverrides, getQuoteOverrides } from './columns/document-columns.ts';
import { getGuestOverrides } from './columns/guest-columns.ts';
import { getLeadOverrides } from './columns/lead-columns.ts';
import type { Cell, Sheet } from './files/sheet.ts';
import { readRecordPages, readSelectedPages } from './record-pages.ts';

type GetOverrides = (scope: ExportScope) => ColumnOverrides | Promise<ColumnOverrides>;

/** An entity needs an entry only for the columns that its declaration cannot give. */
const OVERRIDES_BY_ENTITY: Partial<Record<EntityName, GetOverrides>> = {
  guests: getGuestOverrides,
  leads: getLeadOverrides,
  quotes: getQuoteOverrides,
  invoices: getInvoiceOverrides,
  contacts: () => ({ columnsByFieldName: { distinctContactIds: [] } }),
  templates: () => ({ columnsByFieldName: { plan: [] } }),
  attachments: () => ({ columnsByFieldName: { blobKey: [] } }),
};

interface SheetOptions {
  /** Selects and orders the records. */
  ids?: readonly string[];
  extraColumns?: Column[];
}

async function* readRowPages(
  columns: Column[],
  recordPages: AsyncIterable<AnyRecord[]>,
): AsyncGenerator<Cell[][]> {
  for await (const records of recordPages) {
    const cellsByColumn: Cell[][] = [];
    for (const column of columns) cellsByColumn.push(await column.readCells(records));
    yield records.map((_, rowIndex) => cellsByColumn.map((cells) => cells[rowIndex] ?? null));
  }
}

export async function createEntitySheet(
  scope: ExportScope,
  entityName: EntityName,
  { ids, extraColumns = [] }: SheetOptions = {},
): Promise<Sheet> {
  const overrides = (await OVERRIDES_BY_ENTITY[entityName]?.(scope)) ?? {};
  const columns = [...listDeclaredColumns(scope, entityName, overrides), ...extraColumns];
  const recordPages = ids
    ? readSelectedPages(scope, entityName, ids)
    : readRecordPages(scope, entityName);
  return {
    name: toLabel(getEntity(entityName).label.plural),
    headers: columns.map((column) => column.header),
    pages: readRowPages(columns, recordPages),
  };
}
