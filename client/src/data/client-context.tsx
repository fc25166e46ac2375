import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Client } from './client.ts';
import { adoptStoredSession, restoreSession, type SessionState } from './session.ts';
import type { SyncState } from './sync-loop.ts';

const ClientContext = createContext<Client | null>(null);

export function ClientProvider({
  client,
  children,
}: {
  client: Client;
  children: ReactNode;
}): ReactNode {
  useEffect(() => {
    void restoreSession(client);
    // A suspended app's held request has usually lost its connection by the time it resumes.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') client.sync.reconnect();
    });
    const unsubscribeFromNetwork = client.ports.subscribeToNetworkChanges(() =>
      client.sync.reconnect(),
    );
    const unsubscribeFromTabs = client.ports.tabs.subscribe(({ type }) => {
      if (type === 'credentials-changed') void adoptStoredSession(client);
    });
    return (): void => {
      subscription.remove();
      unsubscribeFromNetwork();
      unsubscribeFromTabs();
      void client.sync.stop();
    };
  }, [client]);

  return (
    <ClientContext value={client}>
      <QueryClientProvider client={client.queries.queryClient}>{children}</QueryClientProvider>
    </ClientContext>
  );
}

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('useClient requires a ClientProvider ancestor');
  return client;
}

export function useSession(): SessionState {
  return useStore(useClient().session);
}

export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useStore(useClient().sync.store, selectValue);
}

/** Whether writes are possible. A signed-out device does not sync, so its forms always try. */
export function useIsOnline(): boolean {
  const { status } = useSession();
  const isConnected = useSyncState((state) => state.connection === 'online');
  return isConnected || status !== 'signed-in';
}
