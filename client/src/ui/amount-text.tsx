import { formatMoney } from '@crm/domain/format/money';
import type { Money } from '@crm/domain/rules/money';
import type { ReactNode } from 'react';
import { Text } from './text.tsx';

export function AmountText({ amount, currency }: Money): ReactNode {
  return (
    <Text variant="strong" isTabular>
      {formatMoney(amount, currency)}
    </Text>
  );
}
