import { MILLISECONDS_PER_MINUTE } from '@crm/domain/rules/durations';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createClient } from '../../src/data/client.ts';
import { signOut } from '../../src/data/session.ts';
import { runBackgroundSync } from '../../src/features/reminders/background-sync.ts';
import { getDeviceDate, getDeviceTime } from '../../src/ui/device-time.ts';
import { fillFields, pickOption, pressButton, renderOnDevice } from '../support/render-app.tsx';
import { createDevice, createOwner } from '../support/test-server.ts';

let owner, lead, ports, notifications, startTimestamp;
beforeEach(async () => {
  owner = await createOwner();
  lead = await owner.createRecord('leads', { title: 'Gala' });
  ports = await createDevice(owner);
  notifications = ports.notifications;
  startTimestamp = Math.floor(Date.now() / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE;
});

function getTimestampIn(minutes) {
  return startTimestamp + minutes * MILLISECONDS_PER_MINUTE;
}

function getInstantIn(minutes) {
  return new Date(getTimestampIn(minutes)).toISOString();
}

function createTask(values = {}) {
  return owner.createRecord('tasks', {
    title: 'Call the florist',
    parentType: 'lead',
    parentId: lead.id,
    dueAt: getInstantIn(10),
    reminderMinutes: 5,
    ...values,
  });
}

/** Runs the background task in a new process, as the system does when the app is closed. */
async function launchInBackground() {
  const client = createClient(ports);
  await runBackgroundSync(client);
  await client.sync.stop();
}

async function saveTaskInForm() {
  await renderOnDevice(ports, '/tasks');
  await pressButton('Add task');
  const dueAt = getInstantIn(10);
  await fillFields({
    Title: 'Call the florist',
    'Due date': getDeviceDate(dueAt),
    'Due time': getDeviceTime(dueAt),
  });
  await pickOption('Lead or event', /Gala/);
  await pickOption('Reminder', '5 minutes before');
  await pressButton('Save');
}

function waitForScheduledCount(count) {
  return waitFor(() => expect(notifications.scheduled).toHaveLength(count));
}

test('acceptance check 6: a task due in 10 minutes notifies 5 minutes before', async () => {
  await saveTaskInForm();
  await waitForScheduledCount(1);

  notifications.advanceTo(getTimestampIn(4));
  expect(notifications.showing).toEqual([]);
  notifications.advanceTo(getTimestampIn(5));
  expect(notifications.showing).toMatchObject([
    { title: 'Call the florist', body: expect.stringContaining('Gala') },
  ]);
});

test('acceptance check 6: completing the task earlier means no notification', async () => {
  await createTask();
  await renderOnDevice(ports, '/tasks');
  await waitForScheduledCount(1);
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Call the florist' }));
  await waitForScheduledCount(0);

  notifications.advanceTo(getTimestampIn(10));
  expect(notifications.showing).toEqual([]);
});

test("a teammate's assignment is scheduled while the app is closed", async () => {
  const teammate = await owner.inviteMember();
  await launchInBackground();
  const values = { startAt: getInstantIn(60), endAt: getInstantIn(90), reminderMinutes: 15 };
  await teammate.createRecord('appointments', { ...values, title: 'Their own' });
  await teammate.createRecord('appointments', {
    ...values,
    title: 'Tasting',
    assigneeId: owner.member.id,
  });
  await launchInBackground();

  expect(notifications.scheduled).toMatchObject([
    { title: 'Tasting', fireTimestamp: getTimestampIn(45) },
  ]);
});

test('the background task syncs in a process whose screens were unmounted', async () => {
  const client = await renderOnDevice(ports, '/more');
  await screen.findByRole('heading', { name: 'More' });
  await screen.unmount();
  await createTask();
  await runBackgroundSync(client);
  await client.sync.stop();

  expect(notifications.scheduled).toHaveLength(1);
});

test.each([
  ['scheduled', 0],
  ['showing', 5],
])('a completed, reassigned or deleted task is no longer %s', async (state, elapsedMinutes) => {
  const teammate = await owner.inviteMember();
  const event = await owner.createRecord('events', { name: 'Summit' });
  const completedTask = await createTask();
  const reassignedTask = await createTask();
  await createTask({ parentType: 'event', parentId: event.id });
  await launchInBackground();
  notifications.advanceTo(getTimestampIn(elapsedMinutes));
  expect(notifications[state]).toHaveLength(3);

  await teammate.updateRecord('tasks', completedTask.id, { status: 'done' });
  await teammate.updateRecord('tasks', reassignedTask.id, { assigneeId: teammate.member.id });
  await owner.deleteRecord('events', event.id);
  await launchInBackground();

  expect(await notifications.listNotificationIds()).toEqual([]);
});

test('changing the due time moves the notification', async () => {
  const task = await createTask();
  await launchInBackground();
  await owner.updateRecord('tasks', task.id, { dueAt: getInstantIn(65) });
  await launchInBackground();

  expect(notifications.scheduled).toMatchObject([{ fireTimestamp: getTimestampIn(60) }]);
});

test('renaming a task updates its notification while the app is open', async () => {
  const task = await createTask();
  await renderOnDevice(ports, '/more');
  await waitForScheduledCount(1);
  await owner.updateRecord('tasks', task.id, { title: 'Call the band' });

  await waitFor(() => expect(notifications.scheduled).toMatchObject([{ title: 'Call the band' }]));
});

test('an earlier reminder displaces the latest of 60', async () => {
  for (let index = 0; index < 62; index++) await createTask({ dueAt: getInstantIn(105 + index) });
  await launchInBackground();
  await createTask({ dueAt: getInstantIn(5000), reminderMinutes: 4901 });
  await launchInBackground();

  const timestamps = notifications.scheduled.map(({ fireTimestamp }) => fireTimestamp);
  const expected = Array.from({ length: 60 }, (_, index) => getTimestampIn(99 + index));
  expect(new Set(timestamps)).toEqual(new Set(expected));
});

test('a launch schedules again what the device already lists', async () => {
  await createTask();
  await launchInBackground();
  const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');
  await launchInBackground();

  expect(scheduleSpy).toHaveBeenCalledTimes(1);
});

test('a reminder that the device rejects does not stop the others', async () => {
  await createTask();
  await createTask({ title: 'Later', dueAt: getInstantIn(60) });
  jest.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('Rejected'));
  await launchInBackground();

  expect(notifications.scheduled).toMatchObject([{ title: 'Later' }]);
});

test('signing out removes every notification', async () => {
  await createTask();
  await createTask({ dueAt: getInstantIn(60) });
  const client = await renderOnDevice(ports, '/more');
  await waitForScheduledCount(2);
  notifications.advanceTo(getTimestampIn(5));
  await signOut(client);

  await waitFor(async () => expect(await notifications.listNotificationIds()).toEqual([]));
});

test('the tap that launches the app opens the task', async () => {
  await createTask();
  await launchInBackground();
  notifications.advanceTo(getTimestampIn(5));
  notifications.tapNotification(notifications.showing[0].id);
  await renderOnDevice(ports);

  expect(await screen.findByRole('heading', { name: 'Call the florist' })).toBeOnTheScreen();
});

test('with permission refused, the task saves and a banner links to Settings', async () => {
  notifications.permission = 'undetermined';
  notifications.promptResult = 'denied';
  await saveTaskInForm();
  await pressButton('Open Settings');

  expect(notifications.openSettings).toHaveBeenCalled();
  expect(await owner.listRecords('tasks')).toHaveLength(1);
});

test('allowing exact alarms reschedules the reminders as exact', async () => {
  notifications.permission = 'inexact';
  await createTask();
  await renderOnDevice(ports, '/tasks');
  await waitForScheduledCount(1);
  await pressButton('Allow alarms');

  await waitFor(() => expect(notifications.scheduled).toMatchObject([{ isExact: true }]));
});
