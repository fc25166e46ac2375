import { MAX_SCHEDULED_REMINDERS, type Reminder } from '@crm/domain/rules/reminders';
import type { Reader } from '@crm/domain/sql/reader';
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import { selectParentName } from '../tasks/task-queries.ts';

export interface ReminderRow extends Reminder {
  title: string;
  /** A task's lead or event, or an appointment's location. */
  detail: string | null;
}

/** The tables that `listReminders` reads. */
export const REMINDER_TABLES = new Set(['tasks', 'appointments', 'leads', 'events']);

/** `computeFireTimestamp` in SQL, so that the limit applies before any row is read. */
const FIRE_TIMESTAMP = sql<number>`(unixepoch("dueAt", 'subsec') - "reminderMinutes" * 60) * 1000`;

function selectReminders(
  db: Reader,
  memberId: string,
): SelectQueryBuilder<{ reminders: ReminderRow }, 'reminders', ReminderRow> {
  const tasks = db
    .selectFrom('tasks')
    .select((eb) => [
      sql.lit<Reminder['entityName']>('tasks').as('entityName'),
      'id as recordId',
      'title',
      'dueAt',
      'reminderMinutes',
      selectParentName(eb).as('detail'),
    ])
    .where('assigneeId', '=', memberId)
    .where('status', '=', 'open');
  const appointments = db
    .selectFrom('appointments')
    .select([
      sql.lit<Reminder['entityName']>('appointments').as('entityName'),
      'id as recordId',
      'title',
      'startAt as dueAt',
      'reminderMinutes',
      'location as detail',
    ])
    .where('assigneeId', '=', memberId);
  const reminders = tasks
    .unionAll(appointments)
    .$narrowType<{ dueAt: NotNull; reminderMinutes: NotNull }>();
  return db
    .selectFrom(reminders.as('reminders'))
    .selectAll()
    .where('reminderMinutes', 'is not', null);
}

/** Returns the member's reminders that fire next, and those of `recordIds` whenever they fire. */
export async function listReminders(
  db: Reader,
  memberId: string,
  { recordIds, nowTimestamp }: { recordIds: string[]; nowTimestamp: number },
): Promise<ReminderRow[]> {
  const reminders = selectReminders(db, memberId);
  const [requested, upcoming] = await Promise.all([
    reminders.where('recordId', 'in', recordIds).execute(),
    reminders
      .where('recordId', 'not in', recordIds)
      .where('dueAt', '>', new Date(nowTimestamp).toISOString())
      .where(FIRE_TIMESTAMP, '>', nowTimestamp)
      .orderBy(FIRE_TIMESTAMP)
      .limit(MAX_SCHEDULED_REMINDERS)
      .execute(),
  ]);
  return [...requested, ...upcoming];
}

export async function hasUpcomingReminder(
  db: Reader,
  memberId: string,
  dueAfter: string,
): Promise<boolean> {
  const reminder = await selectReminders(db, memberId)
    .where('dueAt', '>', dueAfter)
    .limit(1)
    .executeTakeFirst();
  return reminder !== undefined;
}
