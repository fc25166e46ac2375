import { assertLogoFile, describeRefusedLogo } from '@crm/domain/api/billing';
import { ApiError, createFieldError } from '@crm/domain/api/errors';
import { LINK_KINDS, type LinkKind } from '@crm/domain/api/links';
import { idField } from '@crm/domain/schema/field-types';
import type { RecordOf } from '@crm/domain/schema/registry';
import * as v from 'valibot';
import { createNotFoundError } from '../../database/store.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { describeRecord } from '../../records/record-schemas.ts';
import type { Transaction } from '../../records/transaction.ts';
import type { Services } from '../../services.ts';
import { runInWorker } from '../../workers/run-in-worker.ts';
import { defineLinkRoute } from '../links/link-route.ts';
import type { assertLogoDrawable } from './check-logo.ts';
import { readLogo } from './pdf-brand.ts';

async function assertUsableLogo(
  services: Services,
  attachment: RecordOf<'attachments'>,
): Promise<void> {
  assertLogoFile(attachment);
  const refusal = new ApiError('unsupported_type', describeRefusedLogo(attachment));
  const logo = await readLogo(services, attachment);
  if (!logo) throw refusal;
  await runInWorker<typeof assertLogoDrawable>(
    import.meta.resolve('./check-logo.ts'),
    'assertLogoDrawable',
    logo,
  ).catch((error: unknown) => {
    throw error instanceof ApiError ? error : refusal;
  });
}

/** Also deletes the workspace's other attachments: the previous logo, and any refused one. */
async function setLogo(transaction: Transaction, logoId: string): Promise<RecordOf<'workspaces'>> {
  const { db, workspaceId } = transaction;
  const obsoleteLogos = await db
    .selectFrom('attachments')
    .select('id')
    .where('parentId', '=', workspaceId)
    .where('parentType', '=', 'workspace')
    .where('id', '!=', logoId)
    .execute();
  await transaction.deleteRecords(
    'attachments',
    obsoleteLogos.map((logo) => logo.id),
  );
  return transaction.updateRecord('workspaces', { id: workspaceId, logoId });
}

const setLogoRoute = defineRoute({
  method: 'put',
  path: '/v1/workspace/logo',
  summary: 'Make an attachment of the workspace its logo; deleting the attachment removes it',
  access: 'owner',
  body: v.object({ attachmentId: idField.schema }),
  responses: { 200: describeRecord('workspaces') },
  async handle({ services, store, write, body, http }) {
    const attachment = await store.findRecord('attachments', body.attachmentId);
    if (attachment?.parentType !== 'workspace') {
      throw createFieldError('invalid', 'attachmentId', 'Attach the logo to the workspace first.');
    }
    await assertUsableLogo(services, attachment);
    return http.json(await write((transaction) => setLogo(transaction, attachment.id)));
  },
});

function createLinkLogoRoute(kind: LinkKind): Route {
  return defineLinkRoute({
    kind,
    method: 'get',
    subpath: '/logo',
    summary: "The agency's logo, for the link's pages",
    responses: { 200: 'image/*' },
    async handle({ services, store, workspace, http }) {
      const attachment = await store.getRecord('attachments', workspace.logoId ?? '');
      const stream = await services.files.readFile(attachment);
      if (!stream) throw createNotFoundError('attachments');
      return http.body(stream, 200, { 'Content-Type': attachment.mimeType });
    },
  });
}

export const logoRoutes: Route[] = [setLogoRoute, ...LINK_KINDS.map(createLinkLogoRoute)];
