import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENTITY_NAMES, getEntity, listColumns } from '../src/schema/registry.ts';
import { listRelationsFrom } from '../src/schema/relations.ts';

// `decodeRows` recognises columns by name.
test('a boolean or JSON column name has that type in every entity', () => {
  const columnsByName = Map.groupBy(ENTITY_NAMES.flatMap(listColumns), (column) => column.name);
  for (const [name, columns] of columnsByName) {
    const types = new Set(columns.map((column) => column.type));
    if (types.has('boolean') || types.has('json')) assert.equal(types.size, 1, `types of ${name}`);
  }
});

// Deleting a record sets the links to it to null. Members are never deleted.
test('a link to a deletable entity is optional', () => {
  const requiredLinks = ENTITY_NAMES.flatMap(listRelationsFrom).filter(
    ({ kind, source, fieldName, target }) =>
      kind === 'link' && target !== 'members' && !getEntity(source).fields[fieldName].isOptional,
  );
  assert.deepEqual(requiredLinks, []);
});
