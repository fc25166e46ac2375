import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useClient, useIsOnline } from './client-context.tsx';
import { ConnectionError } from './ports/transport.ts';

export interface ServerQuery<Body> {
  /** Undefined until the first response arrives. */
  data: Body | undefined;
  error: Error | null;
  reload: () => Promise<unknown>;
}

/** Reads what is never synced to the copy, whenever the screen gains focus or reconnects. */
export function useServerQuery<Body>(path: string): ServerQuery<Body> {
  const { api } = useClient();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { data, error, refetch } = useQuery({
    queryKey: ['server', path],
    queryFn: async ({ signal }) => (await api.send<Body>({ method: 'GET', path, signal })).body,
    enabled: isOnline && isFocused,
    staleTime: 0,
    throwOnError: false,
  });
  return { data, error: isOnline ? error : new ConnectionError(), reload: () => refetch() };
}
