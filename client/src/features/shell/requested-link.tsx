import { router, useSegments, useUnstableGlobalHref } from 'expo-router';
import { createContext, type ReactNode, use, useEffect, useRef } from 'react';
import { useSession } from '../../data/client-context.tsx';

/** Returns the requested href once, and null afterwards. */
const TakeRequestedHrefContext = createContext<() => string | null>(() => null);

/** Remembers the protected route that was requested while signed out. */
export function RequestedLinkProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const segments: string[] = useSegments();
  const href = useUnstableGlobalHref();
  const requestedHrefRef = useRef<string | null>(null);
  const isProtectedRoute = segments[0] === '(app)';

  useEffect(() => {
    if (session.status !== 'signed-out') return;
    if (session.reason === 'requested') requestedHrefRef.current = null;
    else if (isProtectedRoute) requestedHrefRef.current = href;
  }, [session, isProtectedRoute, href]);

  function takeRequestedHref(): string | null {
    const requestedHref = requestedHrefRef.current;
    requestedHrefRef.current = null;
    return requestedHref;
  }

  return <TakeRequestedHrefContext value={takeRequestedHref}>{children}</TakeRequestedHrefContext>;
}

/** Render it after the stack, which must be mounted before the navigation. */
export function RequestedLinkHandler(): null {
  const takeRequestedHref = use(TakeRequestedHrefContext);
  useEffect(() => {
    const href = takeRequestedHref();
    if (href !== null && href !== '/') router.navigate(href);
  }, [takeRequestedHref]);
  return null;
}
