import { createHash, type Hash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { ApiError } from '@crm/domain/api/errors';
import { definePublicRoute, type Route } from '../../http/route.ts';
import {
  assertSignedUrl,
  createExpiredUrlError,
  signatureQuerySchema,
} from '../../http/signed-urls.ts';
import { type BlobAddress, FileStoreUnavailableError } from '../../ports/file-store.ts';
import type { Services } from '../../services.ts';
import { type BlobRow, findBlob, updateBlob } from './blobs.ts';
import { assertFileType, assertNotOversized, validateChunks } from './content-checks.ts';

/** Yields the body, and feeds it to `hash`. */
async function* readChunks(request: IncomingMessage, hash: Hash): AsyncGenerator<Uint8Array> {
  // Destroying the request would close the socket before a refusal could be sent.
  const chunks: AsyncIterable<Uint8Array> = request.iterator({ destroyOnReturn: false });
  try {
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
  } catch {
    throw new ApiError('invalid', 'The upload was cut off. Try again.');
  }
}

async function hashStoredFile({ files }: Services, blob: BlobRow): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of (await files.readFile(blob)) ?? []) hash.update(chunk);
  return hash.digest('hex');
}

/** Repeating a finished upload succeeds, but only with the same bytes. */
async function storeBody(
  services: Services,
  blob: BlobRow,
  request: IncomingMessage,
): Promise<void> {
  assertNotOversized(blob, Number(request.headers['content-length'] ?? 0));
  const hash = createHash('sha256');
  const chunks = validateChunks(blob, readChunks(request, hash));
  try {
    const isCreated = await services.files.createFile(blob, chunks, (file) =>
      assertFileType(blob, file),
    );
    if (isCreated) return;
  } catch (error) {
    if (!(error instanceof FileStoreUnavailableError)) throw error;
    services.logger.error({ err: error }, 'Storing an upload failed');
    throw new ApiError('unavailable', 'The server cannot store files right now. Try again later.');
  }
  if (hash.digest('hex') !== (await hashStoredFile(services, blob)))
    throw new ApiError('conflict', 'A different file was already uploaded with this link.');
}

export const uploadRoute: Route = definePublicRoute({
  method: 'put',
  path: '/v1/uploads/:workspaceId/:blobKey',
  summary: "Upload a file's bytes to a signed URL",
  query: signatureQuerySchema,
  documentedBody: 'application/octet-stream',
  responses: { 204: null },
  async handle(request) {
    assertSignedUrl(request);
    const { services, http } = request;
    const { workspaceId = '', blobKey = '' } = http.req.param();
    const address: BlobAddress = { workspaceId, blobKey };
    const blob = await findBlob(services.database.reader, address);
    if (!blob) throw createExpiredUrlError();

    await storeBody(services, blob, http.env.incoming);
    const wasDeletedMeanwhile = await services.database.runTransaction(async (connection) => {
      await updateBlob(connection, address, 'pending', { status: 'uploaded' });
      return (await findBlob(connection, address)) === undefined;
    });
    if (wasDeletedMeanwhile) {
      await services.files.deleteFile(address);
      throw createExpiredUrlError();
    }
    return http.body(null, 204);
  },
});
