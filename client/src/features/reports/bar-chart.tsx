import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Bar } from '../../ui/bar.tsx';
import { Card } from '../../ui/card.tsx';
import { ShowMoreButton } from '../../ui/list/list-section.tsx';
import { Section } from '../../ui/section.tsx';
import { Fill, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';

const PAGE_SIZE = 10;

interface BarChartProps {
  title: string;
  bars: { label: string; description?: string; fraction: number; valueText: string }[];
}

export function BarChart({ title, bars }: BarChartProps): ReactNode {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <Section title={title}>
      <Card isPadded style={{ gap: 12 }}>
        {bars.slice(0, limit).map(({ label, description, fraction, valueText }, index) => (
          <Row key={index}>
            <View style={{ width: '30%' }}>
              <Text numberOfLines={3}>{label}</Text>
              {description && <Text variant="secondary">{description}</Text>}
            </View>
            <Fill>
              <Bar fraction={fraction} height={10} />
            </Fill>
            <Text variant="strong" isTabular style={{ minWidth: 48, textAlign: 'right' }}>
              {valueText}
            </Text>
          </Row>
        ))}
        {bars.length === 0 && <Text tone="muted">Nothing in this period.</Text>}
        {bars.length > limit && (
          <ShowMoreButton title={title} onPress={() => setLimit(limit + PAGE_SIZE)} />
        )}
      </Card>
    </Section>
  );
}
