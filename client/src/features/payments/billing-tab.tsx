import type { ReactNode } from 'react';
import { createAddAction } from '../../ui/record-actions.ts';
import { ScrollBody } from '../../ui/screen/screen.tsx';
import { SectionColumns } from '../../ui/section.tsx';
import { Column } from '../../ui/stack.tsx';
import { QuotesSection } from '../billing/quotes-section.tsx';
import type { EventTab, EventTabProps } from '../events/event-tab.ts';
import { createExportAction } from '../exports/export-actions.ts';
import { BillingTiles } from './billing-tiles.tsx';
import { InvoicesSection } from './invoices-section.tsx';
import { PayablesSection } from './payables-section.tsx';
import { PaymentsSection } from './payments-section.tsx';
import { UninvoicedCard } from './uninvoiced-card.tsx';

const EXPORTED_ENTITY_NAMES = ['invoices', 'payments', 'quotes'] as const;

function Billing({ event }: EventTabProps): ReactNode {
  const { id: eventId, currency } = event;
  return (
    <ScrollBody>
      <BillingTiles event={event} />
      <UninvoicedCard event={event} />
      <SectionColumns>
        <Column>
          <InvoicesSection event={event} />
          <PaymentsSection eventId={eventId} currency={currency} />
        </Column>
        <Column>
          <QuotesSection parent={{ eventId }} />
          <PayablesSection title="Owed to vendors" filter={{ eventId }} />
        </Column>
      </SectionColumns>
    </ScrollBody>
  );
}

export const billingTab: EventTab = {
  key: 'billing',
  label: 'Billing',
  Content: Billing,
  hasOwnCounts: true,
  getActions: (event, client) => ({
    primaryAction: createAddAction('Record payment', 'payments', { eventId: event.id }),
    menuActions: EXPORTED_ENTITY_NAMES.map((entityName) =>
      createExportAction(client, { entityName, event }),
    ),
  }),
};
