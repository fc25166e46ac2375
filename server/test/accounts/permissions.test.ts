import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { ENTITY_NAMES, getEntity } from '@crm/domain/schema/registry';
import { assertError } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildValidValues } from '../support/valid-values.ts';

const server = await startTestServer();
const owner = await server.signUpOwner();
const creator = await owner.inviteMember();
const otherMember = await owner.inviteMember();
const otherWorkspace = await server.signUpOwner();
const actors = [owner, creator, otherMember, otherWorkspace, server.anonymous];

// Each row lists the expected status for `actors`, in order.
const MEMBER_ENTITY_STATUSES = {
  list: [200, 200, 200, 200, 401],
  read: [200, 200, 200, 404, 401],
  create: [201, 201, 201, 201, 401],
  update: [200, 200, 200, 404, 401],
  delete: [204, 204, 403, 404, 401],
};
const OWNER_ENTITY_STATUSES = {
  ...MEMBER_ENTITY_STATUSES,
  create: [201, 403, 403, 201, 401],
  update: [200, 403, 403, 404, 401],
  delete: [204, 403, 403, 404, 401],
};
const STATUS_OVERRIDES = { payments: { delete: OWNER_ENTITY_STATUSES.delete } };
const OWNER_ENTITIES = ['vendors', 'services', 'inventory-items'];

async function sendVerb(actor, verb, entityName) {
  const path = `/v1/${entityName}`;
  if (verb === 'list') return actor.send('GET', path);
  if (verb === 'create') {
    const workspaceOwner = actor === otherWorkspace ? otherWorkspace : owner;
    return actor.send('POST', path, await buildValidValues(workspaceOwner, entityName));
  }
  const author = OWNER_ENTITIES.includes(entityName) ? owner : creator;
  const values = await buildValidValues(owner, entityName);
  const { id } = await author.createRecord(entityName, values);
  if (verb === 'update') return actor.send('PATCH', `${path}/${id}`, values);
  return actor.send(verb === 'read' ? 'GET' : 'DELETE', `${path}/${id}`);
}

async function listStatuses(sendRequest) {
  const responses = await Promise.all(actors.map(sendRequest));
  return responses.map((response) => response.status);
}

for (const entityName of ENTITY_NAMES.filter((name) => getEntity(name).writableBy !== 'server')) {
  describe(entityName, () => {
    const table = OWNER_ENTITIES.includes(entityName)
      ? OWNER_ENTITY_STATUSES
      : MEMBER_ENTITY_STATUSES;
    for (const [verb, expectedStatuses] of Object.entries({
      ...table,
      ...STATUS_OVERRIDES[entityName],
    })) {
      test(verb, async () => {
        assert.deepEqual(
          await listStatuses((actor) => sendVerb(actor, verb, entityName)),
          expectedStatuses,
        );
      });
    }

    test("a list holds no other workspace's records", async () => {
      const { id } = await owner.createRecord(
        entityName,
        await buildValidValues(owner, entityName),
      );
      const records = await otherWorkspace.listRecords(entityName);
      assert.ok(records.every((record) => record.id !== id));
    });
  });
}

describe('workspace administration', () => {
  const memberPath = `/v1/members/${creator.member.id}`;
  const cases = [
    ['GET', '/v1/invite', [200, 403, 403, 200, 401]],
    ['POST', '/v1/invite', [200, 403, 403, 200, 401]],
    ['GET', '/v1/workspace', [200, 200, 200, 200, 401]],
    ['PATCH', '/v1/workspace', [200, 403, 403, 200, 401]],
    ['GET', memberPath, [200, 200, 200, 404, 401]],
    ['PATCH', memberPath, [200, 200, 403, 404, 401]],
  ];
  for (const [method, path, expectedStatuses] of cases) {
    test([method, path].join(' ').replace(creator.member.id, ':id'), async () => {
      assert.deepEqual(await listStatuses((actor) => actor.send(method, path)), expectedStatuses);
    });
  }

  test('DELETE /v1/members/:id', async () => {
    const { member } = await owner.inviteMember();
    const statuses = await listStatuses((actor) =>
      actor.send('DELETE', `/v1/members/${member.id}`),
    );
    assert.deepEqual(statuses, [204, 403, 403, 404, 401]);
  });

  test('a member cannot change their own role', async () => {
    const member = await creator.call('PATCH', memberPath, { role: 'owner' });
    assert.equal(member.role, 'member');
  });

  test('a member cannot take ownership', async () => {
    assertError(await creator.send('POST', `${memberPath}/make-owner`), 403, 'forbidden');
  });

  test('a batch cannot write server-managed entities', async () => {
    const operations = [{ action: 'delete', entity: 'members', id: creator.member.id }];
    assertError(await owner.send('POST', '/v1/batch', { operations }), 403, 'forbidden');
  });
});
