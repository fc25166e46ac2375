import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';

/** Replaces one screen that threw. The navigation and the other screens stay mounted. */
export function ScreenError({ retry }: ErrorBoundaryProps): ReactNode {
  const { queryClient } = useClient().queries;

  function retryScreen(): Promise<void> {
    // A cached query error would be thrown again without a new attempt.
    queryClient.removeQueries({ predicate: (query) => query.state.status === 'error' });
    return retry();
  }

  return (
    <Screen title="Something went wrong" backPath="/">
      <ScrollBody>
        <EmptyState
          icon={TriangleAlert}
          title="This screen could not be shown"
          message="Everything that you saved is safe, and the rest of the app still works."
          actions={[{ label: 'Try again', onPress: retryScreen }]}
        />
      </ScrollBody>
    </Screen>
  );
}
