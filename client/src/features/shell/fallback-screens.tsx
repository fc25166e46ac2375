import { type ErrorBoundaryProps, router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClient } from '../../data/client-context.tsx';
import { restoreSession } from '../../data/session.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ThemeProvider } from '../../ui/theme-provider.tsx';
import { useAppTheme } from '../../ui/theme.ts';

function CenteredPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      role="main"
      style={{
        flex: 1,
        justifyContent: 'center',
        backgroundColor: useAppTheme().colors.background,
      }}
    >
      {children}
    </View>
  );
}

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const client = useClient();

  async function restartApp(): Promise<void> {
    await client.sync.stop();
    await restoreSession(client);
    await retry();
  }

  async function openDashboard(): Promise<void> {
    router.replace('/');
    await restartApp();
  }

  return (
    <ThemeProvider>
      <CenteredPage>
        <EmptyState
          isPageHeading
          icon={TriangleAlert}
          title="Something went wrong"
          message="Everything that you saved is safe."
          actions={[
            { label: 'Try again', onPress: restartApp },
            { label: 'Go to Dashboard', onPress: openDashboard },
          ]}
        />
      </CenteredPage>
    </ThemeProvider>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <ThemeProvider>
      <CenteredPage>
        <EmptyState
          isPageHeading
          icon={Compass}
          title="There is no page at this address"
          message="The link may be old or mistyped."
          actions={[{ label: 'Go to Dashboard', onPress: () => router.replace('/') }]}
        />
      </CenteredPage>
    </ThemeProvider>
  );
}
