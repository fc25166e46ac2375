import { encodeBody } from './encode-body.ts';
import type { HttpContext } from './route.ts';

/** Use this instead of `http.json` for a response that can be large. */
export async function sendCompressibleJson(http: HttpContext, value: object): Promise<Response> {
  const { body, headers } = await encodeBody(http, JSON.stringify(value));
  return new Response(body, { headers: { ...headers, 'Content-Type': 'application/json' } });
}
