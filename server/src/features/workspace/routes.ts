import { workspace as workspaceEntity } from '@crm/domain/entities/workspace';
import { pickWritableValues } from '@crm/domain/schema/validate';
import { jsonObjectSchema } from '../../http/request-schemas.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { describeInput, describeRecord } from '../../records/record-schemas.ts';

export const workspaceRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/v1/workspace',
    summary: "Read the caller's workspace",
    responses: { 200: describeRecord('workspaces') },
    handle: async ({ store, http }) =>
      http.json(await store.getRecord('workspaces', store.workspaceId)),
  }),
  defineRoute({
    method: 'patch',
    path: '/v1/workspace',
    summary: "Change the workspace's settings",
    access: 'owner',
    body: jsonObjectSchema,
    documentedBody: describeInput(workspaceEntity.fields, 'update'),
    responses: { 200: describeRecord('workspaces') },
    async handle({ store, write, body, http }) {
      const input = { ...pickWritableValues(workspaceEntity, body), id: store.workspaceId };
      return http.json(await write((transaction) => transaction.updateRecord('workspaces', input)));
    },
  }),
];
