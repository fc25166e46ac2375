import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { recordRoutes } from '../../src/records/record-routes.ts';
import { routes } from '../../src/server.ts';
import { signUpOwner } from '../support/api-client.ts';
import { generateBadRequests, MALFORMED_BODIES } from '../support/bad-requests.ts';
import { openTemporaryDatabase, startTemporaryProcess } from '../support/processes.ts';
import { buildValidValues, createValidRecord } from '../support/valid-values.ts';

const server = await startTemporaryProcess();
let owner = await signUpOwner(server.url);
const { paths } = await owner.call('GET', '/v1/openapi.json');

const database = await openTemporaryDatabase(server.environment);

// An accepted request may have ended the session, as signing out does.
beforeEach(async () => {
  if ((await owner.send('GET', '/v1/invite')).status !== 200) owner = await signUpOwner(server.url);
});

async function countCommits() {
  const [row] = await database.reader.execute('select count(*) as "commitCount" from commits', []);
  return row.commitCount;
}

/** For the routes under a writable entity's path: a record's id, and the values of another. */
async function buildValidInput(route) {
  const entityName = route.path.split('/')[2];
  const isWritable = recordRoutes.some(
    ({ method, path }) => method === 'post' && path === `/v1/${entityName}`,
  );
  if (!isWritable) return { validId: owner.member.id };
  return {
    validId: (await createValidRecord(owner, entityName)).id,
    validValues: recordRoutes.includes(route) ? await buildValidValues(owner, entityName) : null,
  };
}

for (const route of routes) {
  const method = route.method.toUpperCase();
  test(`bad input to ${method} ${route.path} causes no 500, and a refusal changes nothing`, async () => {
    const operation = paths[route.path.replaceAll(/:(\w+)/g, '{$1}')][route.method];
    const requests = await generateBadRequests({
      path: route.path,
      operation,
      ...(await buildValidInput(route)),
    });
    for (const { url, body } of requests) {
      const commitCount = await countCommits();
      const { status } = await owner.send(method, url, body);
      const description = `${status} for ${url.slice(0, 300)} with ${body.toString().slice(0, 300)}`;
      assert.notEqual(status, 500, description);
      if (route.body && MALFORMED_BODIES.includes(body)) assert.ok(status >= 400, description);
      if (status >= 400) assert.equal(await countCommits(), commitCount, description);
    }
  });
}
