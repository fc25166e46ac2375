import { joinDetails } from '@crm/domain/format/labels';
import { formatMoney } from '@crm/domain/format/money';
import { type EventInvoice, listEventInvoices } from '@crm/domain/queries/open-invoices';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { CardList } from '../../ui/card.tsx';
import { useWorkspaceToday } from '../../ui/clock.ts';
import { formatDate } from '../../ui/date-format.ts';
import { EmptyNote } from '../../ui/empty-state.tsx';
import { openNewForm } from '../../ui/navigation.ts';
import { Section } from '../../ui/section.tsx';
import { Column } from '../../ui/stack.tsx';
import { DocumentRow } from '../billing/document-row.tsx';
import type { EventTabProps } from '../events/event-tab.ts';
import { CreditNotice } from './credit-notice.tsx';

function InvoiceRow({ invoice }: { invoice: EventInvoice }): ReactNode {
  const { state, dueOn, total, balance, currency } = invoice;
  const details = joinDetails(
    `Due ${formatDate(dueOn)}`,
    balance > 0 && balance < total && `${formatMoney(balance, currency)} open`,
    balance < 0 && `${formatMoney(-balance, currency)} overpaid`,
  );
  return <DocumentRow entityName="invoices" record={invoice} state={state} details={details} />;
}

export function InvoicesSection({ event }: EventTabProps): ReactNode {
  const invoices = useLiveQuery(listEventInvoices, event.id, useWorkspaceToday());
  if (!invoices) return null;
  return (
    <Section
      title="Invoices"
      action={{
        label: 'Add',
        needsConnection: true,
        onPress: () => openNewForm('invoices', { eventId: event.id }),
      }}
    >
      <Column gap={8}>
        <CreditNotice invoices={invoices} />
        {invoices.length === 0 ? (
          <EmptyNote message="No invoices yet. Make one from the event's services, or add your own." />
        ) : (
          <CardList>
            {invoices.map((invoice) => (
              <InvoiceRow key={invoice.id} invoice={invoice} />
            ))}
          </CardList>
        )}
      </Column>
    </Section>
  );
}
