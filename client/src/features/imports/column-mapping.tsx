import {
  IMPORT_FIELD_LABELS,
  type ImportEntityName,
  type ImportResult,
} from '@crm/domain/api/imports';
import { type ReactNode, useState } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import { DetailRow, ListRow } from '../../ui/list/list-row.tsx';
import { toOptions } from '../../ui/options.ts';

const UNUSED_OPTION = { value: '', label: 'Not imported' };
const MAX_NAMED_COLUMNS = 8;

interface ColumnMappingProps {
  entityName: ImportEntityName;
  columns: ImportResult['columns'];
  extraFieldLabels: ImportResult['extraFieldLabels'];
  /** The `mapping` parameter, which `columns` reflects only once its preview has arrived. */
  requestedMapping: string | undefined;
  onChange: (mapping: string) => void;
}

function describeHeaders(headers: string[]): string {
  const names = headers.slice(0, MAX_NAMED_COLUMNS).join(', ');
  return headers.length > MAX_NAMED_COLUMNS
    ? `${names} and ${headers.length - MAX_NAMED_COLUMNS} more`
    : names;
}

/** Lists the mapped columns, and names the unused ones in one row that expands them. */
export function ColumnMapping({
  entityName,
  columns,
  extraFieldLabels,
  requestedMapping,
  onChange,
}: ColumnMappingProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const labelByField: Record<string, string> = {
    ...IMPORT_FIELD_LABELS[entityName],
    ...extraFieldLabels,
  };
  const fields = requestedMapping?.split(',') ?? columns.map(({ field }) => field ?? '');
  const unusedHeaders = columns.filter((_, index) => !fields[index]).map(({ header }) => header);

  async function chooseField(columnIndex: number, header: string): Promise<void> {
    const option = await chooseOption({
      title: `Import ${header} as`,
      options: [...toOptions(labelByField), UNUSED_OPTION],
      selectedValue: fields[columnIndex],
    });
    if (!option) return;
    onChange(
      columns.map((_, index) => (index === columnIndex ? option.value : fields[index])).join(),
    );
  }

  return (
    <>
      {columns.map(({ header, example }, index) => {
        const label = labelByField[fields[index] ?? ''];
        if (label === undefined && !isExpanded) return null;
        return (
          <ListRow
            key={index}
            title={header}
            subtitle={example}
            trailing={
              <Badge label={label ?? UNUSED_OPTION.label} tone={label ? 'primary' : 'neutral'} />
            }
            hasChevron
            onPress={() => chooseField(index, header)}
          />
        );
      })}
      {!isExpanded && unusedHeaders.length > 0 && (
        <DetailRow
          label="Columns not imported"
          value={describeHeaders(unusedHeaders)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
