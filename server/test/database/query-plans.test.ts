import assert from 'node:assert/strict';
import { constants, StatementSync } from 'node:sqlite';
import { describe, test } from 'node:test';
import { createSample } from '../../../dev/sample/create-sample.mts';
import { createIssuedInvoice, createIssuedQuote, submitAnswer } from '../support/documents.ts';
import { createEnquiryLink, openEnquiryForm } from '../support/enquiries.ts';
import { importFile } from '../support/import-files.ts';
import { SQLITE_ONLY } from '../support/test-environment.ts';
import { startTestServer } from '../support/test-server.ts';

/** These hold a few rows per workspace, whatever its age. */
const SMALL_TABLES = new Set(['workspaces', 'members', 'change-counters', 'server-state']);

/** Matches a step that reads a whole table, a whole workspace, or all its rows of one status. */
const UNBOUNDED_STEP =
  /^SCAN \S+ USING|^SCAN \S+$|AUTOMATIC|\(workspaceId=\?( AND (status=|id>)\?)?\)/;

describe('no query reads a whole workspace when', SQLITE_ONLY, async () => {
  const server = await startTestServer();
  const { reader } = server.database;
  const { owner, eventIds } = await createSample(server.url);
  const eventId = eventIds.wedding;
  const [guest] = await owner.listRecords('guests', { eventId, rsvp: 'yes' });
  const [{ functionId }] = await owner.listRecords('invitations', {
    guestId: guest.id,
    rsvp: 'yes',
  });
  const [item] = await owner.listRecords('inventory-items');
  const [lead] = await owner.listRecords('leads');
  const [task] = await owner.listRecords('tasks', { status: 'open' });
  const tables = await reader.db.introspection.getTables();
  const largeTables = new Set(tables.map(({ name }) => name)).difference(SMALL_TABLES);

  async function listUnboundedSteps(sql) {
    // The newest commit is the last entry of an index.
    if (sql.endsWith('order by "changeNumber" desc limit 1')) return [];
    const parameters = sql.match(/\?/g)?.map(() => null) ?? [];
    return (await reader.execute(`explain query plan ${sql}`, parameters))
      .filter(({ detail }) => largeTables.has(detail.split(' ')[1]) && UNBOUNDED_STEP.test(detail))
      .map(({ detail }) => ({ detail, sql }));
  }

  async function openSharedPage(kind, targetId?) {
    const { url } = await owner.call('POST', '/v1/links', { kind, targetId });
    await server.anonymous.call('GET', url);
  }

  const OPERATIONS = {
    'listing a stage': () => owner.listRecords('leads', { stage: 'new' }),
    "listing an event's guests who attend": () =>
      owner.listRecords('guests', { eventId, rsvp: 'yes' }),
    'moving a lead': () => owner.updateRecord('leads', lead.id, { stage: 'proposal' }),
    'completing a task': () => owner.updateRecord('tasks', task.id, { status: 'done' }),
    'allocating inventory': () =>
      owner.createRecord('inventory-allocations', {
        eventId: eventIds.summit,
        itemId: item.id,
        qty: 1,
      }),
    'importing guests': () =>
      importFile(owner, 'guests', ['Name,Phone', 'Ana Ruiz,+44 7400 100001'], { eventId }),
    'inviting a guest': () =>
      owner.call('POST', `/v1/events/${eventId}/invite`, {
        guestIds: [guest.id],
        functionIds: [functionId],
      }),
    'checking a guest in': () =>
      owner.call('POST', `/v1/functions/${functionId}/check-in`, { guestIds: [guest.id] }),
    'postponing an event': () => owner.call('POST', `/v1/events/${eventId}/move`, { days: 700 }),
    "reading an event's billing": () => owner.call('GET', `/v1/events/${eventId}/billing`),
    'opening the calendar feed': () => openSharedPage('calendar'),
    'opening an RSVP page': () => openSharedPage('rsvp', guest.id),
    'opening a run sheet': () => openSharedPage('run-sheet', eventId),
    'issuing and opening an invoice': async () =>
      openSharedPage('invoice', (await createIssuedInvoice(owner, { eventId })).id),
    'issuing and accepting a quote': async () =>
      submitAnswer(owner, await createIssuedQuote(owner)),
    async 'seating a guest'() {
      const table = await owner.createRecord('tables', { functionId, name: 'Top', capacity: 8 });
      await owner.call('POST', `/v1/functions/${functionId}/seat`, {
        guestIds: [guest.id],
        tableId: table.id,
      });
    },
    async 'converting a lead'() {
      const { id } = await owner.createRecord('leads', { title: 'Gala', stage: 'won' });
      await owner.call('POST', `/v1/leads/${id}/convert`);
    },
    async 'merging contacts'() {
      const { id } = await owner.createRecord('contacts', { firstName: 'Lena' });
      await owner.call('POST', `/v1/contacts/${id}/merge`, { duplicateId: lead.contactId });
    },
    async 'receiving an enquiry'() {
      const { submitForm } = await openEnquiryForm(await createEnquiryLink(owner));
      await submitForm({ name: 'Ana Ruiz', email: 'ana@example.com', phone: '+44 7400 100002' });
    },
    'deleting an event': async () => owner.deleteRecord('events', (await createStarterEvent()).id),
  };

  function createStarterEvent() {
    const values = { templateId: 'multi-day-wedding', name: 'Gala', firstDay: '2091-06-01' };
    return owner.call('POST', '/v1/events/from-template', values);
  }

  async function assertQueriesBounded(context, runOperation) {
    const { mock } = context.mock.method(StatementSync.prototype, 'all');
    await runOperation();
    const statements = new Set(mock.calls.map((call) => call.this.sourceSQL));
    assert.notEqual(statements.size, 0);
    assert.deepEqual((await Array.fromAsync(statements, listUnboundedSteps)).flat(), []);
  }

  for (const [description, runOperation] of Object.entries(OPERATIONS))
    test(description, (context) => assertQueriesBounded(context, runOperation));

  test('syncing a page after the first, which counts the records', async (context) => {
    const { cursor } = await owner.call('GET', '/v1/sync?limit=10');
    await owner.createRecord('leads', { title: 'Gala' });
    await assertQueriesBounded(context, () => owner.call('GET', `/v1/sync?since=${cursor}`));
  });
});

test('repeating the commonest reads prepares no statement again', SQLITE_ONLY, async (context) => {
  const server = await startTestServer();
  const owner = await server.signUpOwner();
  const { cursor } = await owner.call('GET', '/v1/sync');
  const { id } = await owner.createRecord('leads', { title: 'Gala' });
  const paths = [`/v1/leads/${id}`, '/v1/leads?stage=new', `/v1/sync?since=${cursor}`];
  // SQLite calls the authorizer only while it prepares a statement.
  const authorize = context.mock.fn(() => constants.SQLITE_OK);
  server.database.reader.handle.setAuthorizer(authorize);
  for (const path of paths) await owner.call('GET', path);
  authorize.mock.resetCalls();

  for (const path of paths) await owner.call('GET', path);

  const preparedTables = new Set(authorize.mock.calls.map((call) => call.arguments[1]));
  assert.deepEqual(preparedTables, new Set());
});
