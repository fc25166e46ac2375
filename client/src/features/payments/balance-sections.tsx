import { joinDetails } from '@crm/domain/format/labels';
import { formatMoney } from '@crm/domain/format/money';
import {
  listReceivables,
  type Receivable,
  type ReceivableFilter,
} from '@crm/domain/queries/receivables';
import type { Reader } from '@crm/domain/sql/reader';
import type { ReactNode } from 'react';
import { AmountText } from '../../ui/amount-text.tsx';
import { useWorkspaceToday } from '../../ui/clock.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { ListSection } from '../../ui/list/list-section.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { SectionColumns } from '../../ui/section.tsx';
import { Column } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { PayablesSection } from './payables-section.tsx';

async function listReceivableRows(
  db: Reader,
  filter: ReceivableFilter,
  limit: number,
): Promise<(Receivable & { id: string })[]> {
  const receivables = await listReceivables(db, filter, limit);
  return receivables.map((receivable) => ({ ...receivable, id: receivable.eventId }));
}

function ReceivableRow({ receivable }: { receivable: Receivable }): ReactNode {
  const { eventId, eventName, clientName, currency, invoiced, received, toCollect, overdue } =
    receivable;
  const uninvoiced = toCollect - Math.max(0, invoiced - received);
  return (
    <ListRow
      title={clientName ?? eventName}
      subtitle={joinDetails(
        clientName !== null && eventName,
        uninvoiced > 0 && `${formatMoney(uninvoiced, currency)} not invoiced yet`,
      )}
      trailing={
        <Column gap={0} style={{ alignItems: 'flex-end' }}>
          <AmountText amount={toCollect} currency={currency} />
          {overdue > 0 && (
            <Text variant="secondary" tone="danger" isTabular>
              {formatMoney(overdue, currency)} overdue
            </Text>
          )}
        </Column>
      }
      onPress={() => openRecord('events', eventId, { tab: 'billing' })}
    />
  );
}

/** Who owes what today. A null `ownerId` covers the whole workspace. */
export function BalanceSections({ ownerId }: { ownerId: string | null }): ReactNode {
  const today = useWorkspaceToday();
  return (
    <SectionColumns>
      <ListSection
        title="Still to collect from clients"
        listRows={listReceivableRows}
        filter={{ ownerId, today }}
        renderRow={(receivable) => <ReceivableRow receivable={receivable} />}
        emptyMessage="Nothing to collect. An event counts here once it has an issued invoice or a payment."
      />
      <PayablesSection
        title="Still to pay to vendors"
        filter={{ ownerId }}
        emptyMessage="Nothing to pay. Enter a vendor's agreed cost on an event's service to track it here."
      />
    </SectionColumns>
  );
}
