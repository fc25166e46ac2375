import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../data/client-context.tsx';
import { useControlKeys } from '../../ui/keyboard/control-keys';
import { ThemeProvider } from '../../ui/theme-provider.tsx';
import { ToastHost } from '../../ui/toast.tsx';
import { useReminderSchedule } from '../reminders/use-reminder-schedule.ts';
import { RequestedLinkProvider } from './requested-link.tsx';

export function RootLayout(): ReactNode {
  const session = useSession();
  useReminderSchedule();
  useControlKeys();
  if (session.status === 'failed') throw session.error;
  if (session.status === 'loading') return null;

  const isSignedIn = session.status === 'signed-in';
  return (
    <ThemeProvider>
      <RequestedLinkProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isSignedIn} redirectTo="(auth)">
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn} redirectTo="(app)">
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      </RequestedLinkProvider>
      <ToastHost />
    </ThemeProvider>
  );
}
