import { formatNumber } from '@crm/domain/format/count';
import type { ReactNode } from 'react';
import { BarChart } from './bar-chart.tsx';

interface CountChartProps {
  title: string;
  counts: { label: string; count: number }[];
}

export function CountChart({ title, counts }: CountChartProps): ReactNode {
  const maxCount = counts.reduce((max, { count }) => Math.max(max, count), 1);
  const bars = counts.map(({ label, count }) => ({
    label,
    fraction: count / maxCount,
    valueText: formatNumber(count),
  }));
  return <BarChart title={title} bars={bars} />;
}
