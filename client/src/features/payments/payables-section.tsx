import { formatMoney } from '@crm/domain/format/money';
import { listPayables, type Payable, type PayableFilter } from '@crm/domain/queries/payables';
import type { Reader } from '@crm/domain/sql/reader';
import type { ReactNode } from 'react';
import { AmountText } from '../../ui/amount-text.tsx';
import { Button } from '../../ui/button.tsx';
import { useIsWide } from '../../ui/layout.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { ListSection } from '../../ui/list/list-section.tsx';
import { openNewForm, openRecord } from '../../ui/navigation.ts';
import { DueDetails } from './due-details.tsx';

async function listPayableRows(
  db: Reader,
  filter: PayableFilter,
  limit: number,
): Promise<(Payable & { id: string })[]> {
  const payables = await listPayables(db, filter, limit);
  return payables.map((payable) => ({ ...payable, id: payable.eventId + payable.vendorId }));
}

function RecordPaymentButton({ payable }: { payable: Payable }): ReactNode {
  const { eventId, eventName, vendorId, vendorName, owed } = payable;
  const isWide = useIsWide();
  const openExpenseForm = (): void =>
    openNewForm('expenses', {
      eventId,
      vendorId,
      description: `Payment to ${vendorName}`,
      amount: String(owed),
    });
  return (
    <Button
      label={isWide ? 'Record payment' : 'Record'}
      accessibilityLabel={`Record payment to ${vendorName} for ${eventName}`}
      variant="text"
      needsConnection
      onPress={openExpenseForm}
    />
  );
}

/** The row omits the event or vendor that `filter` already names. */
function PayableRow({ payable, filter }: { payable: Payable; filter: PayableFilter }): ReactNode {
  const { eventId, eventName, vendorId, vendorName, currency, cost, paid, owed, dueOn } = payable;
  const progress =
    paid > 0 ? `${formatMoney(paid, currency)} of ${formatMoney(cost, currency)} paid` : '';
  return (
    <ListRow
      title={filter.vendorId ? eventName : vendorName}
      subtitle={
        <DueDetails
          dueOn={dueOn}
          detail={filter.eventId || filter.vendorId ? progress : eventName}
        />
      }
      trailing={<AmountText amount={owed} currency={currency} />}
      trailingControl={<RecordPaymentButton payable={payable} />}
      onPress={() =>
        filter.eventId
          ? openRecord('vendors', vendorId)
          : openRecord('events', eventId, { tab: 'billing' })
      }
    />
  );
}

export function PayablesSection(props: {
  title: string;
  filter: PayableFilter;
  emptyMessage?: string;
}): ReactNode {
  return (
    <ListSection
      {...props}
      listRows={listPayableRows}
      renderRow={(payable) => <PayableRow payable={payable} filter={props.filter} />}
    />
  );
}
