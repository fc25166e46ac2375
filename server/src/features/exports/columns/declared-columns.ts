import { toLabel } from '@crm/domain/format/field-labels';
import type { AnyRecord } from '@crm/domain/schema/entity';
import type { Field } from '@crm/domain/schema/field';
import { instantField } from '@crm/domain/schema/field-types';
import { type EntityName, getEntity } from '@crm/domain/schema/registry';
import { listRelationsFrom, type Relation } from '@crm/domain/schema/relations';
import { type Cell, toDateCell } from '../files/sheet.ts';
import type { Column, ColumnOverrides, ExportScope } from './column.ts';
import { toFieldCell } from './field-cells.ts';
import { getFieldHeader } from './labels.ts';
import {
  followRelations,
  formatRecordName,
  isNameField,
  listContainerPaths,
  type RelationPath,
} from './related-records.ts';

function createNameColumn(
  { store }: ExportScope,
  header: string,
  { relations, target }: RelationPath,
): Column {
  return {
    header,
    async readCells(records) {
      const targets = await followRelations(store, records, relations);
      return targets.map((record): Cell => {
        if (!record) return null;
        const name = formatRecordName(target, record);
        return name === record.date ? toDateCell(name) : name;
      });
    },
  };
}

/** One column for each entity that contains the records, directly or not. */
function listContainerColumns(scope: ExportScope, entityName: EntityName): Column[] {
  const [, ...paths] = listContainerPaths(entityName);
  return paths
    .filter((path) => path === paths.find(({ target }) => target === path.target))
    .map((path) => createNameColumn(scope, toLabel(getEntity(path.target).label.singular), path));
}

/** A record's currency is its own or its container's. Without either, it is the workspace's. */
function findCurrencyRelations(entityName: EntityName): Relation[] | undefined {
  return listContainerPaths(entityName).find(({ target }) => 'currency' in getEntity(target).fields)
    ?.relations;
}

async function readCurrencies(
  { store, workspace }: ExportScope,
  entityName: EntityName,
  { currencyFieldName }: Field,
  records: AnyRecord[],
): Promise<string[]> {
  const relations = currencyFieldName ? [] : findCurrencyRelations(entityName);
  const holders = await followRelations(store, records, relations ?? []);
  return holders.map((holder) => {
    const currency = holder?.[currencyFieldName ?? 'currency'];
    return typeof currency === 'string' ? currency : workspace.currency;
  });
}

function createAmountColumn(
  scope: ExportScope,
  entityName: EntityName,
  fieldName: string,
  field: Field,
): Column {
  const header = getFieldHeader(entityName, fieldName);
  return {
    header: findCurrencyRelations(entityName) ? header : `${header} (${scope.workspace.currency})`,
    async readCells(records) {
      const currencies = await readCurrencies(scope, entityName, field, records);
      return currencies.map((currency, index): Cell => {
        const amount = records[index]?.[fieldName];
        return typeof amount === 'number' ? { kind: 'amount', amount, currency } : null;
      });
    },
  };
}

function listFieldColumns(
  scope: ExportScope,
  entityName: EntityName,
  fieldName: string,
  field: Field,
): Column[] {
  const header = getFieldHeader(entityName, fieldName);
  if (field.valueKind === 'amount')
    return [createAmountColumn(scope, entityName, fieldName, field)];
  if (field.valueKind === 'id') {
    return listRelationsFrom(entityName)
      .filter((relation) => relation.fieldName === fieldName && relation.kind === 'link')
      .map((link) => createNameColumn(scope, header, { relations: [link], target: link.target }));
  }
  const { timeZone } = scope.workspace;
  return [
    {
      header,
      readCells: (records) =>
        records.map((record) => toFieldCell(field, record[fieldName], timeZone)),
    },
  ];
}

/** What identifies a row comes first: its name, or without one, the names of its containers. */
export function listDeclaredColumns(
  scope: ExportScope,
  entityName: EntityName,
  { columnsByFieldName = {}, extraColumns = [] }: ColumnOverrides,
): Column[] {
  const fields = Object.entries(getEntity(entityName).fields).toSorted(
    ([left], [right]) => Number(isNameField(right)) - Number(isNameField(left)),
  );
  const [lastAmountName] =
    fields.findLast(([, field]) => field.valueKind === 'amount' && !field.currencyFieldName) ?? [];
  const inheritsCurrency = Boolean(findCurrencyRelations(entityName)?.length);
  const fieldColumns = fields.flatMap(([name, field]): Column[] => {
    const columns = columnsByFieldName[name] ?? listFieldColumns(scope, entityName, name, field);
    if (!inheritsCurrency || name !== lastAmountName) return columns;
    return [
      ...columns,
      {
        header: 'Currency',
        readCells: (records) => readCurrencies(scope, entityName, field, records),
      },
    ];
  });
  const ownColumns = [...fieldColumns, ...extraColumns];
  const containerColumns = listContainerColumns(scope, entityName);
  const creationColumns = listFieldColumns(scope, entityName, 'createdAt', instantField);
  return fields.some(([name]) => isNameField(name))
    ? [...ownColumns, ...containerColumns, ...creationColumns]
    : [...containerColumns, ...ownColumns, ...creationColumns];
}
