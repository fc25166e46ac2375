import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPageRange } from '../../src/features/appointments/calendar-page.ts';
import { fromDeviceTime } from '../../src/ui/device-time.ts';
import {
  fillFields,
  findButton,
  pickOption,
  pressButton,
  renderApp,
} from '../support/render-app.tsx';
import { createOwner } from '../support/test-server.ts';

const PAST_INSTANT = '2020-01-01T12:00:00Z';
const FUTURE_DATE = '2091-05-09';

let owner, lead;
beforeEach(async () => {
  owner = await createOwner();
  lead = await owner.createRecord('leads', { title: 'Gala', eventDate: FUTURE_DATE });
});

function createTask(title, values = {}) {
  return owner.createRecord('tasks', { title, parentType: 'lead', parentId: lead.id, ...values });
}

function createAppointment(title, startTime, endTime, values = {}) {
  return owner.createRecord('appointments', {
    title,
    startAt: fromDeviceTime(FUTURE_DATE, startTime),
    endAt: fromDeviceTime(FUTURE_DATE, endTime),
    ...values,
  });
}

async function createEvent(name, date, status = 'planned') {
  const event = await owner.createRecord('events', { name, status });
  await owner.createRecord('event-days', { eventId: event.id, date });
  return event;
}

async function findTaskTitles() {
  const checkboxes = await screen.findAllByRole('checkbox');
  return checkboxes.map((checkbox) => checkbox.props.accessibilityLabel);
}

describe('tasks', () => {
  test.each([
    ['mine', ['Upcoming', 'Undated']],
    ['all', ['Overdue', 'Upcoming', 'Undated', 'Completed']],
    ['due', ['Overdue']],
    ['done', ['Completed']],
  ])('the %s filter lists %j', async (tab, expectedTitles) => {
    const teammate = await owner.inviteMember();
    await createTask('Completed', { status: 'done', dueAt: PAST_INSTANT });
    await createTask('Undated');
    await createTask('Upcoming', { dueAt: fromDeviceTime(FUTURE_DATE, '09:00') });
    await createTask('Overdue', { dueAt: PAST_INSTANT, assigneeId: teammate.member.id });
    await renderApp(owner, `/tasks?tab=${tab}`);

    expect(await findTaskTitles()).toEqual(expectedTitles);
  });

  test('a task needs a lead or an event', async () => {
    await renderApp(owner, '/tasks/new');
    await fillFields({ Title: 'Book the band' });
    await pressButton('Save');

    expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
  });

  test('the picker moves a task from a lead to an event', async () => {
    const event = await createEvent('Summit', FUTURE_DATE);
    const task = await createTask('Book the band');
    await renderApp(owner, `/tasks/${task.id}/edit`);
    await pickOption('Lead or event', /Summit/);
    await pressButton('Save');
    await findButton('Mark as done');

    expect(await owner.getRecord('tasks', task.id)).toMatchObject({
      parentType: 'event',
      parentId: event.id,
    });
  });

  test("an event's tab lists only its own tasks", async () => {
    const event = await createEvent('Summit', FUTURE_DATE);
    await createTask('For the lead');
    await createTask('For the event', { parentType: 'event', parentId: event.id });
    await renderApp(owner, `/events/${event.id}?tab=tasks`);

    expect(await findTaskTitles()).toEqual(['For the event']);
  });
});

describe('the offer to close open tasks', () => {
  const waitUntilDone = ({ id }) =>
    waitFor(async () => expect((await owner.getRecord('tasks', id)).status).toBe('done'));

  test('follows losing a lead', async () => {
    const task = await createTask('Book the band');
    await renderApp(owner, `/leads/${lead.id}`);
    await pressButton('Move stage');
    await pressButton('Lost');
    await fillFields({ Reason: 'Date taken' });
    await pressButton('Mark as Lost');
    await pressButton('Close tasks');

    await waitUntilDone(task);
  });

  test('follows cancelling an event', async () => {
    const event = await createEvent('Summit', FUTURE_DATE);
    const task = await createTask('Book the band', { parentType: 'event', parentId: event.id });
    await renderApp(owner, `/events/${event.id}`);
    await pickOption('Status', 'Cancelled');
    await pressButton('Close tasks');

    await waitUntilDone(task);
  });
});

describe('dashboard', () => {
  afterEach(() => jest.restoreAllMocks());

  test('a Won or Lost lead raises no follow-up', async () => {
    const values = { title: 'Closed', followUpAt: PAST_INSTANT };
    await owner.createRecord('leads', { ...values, stage: 'won' });
    await owner.createRecord('leads', { ...values, stage: 'lost', lostReason: 'Date taken' });
    await owner.createRecord('leads', { ...values, title: 'Still open' });
    await renderApp(owner);
    await screen.findByText('Still open');

    expect(screen.queryByText('Closed')).toBeNull();
  });

  test('today rolls over while the app is open', async () => {
    await createAppointment('Tasting', '14:00', '15:00');
    await renderApp(owner);
    await screen.findByText('No appointments today.');
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(fromDeviceTime(FUTURE_DATE, '00:00')));

    expect(await screen.findByText('Tasting')).toBeOnTheScreen();
  });

  test('a task completed in place can be undone', async () => {
    const task = await createTask('Book the band', { dueAt: PAST_INSTANT });
    await renderApp(owner);
    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Book the band' }));
    await screen.findByText('0 tasks');
    await pressButton('Undo');
    await screen.findByText('1 task');

    expect((await owner.getRecord('tasks', task.id)).status).toBe('open');
  });

  test('adding a lead takes two taps', async () => {
    await renderApp(owner);
    await pressButton('Add lead');
    await fillFields({ Title: 'Picnic' });
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Picnic' })).toBeOnTheScreen();
  });

  test('logging a call takes three taps', async () => {
    await renderApp(owner);
    await pressButton('Log a call');
    await pressButton(/Gala/);
    await fillFields({ Notes: 'Wants a quote' });
    await pressButton('Save');

    await waitFor(async () =>
      expect(await owner.listRecords('activities')).toMatchObject([
        { leadId: lead.id, type: 'call', body: 'Wants a quote' },
      ]),
    );
  });
});

describe('appointments', () => {
  test("the form warns only of the assignee's overlapping appointments", async () => {
    const teammate = await owner.inviteMember();
    await createAppointment('Adjacent', '13:00', '14:00');
    await createAppointment('Overlapping', '14:30', '16:00');
    await createAppointment('Teammate', '14:00', '15:00', { assigneeId: teammate.member.id });
    const appointment = await createAppointment('Edited', '14:00', '15:00');
    await renderApp(owner, `/appointments/${appointment.id}/edit`);

    expect(
      await screen.findByText(/^You are already booked: Overlapping \([^)]+\)\.$/),
    ).toBeOnTheScreen();
  });

  test('moving the start keeps the duration', async () => {
    const appointment = await createAppointment('Tasting', '14:00', '15:30');
    await renderApp(owner, `/appointments/${appointment.id}/edit`);
    await fillFields({ 'Start time': '17:00' });

    expect(await screen.findByDisplayValue('18:30')).toBeOnTheScreen();
  });

  test('the month marks appointments and the days of events that are not cancelled', async () => {
    await createAppointment('Tasting', '14:00', '15:00');
    await createEvent('Summit', '2091-05-20');
    await createEvent('Picnic', '2091-05-21', 'cancelled');
    await renderApp(owner, '/appointments?view=month&date=2091-05-01');

    expect(await screen.findByRole('radio', { name: /appointments/ })).toHaveTextContent('9');
    expect(await screen.findByRole('radio', { name: /event day/ })).toHaveTextContent('20');
  });

  test('an overnight appointment is also listed on the day that it ends', async () => {
    await createAppointment('Load-out', '23:00', '23:30', {
      endAt: fromDeviceTime('2091-05-10', '02:00'),
    });
    await renderApp(owner, '/appointments?date=2091-05-10');

    expect(await screen.findByText('Load-out')).toBeOnTheScreen();
  });

  test.each([
    [0, { from: '2027-01-10', to: '2027-01-16' }],
    [1, { from: '2027-01-04', to: '2027-01-10' }],
    [6, { from: '2027-01-09', to: '2027-01-15' }],
  ])('the week strip starts on weekday %i', (firstWeekday, expectedRange) => {
    expect(getPageRange('week', '2027-01-10', firstWeekday)).toEqual(expectedRange);
  });
});

test("a lead shows the team's events on its date", async () => {
  await createEvent('Summit', FUTURE_DATE);
  await createEvent('Picnic', FUTURE_DATE, 'cancelled');
  await createEvent('Launch', '2091-05-10');
  await renderApp(owner, `/leads/${lead.id}`);

  expect(await screen.findByText('Summit')).toBeOnTheScreen();
  expect(screen.queryByText(/Picnic|Launch/)).toBeNull();
});
