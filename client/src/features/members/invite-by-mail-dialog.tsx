import { emailFields } from '@crm/domain/api/accounts';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { sendWrite } from '../../data/writes.ts';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useForm } from '../../ui/form/use-form.ts';
import { showToast } from '../../ui/toast.tsx';

export function InviteByMailDialog({ onClose }: { onClose: () => void }): ReactNode {
  const client = useClient();
  const form = useForm({
    group: { fields: emailFields },
    async save(body) {
      await sendWrite(client, { method: 'POST', path: '/v1/invite/send', body });
      showToast(`An invitation is on its way to ${body.email}.`);
    },
  });
  return (
    <FormDialog
      title="Invite by e-mail"
      form={form}
      submitLabel="Send invitation"
      onClose={onClose}
    >
      <TextField form={form} name="email" label="Their e-mail" kind="email" autoFocus />
    </FormDialog>
  );
}
