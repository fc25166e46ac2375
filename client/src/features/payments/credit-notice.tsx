import { sumBy } from '@crm/domain/collections';
import { formatMoney } from '@crm/domain/format/money';
import type { EventInvoice } from '@crm/domain/queries/open-invoices';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { sendWrite } from '../../data/writes.ts';
import { Notice } from '../../ui/notice.tsx';

/** `invoices` belong to one event. Renders nothing unless its other payments cover some of them. */
export function CreditNotice({ invoices }: { invoices: EventInvoice[] }): ReactNode {
  const client = useClient();
  const coveredInvoice = invoices.find((invoice) => invoice.credit > 0);
  if (!coveredInvoice) return null;
  const { eventId, currency } = coveredInvoice;
  const credit = sumBy(invoices, (invoice) => invoice.credit);
  const path = `/v1/events/${eventId}/apply-credit`;
  return (
    <Notice
      tone="info"
      message={`${formatMoney(credit, currency)} that the client has paid is not counted on an open invoice.`}
      action={{
        label: 'Apply to open invoices',
        needsConnection: true,
        onPress: () => sendWrite(client, { method: 'POST', path }),
      }}
    />
  );
}
