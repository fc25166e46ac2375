import { makeOptional } from '@crm/domain/schema/field';
import { idField } from '@crm/domain/schema/field-types';
import { ENTITY_NAMES, type EntityName, getEntity } from '@crm/domain/schema/registry';
import { v7 as createUuid } from 'uuid';
import * as v from 'valibot';
import { sendCompressibleJson } from '../http/compressed-json.ts';
import { jsonObjectSchema, newRecordSchema } from '../http/request-schemas.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { createFromClient, deleteFromClient, updateFromClient } from './client-writes.ts';
import { buildPage, describePage, pageEntries } from './paging.ts';
import { describeInput, describeRecord } from './record-schemas.ts';

/** The query parameters that filter a list: each reference and enum field. */
export function createFilterEntries(entityName: EntityName): Record<string, v.GenericSchema> {
  const entries = Object.entries(getEntity(entityName).fields)
    .filter(([, field]) => field.reference ?? field.enumValues)
    .map(([name, field]) => [name, v.optional(field.schema)] as const);
  return Object.fromEntries(entries);
}

function createReadRoutes(entityName: EntityName): Route[] {
  const { label } = getEntity(entityName);
  const recordSchema = describeRecord(entityName);
  return [
    defineRoute({
      method: 'get',
      path: `/v1/${entityName}`,
      summary: `List ${label.plural}`,
      query: v.object({
        ...createFilterEntries(entityName),
        ...pageEntries,
      }),
      responses: { 200: describePage(recordSchema) },
      async handle({ store, query: { limit, after = '', ...filters }, http }) {
        const records = await store.listRecords(entityName, { filters, after, limit: limit + 1 });
        return sendCompressibleJson(http, buildPage(records, limit));
      },
    }),
    defineRoute({
      method: 'get',
      path: `/v1/${entityName}/:id`,
      summary: `Read one ${label.singular}`,
      responses: { 200: recordSchema },
      handle: async ({ store, id, http }) => http.json(await store.getRecord(entityName, id)),
    }),
  ];
}

function createWriteRoutes(entityName: EntityName): Route[] {
  const { label, fields, writableBy } = getEntity(entityName);
  if (writableBy === 'server') return [];
  const recordSchema = describeRecord(entityName);
  return [
    defineRoute({
      method: 'post',
      path: `/v1/${entityName}`,
      summary: `Create one ${label.singular}; an existing id returns that record unchanged`,
      body: newRecordSchema,
      documentedBody: describeInput({ id: makeOptional(idField), ...fields }, 'create'),
      responses: { 201: recordSchema, 200: recordSchema },
      handle: ({ write, body, http }) =>
        write(async (transaction) => {
          const id = body.id ?? createUuid();
          const [created] = await createFromClient(transaction, entityName, [{ id, values: body }]);
          return created
            ? http.json(created, 201)
            : http.json(await transaction.getRecord(entityName, id));
        }),
    }),
    defineRoute({
      method: 'patch',
      path: `/v1/${entityName}/:id`,
      summary: `Change fields of one ${label.singular}`,
      body: jsonObjectSchema,
      documentedBody: describeInput(fields, 'update'),
      responses: { 200: recordSchema },
      async handle({ write, id, body, http }) {
        const [record] = await write((transaction) =>
          updateFromClient(transaction, entityName, [{ id, values: body }]),
        );
        return http.json(record);
      },
    }),
    defineRoute({
      method: 'delete',
      path: `/v1/${entityName}/:id`,
      summary: `Delete one ${label.singular} and what it contains`,
      responses: { 204: null },
      async handle({ write, id, http }) {
        await write((transaction) => deleteFromClient(transaction, entityName, [id]));
        return http.body(null, 204);
      },
    }),
  ];
}

export const recordRoutes: Route[] = ENTITY_NAMES.flatMap((entityName) => [
  ...createReadRoutes(entityName),
  ...createWriteRoutes(entityName),
]);
