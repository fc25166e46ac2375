import { ApiError, createFieldError } from '@crm/domain/api/errors';
import { groupBy } from '@crm/domain/collections';
import { describeShortage } from '@crm/domain/queries/availability';
import { type DateShift, MAX_MOVE_DAYS, planEventMove } from '@crm/domain/queries/event-move';
import { addDays, countDaysBetween, isCalendarDate } from '@crm/domain/rules/calendar-date';
import { booleanField, dateField, defineInteger } from '@crm/domain/schema/field-types';
import type { RecordOf } from '@crm/domain/schema/registry';
import * as v from 'valibot';
import type { Store } from '../../database/store.ts';
import { formatLongDate } from '../../format/format-date.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import type { Transaction } from '../../records/transaction.ts';

const requestSchema = v.object({
  days: defineInteger(-MAX_MOVE_DAYS, MAX_MOVE_DAYS).schema,
  /** The first day as the caller saw it. `days` then counts from it, so a retry moves nothing. */
  from: v.nullish(dateField.schema),
  dryRun: v.nullish(booleanField.schema, false),
});

const resultSchema = v.object({
  shifts: v.array(
    v.object({
      entity: v.string(),
      id: v.string(),
      field: v.string(),
      label: v.string(),
      from: v.string(),
      to: v.string(),
    }),
  ),
  clashes: v.array(v.object({ itemId: v.string(), message: v.string() })),
});

type MoveRequest = v.InferOutput<typeof requestSchema>;

interface MoveResult {
  shifts: DateShift[];
  clashes: { itemId: string; message: string }[];
}

function countRemainingDays({ firstDay }: RecordOf<'events'>, { days, from }: MoveRequest): number {
  if (!from) return days;
  if (firstDay === null) throw new ApiError('conflict', 'This event no longer has any days.');
  return countDaysBetween(firstDay, addDays(from, days));
}

async function previewMove(
  store: Store,
  eventId: string,
  request: MoveRequest,
): Promise<MoveResult> {
  const event = await store.getRecord('events', eventId);
  const { shifts, shortages } = await planEventMove(
    store.db,
    event,
    countRemainingDays(event, request),
  );
  if (shifts.some(({ to }) => !isCalendarDate(to.slice(0, 10)))) {
    throw createFieldError('invalid', 'days', 'Keep every date between the years 1900 and 2999.');
  }
  const clashes = shortages.map((shortage) => ({
    itemId: shortage.itemId,
    message: describeShortage(shortage, formatLongDate),
  }));
  return { shifts, clashes };
}

/** On a clash, the inventory guard rolls the transaction back. */
async function moveEvent(
  transaction: Transaction,
  eventId: string,
  request: MoveRequest,
): Promise<MoveResult> {
  const result = await previewMove(transaction, eventId, request);
  for (const [entityName, shifts] of groupBy(result.shifts, (shift) => shift.entity)) {
    await transaction.updateRecords(
      entityName,
      shifts.map(({ id, field, to }) => ({ id, [field]: to })),
    );
  }
  return result;
}

export const moveEventRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/events/:id/move',
  summary:
    'Shift an event and the dates that depend on it, all or nothing. `dryRun` only lists the ' +
    'shifts and stock clashes; with `from`, the current first day, the request is safe to repeat',
  body: requestSchema,
  responses: { 200: resultSchema },
  async handle({ store, write, id, body, http }) {
    if (body.dryRun) return http.json(await previewMove(store, id, body));
    return http.json(await write((transaction) => moveEvent(transaction, id, body)));
  },
});
