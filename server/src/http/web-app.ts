import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import type { HttpBindings } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type Next } from 'hono';
import type { HttpContext } from './route.ts';
import { APP_POLICY } from './security-headers.ts';

export const WEB_BUILD_DIRECTORY = join(import.meta.dirname, '../../../client/dist');

// Metro's content hash has 32 hexadecimal digits, and esbuild's has 8 base-32 digits.
const HASHED_FILE_PATTERN = /[.-][\da-f]{32}[.@]|-[A-Z2-7]{8}\./;

async function addFileHeaders(http: HttpContext, next: Next): Promise<void> {
  await next();
  if (!http.res.ok) return;
  const { path } = http.req;
  const isImmutable = HASHED_FILE_PATTERN.test(path);
  http.header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
  http.header('Vary', 'Accept-Encoding');
  http.header('Cross-Origin-Opener-Policy', 'same-origin');
  http.header('Content-Security-Policy', APP_POLICY);

  const { headers, body } = http.res;
  if (http.req.header('If-Modified-Since') !== headers.get('Last-Modified')) return;
  await body?.cancel();
  http.res = new Response(null, { status: 304, headers });
}

/** Serves the output of `npm run build`. A path without an extension is a client-side route. */
export function createWebApp(buildDirectory: string): Hono<{ Bindings: HttpBindings }> {
  const app = new Hono<{ Bindings: HttpBindings }>();
  if (!existsSync(buildDirectory)) {
    return app.notFound((http) =>
      http.text('The browser app is not built. Run `npm run build` and restart the server.', 404),
    );
  }
  // Browsers request this path for a document that cannot name its icon, such as a PDF.
  app.get('/favicon.ico', (http) => http.redirect('/icon.svg'));
  app.get(
    '*',
    addFileHeaders,
    serveStatic({
      root: buildDirectory,
      precompressed: true,
      rewriteRequestPath: (path) => (extname(path) ? path : '/index.html'),
    }),
  );
  return app;
}
