import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { LEAD_STAGES } from '@crm/domain/entities/lead';
import { createSample } from '../../dev/sample/create-sample.mts';
import { startTestServer } from './support/test-server.ts';

const server = await startTestServer();
const { owner, eventIds } = await createSample(server.url);

function runSampleCommand(port) {
  const scriptPath = join(import.meta.dirname, '../../dev/sample/main.mts');
  return promisify(execFile)(process.execPath, [scriptPath], { env: { PORT: String(port) } });
}

test('the sample wedding has 600 differently named guests', async () => {
  const guests = await owner.listRecords('guests', { eventId: eventIds.wedding });
  assert.equal(new Set(guests.map((guest) => guest.name)).size, 600);
});

test('the sample has leads in every stage', async () => {
  const leads = await owner.listRecords('leads');
  assert.deepEqual(new Set(leads.map((lead) => lead.stage)), new Set(LEAD_STAGES));
});

test('a second run prints credentials that sign in', async () => {
  const { stdout } = await runSampleCommand(new URL(server.url).port);
  const [, email] = /Owner:\s+(\S+)/.exec(stdout);
  const [, password] = /Password:\s+(\S+)/.exec(stdout);
  const response = await server.anonymous.send('POST', '/v1/auth/sign-in', { email, password });
  assert.equal(response.status, 200);
});

test('the command says when no server answers', async (context) => {
  const listener = createServer((socket) => socket.resetAndDestroy()).listen(0, '127.0.0.1');
  context.after(() => listener.close());
  await once(listener, 'listening');
  await assert.rejects(runSampleCommand(listener.address().port), {
    code: 1,
    stderr: /^No server answers at/,
  });
});
