import { changeEmailFields } from '@crm/domain/api/accounts';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useViewer } from '../../data/viewer.ts';
import { sendWrite } from '../../data/writes.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { PasswordField, TextField } from '../../ui/form/text-field.tsx';
import { useForm } from '../../ui/form/use-form.ts';
import { Text } from '../../ui/text.tsx';
import { showToast } from '../../ui/toast.tsx';

export function ChangeEmailScreen(): ReactNode {
  const client = useClient();
  const { member } = useViewer();
  const form = useForm({
    group: { fields: changeEmailFields },
    async save(body) {
      await sendWrite(client, { method: 'POST', path: '/v1/account/email', body });
      showToast(`You now sign in with ${body.email}.`);
    },
  });

  return (
    <FormScreen title="Change e-mail" form={form} backPath="/settings">
      <Text tone="muted">You sign in with {member.email}, and your e-mails go there.</Text>
      <TextField form={form} name="email" label="New e-mail" kind="email" autoFocus />
      <PasswordField form={form} name="currentPassword" label="Current password" />
    </FormScreen>
  );
}
