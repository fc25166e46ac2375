import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { STARTERS } from '@crm/domain/starters/index';
import { assertError } from '../support/api-client.ts';
import { createIssuedQuote, submitAnswer } from '../support/documents.ts';
import { startTestServer } from '../support/test-server.ts';

const PATH = '/v1/events/from-template';

const server = await startTestServer();
server.clock.setTime('2030-01-10T15:00:00Z');
let owner;
beforeEach(async () => {
  owner = await server.signUpOwner();
});

const buildRequest = (values) => ({
  name: 'Gala',
  templateId: 'party',
  firstDay: '2031-12-05',
  ...values,
});
const createFromTemplate = (values) => owner.call('POST', PATH, buildRequest(values));

describe('starters', () => {
  test('a new workspace holds no templates', async () => {
    assert.deepEqual(await owner.listRecords('templates'), []);
  });

  for (const { id, plan } of STARTERS) {
    test(`${id} creates all of its cues`, async () => {
      await createFromTemplate({ templateId: id });
      const expectedCount = plan.functions.flatMap(({ cues }) => cues).length;
      assert.equal((await owner.listRecords('cues')).length, expectedCount);
    });
  }

  test('the multi-day wedding has three days and seven functions', async () => {
    const event = await createFromTemplate({ templateId: 'multi-day-wedding' });
    assert.deepEqual([event.firstDay, event.lastDay], ['2031-12-05', '2031-12-07']);
    assert.equal((await owner.listRecords('functions')).length, 7);
  });

  test('at short notice, no task is due before today', async () => {
    await createFromTemplate({ firstDay: '2030-01-20' });
    const dueDates = (await owner.listRecords('tasks')).map((task) => task.dueAt.slice(0, 10));
    assert.deepEqual(new Set(dueDates), new Set(['2030-01-10', '2030-01-15', '2030-01-22']));
  });

  test("a venue abroad does not move the tasks out of the team's working hours", async () => {
    async function listDueInstants(timeZone) {
      const event = await createFromTemplate({ timeZone });
      const tasks = await owner.listRecords('tasks');
      return new Set(tasks.filter((task) => task.parentId === event.id).map((task) => task.dueAt));
    }
    assert.deepEqual(
      await listDueInstants('Asia/Tokyo'),
      await listDueInstants('America/New_York'),
    );
  });

  test('a repeated request creates nothing more', async () => {
    const id = randomUUID();
    await createFromTemplate({ id });
    assert.equal((await owner.send('POST', PATH, buildRequest({ id }))).status, 200);
    assert.equal((await owner.listRecords('functions')).length, 1);
  });
});

describe('converting a lead', () => {
  test("the chosen first day replaces the lead's date", async () => {
    const lead = await owner.createRecord('leads', {
      title: 'Gala',
      stage: 'won',
      eventDate: '2031-06-01',
    });
    assert.partialDeepStrictEqual(await createFromTemplate({ leadId: lead.id }), {
      leadId: lead.id,
      firstDay: '2031-12-05',
      lastDay: '2031-12-05',
    });
  });

  test('a converted lead keeps its event unchanged', async () => {
    const lead = await owner.createRecord('leads', { title: 'Gala', stage: 'won' });
    const event = await owner.call('POST', `/v1/leads/${lead.id}/convert`, {});
    assert.deepEqual(await createFromTemplate({ leadId: lead.id }), event);
  });

  test('a lead that is not Won is refused', async () => {
    const lead = await owner.createRecord('leads', { title: 'Gala' });
    assertError(await owner.send('POST', PATH, buildRequest({ leadId: lead.id })), 409, 'not_won');
  });
});

test('a template that cannot be applied leaves no event behind', async () => {
  const functions = [{ dayOffset: 0, title: 'Dinner', startTime: '18:00', endTime: '17:00' }];
  const template = await owner.createRecord('templates', { name: 'Dinner', plan: { functions } });
  assertError(
    await owner.send('POST', PATH, buildRequest({ templateId: template.id })),
    400,
    'invalid',
  );
  assert.deepEqual(await owner.listRecords('events'), []);
});

describe('an event saved as a template', () => {
  let source;
  let vendor;
  let dinner;

  beforeEach(async () => {
    source = await owner.createRecord('events', { name: 'Summer gala' });
    const eventId = source.id;
    vendor = await owner.createRecord('vendors', { name: 'Olive Kitchen', category: 'Catering' });
    await owner.createRecord('event-days', { eventId, date: '2031-07-04' });
    const day = await owner.createRecord('event-days', { eventId, date: '2031-07-06' });
    dinner = await owner.createRecord('functions', {
      eventDayId: day.id,
      title: 'Dinner',
      startTime: '19:00',
      endTime: '23:00',
    });
    await owner.createRecord('event-services', {
      eventId,
      name: 'Menu',
      qty: 80,
      price: 8450,
      vendorId: vendor.id,
      vendorCost: 500_000,
      vendorDueOn: '2031-07-01',
      headCountFunctionId: dinner.id,
    });
  });

  const saveTemplate = (values) =>
    owner.call('POST', `/v1/events/${source.id}/save-as-template`, { name: 'Gala', ...values });

  /** Deletes the source, so that every record listed afterwards belongs to the copy. */
  async function replaceWithCopy({ beforeCreate, ...values } = {}) {
    const template = await saveTemplate();
    await owner.deleteRecord('events', source.id);
    await beforeCreate?.();
    return createFromTemplate({ templateId: template.id, ...values });
  }

  test('saving again with the same id makes one template', async () => {
    const { id } = await saveTemplate();
    await saveTemplate({ id });
    assert.equal((await owner.listRecords('templates')).length, 1);
  });

  test('the gaps between days are kept', async () => {
    await replaceWithCopy();
    const days = await owner.listRecords('event-days');
    assert.deepEqual(
      days.map((day) => day.date),
      ['2031-12-05', '2031-12-07'],
    );
  });

  test('a completed task is open again, at the same local time and distance', async () => {
    await owner.createRecord('tasks', {
      title: 'Send head count',
      parentType: 'event',
      parentId: source.id,
      dueAt: '2031-06-27T22:30:00-04:00',
      status: 'done',
    });
    await replaceWithCopy();
    assert.partialDeepStrictEqual(await owner.listRecords('tasks'), [
      { status: 'open', dueAt: new Date('2031-11-28T22:30:00-05:00').toISOString() },
    ]);
  });

  test('the checklist keeps its order and is unticked', async () => {
    await owner.createRecord('checklist-items', {
      eventId: source.id,
      text: 'Second',
      order: 5,
      done: true,
    });
    await owner.createRecord('checklist-items', { eventId: source.id, text: 'First', order: 2 });
    await replaceWithCopy();
    assert.partialDeepStrictEqual(await owner.listRecords('checklist-items'), [
      { text: 'First', order: 0 },
      { text: 'Second', order: 1, done: false },
    ]);
  });

  test("a line follows the head count of the copy's function", async () => {
    await replaceWithCopy();
    const [copiedFunction] = await owner.listRecords('functions');
    assert.partialDeepStrictEqual(await owner.listRecords('event-services'), [
      { qty: 80, price: 8450, vendorId: vendor.id, headCountFunctionId: copiedFunction.id },
    ]);
  });

  test("a vendor's payment is due at the same distance", async () => {
    await replaceWithCopy();
    assert.partialDeepStrictEqual(await owner.listRecords('event-services'), [
      { vendorCost: 500_000, vendorDueOn: '2031-12-02' },
    ]);
  });

  test("an accepted quote's lines replace its services", async () => {
    const quote = await createIssuedQuote(owner);
    await submitAnswer(owner, quote);
    await replaceWithCopy({ leadId: quote.leadId });
    const lines = await owner.listRecords('event-services');
    assert.deepEqual(
      lines.map((line) => line.name),
      ['Planning', 'Dinner'],
    );
  });

  test("a lead's quote that is accepted after the conversion replaces its services", async () => {
    const quote = await createIssuedQuote(owner);
    await owner.updateRecord('leads', quote.leadId, { stage: 'won' });
    await replaceWithCopy({ leadId: quote.leadId });
    await submitAnswer(owner, quote);
    const lines = await owner.listRecords('event-services');
    assert.deepEqual(
      lines.map((line) => line.name),
      ['Planning', 'Dinner'],
    );
  });

  test('a price is not copied into another currency', async () => {
    await replaceWithCopy({ currency: 'JPY' });
    assert.partialDeepStrictEqual(await owner.listRecords('event-services'), [
      { price: 0, vendorCost: null },
    ]);
  });

  test('a vendor who was deleted since is left out', async () => {
    await replaceWithCopy({ beforeCreate: () => owner.deleteRecord('vendors', vendor.id) });
    assert.partialDeepStrictEqual(await owner.listRecords('event-services'), [{ vendorId: null }]);
  });

  test("a removed member's cue goes to the event's owner", async () => {
    const { member } = await owner.inviteMember();
    await owner.createRecord('cues', {
      functionId: dinner.id,
      title: 'Toast',
      startTime: '21:00',
      assigneeId: member.id,
    });
    await replaceWithCopy({ beforeCreate: () => owner.deleteRecord('members', member.id) });
    assert.partialDeepStrictEqual(await owner.listRecords('cues'), [
      { title: 'Toast', assigneeId: owner.member.id },
    ]);
  });

  test('another workspace cannot use it', async () => {
    const { id: templateId } = await saveTemplate();
    const otherOwner = await server.signUpOwner();
    assertError(await otherOwner.send('POST', PATH, buildRequest({ templateId })), 400, 'invalid');
  });
});
