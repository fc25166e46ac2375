import { formatNumber } from '@crm/domain/format/count';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text.tsx';

export function formatFreeQty(freeQty: number): string {
  return freeQty > 0 ? `${formatNumber(freeQty)} free` : 'None free';
}

/** A figure at the end of a list row. */
export function Quantity({ qty, caption }: { qty: number; caption: string }): ReactNode {
  return (
    <View style={{ alignItems: 'flex-end' }}>
      <Text variant="strong" isTabular>
        {formatNumber(qty)}
      </Text>
      <Text variant="secondary">{caption}</Text>
    </View>
  );
}
