import * as v from 'valibot';
import { Store } from '../../../database/store.ts';
import {
  definePublicRoute,
  defineRoute,
  type Route,
  type WorkspaceRequest,
} from '../../../http/route.ts';
import {
  assertSignedUrl,
  createSignedUrl,
  signatureQuerySchema,
} from '../../../http/signed-urls.ts';
import { streamZip, type ZipEntry } from '../files/zip-file.ts';
import { sendExport } from '../send-export.ts';

type ArchiveRequest = WorkspaceRequest & { id: string };

interface ArchiveDeclaration {
  path: string;
  /** What the archive holds, for the routes' summaries. */
  subject: string;
  access?: 'owner';
  /** `entries` must read nothing until it is iterated. */
  openArchive: (
    request: ArchiveRequest,
  ) => Promise<{ title: string; entries: AsyncIterable<ZipEntry> }>;
}

/**
 * Besides the archive's own route, declares a signed URL for it, with which a browser can save
 * straight to disk an archive that is too large for the app's memory.
 */
export function defineArchiveRoutes({
  path,
  subject,
  access,
  openArchive,
}: ArchiveDeclaration): Route[] {
  async function sendArchive(request: ArchiveRequest): Promise<Response> {
    const { title, entries } = await openArchive(request);
    return sendExport(request, {
      fileName: `${title}.zip`,
      mediaType: 'application/zip',
      chunks: streamZip(entries),
    });
  }

  return [
    defineRoute({
      method: 'get',
      path,
      access,
      summary: `Export ${subject} as a zip`,
      responses: { 200: 'application/zip' },
      handle: sendArchive,
    }),
    defineRoute({
      method: 'get',
      path: `${path}/download-url`,
      access,
      summary: `Get a short-lived URL of the zip of ${subject}`,
      responses: { 200: v.object({ url: v.string() }) },
      async handle(request) {
        const { services, store, id, http } = request;
        // Throws a 404 error when the archive's subject does not exist.
        await openArchive(request);
        const signedPath = `${path.replace(':id', id)}/downloads/${store.workspaceId}`;
        return http.json({ url: createSignedUrl(services, signedPath) });
      },
    }),
    definePublicRoute({
      method: 'get',
      path: `${path}/downloads/:workspaceId`,
      summary: `Download the zip of ${subject} from a signed URL`,
      query: signatureQuerySchema,
      responses: { 200: 'application/zip' },
      handle(request) {
        assertSignedUrl(request);
        const { workspaceId = '' } = request.http.req.param();
        const connection = request.services.database.getWorkspaceReader(workspaceId);
        return sendArchive({ ...request, store: new Store(connection, workspaceId) });
      },
    }),
  ];
}
