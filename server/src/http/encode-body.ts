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

/** Compresses a long `text` when the caller accepts that, and returns the headers that say so. */
export async function encodeBody(
  http: HttpContext,
  text: string,
): Promise<{ body: string | Uint8Array<ArrayBuffer>; headers: Record<string, string> }> {
  if (text.length < MIN_COMPRESSED_LENGTH || !acceptsGzip(http)) return { body: text, headers: {} };
  return {
    body: await gzipInThreadPool(text, { level: constants.Z_BEST_SPEED }),
    headers: { 'Content-Encoding': 'gzip', Vary: 'Accept-Encoding' },
  };
}
