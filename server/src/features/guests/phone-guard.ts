import { createFieldError } from '@crm/domain/api/errors';
import { groupBy, listDistinct } from '@crm/domain/collections';
import { describeDuplicatePhone, listGuestsWithPhones } from '@crm/domain/queries/guest-phones';
import type { RecordOf } from '@crm/domain/schema/registry';
import { type Change, hasChanged, listCurrentRecords } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';
import { processInChunks } from '../../records/yielding-chunks.ts';

async function assertPhonesUniqueInEvent(
  { db }: Transaction,
  eventId: string,
  guests: RecordOf<'guests'>[],
): Promise<void> {
  const matches = await listGuestsWithPhones(
    db,
    eventId,
    listDistinct(guests.map((guest) => guest.phone)),
  );
  const matchesByPhone = groupBy(matches, (match) => match.phone);
  for (const guest of guests) {
    const otherGuest = matchesByPhone.get(guest.phone)?.find((match) => match.id !== guest.id);
    if (otherGuest)
      throw createFieldError('duplicate', 'phone', describeDuplicatePhone(otherGuest.name));
  }
}

export async function assertGuestPhonesUnique(
  transaction: Transaction,
  changes: Change<'guests'>[],
): Promise<void> {
  const changedGuests = listCurrentRecords(changes.filter((change) => hasChanged(change, 'phone')));
  for (const [eventId, guests] of groupBy(changedGuests, (guest) => guest.eventId)) {
    await processInChunks(guests, (chunk) =>
      assertPhonesUniqueInEvent(transaction, eventId, chunk),
    );
  }
}
