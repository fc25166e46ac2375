import type { RequestListener } from 'node:http';
import { ApiError } from '@crm/domain/api/errors';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import type { Services } from '../services.ts';
import { sendError } from './error-response.ts';
import type { Route } from './route.ts';
import { listDefaultHeaders } from './security-headers.ts';
import { createWebApp, WEB_BUILD_DIRECTORY } from './web-app.ts';

export function createRequestListener(
  services: Services,
  routes: readonly Route[],
): RequestListener {
  const app = new Hono<{ Bindings: HttpBindings }>();
  for (const route of routes) {
    app.on(route.method, route.path, (http) => route.handleRequest(services, http));
  }
  app.onError((error, http) => sendError(http, error, services.logger));

  // As a fallback rather than a `*` route, the web app adds no middleware cost to API requests.
  const webApp = createWebApp(WEB_BUILD_DIRECTORY);
  app.notFound((http) => {
    const isPageRequest =
      ['GET', 'HEAD'].includes(http.req.method) && !http.req.path.startsWith('/v1/');
    if (isPageRequest) return webApp.fetch(http.req.raw, http.env);
    return sendError(
      http,
      new ApiError('not_found', 'There is nothing at this address.'),
      services.logger,
    );
  });

  const handleRequest = getRequestListener(app.fetch);
  const defaultHeaders = listDefaultHeaders(services.publicUrl);
  return (request, response) => {
    for (const [name, value] of defaultHeaders) response.setHeader(name, value);
    void handleRequest(request, response);
  };
}
