import { ApiError } from '@crm/domain/api/errors';
import { canWithdrawLink, LINK_KINDS, listSubjectEntities } from '@crm/domain/api/links';
import { idField } from '@crm/domain/schema/field-types';
import type { SelectQueryBuilder } from 'kysely';
import * as v from 'valibot';
import type { Store } from '../../database/store.ts';
import type { ServerTables } from '../../database/tables.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPage, describePage, pageEntries } from '../../records/paging.ts';
import { ensureLinks, type LinkRow, toSharedLink, withdrawLinks } from './links.ts';

const kindSchema = v.picklist(LINK_KINDS, `Choose one of: ${LINK_KINDS.join(', ')}.`);

const subjectSchema = v.object({
  kind: kindSchema,
  targetId: v.nullish(idField.schema, null),
  vendorId: v.nullish(idField.schema, null),
});

const linkSchema = v.object({
  id: v.string(),
  url: v.string(),
  ...subjectSchema.entries,
  memberId: v.string(),
  createdAt: v.string(),
});

/** A calendar link is private to its member; every other link is visible to the whole team. */
function selectVisibleLinks(
  { connection, workspaceId }: Store,
  memberId: string,
): SelectQueryBuilder<ServerTables, 'links', LinkRow> {
  return connection.db
    .selectFrom('links')
    .selectAll()
    .where('workspaceId', '=', workspaceId)
    .where((eb) => eb('kind', '!=', 'calendar').or('memberId', '=', memberId));
}

export const linkRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/v1/links',
    summary: "Create a shared link, or return the caller's existing link to the same subject",
    body: subjectSchema,
    responses: { 201: linkSchema },
    async handle({ write, body: { kind, vendorId, ...body }, http }) {
      const targetId = listSubjectEntities(kind).length === 0 ? null : body.targetId;
      const links = await write((transaction) =>
        ensureLinks(transaction, { kind, targetIds: [targetId], vendorId }),
      );
      return http.json(links.get(targetId), 201);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/v1/links',
    summary: 'List shared links',
    query: v.object({
      kind: v.optional(kindSchema),
      targetId: v.optional(idField.schema),
      ...pageEntries,
    }),
    responses: { 200: describePage(linkSchema) },
    async handle({ services, session, store, query: { limit, after = '', ...filters }, http }) {
      const rows = await selectVisibleLinks(store, session.member.id)
        .where((eb) => eb.and(filters))
        .where('id', '>', after)
        .orderBy('id')
        .limit(limit + 1)
        .execute();
      return http.json(
        buildPage(
          rows.map((row) => toSharedLink(row, services.publicUrl)),
          limit,
        ),
      );
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/v1/links/:id',
    summary: 'Withdraw a shared link',
    responses: { 204: null },
    handle: ({ session: { member }, write, id, http }) =>
      write(async (transaction) => {
        const link = await selectVisibleLinks(transaction, member.id)
          .where('id', '=', id)
          .executeTakeFirst();
        if (!link)
          throw new ApiError('not_found', 'This link does not exist, or has been withdrawn.');
        if (!canWithdrawLink(member, link)) {
          throw new ApiError(
            'forbidden',
            'Only the Owner or whoever made this link can withdraw it.',
          );
        }
        await withdrawLinks(transaction, 'id', [link]);
        return http.body(null, 204);
      }),
  }),
];
