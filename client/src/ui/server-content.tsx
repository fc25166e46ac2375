import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ServerQuery } from '../data/use-server-query.ts';
import { Notice } from './notice.tsx';
import { useAppTheme } from './theme.ts';
import { describeError } from './toast.tsx';

interface ServerContentProps<Body> {
  query: ServerQuery<Body>;
  children: (data: Body) => ReactNode;
}

/** Shows the loading and error states of `useServerQuery`. */
export function ServerContent<Body>({ query, children }: ServerContentProps<Body>): ReactNode {
  const { colors } = useAppTheme();
  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    return (
      <Notice
        tone="warning"
        message={describeError(query.error)}
        action={{ label: 'Try again', onPress: query.reload }}
      />
    );
  }
  return <ActivityIndicator aria-label="Loading" color={colors.primary} style={{ padding: 24 }} />;
}
