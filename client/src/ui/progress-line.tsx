import { formatNumber } from '@crm/domain/format/count';
import type { ReactNode } from 'react';
import { Bar } from './bar.tsx';
import { Column, Fill, Row } from './stack.tsx';
import { Text } from './text.tsx';

interface ProgressLineProps {
  count: number;
  total: number;
  /** Completes "12 of 420", as "arrived" does. */
  label: string;
  note: string;
}

export function ProgressLine({ count, total, label, note }: ProgressLineProps): ReactNode {
  return (
    <Column gap={4}>
      <Row>
        <Fill>
          <Text variant="heading" isTabular>
            {`${formatNumber(count)} of ${formatNumber(total)} ${label}`}
          </Text>
        </Fill>
        <Text variant="secondary" isTabular>
          {note}
        </Text>
      </Row>
      <Bar fraction={total === 0 ? 0 : count / total} />
    </Column>
  );
}
