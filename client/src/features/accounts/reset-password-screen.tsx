import { RESET_CODE_LIFETIME_MINUTES, resetPasswordFields } from '@crm/domain/api/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { endSession, startSession } from '../../data/session.ts';
import { Button } from '../../ui/button.tsx';
import { FormError, SubmitButton, useSavedEffect } from '../../ui/form/form-parts.tsx';
import { PasswordField, TextField } from '../../ui/form/text-field.tsx';
import { useForm, useFormValue } from '../../ui/form/use-form.ts';
import { goBack } from '../../ui/navigation.ts';
import { showToast } from '../../ui/toast.tsx';
import { AccountPage } from './account-page.tsx';
import { requestResetCode } from './request-reset-code.ts';

/** Also opens while signed in, because the mailed link may be opened on such a device. */
export function ResetPasswordScreen(): ReactNode {
  const client = useClient();
  const params = useLocalSearchParams<{ email?: string; code?: string }>();
  const form = useForm({
    group: { fields: resetPasswordFields },
    initialValues: params,
    async save({ code, ...credentials }) {
      const body = { ...credentials, code };
      await client.api.sendAnonymously({ method: 'POST', path: '/v1/auth/reset-password', body });
      if (client.api.credentials) await endSession(client, 'expired');
      // The code is consumed, so a failed sign-in leads to the sign-in screen instead of a retry here.
      await startSession(client, 'sign-in', credentials).catch(() => null);
    },
  });
  const email = useFormValue(form, 'email');
  useSavedEffect(form, () => {
    showToast('Your password was changed.');
    router.dismissTo('/');
  });

  async function resendCode(): Promise<void> {
    await requestResetCode(client, email);
    form.setValue('code', null);
    showToast('Check your inbox for the new code.');
  }

  return (
    <AccountPage
      title="Choose a new password"
      message={
        params.code
          ? 'This signs you out on all your other devices.'
          : `If this address has an account, a code is on its way. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`
      }
    >
      <TextField form={form} name="email" label="Your e-mail" kind="email" autoComplete="email" />
      <TextField form={form} name="code" label="Code" kind="code" autoComplete="one-time-code" />
      <PasswordField
        form={form}
        name="password"
        label="New password"
        hint="At least 8 characters."
        isNew
      />
      <FormError form={form} />
      <SubmitButton form={form} label="Set password" />
      <Button label="Send a new code" variant="text" onPress={resendCode} />
      <Button label="Cancel" variant="text" onPress={() => goBack()} />
    </AccountPage>
  );
}
