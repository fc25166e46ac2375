import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '../../src/server.ts';
import { signUpOwner } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const { paths } = await server.anonymous.call('GET', '/v1/openapi.json');

test('the document has one operation for each route', () => {
  const operations = Object.values(paths).flatMap(Object.values);
  assert.equal(operations.length, routes.length);
});

test('the documented fields of a sync page are the ones that the server sends', async () => {
  const owner = await signUpOwner(server.url);
  const page = await owner.call('GET', '/v1/sync');
  const { properties } = paths['/v1/sync'].get.responses[200].content['application/json'].schema;
  assert.deepEqual(new Set(Object.keys(properties)), new Set(Object.keys(page)));
});

test('an import documents its file as the request body', () => {
  const { content } = paths['/v1/imports/guests'].post.requestBody;
  assert.deepEqual(content, { 'application/octet-stream': {} });
});
