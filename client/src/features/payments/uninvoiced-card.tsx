import { formatMoney } from '@crm/domain/format/money';
import { getBillingLines } from '@crm/domain/queries/billing-lines';
import { addDays } from '@crm/domain/rules/calendar-date';
import { computeTotals } from '@crm/domain/rules/totals';
import { listUninvoicedLines } from '@crm/domain/rules/uninvoiced-lines';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { createRecordId } from '../../data/writes.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { useWorkspaceToday } from '../../ui/clock.ts';
import { openRecord } from '../../ui/navigation.ts';
import { Notice } from '../../ui/notice.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { DEFAULT_PAYMENT_DAYS } from '../billing/invoice-form.tsx';
import type { EventTabProps } from '../events/event-tab.ts';
import { createDraftInvoices } from './draft-invoices.ts';
import { openScheduleDialog } from './schedule-dialog.tsx';

export function UninvoicedCard({ event }: EventTabProps): ReactNode {
  const client = useClient();
  const today = useWorkspaceToday();
  const billing = useLiveQuery(getBillingLines, event.id);
  const invoicing = useMutation({
    networkMode: 'always',
    mutationFn: () =>
      createDraftInvoices(client, event.id, {
        id: createRecordId(client),
        dueOn: addDays(today, DEFAULT_PAYMENT_DAYS),
        instalments: [],
      }),
    onSuccess: (invoiceId) => openRecord('invoices', invoiceId),
  });
  if (!billing?.serviceLines.length || event.status === 'cancelled') return null;
  const { total } = computeTotals(listUninvoicedLines(billing));
  if (total === 0) return null;
  if (total < 0) {
    const excess = formatMoney(-total, event.currency);
    return (
      <Notice
        tone="info"
        message={`The invoices, drafts included, come to ${excess} more than the services.`}
      />
    );
  }

  return (
    <Card isPadded>
      <Row style={{ flexWrap: 'wrap', justifyContent: 'space-between' }}>
        <View>
          <Text variant="secondary">Services not on an invoice yet</Text>
          <Text variant="figure" isTabular>
            {formatMoney(total, event.currency)}
          </Text>
        </View>
        <Row style={{ flexWrap: 'wrap', flexShrink: 1 }}>
          <Button
            label="Create invoice"
            variant="primary"
            needsConnection
            isLoading={invoicing.isPending}
            isDisabled={invoicing.isPending}
            onPress={() => invoicing.mutateAsync()}
          />
          <Button
            label="Split into parts"
            needsConnection
            onPress={() => openScheduleDialog(event, billing)}
          />
        </Row>
      </Row>
    </Card>
  );
}
