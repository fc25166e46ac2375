import type { RecordOf } from '@crm/domain/schema/registry';
import Ban from 'lucide-react-native/icons/ban';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { sendWrite } from '../../data/writes.ts';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { RecordLoader } from '../../ui/screen/record-loader.tsx';
import { showToast } from '../../ui/toast.tsx';
import { InvoicePayments } from '../payments/invoice-payments.tsx';
import { RestoreNotice } from './business/invoice-numbering.tsx';
import { DocumentScreen } from './document-screen.tsx';
import { addOwnLinesToServices, listOwnLines } from './issue-document.ts';

function InvoiceView({ invoice }: { invoice: RecordOf<'invoices'> }): ReactNode {
  const client = useClient();
  const ownLines = useLiveQuery(listOwnLines, invoice.id) ?? [];

  async function voidInvoice(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Void this invoice?',
      message:
        'Your client no longer owes it. Its payments count towards the event’s next invoice. This cannot be undone.',
      confirmLabel: 'Void',
      isDestructive: true,
    });
    if (isConfirmed)
      await sendWrite(client, { method: 'POST', path: `/v1/invoices/${invoice.id}/void` });
  }

  async function addServices(): Promise<void> {
    await addOwnLinesToServices(client, invoice.id);
    showToast('Added to the event’s services.');
  }

  const voidAction = {
    label: 'Void invoice',
    icon: Ban,
    isDestructive: true,
    needsConnection: true,
    onPress: voidInvoice,
  };
  const addServicesAction = {
    label: 'Add lines to services',
    icon: ListPlus,
    needsConnection: true,
    onPress: addServices,
  };
  return (
    <DocumentScreen
      entityName="invoices"
      record={invoice}
      menuActions={[
        ownLines.length > 0 && addServicesAction,
        invoice.status === 'issued' && voidAction,
      ]}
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
