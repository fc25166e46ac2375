import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { HttpBindings } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

const WEB_BUILD_DIRECTORY = join(import.meta.dirname, '../../../client/dist');

/** Serves the output of `npm run build`. Unknown paths are client-side routes. */
export function createWebApp(): Hono<{ Bindings: HttpBindings }> {
  const app = new Hono<{ Bindings: HttpBindings }>();
  if (existsSync(WEB_BUILD_DIRECTORY)) {
    app.get(
      '*',
      serveStatic({ root: WEB_BUILD_DIRECTORY }),
      serveStatic({ root: WEB_BUILD_DIRECTORY, path: 'index.html' }),
    );
  }
  app.notFound((http) =>
    http.text('The browser app is not built. Run `npm run build` and restart the server.', 404),
  );
  return app;
}
