import { selectOwnedEvents } from '@crm/domain/queries/client-balances';
import { listOpenInvoices, type OpenInvoice } from '@crm/domain/queries/open-invoices';
import { addDays } from '@crm/domain/rules/calendar-date';
import { resolveReportOwnerId } from '@crm/domain/rules/permissions';
import type { Reader } from '@crm/domain/sql/reader';
import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { AmountText } from '../../ui/amount-text.tsx';
import { useWorkspaceToday } from '../../ui/clock.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { ListSection } from '../../ui/list/list-section.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { DueDetails } from '../payments/due-details.tsx';
import { PayablesSection } from '../payments/payables-section.tsx';

const LOOKAHEAD_DAYS = 14;

type DueInvoice = Pick<
  OpenInvoice,
  'id' | 'eventName' | 'number' | 'dueOn' | 'currency' | 'openAmount'
>;

/** Includes drafts, so that the later parts of a schedule are issued in time. */
async function listDueInvoices(
  db: Reader,
  { ownerId, today, dueBy }: { ownerId: string | null; today: string; dueBy: string },
  limit: number,
): Promise<DueInvoice[]> {
  const events = selectOwnedEvents(db, ownerId);
  const [openInvoices, drafts] = await Promise.all([
    listOpenInvoices(db, events, today),
    events
      .innerJoin('invoices', 'invoices.eventId', 'events.id')
      .select([
        'invoices.id',
        'events.name as eventName',
        'number',
        'dueOn',
        'invoices.currency',
        'total as openAmount',
      ])
      .where('invoices.status', '=', 'draft')
      .where('events.status', '!=', 'cancelled')
      .where('dueOn', '<=', dueBy)
      .orderBy('dueOn')
      .limit(limit)
      .execute(),
  ]);
  return [...openInvoices.filter(({ dueOn }) => dueOn <= dueBy).slice(0, limit), ...drafts]
    .sort((left, right) => left.dueOn.localeCompare(right.dueOn))
    .slice(0, limit);
}

export function PaymentsDueSections(): ReactNode {
  const ownerId = resolveReportOwnerId(useViewer().member, null);
  const today = useWorkspaceToday();
  const dueBy = addDays(today, LOOKAHEAD_DAYS);
  return (
    <>
      <ListSection
        title="Payments due in"
        listRows={listDueInvoices}
        filter={{ ownerId, today, dueBy }}
        renderRow={({ id, eventName, number, dueOn, currency, openAmount }) => (
          <ListRow
            title={eventName}
            subtitle={<DueDetails dueOn={dueOn} detail={number ?? 'Draft, not issued yet'} />}
            trailing={<AmountText amount={openAmount} currency={currency} />}
            onPress={() => openRecord('invoices', id)}
          />
        )}
      />
      <PayablesSection title="Payments due out" filter={{ ownerId, dueBy }} />
    </>
  );
}
