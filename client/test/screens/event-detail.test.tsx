import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fillFields,
  findButton,
  pickOption,
  pressButton,
  renderApp,
} from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

let owner;
let eventId;
beforeEach(async () => {
  owner = await createOwner();
  ({ id: eventId } = await owner.createRecord('events', { name: 'Gala', budget: 100_000 }));
});

const createGuest = (values) => owner.createRecord('guests', { eventId, ...values });
const createItem = (values) => owner.createRecord('checklist-items', { eventId, ...values });
const renderTab = (tab, client = owner) => renderApp(client, `/events/${eventId}?tab=${tab}`);

async function submitEntry(label, text) {
  await fillFields({ [label]: text });
  await fireEvent(screen.getByLabelText(label), 'submitEditing');
}

describe('header', () => {
  test('the tiles show checklist progress, guests coming and budget used', async () => {
    await createItem({ text: 'Venue', done: true });
    await createItem({ text: 'Band' });
    for (const rsvp of ['yes', 'no', 'pending']) await createGuest({ name: 'Guest', rsvp });
    await owner.createRecord('event-services', { eventId, name: 'Planning', price: 63_000 });
    await renderApp(owner, `/events/${eventId}`);

    expect(await findButton(/^Checklist\s*1\/2$/)).toBeOnTheScreen();
    expect(await findButton(/^Coming\s*1\/3$/)).toBeOnTheScreen();
    expect(await findButton(/^Budget used\s*63%$/)).toBeOnTheScreen();
  });

  test('pressing the status changes it', async () => {
    await renderApp(owner, `/events/${eventId}`);
    await pickOption('Status', 'Confirmed');

    await waitFor(async () =>
      expect(await owner.getRecord('events', eventId)).toMatchObject({ status: 'confirmed' }),
    );
  });
});

describe('guests', () => {
  test('retrying a quick entry after a lost response makes one guest', async () => {
    const { ports } = await renderTab('guests');
    await screen.findByText('No guests yet');
    ports.transport.dropsNextWriteResponse = true;
    await submitEntry('Add a guest by name', 'Anil Rao');
    await waitFor(() => expect(screen.getByLabelText('Try again: Anil Rao')).toBeEnabled());
    await pressButton('Try again: Anil Rao');
    await screen.findByText('Added “Anil Rao”');

    expect(await owner.listRecords('guests')).toMatchObject([{ name: 'Anil Rao' }]);
  });

  test('changing an RSVP in the row updates the counts', async () => {
    await createGuest({ name: 'Anil Rao' });
    await renderTab('guests');
    await pickOption('RSVP of Anil Rao', 'Yes');

    expect(
      await screen.findByText('1 guest · 1 coming · 0 pending · 0 declined'),
    ).toBeOnTheScreen();
  });

  test('the list shows only guests who match both the search and the filter', async () => {
    await createGuest({ name: 'Zoë Ellis', rsvp: 'yes' });
    await createGuest({ name: 'Zoë Walsh', rsvp: 'no' });
    await createGuest({ name: 'Owen Ellis', rsvp: 'yes' });
    await renderTab('guests');
    await fillFields({ 'Search guests': 'zoe' });
    await pickOption('Show guests', 'Coming');

    await waitFor(() =>
      expect(screen.getByLabelText(/^RSVP of/)).toHaveAccessibleName(/Zoë Ellis/),
    );
  });

  test('a guest with a duplicate phone is refused, and can be added without it', async () => {
    await createGuest({ name: 'Anil Rao', phone: '+12125550101' });
    await renderApp(owner, `/guests/new?eventId=${eventId}`);
    await fillFields({ Name: 'Sunita Rao', Phone: '(212) 555-0101' });
    await pressButton('Save');
    await screen.findByRole('alert', { name: /^Anil Rao is already on this guest list/ });
    await pressButton('Add without the number');
    await screen.findByText(/^2 guests/);

    expect(await owner.listRecords('guests')).toContainEqual(
      expect.objectContaining({ name: 'Sunita Rao', phone: null }),
    );
  });

  test("a guest's own screen offers to call them", async () => {
    const guest = await createGuest({ name: 'Anil Rao', phone: '+12125550101' });
    await renderApp(owner, `/guests/${guest.id}`);

    expect(await findButton('Call Anil Rao')).toBeOnTheScreen();
  });
});

describe('checklist', () => {
  async function listSavedTexts() {
    const items = await owner.listRecords('checklist-items');
    return items.sort((left, right) => left.order - right.order).map((item) => item.text);
  }

  test('items typed without waiting are all saved, in order', async () => {
    const texts = ['Venue', 'Band', 'Flowers'];
    await renderTab('checklist');
    for (const text of texts) await submitEntry('Add a checklist item', text);
    await screen.findByText('Added “Flowers”');

    expect(await listSavedTexts()).toEqual(texts);
  });

  test('ticking an item advances the progress', async () => {
    await createItem({ text: 'Venue' });
    await renderTab('checklist');
    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Venue' }));

    expect(await findButton(/^Checklist\s*1\/1$/)).toBeOnTheScreen();
  });

  test('moving an item takes one request', async () => {
    for (const text of ['Venue', 'Band', 'Flowers']) await createItem({ text });
    const { ports } = await renderTab('checklist');
    await pressButton('Actions for Flowers');
    await pressButton('Move to top');

    await waitFor(async () => expect(await listSavedTexts()).toEqual(['Flowers', 'Venue', 'Band']));
    const writes = ports.transport.requestLog.filter((request) => !request.startsWith('GET'));
    expect(writes).toEqual(['POST /v1/batch']);
  });

  test('pressing an item renames it', async () => {
    await createItem({ text: 'Venue' });
    await renderTab('checklist');
    await pressButton('Venue');
    await fillFields({ Item: 'Book the venue' });
    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: 'Book the venue' })).toBeOnTheScreen();
  });

  test("a Member is not offered to delete someone else's item", async () => {
    await createItem({ text: 'Venue' });
    await renderTab('checklist', await owner.inviteMember());
    await pressButton('Actions for Venue');
    await findButton('Rename');

    expect(screen.queryByText('Delete checklist item')).toBeNull();
  });
});
