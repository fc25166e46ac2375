import { createClient } from '../../src/data/client.ts';
import { updateOptimistically } from '../../src/data/optimistic-updates.ts';
import { ConnectionError } from '../../src/data/ports/transport.ts';
import { restoreSession, signOut } from '../../src/data/session.ts';
import { waitForState } from '../../src/data/wait.ts';
import { createRecord, createRecordId } from '../../src/data/writes.ts';
import { createDevice, createOwner } from '../support/test-server.ts';

const TIMEOUT_MS = 20_000;

let owner;
let client;
beforeEach(async () => {
  owner = await createOwner();
});
afterEach(async () => {
  await client.sync.stop();
  client.queries.queryClient.clear();
});

async function startClient(ports) {
  client = createClient(ports);
  await restoreSession(client);
}

async function waitUntil(store, isExpected) {
  expect(await waitForState(store, isExpected, TIMEOUT_MS)).toBe(true);
}

const waitUntilSynced = () =>
  waitUntil(client.sync.store, (state) => state.position > 0 && state.progress === null);
const listLeadTitles = async (db = client.copy.db) =>
  (await db.selectFrom('leads').select('title').execute()).map((lead) => lead.title);

async function startSyncedClient() {
  await startClient(await createDevice(owner));
  await waitUntilSynced();
}

describe('session', () => {
  test('concurrent requests share one token refresh', async () => {
    await startClient(await createDevice({ ...owner, token: 'expired' }));
    await Promise.all(
      [1, 2, 3, 4].map(() => client.api.send({ method: 'GET', path: '/v1/leads' })),
    );
    expect(
      client.ports.transport.requestLog.filter((line) => line.includes('refresh')),
    ).toHaveLength(1);
  });

  test('a refused refresh signs the device out', async () => {
    await owner.call('POST', '/v1/auth/sign-out');
    await startClient(await createDevice(owner));
    await waitUntil(client.session, (session) => session.reason === 'expired');
  });

  test('a network failure keeps the session', async () => {
    await startSyncedClient();
    client.ports.transport.setOffline(true);
    await waitUntil(client.sync.store, (state) => state.connection === 'offline');
    expect(client.session.getState().status).toBe('signed-in');
  });

  test('signing out erases the credentials and the copy', async () => {
    await startSyncedClient();
    await signOut(client);
    expect(await client.ports.secrets.readSecret()).toBeNull();
    expect(await client.ports.sql.runQuery({ sql: 'select name from sqlite_schema' })).toEqual([]);
  });
});

describe('copy', () => {
  test('a write resolves once the copy has it', async () => {
    await startSyncedClient();
    await createRecord(client, 'leads', { id: createRecordId(client), title: 'Gala' });
    expect(await listLeadTitles()).toEqual(['Gala']);
  });

  test('an initial sync resumes after a page fails to arrive', async () => {
    const expectedTitles = ['Ball', 'Gala', 'Launch', 'Picnic', 'Retreat'];
    for (const title of expectedTitles) await owner.createRecord('leads', { title });
    const ports = await createDevice(owner);
    const sendRequest = ports.transport.send.bind(ports.transport);
    const paths = [];
    ports.transport.send = async (request) => {
      paths.push(request.path);
      if (paths.length === 3) throw new ConnectionError();
      return sendRequest({ ...request, path: `${request.path}&limit=2` });
    };
    await startClient(ports);
    await waitUntilSynced();
    expect(paths[3]).toBe(paths[2]);
    expect((await listLeadTitles()).sort()).toEqual(expectedTitles);
  });

  test('an unknown cursor refills the copy and drops the rows that the server lacks', async () => {
    const lead = await owner.createRecord('leads', { title: 'Deleted' });
    await startSyncedClient();
    await client.sync.stop();
    await owner.deleteRecord('leads', lead.id);
    await owner.createRecord('leads', { title: 'Kept' });
    client.copy.state.cursor = 'unknown';
    client.sync.start();
    await waitUntilSynced();
    expect(await listLeadTitles()).toEqual(['Kept']);
  });

  test("an older app's copy gains the missing columns and stays readable offline", async () => {
    await owner.createRecord('leads', { title: 'Gala' });
    await startSyncedClient();
    await client.sync.stop();
    await client.ports.sql.runTransaction([
      { sql: 'alter table leads drop column guestCount' },
      { sql: `delete from metadata where key = 'schemaSignature'` },
    ]);
    client.ports.transport.setOffline(true);
    await startClient(client.ports);
    expect(
      await client.copy.db.selectFrom('leads').select(['title', 'guestCount']).execute(),
    ).toEqual([{ title: 'Gala', guestCount: null }]);
  });

  test.each([
    ['keeps a query that does not read it', 'guests', []],
    ['drops a query that reads it', 'leads', undefined],
  ])('a change to a table %s', async (_, tableName, expectedData) => {
    await startSyncedClient();
    const { queries } = client;
    const options = queries.getQueryOptions(listLeadTitles, []);
    await queries.queryClient.fetchQuery(options);
    await queries.invalidateTables(new Set([tableName]));
    expect(queries.queryClient.getQueryData(options.queryKey)).toEqual(expectedData);
  });
});

test('a refused optimistic update is withdrawn', async () => {
  const lead = await owner.createRecord('leads', { title: 'Gala' });
  await startSyncedClient();
  const update = updateOptimistically(client, 'leads', lead, { stage: 'lost' });
  expect(client.pendingUpdates.getState()[lead.id].values).toEqual({ stage: 'lost' });
  await expect(update).rejects.toThrow(/why this lead was lost/);
  expect(client.pendingUpdates.getState()).toEqual({});
});
