import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';

export function ForgotPasswordButton({ email }: { email: string | null }): ReactNode {
  return (
    <Button
      label="Forgot password?"
      variant="text"
      onPress={() => router.push({ pathname: '/forgot-password', params: email ? { email } : {} })}
    />
  );
}
