import { createFieldError } from '@crm/domain/api/errors';
import { groupBy, listDistinct } from '@crm/domain/collections';
import type { RecordOf } from '@crm/domain/schema/registry';
import { queryInChunks } from '@crm/domain/sql/reader';
import { formatLongDate } from '../../format/format-date.ts';
import type { Transaction } from '../../records/transaction.ts';

type Day = Pick<RecordOf<'event-days'>, 'eventId' | 'date'>;

/** Lists, sorted by date, all days of the events that `days` belong to. */
function listSiblingDays({ db }: Transaction, days: readonly Day[]): Promise<Day[]> {
  return queryInChunks(listDistinct(days.map((day) => day.eventId)), (eventIds) =>
    db
      .selectFrom('event-days')
      .select(['eventId', 'date'])
      .where('eventId', 'in', eventIds)
      .orderBy('eventId')
      .orderBy('date')
      .execute(),
  );
}

/** Keeps each event's `firstDay` and `lastDay` equal to the range of its days. */
export async function updateEventRanges(
  transaction: Transaction,
  changedDays: readonly Day[],
): Promise<void> {
  const daysByEventId = groupBy(
    await listSiblingDays(transaction, changedDays),
    (day) => day.eventId,
  );
  // An event that was deleted together with its days is not found, and needs no update.
  const eventById = await transaction.findRecords(
    'events',
    changedDays.map((day) => day.eventId),
  );
  const ranges = [...eventById.keys()].map((id) => {
    const days = daysByEventId.get(id);
    return { id, firstDay: days?.at(0)?.date ?? null, lastDay: days?.at(-1)?.date ?? null };
  });
  await transaction.updateRecords('events', ranges);
}

export async function assertDatesUnique(
  transaction: Transaction,
  changedDays: readonly Day[],
): Promise<void> {
  const seenKeys = new Set<string>();
  for (const { eventId, date } of await listSiblingDays(transaction, changedDays)) {
    const key = `${eventId}/${date}`;
    if (seenKeys.has(key)) {
      throw createFieldError(
        'duplicate',
        'date',
        `This event already has a day on ${formatLongDate(date)}.`,
      );
    }
    seenKeys.add(key);
  }
}
