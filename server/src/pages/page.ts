import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { STATUS_BY_ERROR_CODE } from '@crm/domain/api/errors';
import { html, raw } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';
import { encodeBody } from '../http/encode-body.ts';
import { reportError } from '../http/error-response.ts';
import type { HttpContext } from '../http/route.ts';

const STYLESHEET = readFileSync(new URL('page.css', import.meta.url), 'utf8');
const STYLE_ELEMENT = raw(`<style>${STYLESHEET}</style>`);

// The inline stylesheet is the only thing allowed to run: no scripts and no `style` attributes.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`,
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** The result of hono's `html` template, which escapes every interpolated value. */
export type Html = ReturnType<typeof html>;

export interface Page {
  title: string;
  content: Html;
  status?: ContentfulStatusCode;
  /** Reloads the page at this interval. */
  refreshSeconds?: number;
}

export interface Brand {
  name: string;
  logoPath: string | null;
}

function renderBrand({ name, logoPath }: Brand): Html {
  return html`<header>
    ${logoPath && html`<img src="${logoPath}" alt="" />`}<span>${name}</span>
  </header>`;
}

export async function sendPage(
  http: HttpContext,
  { title, content, status = 200, refreshSeconds }: Page,
  brand: Brand | null,
): Promise<Response> {
  const document = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <link rel="icon" href="/icon.svg" />
        <title>${brand ? `${title} · ${brand.name}` : title}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        ${brand && renderBrand(brand)}
        <main>${content}</main>
      </body>
    </html>`;
  const { body, headers } = await encodeBody(http, document.toString());
  return http.body(body, status, {
    ...headers,
    'Content-Type': 'text/html; charset=UTF-8',
    'Content-Security-Policy': CONTENT_SECURITY_POLICY,
    ...(refreshSeconds && { Refresh: String(refreshSeconds) }),
  });
}

export function sendErrorPage(
  http: HttpContext,
  error: unknown,
  logger: Logger,
): Promise<Response> {
  const { code, message } = reportError(http, error, logger);
  const title = code === 'not_found' ? 'This page is not available' : 'That did not work';
  const content = html`<section class="card">
    <h1>${title}</h1>
    <p>${message}</p>
  </section>`;
  return sendPage(http, { title, content, status: STATUS_BY_ERROR_CODE[code] }, null);
}
