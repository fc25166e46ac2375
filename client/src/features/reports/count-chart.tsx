import { formatNumber } from '@crm/domain/format/count';
import type { ReactNode } from 'react';
import { Bar } from '../../ui/bar.tsx';
import { Card } from '../../ui/card.tsx';
import { Section } from '../../ui/section.tsx';
import { Fill, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';

export function CountChart({
  title,
  counts,
}: {
  title: string;
  counts: { label: string; count: number }[];
}): ReactNode {
  const scale = Math.max(1, ...counts.map(({ count }) => count));
  return (
    <Section title={title}>
      <Card isPadded style={{ gap: 12 }}>
        {counts.map(({ label, count }) => (
          <Row key={label}>
            <Text numberOfLines={2} style={{ width: '30%' }}>
              {label}
            </Text>
            <Fill>
              <Bar fraction={count / scale} height={10} />
            </Fill>
            <Text variant="strong" isTabular style={{ minWidth: 40, textAlign: 'right' }}>
              {formatNumber(count)}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
