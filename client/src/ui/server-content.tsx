import type { ReactNode } from 'react';
import type { ServerQuery } from '../data/use-server-query.ts';
import { Notice } from './notice.tsx';
import { Spinner } from './spinner.tsx';
import { describeError } from './toast.tsx';

interface ServerContentProps<Body> {
  query: ServerQuery<Body>;
  children: (data: Body) => ReactNode;
}

/** Shows the loading and error states of `useServerQuery`. */
export function ServerContent<Body>({ query, children }: ServerContentProps<Body>): ReactNode {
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
  return <Spinner aria-label="Loading" style={{ padding: 24 }} />;
}
