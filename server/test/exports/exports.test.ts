import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { ENTITY_NAMES } from '@crm/domain/schema/registry';
import { createSample } from '../../../dev/sample/create-sample.mts';
import { Store } from '../../src/database/store.ts';
import { assertError } from '../support/api-client.ts';
import {
  downloadExport,
  exportCsvRows,
  exportXlsxRows,
  readCsvRows,
  readWorkbook,
  readZip,
} from '../support/exports.ts';
import { listValues } from '../support/import-files.ts';
import { startTestServer } from '../support/test-server.ts';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

const server = await startTestServer();
const sample = await createSample(server.url);

for (const entityName of ENTITY_NAMES) {
  test(`the sample's ${entityName} export one row each, without ids`, async () => {
    const records = await sample.owner.listRecords(entityName);
    for (const exportRows of [exportCsvRows, exportXlsxRows]) {
      const rows = await exportRows(sample.owner, entityName);
      assert.equal(rows.length, records.length);
      assert.doesNotMatch(JSON.stringify(rows), UUID_PATTERN);
    }
  });
}

for (const format of ['csv', 'xlsx']) {
  test(`a failure after the first page aborts the ${format} download`, async (context) => {
    const { mock } = context.mock.method(Store.prototype, 'listRecords');
    mock.mockImplementationOnce(() => Promise.reject(new Error('Simulated database failure')), 1);
    await assert.rejects(downloadExport(sample.owner, 'guests', { format }), {
      code: 'ECONNRESET',
    });
  });
}

test("a workspace's ninth simultaneous export is refused", async (context) => {
  const firstPage = Promise.withResolvers();
  context.mock.method(Store.prototype, 'listRecords', () => firstPage.promise);
  const responses = Array.from({ length: 9 }, () => sample.owner.send('GET', '/v1/exports/guests'));
  assertError(await Promise.race(responses), 429, 'rate_limited');
  firstPage.resolve([]);
  await Promise.all(responses);
});

test('an export needs a token', async () => {
  assertError(await server.anonymous.send('GET', '/v1/exports/contacts'), 401, 'unauthenticated');
});

test('an unknown format is refused', async () => {
  assertError(await sample.owner.send('GET', '/v1/exports/contacts?format=pdf'), 400, 'invalid');
});

describe('a list', () => {
  let owner;
  beforeEach(async () => {
    owner = await server.signUpOwner();
  });

  test('that is empty is a named file with the headers', async () => {
    const { headers, body } = await owner.send('GET', '/v1/exports/inventory-items');
    assert.equal(headers['content-disposition'], 'attachment; filename="Inventory items.csv"');
    assert.equal(body, '\uFEFFName,Quantity on hand,Created\r\n');
  });

  test('is filtered like the list route', async () => {
    await owner.createRecord('leads', { title: 'Gala', stage: 'won' });
    await owner.createRecord('leads', { title: 'Picnic' });
    assert.deepEqual(listValues(await exportCsvRows(owner, 'leads', { stage: 'won' }), 'Title'), [
      'Gala',
    ]);
  });

  test("selected by ids keeps their order and leaves out another workspace's", async () => {
    const [gala, , picnic] = await Promise.all(
      ['Gala', 'Launch', 'Picnic'].map((name) => owner.createRecord('events', { name })),
    );
    const ids = [picnic.id, sample.eventIds.wedding, gala.id];
    const { bytes } = await owner.send('POST', '/v1/exports/events', { ids });
    assert.deepEqual(listValues(readCsvRows(bytes), 'Name'), ['Picnic', 'Gala']);
  });

  test('shows labels and names', async () => {
    const contact = await owner.createRecord('contacts', { firstName: 'Meera', lastName: 'Rao' });
    await owner.createRecord('events', {
      name: 'Gala',
      status: 'in_progress',
      clientContactId: contact.id,
    });
    assert.partialDeepStrictEqual(await exportCsvRows(owner, 'events'), [
      { Name: 'Gala', Status: 'In progress', Client: 'Meera Rao', Owner: 'Asha Kapoor' },
    ]);
  });

  test('names every container, direct or not', async () => {
    const event = await owner.createRecord('events', { name: 'Gala' });
    const day = await owner.createRecord('event-days', { eventId: event.id, date: '2031-05-01' });
    await owner.createRecord('functions', {
      eventDayId: day.id,
      title: 'Dinner',
      startTime: '18:00',
      endTime: '22:00',
    });
    assert.partialDeepStrictEqual(await exportXlsxRows(owner, 'functions'), [
      { Title: 'Dinner', Day: new Date('2031-05-01'), Event: 'Gala' },
    ]);
  });

  test("has real dates, and times in the workspace's zone", async () => {
    await owner.createRecord('leads', {
      title: 'Gala',
      eventDate: '2031-05-01',
      followUpAt: '2031-04-01T22:00:00Z',
    });
    assert.partialDeepStrictEqual(await exportXlsxRows(owner, 'leads'), [
      { 'Event date': new Date('2031-05-01'), 'Follow-up': new Date('2031-04-01T18:00Z') },
    ]);
  });

  test("has amounts in major units of each event's currency", async () => {
    for (const currency of ['JPY', 'USD', 'KWD']) {
      const event = await owner.createRecord('events', { name: 'Gala', currency });
      await owner.createRecord('expenses', {
        eventId: event.id,
        description: 'Hall',
        amount: 37_035,
      });
    }
    assert.partialDeepStrictEqual(await exportXlsxRows(owner, 'expenses'), [
      { Amount: 37_035, Currency: 'JPY' },
      { Amount: 370.35, Currency: 'USD' },
      { Amount: 37.035, Currency: 'KWD' },
    ]);
  });

  test("has an expense's original amount in its own currency", async () => {
    const event = await owner.createRecord('events', { name: 'Gala' });
    await owner.createRecord('expenses', {
      eventId: event.id,
      description: 'Lanterns',
      amount: 10_000,
      originalAmount: 15_000,
      originalCurrency: 'JPY',
    });
    assert.partialDeepStrictEqual(await exportXlsxRows(owner, 'expenses'), [
      { Amount: 100, Currency: 'USD', 'Original amount': 15_000, 'Original currency': 'JPY' },
    ]);
  });

  test('keeps a character that XML cannot hold', async () => {
    await owner.createRecord('companies', { name: 'a\u000Bb' });
    assert.deepEqual(listValues(await exportXlsxRows(owner, 'companies'), 'Name'), ['a\u000Bb']);
  });

  test('keeps a negative amount a number in CSV', async () => {
    const event = await owner.createRecord('events', { name: 'Gala' });
    await owner.createRecord('event-services', {
      eventId: event.id,
      name: 'Discount',
      price: -1250,
    });
    assert.deepEqual(listValues(await exportCsvRows(owner, 'event-services'), 'Price'), ['-12.50']);
  });

  test('keeps a phone number as text', async () => {
    await owner.createRecord('contacts', { firstName: 'Meera', phone: '+12015550123' });
    assert.deepEqual(listValues(await exportXlsxRows(owner, 'contacts'), 'Phone'), [
      '+12015550123',
    ]);
    assert.deepEqual(listValues(await exportCsvRows(owner, 'contacts'), 'Phone'), [
      "'+12015550123",
    ]);
  });

  describe('with text that resembles a formula', () => {
    const names = ['=1+1', '+SUM(A1)', '-2\n+3', '@cmd'];
    beforeEach(async () => {
      for (const name of names) await owner.createRecord('companies', { name });
    });

    test('escapes it in CSV', async () => {
      assert.deepEqual(
        listValues(await exportCsvRows(owner, 'companies'), 'Name'),
        names.map((name) => `'${name}`),
      );
    });

    test('stores it as strings in a workbook', async () => {
      const bytes = await downloadExport(owner, 'companies', { format: 'xlsx' });
      assert.deepEqual(listValues((await readWorkbook(bytes)).Companies, 'Name'), names);
      assert.doesNotMatch(readZip(bytes)['xl/worksheets/sheet1.xml'].toString(), /<f\b/);
    });
  });
});

describe('the report', async () => {
  const range = { from: '2000-01-01', to: '2099-12-31' };
  const owner = await server.signUpOwner();
  const member = await owner.inviteMember();
  const event = await owner.createRecord('events', { name: 'Gala' });
  for (const name of ['Setup', 'Service', 'Cleanup']) {
    await owner.createRecord('event-services', { eventId: event.id, name, qty: 1.5, price: 3333 });
  }
  await member.createRecord('events', { name: 'Retreat', currency: 'JPY' });
  await owner.createRecord('leads', { title: 'Gala', stage: 'won' });
  await owner.createRecord('leads', { title: 'Picnic', stage: 'lost', lostReason: 'Rain' });

  async function exportWorkbook(client, parameters = {}) {
    return readWorkbook(
      await downloadExport(client, 'reports', { ...range, ...parameters, format: 'xlsx' }),
    );
  }

  test('adds rounded lines, with one total for each currency', async () => {
    assert.partialDeepStrictEqual((await exportWorkbook(owner))['Profit per event'], [
      { Event: 'Gala', Currency: 'USD', Revenue: 150 },
      { Event: 'Retreat', Currency: 'JPY', Revenue: 0 },
      { Event: 'Total', Currency: 'JPY', Profit: 0 },
      { Event: 'Total', Currency: 'USD', Profit: 150 },
    ]);
  });

  test('has a section for each table in CSV', async () => {
    const text = (await downloadExport(owner, 'reports', range)).toString();
    assert.match(
      text,
      /\r\nConversion by member\r\nMember,Won,Lost,Conversion\r\nAsha Kapoor,1,1,50.0%\r\n/,
    );
  });

  test("covers only a Member's own events, whichever owner they ask for", async () => {
    const workbook = await exportWorkbook(member, { ownerId: owner.member.id });
    assert.deepEqual(listValues(workbook['Profit per event'], 'Event'), ['Retreat', 'Total']);
  });
});
