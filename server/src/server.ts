import type { Settings } from './config/settings.ts';
import { loadSigningKey } from './database/signing-key.ts';
import { features } from './features/index.ts';
import { closeHttpServer, openHttpServer } from './http/http-server.ts';
import { createOpenApiRoute, healthRoute } from './http/meta-routes.ts';
import { createRequestListener } from './http/request-listener.ts';
import type { Route } from './http/route.ts';
import { batchRoute } from './records/batch-route.ts';
import { recordRoutes } from './records/record-routes.ts';
import type { ServerPorts, Services } from './services.ts';
import { syncRoute } from './sync/sync-route.ts';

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
  const { httpServer, url } = await openHttpServer(settings, ports.logger);

  const shutdown = new AbortController();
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
      await Promise.all([closeHttpServer(httpServer), ...jobs]);
    },
  };
}
