import { groupBy } from '@crm/domain/collections';
import { formatCount, formatNumber } from '@crm/domain/format/count';
import type { RecordOf } from '@crm/domain/schema/registry';
import { formatLongInstant } from '../../format/format-date.ts';
import { type Change, hasChanged, listCurrentRecords } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';
import { queueNotifications } from '../mail/queue-mails.ts';
import type { Mail } from '../mail/render-mail.ts';

const MAX_LISTED_TASKS = 20;

type Task = RecordOf<'tasks'>;

function describeTask({ title, dueAt }: Task, timeZone: string): string {
  if (dueAt === null) return `• ${title}`;
  return `• ${title} (due ${formatLongInstant(dueAt, timeZone)})`;
}

function composeMail(
  { services, workspace }: Transaction,
  assigner: RecordOf<'members'>,
  to: string,
  tasks: Task[],
): Mail {
  const lines = tasks
    .slice(0, MAX_LISTED_TASKS)
    .map((task) => describeTask(task, workspace.timeZone));
  if (tasks.length > lines.length)
    lines.push(`and ${formatNumber(tasks.length - lines.length)} more`);
  const onlyTask = tasks.length === 1 ? tasks[0] : undefined;
  return {
    to,
    replyTo: assigner.email,
    subject: onlyTask
      ? `${assigner.displayName} assigned you a task: ${onlyTask.title}`
      : `${assigner.displayName} assigned you ${formatCount(tasks.length, 'task')}`,
    paragraphs: [lines.join('\n'), 'You can turn these e-mails off in Settings, under Profile.'],
    button: onlyTask
      ? { label: 'Open the task', url: `${services.publicUrl}/tasks/${onlyTask.id}` }
      : { label: 'Open your tasks', url: `${services.publicUrl}/tasks` },
  };
}

/** Sends each assignee one mail for all the open tasks that someone else gave them. */
export async function mailAssignedTasks(
  transaction: Transaction,
  changes: Change<'tasks'>[],
): Promise<void> {
  const assigner = transaction.member;
  if (!assigner) return;
  const assignedTasks = listCurrentRecords(
    changes.filter((change) => hasChanged(change, 'assigneeId')),
  ).filter((task) => task.status === 'open' && task.assigneeId !== assigner.id);

  const mails: Mail[] = [];
  for (const [assigneeId, tasks] of groupBy(assignedTasks, (task) => task.assigneeId)) {
    const { email, isTaskMailEnabled } = await transaction.getRecord('members', assigneeId);
    if (email && isTaskMailEnabled) mails.push(composeMail(transaction, assigner, email, tasks));
  }
  await queueNotifications(transaction, mails);
}
