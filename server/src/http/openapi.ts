import { STATUS_BY_ERROR_CODE } from '@crm/domain/api/errors';
import { type JsonSchema, toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import type { Route } from './route.ts';

const errorSchema = v.object({
  error: v.object({
    code: v.picklist(Object.keys(STATUS_BY_ERROR_CODE)),
    message: v.string(),
    fields: v.optional(v.record(v.string(), v.string())),
  }),
});

function convertSchema(schema: v.GenericSchema): JsonSchema {
  // Checks that JSON Schema cannot express are omitted from the document, not from validation.
  const { $schema: _dialect, ...jsonSchema } = toJsonSchema(schema, {
    errorMode: 'ignore',
    typeMode: 'input',
    target: 'draft-2020-12',
  });
  return jsonSchema;
}

function describeContent(body: v.GenericSchema | string): object {
  return typeof body === 'string'
    ? { [body]: {} }
    : { 'application/json': { schema: convertSchema(body) } };
}

function describeParameters({ path, query }: Route): object[] {
  const pathParameters = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const { properties = {}, required = [] } = query ? convertSchema(query) : {};
  const queryParameters = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  return [...pathParameters, ...queryParameters];
}

function describeOperation(route: Route): object {
  const body = route.documentedBody ?? route.body;
  const successResponses = Object.entries(route.responses).map(
    ([status, content]) =>
      [
        status,
        { description: 'Success', content: content ? describeContent(content) : undefined },
      ] as const,
  );
  return {
    summary: route.access === 'owner' ? `${route.summary} (Owner only)` : route.summary,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    parameters: describeParameters(route),
    requestBody: body && { content: describeContent(body) },
    responses: {
      ...Object.fromEntries(successResponses),
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function buildOpenApiDocument(routes: readonly Route[], publicUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Event CRM', version: '1' },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: { Error: { description: 'Error', content: describeContent(errorSchema) } },
    },
  };
}
