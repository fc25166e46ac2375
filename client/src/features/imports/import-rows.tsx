import type { ImportedRow, ImportEntityName, ImportResult } from '@crm/domain/api/imports';
import { formatNumber } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import { type ReactNode, useMemo, useState } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { EmptyNote } from '../../ui/empty-state.tsx';
import { RowFrame } from '../../ui/list/list-row.tsx';
import { RecordList } from '../../ui/list/record-list.tsx';
import type { TableColumn } from '../../ui/list/table.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Fill } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { formatField, listPreviewFields, type PreviewField } from './preview-fields.ts';

/** With more fields than this, a table would cut off most values. */
const MAX_TABLE_FIELDS = 6;
const EMPTY_MESSAGES = {
  rows: 'There is nothing to add.',
  skipped: 'No row is skipped.',
  warnings: 'There are no warnings.',
};

type ListName = keyof typeof EMPTY_MESSAGES;

interface Item {
  id: string;
  values: ImportedRow;
  /** Set for a skipped row or a warning. */
  message?: string;
}

interface ImportRowsProps {
  entityName: ImportEntityName;
  result: ImportResult;
  recordsLabel: string;
  header: ReactNode;
}

function listItems({ rows, skipped, warnings }: ImportResult, listName: ListName): Item[] {
  if (listName === 'rows') return rows.map((values, index) => ({ id: `row ${index}`, values }));
  if (listName === 'skipped') {
    return skipped.map(({ row, reason }, index) => ({
      id: `skipped ${index}`,
      values: { row },
      message: reason,
    }));
  }
  // Reversed so that a household's warning is shown with its first guest.
  const valuesByRow = new Map(rows.map((values) => [values.row, values] as const).reverse());
  return warnings.map(({ row, message }, index) => ({
    id: `warning ${index}`,
    values: valuesByRow.get(row) ?? { row },
    message,
  }));
}

function ItemRow({
  fields,
  item: { values, message },
}: {
  fields: PreviewField[];
  item: Item;
}): ReactNode {
  const { workspace } = useViewer();
  const [name, ...details] = fields.map((field) => {
    const text = formatField(field, values, workspace);
    return text && field.needsTitle ? `${field.title}: ${text}` : text;
  });
  return (
    <RowFrame>
      <Fill>
        {name ? <Text variant="strong">{name}</Text> : null}
        <Text variant={message ? 'body' : 'secondary'}>{message ?? joinDetails(...details)}</Text>
      </Fill>
      <Text variant="secondary" isTabular>{`Row ${values.row}`}</Text>
    </RowFrame>
  );
}

/** An import's records, skipped rows and warnings, one list at a time. */
export function ImportRows({
  entityName,
  result,
  recordsLabel,
  header,
}: ImportRowsProps): ReactNode {
  const { workspace } = useViewer();
  const [chosenListName, setListName] = useState<ListName | null>(null);
  const isAllSkipped = result.rows.length === 0 && result.skipped.length > 0;
  const listName = chosenListName ?? (isAllSkipped ? 'skipped' : 'rows');
  const options = [
    { value: 'rows', label: `${recordsLabel} ${formatNumber(result.rows.length)}` },
    { value: 'skipped', label: `Skipped ${formatNumber(result.skipped.length)}` },
    { value: 'warnings', label: `Warnings ${formatNumber(result.warnings.length)}` },
  ] as const;

  const fields = useMemo(() => listPreviewFields(entityName, result), [entityName, result]);
  const columns: TableColumn<Item>[] = [
    ...fields.map((field) => ({
      title: field.title,
      flex: field.needsTitle ? 2 : 4,
      renderCell: ({ values }: Item) => formatField(field, values, workspace),
    })),
    { title: 'Row', isNumeric: true, renderCell: ({ values }) => String(values.row) },
  ];

  return (
    <RecordList
      rows={listItems(result, listName)}
      header={
        <>
          {header}
          <SegmentedControl
            label="Rows"
            options={options}
            value={listName}
            onChange={setListName}
          />
        </>
      }
      renderRow={(item) => <ItemRow fields={fields} item={item} />}
      table={listName === 'rows' && fields.length <= MAX_TABLE_FIELDS ? { columns } : undefined}
      emptyState={<EmptyNote message={EMPTY_MESSAGES[listName]} />}
    />
  );
}
