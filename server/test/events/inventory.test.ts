import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { assertError } from '../support/api-client.ts';
import { createEventWithDays } from '../support/events.ts';
import { startTestServer } from '../support/test-server.ts';

const [FRIDAY, SATURDAY, SUNDAY] = ['2099-05-01', '2099-05-02', '2099-05-03'];
const server = await startTestServer();
const owner = await server.signUpOwner();
let item;
beforeEach(async () => {
  item = await owner.createRecord('inventory-items', { name: 'Arch', qtyOnHand: 10 });
});

const createEvent = (name, dates) => createEventWithDays(owner, { name }, dates);

function allocateItem(event, qty) {
  return owner.send('POST', '/v1/inventory-allocations', {
    itemId: item.id,
    eventId: event.id,
    qty,
  });
}

describe('an event that spans two other events on different dates', () => {
  let festival;
  beforeEach(async () => {
    await allocateItem(await createEvent('Friday party', [FRIDAY]), 6);
    await allocateItem(await createEvent('Sunday party', [SUNDAY]), 6);
    festival = await createEvent('Festival', [FRIDAY, SATURDAY, SUNDAY]);
  });

  test('can take what is free on each date', async () => {
    assert.equal((await allocateItem(festival, 4)).status, 201);
  });

  test('cannot take more', async () => {
    assertError(await allocateItem(festival, 5), 409, 'overbooked');
  });
});

test('a refusal names the item, the free quantity, the date and the other event', async () => {
  const wedding = await createEvent('Wedding', [SATURDAY]);
  await allocateItem(wedding, 8);
  await allocateItem(await createEvent('Brunch', [SUNDAY]), 5);
  const response = await owner.send('POST', '/v1/event-days', {
    eventId: wedding.id,
    date: SUNDAY,
  });
  assert.equal(
    response.body.error.message,
    'Arch: only 5 free on 3 May 2099, with 5 of 10 allocated to Brunch.',
  );
});

test('lowering the stock ignores past events', async () => {
  await allocateItem(await createEvent('Past gala', ['2020-01-01']), 10);
  assert.equal(
    (await owner.updateRecord('inventory-items', item.id, { qtyOnHand: 1 })).qtyOnHand,
    1,
  );
});
