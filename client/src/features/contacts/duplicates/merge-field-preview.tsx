import { listDistinct } from '@crm/domain/collections';
import { getFieldLabel } from '@crm/domain/format/field-labels';
import type { MergedField } from '@crm/domain/rules/contact-merge';
import { formatPhone } from '@crm/domain/rules/phone';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { useRecord } from '../../../data/record-queries.ts';
import { useViewer } from '../../../data/viewer.ts';
import { Badge } from '../../../ui/badge.tsx';
import { CardList } from '../../../ui/card.tsx';
import { ListRow } from '../../../ui/list/list-row.tsx';
import { Column } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';

function useValueText(fieldName: MergedField, value: string): string {
  const { region } = useViewer().workspace;
  const company = useRecord('companies', fieldName === 'companyId' ? value : null);
  if (fieldName === 'companyId') return company?.name ?? '';
  return fieldName === 'phone' ? formatPhone(value, region) : value;
}

interface ValueProps {
  fieldName: MergedField;
  value: string;
}

function ValueText({ fieldName, value }: ValueProps): ReactNode {
  return <Text variant="strong">{useValueText(fieldName, value)}</Text>;
}

function ValueOption({
  fieldName,
  value,
  isKept,
  onPress,
}: ValueProps & { isKept: boolean; onPress: () => void }): ReactNode {
  return (
    <ListRow
      title={useValueText(fieldName, value)}
      icon={isKept ? CircleDot : Circle}
      trailing={
        isKept ? <Badge label="Kept" tone="success" /> : <Badge label="Dropped" tone="danger" />
      }
      onPress={onPress}
    />
  );
}

interface MergeFieldPreviewProps {
  fieldName: MergedField;
  keptValue: string | null;
  /** Absent unless the two contacts have different values. */
  discardedValue?: string | null;
  onKeep: (value: string) => void;
}

export function MergeFieldPreview({
  fieldName,
  keptValue,
  discardedValue,
  onKeep,
}: MergeFieldPreviewProps): ReactNode {
  if (keptValue === null) return null;
  // Sorted, so that choosing an option does not reorder the rows.
  const values = listDistinct([keptValue, discardedValue]).sort();
  return (
    <Column gap={4}>
      <Text variant="secondary">{getFieldLabel(fieldName)}</Text>
      {values.length === 1 ? (
        <ValueText fieldName={fieldName} value={keptValue} />
      ) : (
        <CardList>
          {values.map((value) => (
            <ValueOption
              key={value}
              fieldName={fieldName}
              value={value}
              isKept={value === keptValue}
              onPress={() => onKeep(value)}
            />
          ))}
        </CardList>
      )}
    </Column>
  );
}
