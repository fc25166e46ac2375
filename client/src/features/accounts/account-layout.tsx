import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { DialogHost } from '../../ui/dialogs/dialog-host.tsx';

export function AccountLayout(): ReactNode {
  return (
    <DialogHost>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="sign-in" />
      </Stack>
    </DialogHost>
  );
}
