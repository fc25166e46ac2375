import { TEST_PASSWORD } from '../../../server/test/support/api-client.ts';
import { createClient } from '../../src/data/client.ts';
import { updateOptimistically } from '../../src/data/optimistic-updates.ts';
import { restoreSession, signOut, startSession } from '../../src/data/session.ts';
import { createDevice, createOwner } from '../support/test-server.ts';

let owner;
let client;
beforeEach(async () => {
  owner = await createOwner();
  client = createClient(await createDevice(owner));
  await restoreSession(client);
});
afterEach(() => client.sync.stop());

async function switchWorkspace() {
  const { member } = await createOwner();
  await signOut(client);
  await startSession(client, 'sign-in', { email: member.email, password: TEST_PASSWORD });
}

test("a delayed write is not retried under the next member's session", async () => {
  const { transport } = client.ports;
  const sendRequest = transport.send.bind(transport);
  transport.send = async (request) => {
    if (request.path === '/v1/leads' && client.api.credentials.memberId === owner.member.id)
      await switchWorkspace();
    return sendRequest(request);
  };

  await expect(
    client.api.send({ method: 'POST', path: '/v1/leads', body: { title: 'Gala' } }),
  ).rejects.toThrow('sign in again');
});

test('the next member does not see an optimistic update that never synced', async () => {
  const lead = await owner.createRecord('leads', { title: 'Gala' });
  client.sync.waitForChange = () => Promise.withResolvers().promise;
  void updateOptimistically(client, 'leads', lead, { stage: 'won' });
  await switchWorkspace();

  expect(client.pendingUpdates.getState()).toEqual({});
});
