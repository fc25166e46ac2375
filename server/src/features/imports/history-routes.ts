import {
  IMPORT_ENTITY_NAMES,
  importSummarySchema,
  undoResultSchema,
} from '@crm/domain/api/imports';
import { idField } from '@crm/domain/schema/field-types';
import * as v from 'valibot';
import { defineRoute, type Route } from '../../http/route.ts';
import { undoImport } from './undo-import.ts';

const RECENT_IMPORT_COUNT = 5;

export const listImportsRoute: Route = defineRoute({
  method: 'get',
  path: '/v1/imports',
  summary: "List the caller's latest imports that have not been undone",
  query: v.object({ entity: v.picklist(IMPORT_ENTITY_NAMES), eventId: v.optional(idField.schema) }),
  responses: { 200: v.object({ items: v.array(importSummarySchema) }) },
  async handle({ store, session, query: { entity, eventId }, http }) {
    const items = await store.connection.db
      .selectFrom('imports')
      .select(['id', 'fileName', 'createdAt', 'recordCount'])
      .where('workspaceId', '=', store.workspaceId)
      .where('createdBy', '=', session.member.id)
      .where('entityName', '=', entity)
      .where('deletedCount', 'is', null)
      .$if(eventId !== undefined, (query) => query.where('eventId', '=', eventId ?? null))
      .orderBy('id', 'desc')
      .limit(RECENT_IMPORT_COUNT)
      .execute();
    return http.json({ items });
  },
});

export const undoImportRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/imports/:id/undo',
  summary: 'Delete the records of an import that are untouched since',
  responses: { 200: undoResultSchema },
  handle: async ({ write, session, id, http }) =>
    http.json(await write((transaction) => undoImport(transaction, session.member, id))),
});
