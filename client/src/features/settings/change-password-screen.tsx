import { changePasswordFields } from '@crm/domain/api/accounts';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useViewer } from '../../data/viewer.ts';
import { sendWrite } from '../../data/writes.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { PasswordField } from '../../ui/form/text-field.tsx';
import { useForm } from '../../ui/form/use-form.ts';
import { showToast } from '../../ui/toast.tsx';
import { ForgotPasswordButton } from '../accounts/forgot-password-button.tsx';

export function ChangePasswordScreen(): ReactNode {
  const client = useClient();
  const { member } = useViewer();
  const form = useForm({
    group: { fields: changePasswordFields },
    async save(body) {
      await sendWrite(client, { method: 'POST', path: '/v1/account/password', body });
      showToast('Your password was changed.');
    },
  });

  return (
    <FormScreen title="Change password" form={form} backPath="/settings">
      <PasswordField form={form} name="currentPassword" label="Current password" />
      <PasswordField
        form={form}
        name="password"
        label="New password"
        hint="At least 8 characters. Your other devices will be signed out."
        isNew
      />
      <ForgotPasswordButton email={member.email} />
    </FormScreen>
  );
}
