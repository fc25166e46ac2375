import { formatNumber, formatPercent } from '@crm/domain/format/count';
import type { Conversion } from '@crm/domain/queries/conversion';
import type { ReactNode } from 'react';
import { BarChart } from './bar-chart.tsx';

interface ConversionChartProps {
  title: string;
  conversions: (Conversion & { label: string })[];
}

export function ConversionChart({ title, conversions }: ConversionChartProps): ReactNode {
  const bars = conversions.map(({ label, won, lost, conversionRate }) => ({
    label,
    description: `${formatNumber(won)} of ${formatNumber(won + lost)} won`,
    fraction: conversionRate ?? 0,
    valueText: formatPercent(conversionRate),
  }));
  return <BarChart title={title} bars={bars} />;
}
