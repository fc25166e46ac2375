import { fireEvent, screen } from '@testing-library/react-native';
import { openNewForm, openRecord } from '../../src/ui/navigation.ts';
import {
  chooseMenuAction,
  fillFields,
  findButton,
  pressButton,
  renderApp,
} from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

let owner;
beforeEach(async () => {
  owner = await createOwner();
});

test('Enter in a picker chooses a match of the typed text while its results still load', async () => {
  await owner.createRecord('contacts', { firstName: 'Anna' });
  await owner.createRecord('contacts', { firstName: 'Zoe' });
  const { ports } = await renderApp(owner, '/leads/new');
  await pressButton(/^Contact:/);
  await findButton('Anna');

  const queryDelay = Promise.withResolvers();
  const runQuery = ports.sql.runQuery.bind(ports.sql);
  ports.sql.runQuery = (statement) => queryDelay.promise.then(() => runQuery(statement));
  await fireEvent.changeText(screen.getByRole('searchbox'), 'zoe');
  await fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  queryDelay.resolve();

  expect(await findButton('Contact: Zoe')).toBeOnTheScreen();
});

test('a double tap opens one form', async () => {
  await renderApp(owner, '/leads');
  await findButton('Add lead');
  openNewForm('leads');
  openNewForm('leads');
  await pressButton('Back');

  expect(await findButton('Add lead')).toBeOnTheScreen();
});

test('Back returns from one record to another of the same entity', async () => {
  const firstLead = await owner.createRecord('leads', { title: 'Gala' });
  const secondLead = await owner.createRecord('leads', { title: 'Summit' });
  await renderApp(owner, `/leads/${firstLead.id}`);
  await screen.findByRole('heading', { name: 'Gala' });
  openRecord('leads', secondLead.id);
  await screen.findByRole('heading', { name: 'Summit' });
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Gala' })).toBeOnTheScreen();
});

test('converting a lead that a teammate just converted says so', async () => {
  const lead = await owner.createRecord('leads', { title: 'Gala', stage: 'won' });
  await renderApp(owner, `/leads/${lead.id}/convert`);
  await fillFields({ 'Event name': 'Winter gala' });
  await owner.call('POST', `/v1/leads/${lead.id}/convert`);
  await pressButton('Create event');

  expect(await screen.findByText(/already has an event/)).toBeOnTheScreen();
});

test('deleting during the initial sync warns about contents that have not synced', async () => {
  const event = await owner.createRecord('events', { name: 'Gala' });
  const { sync } = await renderApp(owner, `/events/${event.id}`);
  await pressButton('More actions');
  await sync.stop();
  sync.store.setState({ progress: 0.5 });
  await pressButton('Delete event');

  expect(await screen.findByText(/what has not synced to this device/)).toBeOnTheScreen();
});

describe('a changed form whose record is deleted', () => {
  let client;
  let expense;
  beforeEach(async () => {
    const { id: eventId } = await owner.createRecord('events', { name: 'Gala' });
    expense = await owner.createRecord('expenses', { eventId, description: 'Venue', amount: 100 });
    client = await renderApp(owner, `/expenses/${expense.id}/edit`);
    await fillFields({ Description: 'Venue deposit' });
  });

  test('keeps the typed text when a teammate deleted it', async () => {
    await owner.call('DELETE', `/v1/events/${expense.eventId}`);
    await client.sync.waitUntilCurrent(20_000);
    await pressButton('Save');

    expect(await screen.findByText(/expense was not found/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Venue deposit');
  });

  test('closes without a second question when its own user deleted it', async () => {
    await chooseMenuAction('Delete expense');
    await pressButton('Delete');

    expect(await screen.findByRole('tab', { name: 'Expenses' })).toBeOnTheScreen();
  });
});
