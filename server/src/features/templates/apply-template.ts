import type { TemplatePlan } from '@crm/domain/entities/template';
import { listEventDays } from '@crm/domain/queries/schedule';
import { addDays } from '@crm/domain/rules/calendar-date';
import { getZonedDate, toInstant } from '@crm/domain/rules/time-zone';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Transaction } from '../../records/transaction.ts';
import { setEventDays } from '../events/set-days.ts';
import { createServiceLines, type DatedEvent, type Template } from './template-services.ts';

/** Returns the created functions, in the order of `plan.functions`. */
async function createSchedule(
  transaction: Transaction,
  { id, firstDay }: DatedEvent,
  plan: TemplatePlan,
): Promise<RecordOf<'functions'>[]> {
  const dayOffsets = [0, ...plan.dayOffsets, ...plan.functions.map(({ dayOffset }) => dayOffset)];
  await setEventDays(
    transaction,
    id,
    dayOffsets.map((dayOffset) => addDays(firstDay, dayOffset)),
  );
  const days = await listEventDays(transaction.db, id);
  const dayIdByDate = new Map(days.map((day) => [day.date, day.id]));
  return transaction.createRecords(
    'functions',
    plan.functions.map(({ dayOffset, cues, ...values }) => ({
      ...values,
      eventDayId: dayIdByDate.get(addDays(firstDay, dayOffset)),
    })),
  );
}

/** A cue that is left without a member or a vendor goes to the event's owner. */
async function createCues(
  transaction: Transaction,
  event: DatedEvent,
  plan: TemplatePlan,
  functions: RecordOf<'functions'>[],
): Promise<void> {
  const cues = plan.functions.flatMap((planFunction, index) =>
    planFunction.cues.map((cue) => ({ ...cue, functionId: functions[index]?.id })),
  );
  const vendorById = await transaction.findRecords(
    'vendors',
    cues.map((cue) => cue.vendorId),
  );
  const memberById = await transaction.findRecords(
    'members',
    cues.map((cue) => cue.assigneeId),
  );
  const inputs = cues.map((cue) => {
    const vendorId = vendorById.get(cue.vendorId ?? '')?.id;
    const member = memberById.get(cue.assigneeId ?? '');
    if (member && member.removedAt === null) return { ...cue, vendorId };
    return { ...cue, vendorId, assigneeId: vendorId ? null : event.ownerId };
  });
  await transaction.createRecords('cues', inputs);
}

/** In an event booked at short notice, a task whose date has already passed is due today. */
async function createTasks(
  transaction: Transaction,
  { id, firstDay, ownerId }: DatedEvent,
  plan: TemplatePlan,
): Promise<void> {
  const { timeZone } = transaction.workspace;
  const today = getZonedDate(transaction.now, timeZone);
  function getDueDate(dayOffset: number): string {
    const date = addDays(firstDay, dayOffset);
    return date < today && today <= firstDay ? today : date;
  }
  await transaction.createRecords(
    'tasks',
    plan.tasks.map(({ due, ...values }) => ({
      ...values,
      parentType: 'event',
      parentId: id,
      assigneeId: ownerId,
      dueAt: due && toInstant(getDueDate(due.dayOffset), due.time, timeZone),
    })),
  );
}

/** Fills an event that this transaction has just created. */
export async function applyTemplate(
  transaction: Transaction,
  event: DatedEvent,
  template: Template,
): Promise<void> {
  const functions = await createSchedule(transaction, event, template.plan);
  await createCues(transaction, event, template.plan, functions);
  await createTasks(transaction, event, template.plan);
  await transaction.createRecords(
    'checklist-items',
    template.plan.checklist.map((text) => ({ eventId: event.id, text })),
  );
  await createServiceLines(transaction, event, template, functions);
}
