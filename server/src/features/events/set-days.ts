import { MAX_DAYS_PER_REQUEST } from '@crm/domain/entities/event-day';
import { dateField } from '@crm/domain/schema/field-types';
import * as v from 'valibot';
import { defineRoute, type Route } from '../../http/route.ts';
import { deleteFromClient } from '../../records/client-writes.ts';
import { describeRecord } from '../../records/record-schemas.ts';
import type { Transaction } from '../../records/transaction.ts';

export async function setEventDays(
  transaction: Transaction,
  eventId: string,
  dates: readonly string[],
): Promise<void> {
  const days = await transaction.db
    .selectFrom('event-days')
    .select(['id', 'date'])
    .where('eventId', '=', eventId)
    .execute();
  const obsoleteIds = days.filter((day) => !dates.includes(day.date)).map((day) => day.id);
  const missingDates = new Set(dates).difference(new Set(days.map((day) => day.date)));
  await deleteFromClient(transaction, 'event-days', obsoleteIds);
  await transaction.createRecords(
    'event-days',
    [...missingDates].map((date) => ({ eventId, date })),
  );
}

export const setEventDaysRoute: Route = defineRoute({
  method: 'put',
  path: '/v1/events/:id/days',
  summary: "Set an event's dates; its other days are deleted with their functions",
  body: v.object({
    dates: v.pipe(
      v.array(dateField.schema, 'Send a list of dates.'),
      v.maxLength(MAX_DAYS_PER_REQUEST, `Send at most ${MAX_DAYS_PER_REQUEST} dates.`),
    ),
  }),
  responses: { 200: describeRecord('events') },
  handle: ({ write, id, body, http }) =>
    write(async (transaction) => {
      await transaction.getRecord('events', id);
      await setEventDays(transaction, id, body.dates);
      return http.json(await transaction.getRecord('events', id));
    }),
});
