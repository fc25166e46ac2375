import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../../server/test/support/api-client.ts';
import {
  fillFields,
  findButton,
  pickOption,
  pressButton,
  renderApp,
  renderOnDevice,
} from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

let owner;
beforeEach(async () => {
  owner = await createOwner({ timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone });
});

test('acceptance check 1: signing up shows an empty dashboard', async () => {
  await renderApp(null);
  await pressButton('Create an account');
  await fillFields({
    'Your name': 'Asha Kapoor',
    'E-mail': 'asha@example.com',
    Password: TEST_PASSWORD,
    'Business name': 'Juniper Events',
  });
  await pressButton('Create workspace');

  expect(await findButton('Create event')).toBeOnTheScreen();
  expect(await findButton('Add lead')).toBeOnTheScreen();
});

test('acceptance check 2: a lead cannot move to Lost without a reason', async () => {
  const lead = await owner.createRecord('leads', { title: 'Gala' });
  await renderApp(owner, '/leads');
  await fireEvent(await screen.findByText('Gala'), 'longPress');
  await pressButton('Lost');
  await pressButton('Mark as Lost');

  expect(await screen.findByText('Say why this lead was lost.')).toBeOnTheScreen();
  expect((await owner.getRecord('leads', lead.id)).stage).toBe('new');

  await fillFields({ Reason: 'Over budget' });
  await pressButton('Mark as Lost');
  expect(await screen.findByRole('tab', { name: 'Lost 1' })).toBeOnTheScreen();
});

test('acceptance check 3: converting a Won lead creates a prefilled, linked event', async () => {
  const contact = await owner.createRecord('contacts', { firstName: 'Lena' });
  const lead = await owner.createRecord('leads', {
    title: 'Gala',
    stage: 'won',
    contactId: contact.id,
    value: 90_000,
    eventDate: '2031-05-01',
  });
  await renderApp(owner, `/leads/${lead.id}`);
  await pressButton('Convert to event');
  await pressButton('Create event');
  await screen.findByRole('tab', { name: 'Days & Functions' });

  expect(await owner.listRecords('events')).toMatchObject([
    {
      name: 'Gala',
      clientContactId: contact.id,
      budget: 90_000,
      firstDay: '2031-05-01',
      leadId: lead.id,
    },
  ]);
  await pressButton('Back');
  expect(await findButton(/^Event\s*Gala/)).toBeOnTheScreen();
});

test('acceptance check 4: a function cannot end before it starts', async () => {
  const event = await owner.createRecord('events', { name: 'Gala' });
  await renderApp(owner, `/events/${event.id}`);
  for (const date of ['2031-05-01', '2031-05-02']) {
    await pressButton('Add day');
    await fillFields({ Date: date });
    await pressButton('Save');
  }
  await findButton(/^Add: Day 2/);
  await pressButton(/^Add: Day 1/);
  await fillFields({ Title: 'Dinner', 'Start time': '18:00', 'End time': '17:00' });
  await pressButton('Save');

  expect(await screen.findByText('The end time must be after the start time.')).toBeOnTheScreen();
});

test('acceptance check 9: Reports shows services minus expenses as profit', async () => {
  const { id: eventId } = await owner.createRecord('events', { name: 'Gala' });
  await owner.createRecord('event-services', { eventId, name: 'Planning', price: 500_000 });
  await owner.createRecord('expenses', { eventId, description: 'Venue', amount: 120_000 });
  await renderApp(owner, '/reports');

  expect(await findButton(/^Gala.*\$5,000\.00\s*\$1,200\.00\s*\$3,800\.00$/)).toBeOnTheScreen();
});

test('acceptance check 10: offline, Leads shows the cached list and disables adding', async () => {
  await owner.createRecord('leads', { title: 'Gala' });
  const { ports } = await renderApp(owner, '/leads');
  await screen.findByText('Gala');
  await screen.unmount();

  ports.transport.setOffline(true);
  await renderOnDevice(ports, '/leads');

  expect(await screen.findByText('Gala')).toBeOnTheScreen();
  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  expect(await findButton('Add lead')).toBeDisabled();
});

describe('forms', () => {
  test('saving again after a lost response makes one record, with the correction', async () => {
    const { ports } = await renderApp(owner, '/leads/new');
    await fillFields({ Title: 'Gaal' });
    ports.transport.dropsNextWriteResponse = true;
    await pressButton('Save');
    await screen.findByText(/did not answer/);
    await fillFields({ Title: 'Gala' });
    await pressButton('Save');
    await screen.findByText('Timeline');

    expect(await owner.listRecords('leads')).toMatchObject([{ title: 'Gala' }]);
  });

  test("an edit keeps a teammate's change to another field", async () => {
    const lead = await owner.createRecord('leads', { title: 'Gala' });
    await renderApp(owner, `/leads/${lead.id}/edit`);
    await fillFields({ Title: 'Winter gala' });
    await owner.updateRecord('leads', lead.id, { value: 700 });
    await pressButton('Save');
    await screen.findByText('Timeline');

    expect(await owner.getRecord('leads', lead.id)).toMatchObject({
      title: 'Winter gala',
      value: 700,
    });
  });

  test('an amount keeps its typed figure when the currency changes', async () => {
    await renderApp(owner, '/leads/new');
    await fillFields({ Title: 'Gala', Value: '84,50' });
    await pickOption('Currency', /^BHD/);
    await findButton('Currency: BHD');
    await pressButton('Save');
    await screen.findByText('Timeline');

    expect(await owner.listRecords('leads')).toMatchObject([{ value: 84_500, currency: 'BHD' }]);
  });
});

test("deleting a day asks first, and counts the day's functions", async () => {
  const event = await owner.createRecord('events', { name: 'Gala' });
  const day = await owner.createRecord('event-days', { eventId: event.id, date: '2031-05-01' });
  await owner.createRecord('functions', {
    eventDayId: day.id,
    title: 'Dinner',
    startTime: '18:00',
    endTime: '22:00',
  });
  await renderApp(owner, `/events/${event.id}`);
  await pressButton('Day 1 actions');
  await pressButton('Delete day');

  expect(await screen.findByText(/This also deletes 1 function\./)).toBeOnTheScreen();
});
