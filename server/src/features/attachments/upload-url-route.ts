import { ApiError } from '@crm/domain/api/errors';
import { attachment } from '@crm/domain/entities/attachment';
import { formatCount } from '@crm/domain/format/count';
import { formatFileSize, GIGABYTE } from '@crm/domain/format/file-size';
import { assertAttachable } from '@crm/domain/rules/attachment-files';
import { addMilliseconds, MILLISECONDS_PER_HOUR } from '@crm/domain/rules/durations';
import { defineInteger } from '@crm/domain/schema/field-types';
import { sumColumn } from '@crm/domain/sql/reader';
import { v7 as createUuid } from 'uuid';
import * as v from 'valibot';
import { toObjectSchema } from '../../http/request-schemas.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { createSignedUrl } from '../../http/signed-urls.ts';
import { buildCreatedRecord } from '../../records/build-record.ts';
import { assertReferencesExist } from '../../records/references.ts';
import type { Transaction } from '../../records/transaction.ts';

const MAX_WORKSPACE_BYTES = 50 * GIGABYTE;
const MAX_WORKSPACE_FILE_COUNT = 100_000;
/** An upload that has no record after this long is abandoned. */
const UPLOAD_LIFETIME_MS = 6 * MILLISECONDS_PER_HOUR;

const bodySchema = toObjectSchema({
  parentType: attachment.fields.parentType,
  parentId: attachment.fields.parentId,
  fileName: attachment.fields.fileName,
  mimeType: attachment.fields.mimeType,
  // `assertAttachable` checks the range, so that an oversized file gets 413.
  sizeBytes: defineInteger(0, Number.MAX_SAFE_INTEGER),
});

/** Unfinished uploads count too, so concurrent ones cannot exceed the limit together. */
async function assertStorageAvailable(
  { connection, workspaceId }: Transaction,
  sizeBytes: number,
): Promise<void> {
  const { usedBytes, fileCount } = await connection.db
    .selectFrom('blobs')
    .select((eb) => [
      sumColumn(eb.ref('sizeBytes')).as('usedBytes'),
      eb.fn.countAll<number>().as('fileCount'),
    ])
    .where('workspaceId', '=', workspaceId)
    .where('status', '!=', 'deleted')
    .executeTakeFirstOrThrow();
  if (usedBytes + sizeBytes <= MAX_WORKSPACE_BYTES && fileCount < MAX_WORKSPACE_FILE_COUNT) return;

  const limit = `${formatFileSize(MAX_WORKSPACE_BYTES)} in ${formatCount(MAX_WORKSPACE_FILE_COUNT, 'file')}`;
  throw new ApiError(
    'too_large',
    `Your workspace can store up to ${limit}. Delete some attachments to make room.`,
  );
}

export const uploadUrlRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/attachments/upload-url',
  summary: 'Get a short-lived URL to PUT one file to',
  body: bodySchema,
  responses: { 200: v.object({ blobKey: v.string(), url: v.string() }) },
  async handle({ services, store: { workspaceId }, write, body, http }) {
    assertAttachable(body);
    const { mimeType, sizeBytes } = body;
    const blobKey = createUuid();
    await write(async (transaction) => {
      const draft = buildCreatedRecord('attachments', { ...body, blobKey }, transaction);
      await assertReferencesExist(transaction, 'attachments', [{ previous: null, current: draft }]);
      await assertStorageAvailable(transaction, sizeBytes);
      const expiresAt = addMilliseconds(transaction.now, UPLOAD_LIFETIME_MS);
      await transaction.connection.db
        .insertInto('blobs')
        .values({ workspaceId, blobKey, mimeType, sizeBytes, status: 'pending', expiresAt })
        .execute();
    });
    const url = createSignedUrl(services, `/v1/uploads/${workspaceId}/${blobKey}`);
    return http.json({ blobKey, url });
  },
});
