import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  computeFireTimestamp,
  getNotificationId,
  parseNotificationId,
  planReminders,
} from '../src/rules/reminders.ts';
import { toInstant } from '../src/rules/time-zone.ts';

const NOW = Date.parse('2027-01-08T12:00:00Z');

function createReminder(minutesUntilDue, reminderMinutes = 0) {
  return {
    entityName: 'tasks' as const,
    recordId: `task-${minutesUntilDue}`,
    dueAt: new Date(NOW + minutesUntilDue * 60_000).toISOString(),
    reminderMinutes,
  };
}

test('a reminder offset spans a daylight-saving transition as elapsed time', () => {
  const dueAt = toInstant('2027-03-14', '03:15', 'America/New_York');
  const timestamp = computeFireTimestamp({ ...createReminder(0, 30), dueAt });
  assert.equal(timestamp, Date.parse('2027-03-14T06:45:00Z'));
});

test('a notification id identifies its record', () => {
  const target = parseNotificationId(getNotificationId(createReminder(10)));
  assert.deepEqual(target, { entityName: 'tasks', recordId: 'task-10' });
});

test('the plan holds the 60 reminders that fire first, whatever their due times', () => {
  const dueLastFiringFirst = createReminder(1000, 999);
  const others = Array.from({ length: 70 }, (_, index) => createReminder(index + 2));
  const { upcoming } = planReminders([...others, dueLastFiringFirst], [], NOW);
  assert.deepEqual(upcoming, [dueLastFiringFirst, ...others.slice(0, 59)]);
});

test('an elapsed reminder is neither scheduled nor removed', () => {
  const reminder = createReminder(3, 5);
  const plan = planReminders([reminder], [getNotificationId(reminder)], NOW);
  assert.deepEqual(plan, { upcoming: [], staleIds: [] });
});

test('moving a reminder into the past makes its notification stale', () => {
  const notificationId = getNotificationId(createReminder(10, 5));
  const { staleIds } = planReminders([createReminder(10, 30)], [notificationId], NOW);
  assert.deepEqual(staleIds, [notificationId]);
});

test('a notification that is not a reminder, such as a group summary, is kept', () => {
  assert.deepEqual(planReminders([], ['ranker_group'], NOW).staleIds, []);
});
