import type { TemplatePlan } from '@crm/domain/entities/template';
import { listRunSheet } from '@crm/domain/queries/run-sheet';
import { listEventDays } from '@crm/domain/queries/schedule';
import { countDaysBetween } from '@crm/domain/rules/calendar-date';
import { getZonedDate, getZonedTime } from '@crm/domain/rules/time-zone';
import { idField, nameField } from '@crm/domain/schema/field-types';
import type { RecordOf } from '@crm/domain/schema/registry';
import { v7 as createUuid } from 'uuid';
import * as v from 'valibot';
import { defineRoute, type Route } from '../../http/route.ts';
import { describeRecord } from '../../records/record-schemas.ts';
import type { Transaction } from '../../records/transaction.ts';

/** In an event without days, due dates are relative to nothing and so are left out. */
async function buildPlanTasks(
  { db, workspace: { timeZone } }: Transaction,
  { id, firstDay }: RecordOf<'events'>,
): Promise<TemplatePlan['tasks']> {
  const tasks = await db
    .selectFrom('tasks')
    .select(['title', 'dueAt', 'reminderMinutes'])
    .where('parentType', '=', 'event')
    .where('parentId', '=', id)
    .orderBy('id')
    .execute();
  return tasks.map(({ title, dueAt, reminderMinutes }) => {
    if (dueAt === null || firstDay === null) return { title };
    const dayOffset = countDaysBetween(firstDay, getZonedDate(dueAt, timeZone));
    return { title, due: { dayOffset, time: getZonedTime(dueAt, timeZone) }, reminderMinutes };
  });
}

/** Records are passed whole: on save, the plan's schema keeps only the fields that it declares. */
async function buildPlan(
  transaction: Transaction,
  event: RecordOf<'events'>,
): Promise<TemplatePlan> {
  const { db } = transaction;
  const toDayOffset = (date: string): number => countDaysBetween(event.firstDay ?? date, date);
  const days = await listEventDays(db, event.id);
  const functions = await listRunSheet(db, event.id, event.timeZone);
  const indexByFunctionId = new Map(functions.map(({ id }, index) => [id, index]));
  const checklistItems = await db
    .selectFrom('checklist-items')
    .select('text')
    .where('eventId', '=', event.id)
    .orderBy('order')
    .orderBy('id')
    .execute();
  const lines = await db
    .selectFrom('event-services')
    .selectAll()
    .where('eventId', '=', event.id)
    .orderBy('id')
    .execute();

  return {
    dayOffsets: days.map((day) => toDayOffset(day.date)),
    functions: functions.map((record) => ({ ...record, dayOffset: toDayOffset(record.date) })),
    checklist: checklistItems.map((item) => item.text),
    services: lines.map((line) => ({
      ...line,
      vendorDueDayOffset: line.vendorDueOn && event.firstDay ? toDayOffset(line.vendorDueOn) : null,
      headCountFunctionIndex: indexByFunctionId.get(line.headCountFunctionId ?? '') ?? null,
    })),
    tasks: await buildPlanTasks(transaction, event),
  };
}

export const saveTemplateRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/events/:id/save-as-template',
  summary: 'Save an event as a template; an existing template id returns that template unchanged',
  body: v.object({ id: v.nullish(idField.schema), name: nameField.schema }),
  responses: { 201: describeRecord('templates'), 200: describeRecord('templates') },
  handle: ({ write, id: eventId, body, http }) =>
    write(async (transaction) => {
      const event = await transaction.getRecord('events', eventId);
      const id = body.id ?? createUuid();
      const existingTemplate = await transaction.findRecord('templates', id);
      if (existingTemplate) return http.json(existingTemplate);

      const template = await transaction.createRecord('templates', {
        id,
        name: body.name,
        currency: event.currency,
        plan: await buildPlan(transaction, event),
      });
      return http.json(template, 201);
    }),
});
