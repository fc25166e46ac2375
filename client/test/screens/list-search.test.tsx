import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, renderApp } from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

let owner, eventId;
beforeEach(async () => {
  owner = await createOwner();
  ({ id: eventId } = await owner.createRecord('events', { name: 'Gala' }));
});

function createTask(title) {
  return owner.createRecord('tasks', { title, parentType: 'event', parentId: eventId });
}

function createChecklistItem(text) {
  return owner.createRecord('checklist-items', { text, eventId });
}

async function createAllocation(name) {
  const item = await owner.createRecord('inventory-items', { name, qtyOnHand: 1 });
  return owner.createRecord('inventory-allocations', { itemId: item.id, eventId, qty: 1 });
}

test.each([
  ['tasks', createTask],
  ['checklist', createChecklistItem],
  ['inventory', createAllocation],
])("an event's %s can be searched", async (tab, createRow) => {
  await createRow('Décor');
  for (let index = 0; index < 9; index++) await createRow('Lights');
  await renderApp(owner, `/events/${eventId}?tab=${tab}`);
  await screen.findAllByText('Lights');
  await fillFields({ [`Search ${tab}`]: 'decor' });

  await waitFor(() => expect(screen.queryAllByText('Lights').length).toBe(0));
  expect(screen.getByText('Décor')).toBeOnTheScreen();
});

test('a search finds an appointment on another day by its location', async () => {
  const times = { startAt: '2091-05-09T10:00:00Z', endAt: '2091-05-09T11:00:00Z' };
  await owner.createRecord('appointments', { ...times, title: 'Tasting', location: 'Olive' });
  await owner.createRecord('appointments', { ...times, title: 'Site visit' });
  await renderApp(owner, '/appointments');
  await fillFields({ 'Search appointments': 'olive' });

  expect(await screen.findByText('Tasting')).toBeOnTheScreen();
  expect(screen.queryByText('Site visit')).toBeNull();
});
