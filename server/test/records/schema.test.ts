import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENTITY_NAMES, listColumns } from '@crm/domain/schema/registry';
import { startTestServer } from '../support/test-server.ts';

const SQL_TYPE_PATTERNS = {
  text: /^text$/i,
  json: /^text$/i,
  integer: /^(bigint|int8)$/,
  real: /^(double precision|float8)$/,
  boolean: /^bool/,
};

const server = await startTestServer();
const tables = await server.database.reader.db.introspection.getTables();

for (const entityName of ENTITY_NAMES) {
  test(`the migrated columns of ${entityName} match its declaration`, () => {
    const migratedColumns = tables.find((table) => table.name === entityName).columns;
    const declaredColumns = listColumns(entityName);
    assert.deepEqual(
      new Set(migratedColumns.map((column) => column.name)),
      new Set(['changeNumber', ...declaredColumns.map((column) => column.name)]),
    );
    for (const { name, type, isNullable } of declaredColumns) {
      const migrated = migratedColumns.find((column) => column.name === name);
      assert.match(migrated.dataType, SQL_TYPE_PATTERNS[type], `type of ${name}`);
      assert.equal(migrated.isNullable, isNullable, `nullability of ${name}`);
    }
  });
}

test("the OpenAPI document lists a record's required fields", async () => {
  const { paths } = await server.anonymous.call('GET', '/v1/openapi.json');
  assert.deepEqual(
    paths['/v1/leads'].post.requestBody.content['application/json'].schema.required,
    ['title'],
  );
});
