import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` after the first frame. For content below the first screenful. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
