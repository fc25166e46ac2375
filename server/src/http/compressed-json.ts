import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { parseAccept } from 'hono/utils/accept';
import type { HttpContext } from './route.ts';

const MIN_COMPRESSED_LENGTH = 16 * 1024;

const gzipInThreadPool = promisify(gzip);

function acceptsGzip(http: HttpContext): boolean {
  const encodings = parseAccept(http.env.incoming.headers['accept-encoding'] ?? '');
  return encodings.some(({ type, q }) => type === 'gzip' && q > 0);
}

/** Use this instead of `http.json` for a response that can be large. */
export async function sendCompressibleJson(http: HttpContext, value: object): Promise<Response> {
  const text = JSON.stringify(value);
  const headers = { 'Content-Type': 'application/json' };
  if (text.length < MIN_COMPRESSED_LENGTH || !acceptsGzip(http)) {
    return new Response(text, { headers });
  }
  return new Response(await gzipInThreadPool(text, { level: constants.Z_BEST_SPEED }), {
    headers: { ...headers, 'Content-Encoding': 'gzip', Vary: 'Accept-Encoding' },
  });
}
