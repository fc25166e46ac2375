import { signInFields } from '@crm/domain/api/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useClient, useSession } from '../../data/client-context.tsx';
import { startSession } from '../../data/session.ts';
import { Button } from '../../ui/button.tsx';
import { FormError, SubmitButton } from '../../ui/form/form-parts.tsx';
import { PasswordField, TextField } from '../../ui/form/text-field.tsx';
import { useForm, useFormValue } from '../../ui/form/use-form.ts';
import { Notice } from '../../ui/notice.tsx';
import { AccountPage } from './account-page.tsx';
import { ForgotPasswordButton } from './forgot-password-button.tsx';

export function SignInScreen(): ReactNode {
  const client = useClient();
  const session = useSession();
  const form = useForm({
    group: { fields: signInFields },
    save: (values) => startSession(client, 'sign-in', values),
  });
  const email = useFormValue(form, 'email');
  const hasExpired = session.status === 'signed-out' && session.reason === 'expired';

  return (
    <AccountPage
      title="Sign in"
      message="Your leads, events and profit, from first enquiry to event day."
    >
      {hasExpired && (
        <Notice tone="info" message="You were signed out on this device. Sign in to continue." />
      )}
      <TextField form={form} name="email" label="E-mail" kind="email" autoComplete="email" />
      <PasswordField form={form} name="password" label="Password" />
      <FormError form={form} />
      <SubmitButton form={form} label="Sign in" />
      <ForgotPasswordButton email={email} />
      <Button label="Create an account" variant="text" onPress={() => router.push('/sign-up')} />
    </AccountPage>
  );
}
