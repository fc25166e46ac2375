import { TEST_PASSWORD } from '../../../server/test/support/api-client.ts';
import { createClient } from '../../src/data/client.ts';
import { endSession, restoreSession, startSession } from '../../src/data/session.ts';
import { waitForState } from '../../src/data/wait.ts';
import { createDevice, createOwner } from '../support/test-server.ts';

let owner;
let client;

async function waitUntilSynced() {
  const isSynced = (state) => state.position > 0 && state.progress === null;
  expect(await waitForState(client.sync.store, isSynced, 20_000)).toBe(true);
}

beforeEach(async () => {
  owner = await createOwner();
  await owner.createRecord('leads', { title: 'Gala' });
  client = createClient(await createDevice(owner));
  await restoreSession(client);
  await waitUntilSynced();
});
afterEach(() => client.sync.stop());

test('a sign-in during the erase of a sign-out keeps its copy', async () => {
  const signInResponse = Promise.withResolvers();
  const eraseCopy = client.copy.erase.bind(client.copy);
  const sendAnonymously = client.api.sendAnonymously.bind(client.api);
  client.copy.erase = () => signInResponse.promise.then(eraseCopy);
  client.api.sendAnonymously = (request) =>
    sendAnonymously(request).finally(() => setImmediate(() => signInResponse.resolve()));

  await Promise.all([
    endSession(client, 'requested'),
    startSession(client, 'sign-in', { email: owner.member.email, password: TEST_PASSWORD }),
  ]);
  await waitUntilSynced();
  expect(await client.copy.db.selectFrom('leads').select('title').execute()).toEqual([
    { title: 'Gala' },
  ]);
});

test('the next start finishes an interrupted erase', async () => {
  client.copy.erase = () => Promise.reject(new Error('The app was closed'));
  await expect(endSession(client, 'requested')).rejects.toThrow('closed');

  await restoreSession(createClient(client.ports));
  expect(await client.ports.sql.runQuery({ sql: 'select name from sqlite_schema' })).toEqual([]);
});
