import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { ClientProvider } from './data/client-context.tsx';
import { createClient } from './data/client.ts';
import type { Ports } from './data/ports/ports.ts';
import { runBackgroundSync } from './features/reminders/background-sync.ts';

const routes = require.context('./app');

export function createApp(ports: Ports): ComponentType {
  const client = createClient(ports);
  ports.registerBackgroundTask?.(() => runBackgroundSync(client));
  return function App(): ReactNode {
    return (
      <ClientProvider client={client}>
        <ExpoRoot context={routes} />
      </ClientProvider>
    );
  };
}
