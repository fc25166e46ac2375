import type { RecordOf } from '@crm/domain/schema/registry';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { sendWrite } from '../../data/writes.ts';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { InvoicePayments } from '../payments/invoice-payments.tsx';
import { DocumentScreen } from './document-screen.tsx';
import { RestoreNotice } from './invoice-numbering.tsx';

function InvoiceView({ invoice }: { invoice: RecordOf<'invoices'> }): ReactNode {
  const client = useClient();

  async function voidInvoice(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Void this invoice?',
      message:
        'Your client no longer owes it. Its payments stay on the event. This cannot be undone.',
      confirmLabel: 'Void',
      isDestructive: true,
    });
    if (isConfirmed)
      await sendWrite(client, { method: 'POST', path: `/v1/invoices/${invoice.id}/void` });
  }

  const voidAction = {
    label: 'Void invoice',
    icon: Ban,
    isDestructive: true,
    needsConnection: true,
    onPress: voidInvoice,
  };
  return (
    <DocumentScreen
      entityName="invoices"
      record={invoice}
      menuAction={invoice.status === 'issued' && voidAction}
    >
      {invoice.status === 'draft' ? <RestoreNotice /> : <InvoicePayments invoice={invoice} />}
    </DocumentScreen>
  );
}

export function InvoiceScreen(): ReactNode {
  return (
    <RecordLoader entityName="invoices">
      {(invoice) => <InvoiceView invoice={invoice} />}
    </RecordLoader>
  );
}
