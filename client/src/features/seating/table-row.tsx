import { formatCount, formatNumber } from '@crm/domain/format/count';
import { countFreeSeats, type TableOccupancy } from '@crm/domain/queries/tables';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from '../../ui/bar.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Text } from '../../ui/text.tsx';

export function describeOccupancy({ seatedCount, capacity }: TableOccupancy): string {
  return `${formatNumber(seatedCount)} of ${formatCount(capacity, 'seat')} taken`;
}

export function TableRow({ table }: { table: TableOccupancy }): ReactNode {
  const freeCount = countFreeSeats(table);
  return (
    <ListRow
      title={table.name}
      subtitle={describeOccupancy(table)}
      trailing={
        <View style={{ minWidth: 88, gap: 4 }}>
          <Text variant="label" tone={freeCount > 0 ? 'primary' : 'muted'} isTabular>
            {freeCount > 0 ? `${formatNumber(freeCount)} free` : 'Full'}
          </Text>
          <Bar fraction={table.seatedCount / table.capacity} />
        </View>
      }
      hasChevron
      onPress={() => openRecord('tables', table.id)}
    />
  );
}
