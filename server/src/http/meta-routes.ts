import * as v from 'valibot';
import { definePublicRoute, type Route } from './route.ts';

export const healthRoute: Route = definePublicRoute({
  method: 'get',
  path: '/v1/health',
  summary: 'Check that the server can read its database',
  responses: { 200: v.object({ status: v.literal('ok') }) },
  async handle({ services, http }) {
    await services.database.reader.db
      .selectFrom('server-secrets')
      .select('name')
      .limit(1)
      .execute();
    return http.json({ status: 'ok' });
  },
});

export function createOpenApiRoute(routes: readonly Route[]): Route {
  let serializedDocument: string | undefined;
  return definePublicRoute({
    method: 'get',
    path: '/v1/openapi.json',
    summary: 'Read the OpenAPI document',
    responses: { 200: 'application/json' },
    async handle({ services, http }) {
      const { buildOpenApiDocument } = await import('./openapi.ts');
      serializedDocument ??= JSON.stringify(buildOpenApiDocument(routes, services.publicUrl));
      return http.body(serializedDocument, 200, { 'Content-Type': 'application/json' });
    },
  });
}
