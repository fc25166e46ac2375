import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getEntity } from '@crm/domain/schema/registry';
import { pickUpdateValues } from '@crm/domain/schema/update-values';
import { assertError } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const owner = await server.signUpOwner();

/** Sends what the app sends from a form that was opened on `record`. */
function saveForm(entityName, record, values) {
  const body = pickUpdateValues(getEntity(entityName), record, { ...record, ...values });
  return owner.updateRecord(entityName, record.id, body);
}

test('a retried create does not restore a record that was deleted since', async () => {
  const values = { id: randomUUID(), title: 'Gala' };
  await owner.createRecord('leads', values);
  await owner.deleteRecord('leads', values.id);
  assertError(await owner.send('POST', '/v1/leads', values), 404, 'not_found');
  assertError(await owner.send('GET', `/v1/leads/${values.id}`), 404, 'not_found');
});

test('a retried conversion does not restore an event that was deleted since', async () => {
  const lead = await owner.createRecord('leads', { title: 'Gala', stage: 'won' });
  const path = `/v1/leads/${lead.id}/convert`;
  const { id } = await owner.call('POST', path, { id: randomUUID() });
  await owner.deleteRecord('events', id);
  assertError(await owner.send('POST', path, { id }), 404, 'not_found');
});

test('an amount is saved in the currency in which it was typed', async () => {
  const lead = await owner.createRecord('leads', { title: 'Gala', currency: 'USD' });
  await saveForm('leads', lead, { currency: 'JPY' });
  assert.partialDeepStrictEqual(await saveForm('leads', lead, { value: 500_000 }), {
    value: 500_000,
    currency: 'USD',
  });
});

test('a change of currency does not reinterpret a concurrently saved amount', async () => {
  const event = await owner.createRecord('events', { name: 'Gala', currency: 'USD' });
  await saveForm('events', event, { budget: 500_000 });
  assert.partialDeepStrictEqual(await saveForm('events', event, { currency: 'JPY' }), {
    budget: 0,
    currency: 'JPY',
  });
});

test('an edit of another field keeps a concurrently saved amount and currency', async () => {
  const lead = await owner.createRecord('leads', { title: 'Gala' });
  const money = { value: 900, currency: 'JPY' };
  await saveForm('leads', lead, money);
  assert.partialDeepStrictEqual(await saveForm('leads', lead, { title: 'Ball' }), money);
});
