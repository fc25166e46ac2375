import { confirmPasswordFields } from '@crm/domain/api/accounts';
import { workspace as workspaceEntity } from '@crm/domain/entities/workspace';
import { pickWritableValues } from '@crm/domain/schema/validate';
import { jsonObjectSchema, toObjectSchema } from '../../http/request-schemas.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { describeInput, describeRecord } from '../../records/record-schemas.ts';
import { confirmPassword } from '../accounts/confirm-password.ts';
import { interruptHeldSyncs } from '../accounts/sessions.ts';
import { deleteOrphanedFiles, deleteWorkspaceRows } from './delete-workspace.ts';

export const workspaceRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/v1/workspace',
    summary: "Read the caller's workspace",
    responses: { 200: describeRecord('workspaces') },
    handle: async ({ store, http }) => http.json(await store.getWorkspace()),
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
  defineRoute({
    method: 'post',
    path: '/v1/workspace/delete',
    summary: "Delete the workspace with its records, files and members' accounts",
    access: 'owner',
    body: toObjectSchema(confirmPasswordFields),
    responses: { 204: null },
    async handle(request) {
      const { services, store, http } = request;
      const write = await confirmPassword(request);
      await write(deleteWorkspaceRows);
      interruptHeldSyncs(services, store.workspaceId);
      // The workspace is gone either way, and the periodic job retries the files.
      await deleteOrphanedFiles(services).catch((error: unknown) =>
        services.logger.warn({ err: error }, "Deleting a workspace's files failed"),
      );
      return http.body(null, 204);
    },
  }),
];
