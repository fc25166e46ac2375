import type { IncomingMessage } from 'node:http';
import { ApiError } from '@crm/domain/api/errors';
import { formatFileSize } from '@crm/domain/format/file-size';

const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

function createTooLargeError(maxBytes: number): ApiError {
  const limit = formatFileSize(maxBytes);
  return new ApiError('too_large', `This request is larger than the limit of ${limit}.`);
}

/** Reads Node's stream directly, because hono's `bodyLimit` costs a quarter of the request rate. */
export function readBody(request: IncomingMessage, maxBytes: number): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    if (Number(request.headers['content-length']) > maxBytes) throw createTooLargeError(maxBytes);
    const rejectIncomplete = (): void =>
      reject(new ApiError('invalid', 'The request was cut off. Try again.'));
    if (request.destroyed) rejectIncomplete();

    const chunks: Buffer[] = [];
    let byteCount = 0;
    request.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount > maxBytes) reject(createTooLargeError(maxBytes));
      else chunks.push(chunk);
    });
    request.once('end', () => resolve(Buffer.concat(chunks)));
    request.once('error', rejectIncomplete);
  });
}

function parseJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(utf8Decoder.decode(bytes));
  } catch {
    throw new ApiError('invalid', 'The request body is not valid JSON in UTF-8.');
  }
}

/** An empty body is read as an empty object. */
export async function readJsonObject(request: IncomingMessage, maxBytes: number): Promise<object> {
  const bytes = await readBody(request, maxBytes);
  const value = bytes.length === 0 ? {} : parseJson(bytes);
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    throw new ApiError('invalid', 'The request body must be a JSON object.');
  }
  return value;
}
