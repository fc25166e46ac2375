import { screen } from '@testing-library/react-native';
import { createEventWithDays } from '../../../server/test/support/events.ts';
import {
  fillFields,
  findButton,
  pickOption,
  pressButton,
  renderApp,
} from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

let owner;
let itemId;
let galaId;
let weddingAllocation;

async function createEvent(name, dates) {
  const { id } = await createEventWithDays(owner, { name }, dates);
  return id;
}

beforeEach(async () => {
  owner = await createOwner();
  ({ id: itemId } = await owner.createRecord('inventory-items', { name: 'Arch', qtyOnHand: 10 }));
  const eventId = await createEvent('Wedding', ['2091-05-01', '2091-05-02']);
  weddingAllocation = await owner.createRecord('inventory-allocations', {
    eventId,
    itemId,
    qty: 8,
  });
  galaId = await createEvent('Gala', ['2091-05-02']);
});

async function openGalaAllocationForm() {
  const client = await renderApp(owner, `/events/${galaId}?tab=inventory`);
  await pressButton('Allocate item');
  await pickOption('Item', /^Arch/);
  await screen.findByText('2 free for this event.');
  return client;
}

async function saveQuantity(text) {
  await fillFields({ Quantity: text });
  await pressButton('Save');
}

test('acceptance check 8: with 8 of 10 on an overlapping event, allocating 3 is blocked', async () => {
  const { ports } = await openGalaAllocationForm();
  await saveQuantity('3');

  expect(await screen.findByText(/only 2 free .* 8 of 10 allocated to Wedding/)).toBeOnTheScreen();
  expect(ports.transport.requestLog).not.toContain('POST /v1/inventory-allocations');
});

test('an event can take exactly what is free', async () => {
  await openGalaAllocationForm();
  await saveQuantity('2');

  expect(await findButton(/^Arch\s*No more free\s*2\s*allocated/)).toBeOnTheScreen();
});

test('an edited allocation does not count against itself', async () => {
  await renderApp(owner, `/inventory-allocations/${weddingAllocation.id}/edit`);
  await saveQuantity('10');

  expect(await findButton(/^Arch\s*No more free\s*10\s*allocated/)).toBeOnTheScreen();
});

test("an event's second allocation of an item counts its first", async () => {
  await renderApp(owner, `/inventory-items/${itemId}`);
  await pressButton('Allocate');
  await pickOption('Event', /^Wedding/);

  expect(
    await screen.findByText('2 free for this event. This event already has 8.'),
  ).toBeOnTheScreen();
});

test('an item shows what is free on each coming date', async () => {
  await owner.createRecord('inventory-allocations', { eventId: galaId, itemId, qty: 2 });
  await renderApp(owner, `/inventory-items/${itemId}`);

  expect(await screen.findByText('2 free')).toBeOnTheScreen();
  expect(await screen.findByText('None free')).toBeOnTheScreen();
});

test('the Owner adds an item', async () => {
  await renderApp(owner, '/inventory-items');
  await pressButton('Add item');
  await fillFields({ Name: 'Lantern', 'Quantity on hand': '40' });
  await pressButton('Save');

  expect(await findButton(/^Lantern\s*All free\s*40/)).toBeOnTheScreen();
});

test('a Member is not offered to add items', async () => {
  await renderApp(await owner.inviteMember(), '/inventory-items');
  await screen.findByText('Arch');

  expect(screen.queryByRole('button', { name: 'Add item' })).toBeNull();
});
