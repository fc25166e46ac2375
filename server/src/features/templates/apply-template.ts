import type { TemplatePlan } from '@crm/domain/entities/template';
import { listEventDays } from '@crm/domain/queries/schedule';
import { addDays } from '@crm/domain/rules/calendar-date';
import { buildLineValues } from '@crm/domain/rules/catalog';
import { getZonedDate, toInstant } from '@crm/domain/rules/time-zone';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Starter } from '@crm/domain/starters/starter';
import type { Transaction } from '../../records/transaction.ts';
import { setEventDays } from '../events/set-days.ts';

type Template = RecordOf<'templates'> | Starter;
type DatedEvent = RecordOf<'events'> & { firstDay: string };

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

/** A price in another currency is replaced by the catalog's if that applies, or else by 0. */
async function createServiceLines(
  transaction: Transaction,
  event: DatedEvent,
  { plan: { services }, currency }: Template,
  functions: RecordOf<'functions'>[],
): Promise<void> {
  const vendorById = await transaction.findRecords(
    'vendors',
    services.map((line) => line.vendorId),
  );
  const serviceById = await transaction.findRecords(
    'services',
    services.map((line) => line.serviceId),
  );
  const currencies = {
    catalogCurrency: transaction.workspace.currency,
    lineCurrency: event.currency,
  };
  const inputs = services.map(
    ({ headCountFunctionIndex: functionIndex, vendorDueDayOffset, ...line }) => {
      const service = serviceById.get(line.serviceId ?? '');
      const catalogPrice = service && buildLineValues(service, currencies).price;
      return {
        ...line,
        ...(currency !== event.currency && { price: catalogPrice ?? 0, vendorCost: null }),
        eventId: event.id,
        serviceId: service?.id,
        vendorId: vendorById.get(line.vendorId ?? '')?.id,
        vendorDueOn:
          vendorDueDayOffset === null ? null : addDays(event.firstDay, vendorDueDayOffset),
        headCountFunctionId: functionIndex === null ? null : functions[functionIndex]?.id,
      };
    },
  );
  await transaction.createRecords('event-services', inputs);
}

/** In an event booked at short notice, a task whose date has already passed is due today. */
async function createTasks(
  transaction: Transaction,
  { id, firstDay, timeZone, ownerId }: DatedEvent,
  plan: TemplatePlan,
): Promise<void> {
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

/** Fills a new event. If it already has lines, which come from an accepted quote, it keeps those. */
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
  const existingLine = await transaction.db
    .selectFrom('event-services')
    .select('id')
    .where('eventId', '=', event.id)
    .limit(1)
    .executeTakeFirst();
  if (!existingLine) await createServiceLines(transaction, event, template, functions);
}
