import { once } from 'node:events';
import { createServer, type Server, type ServerOptions } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import type { Settings } from '../config/settings.ts';
import { describeCause, OperatorError } from '../operator-error.ts';
import { createTlsServer } from './tls.ts';

const SERVER_OPTIONS: ServerOptions = {
  headersTimeout: 20_000,
  // Long enough for the largest upload over a slow mobile connection.
  requestTimeout: 10 * 60_000,
  // Longer than the 60 seconds for which proxies usually reuse an idle connection.
  keepAliveTimeout: 65_000,
  connectionsCheckingInterval: 5000,
};
const SOCKET_INACTIVITY_TIMEOUT_MS = 2 * 60_000;
const IDLE_SWEEP_INTERVAL_MS = 20;
const DRAIN_TIMEOUT_MS = 5000;

export async function openHttpServer(
  { host, port, tls }: Settings,
  logger: Logger,
): Promise<{ httpServer: Server; url: string }> {
  const httpServer = tls
    ? createTlsServer(tls, SERVER_OPTIONS, logger)
    : createServer(SERVER_OPTIONS);
  httpServer.timeout = SOCKET_INACTIVITY_TIMEOUT_MS;
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    const cause = describeCause(error);
    throw new OperatorError(
      cause === 'EADDRINUSE'
        ? `PORT ${port} is already in use on ${host}.`
        : `The server cannot listen on HOST ${host} and PORT ${port} (${cause}).`,
    );
  }
  const bound = httpServer.address() as AddressInfo;
  const hostname = bound.family === 'IPv6' ? `[${bound.address}]` : bound.address;
  return { httpServer, url: `${tls ? 'https' : 'http'}://${hostname}:${bound.port}` };
}

/** Waits for the requests in progress, and disconnects those that outlast `DRAIN_TIMEOUT_MS`. */
export async function closeHttpServer(httpServer: Server): Promise<void> {
  // `close` drops only the connections that are idle at the moment of the call.
  const idleSweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
  const drainTimeout = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await httpServer[Symbol.asyncDispose]();
  clearInterval(idleSweep);
  clearTimeout(drainTimeout);
}
