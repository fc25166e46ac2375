import type { LineRow, TotalRow } from '@crm/domain/format/document-lines';
import type { ReactNode } from 'react';
import { RowFrame } from '../../../ui/list/list-row.tsx';
import { Column, Fill, Row } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';

interface DocumentLineRowProps {
  row: LineRow;
  onPress?: () => unknown;
  trailingControl?: ReactNode;
}

export function DocumentLineRow({ row, ...frameProps }: DocumentLineRowProps): ReactNode {
  return (
    <RowFrame {...frameProps}>
      <Fill>
        <Text>{row.description}</Text>
        {row.details !== '' && <Text variant="secondary">{row.details}</Text>}
      </Fill>
      <Text isTabular>{row.amount}</Text>
    </RowFrame>
  );
}

export function TotalRows({ rows }: { rows: TotalRow[] }): ReactNode {
  return (
    <Column gap={4} style={{ padding: 12 }}>
      {rows.map(({ label, value, isStrong }) => (
        <Row key={label}>
          <Fill>
            <Text variant={isStrong ? 'heading' : 'secondary'}>{label}</Text>
          </Fill>
          <Text variant={isStrong ? 'heading' : 'body'} isTabular>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
