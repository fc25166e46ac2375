import { formatExactMoney } from '@crm/domain/format/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../ui/layout.ts';
import { RowFrame } from '../../ui/list/list-row.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';

/** On a phone the label goes above the cells, so that three full amounts fit on one line. */
function RowLayout({
  label,
  onPress,
  children,
}: {
  label: ReactNode;
  onPress?: () => void;
  children: ReactNode;
}): ReactNode {
  const isWide = useIsWide();
  return (
    <RowFrame onPress={onPress}>
      <View style={[styles.row, isWide && styles.wideRow]}>
        <Row style={isWide && styles.half}>{label}</Row>
        <Row style={isWide && styles.half}>{children}</Row>
      </View>
    </RowFrame>
  );
}

export function AmountHeader({ titles }: { titles: string[] }): ReactNode {
  return (
    <RowLayout label={null}>
      {titles.map((title) => (
        <Text key={title} variant="label" tone="muted" style={styles.columnTitle}>
          {title}
        </Text>
      ))}
    </RowLayout>
  );
}

interface AmountRowProps {
  label: string;
  detail?: string;
  currency: string;
  /** The last is the row's result, and is emphasised. */
  amounts: number[];
  onPress?: () => void;
}

export function AmountRow({
  label,
  detail,
  currency,
  amounts,
  onPress,
}: AmountRowProps): ReactNode {
  return (
    <RowLayout
      label={
        <>
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {label}
          </Text>
          {detail && <Text variant="secondary">{detail}</Text>}
        </>
      }
      onPress={onPress}
    >
      {amounts.map((amount, index) => (
        <Text
          key={index}
          variant={index === amounts.length - 1 ? 'strong' : 'body'}
          tone={amount < 0 ? 'danger' : undefined}
          isTabular
          style={styles.amount}
        >
          {formatExactMoney(amount, currency)}
        </Text>
      ))}
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, minWidth: 0, gap: 2 },
  wideRow: { flexDirection: 'row' },
  half: { flex: 1, minWidth: 0 },
  name: { flexShrink: 1 },
  columnTitle: { flex: 1, textAlign: 'right' },
  amount: { flex: 1, textAlign: 'right', fontSize: 14 },
});
