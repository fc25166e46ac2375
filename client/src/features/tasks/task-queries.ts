import type { EntityTables, RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import type { AliasableExpression, ExpressionBuilder, SelectQueryBuilder } from 'kysely';
import { matchesSearch } from '../../data/copy/search.ts';

type TaskSelection = SelectQueryBuilder<EntityTables, 'tasks', object>;

/** A task with the name of its lead or event. */
export interface TaskSummary extends RecordOf<'tasks'> {
  parentName: string | null;
}

/** An absent property matches every task. */
export interface TaskFilter {
  status?: RecordOf<'tasks'>['status'];
  assigneeId?: string;
  parentId?: string;
  dueBefore?: string;
  searchText?: string;
}

function selectTasks(db: Reader, filter: TaskFilter): TaskSelection {
  const { dueBefore, searchText = '', ...columnValues } = filter;
  const selection = db
    .selectFrom('tasks')
    .where((eb) => eb.and(columnValues))
    .where(matchesSearch(searchText, 'tasks'));
  return dueBefore ? selection.where('dueAt', '<', dueBefore) : selection;
}

export function selectParentName(
  eb: ExpressionBuilder<EntityTables, 'tasks'>,
): AliasableExpression<string | null> {
  return eb.fn.coalesce(
    eb.selectFrom('leads').select('leads.title').whereRef('leads.id', '=', 'tasks.parentId'),
    eb.selectFrom('events').select('name').whereRef('events.id', '=', 'tasks.parentId'),
  );
}

function listTaskSummaries(selection: TaskSelection): Promise<TaskSummary[]> {
  return selection
    .selectAll('tasks')
    .select((eb) => selectParentName(eb).as('parentName'))
    .execute();
}

/** Open tasks come first, by due time; done tasks follow, most recently completed first. */
export async function listTasks(
  db: Reader,
  filter: TaskFilter,
  limit: number,
): Promise<TaskSummary[]> {
  const openSelection = selectTasks(db, { ...filter, status: 'open' })
    .orderBy('dueAt', (order) => order.asc().nullsLast())
    .orderBy('createdAt');
  const doneSelection = selectTasks(db, { ...filter, status: 'done' }).orderBy(
    'completedAt',
    'desc',
  );
  if (filter.status === 'done') return listTaskSummaries(doneSelection.limit(limit));

  const openTasks = await listTaskSummaries(openSelection.limit(limit));
  if (filter.status === 'open') return openTasks;
  return [
    ...openTasks,
    ...(await listTaskSummaries(doneSelection.limit(limit - openTasks.length))),
  ];
}

export async function countTasks(db: Reader, filter: TaskFilter): Promise<number> {
  const { taskCount } = await selectTasks(db, filter)
    .select((eb) => eb.fn.countAll<number>().as('taskCount'))
    .executeTakeFirstOrThrow();
  return taskCount;
}
