import { emailFields } from '@crm/domain/api/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { Button } from '../../ui/button.tsx';
import { FormError, SubmitButton, useSavedEffect } from '../../ui/form/form-parts.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useForm } from '../../ui/form/use-form.ts';
import { goBack } from '../../ui/navigation.ts';
import { AccountPage } from './account-page.tsx';
import { requestResetCode } from './request-reset-code.ts';

export function ForgotPasswordScreen(): ReactNode {
  const client = useClient();
  const form = useForm({
    group: { fields: emailFields },
    initialValues: useLocalSearchParams<{ email?: string }>(),
    async save({ email }) {
      await requestResetCode(client, email);
      return email;
    },
  });
  useSavedEffect(form, (email) =>
    router.replace({ pathname: '/reset-password', params: { email } }),
  );

  return (
    <AccountPage
      title="Forgot your password?"
      message="We will e-mail you a code, so that you can choose a new one."
    >
      <TextField form={form} name="email" label="Your e-mail" kind="email" autoComplete="email" />
      <FormError form={form} />
      <SubmitButton form={form} label="Send code" />
      <Button label="Cancel" variant="text" onPress={() => goBack()} />
    </AccountPage>
  );
}
