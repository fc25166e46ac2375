import { type InvoiceNumbering, invoiceNumberingFields } from '@crm/domain/api/billing';
import { formatDocumentNumber } from '@crm/domain/format/documents';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { useClient } from '../../../data/client-context.tsx';
import { useServerQuery } from '../../../data/use-server-query.ts';
import { useViewer } from '../../../data/viewer.ts';
import { sendWrite } from '../../../data/writes.ts';
import { openDialog } from '../../../ui/dialogs/dialog-host.tsx';
import { FormDialog } from '../../../ui/form/form-dialog.tsx';
import { IntegerField } from '../../../ui/form/number-field.tsx';
import { useForm } from '../../../ui/form/use-form.ts';
import { ListRow } from '../../../ui/list/list-row.tsx';
import { Notice } from '../../../ui/notice.tsx';

const NUMBERING_PATH = '/v1/invoice-numbering';

function NextNumberDialog({ onClose }: { onClose: (result: unknown) => void }): ReactNode {
  const client = useClient();
  const form = useForm({
    group: { fields: invoiceNumberingFields },
    initialValues: { nextNumber: useViewer().workspace.nextInvoiceNumber },
    save: (body) => sendWrite(client, { method: 'PUT', path: NUMBERING_PATH, body }),
  });
  return (
    <FormDialog title="Invoice numbers" form={form} submitLabel="Confirm" onClose={onClose}>
      <IntegerField
        form={form}
        name="nextNumber"
        label="Next number"
        hint="It must be higher than on any invoice that you have sent. It cannot be moved back."
        autoFocus
      />
    </FormDialog>
  );
}

function useNumbering(): { needsConfirmation: boolean; editNextNumber: () => Promise<unknown> } {
  const { data, reload } = useServerQuery<InvoiceNumbering>(NUMBERING_PATH);
  return {
    needsConfirmation: data?.needsConfirmation ?? false,
    editNextNumber: () => openDialog((close) => <NextNumberDialog onClose={close} />).then(reload),
  };
}

export function RestoreNotice(): ReactNode {
  const { needsConfirmation, editNextNumber } = useNumbering();
  const isOwner = useViewer().member.role === 'owner';
  const action = { label: 'Confirm next number', needsConnection: true, onPress: editNextNumber };
  return (
    needsConfirmation && (
      <Notice
        tone="warning"
        message="Your data was restored from a backup, so recent invoices may be missing. Before another is issued, the Owner confirms its number."
        action={isOwner ? action : undefined}
      />
    )
  );
}

export function NextNumberRow(): ReactNode {
  const { editNextNumber } = useNumbering();
  const { nextInvoiceNumber } = useViewer().workspace;
  return (
    <ListRow
      title="Next invoice number"
      subtitle={formatDocumentNumber('invoices', nextInvoiceNumber)}
      icon={Hash}
      hasChevron
      onPress={editNextNumber}
    />
  );
}
