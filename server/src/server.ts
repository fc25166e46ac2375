import { once, setMaxListeners } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { loadSigningKey } from './database/signing-key.ts';
import { features } from './features/index.ts';
import { createOpenApiRoute, healthRoute } from './http/meta-routes.ts';
import { createRequestListener } from './http/request-listener.ts';
import type { Route } from './http/route.ts';
import { batchRoute } from './records/batch-route.ts';
import { recordRoutes } from './records/record-routes.ts';
import type { ServerPorts, Services } from './services.ts';
import type { Settings } from './settings.ts';
import { syncRoute } from './sync/sync-route.ts';

const IDLE_SWEEP_INTERVAL_MS = 20;

export interface RunningServer {
  /** The address that the server listens on. */
  url: string;
  /** Finishes the requests in progress and stops the jobs. The caller closes the ports. */
  close(): Promise<void>;
}

// Feature routes come first, so that `/v1/leads/summary` would win over `/v1/leads/:id`.
export const routes: readonly Route[] = [
  healthRoute,
  syncRoute,
  batchRoute,
  ...features.flatMap((feature) => feature.routes ?? []),
  ...recordRoutes,
];

export async function createServer(settings: Settings, ports: ServerPorts): Promise<RunningServer> {
  const signingKey = await loadSigningKey(ports.database);
  const httpServer = createHttpServer().listen(settings.port, settings.host);
  await once(httpServer, 'listening');
  const { address, family, port } = httpServer.address() as AddressInfo;
  const url = `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;

  const shutdown = new AbortController();
  // Every held sync listens to this signal.
  setMaxListeners(0, shutdown.signal);
  const services: Services = {
    ...ports,
    settings,
    publicUrl: settings.publicUrl ?? url,
    signingKey,
    hooks: features.flatMap((feature) => feature.hooks ?? []),
    shutdownSignal: shutdown.signal,
  };
  httpServer.on(
    'request',
    createRequestListener(services, [createOpenApiRoute(routes), ...routes]),
  );
  const jobs = features.flatMap((feature) => feature.runJob?.(services) ?? []);

  return {
    url,
    async close() {
      shutdown.abort();
      // `close` drops only the connections that are idle at the moment of the call.
      const idleSweep = setInterval(
        () => httpServer.closeIdleConnections(),
        IDLE_SWEEP_INTERVAL_MS,
      );
      await Promise.all([httpServer[Symbol.asyncDispose](), ...jobs]);
      clearInterval(idleSweep);
    },
  };
}
