import { createFieldError } from '@crm/domain/api/errors';
import { groupBy, listDistinct } from '@crm/domain/collections';
import { describeDuplicatePhone, listGuestsWithPhones } from '@crm/domain/queries/guest-phones';
import { type Change, hasChanged, listCurrentRecords } from '../../records/hooks.ts';
import type { Transaction } from '../../records/transaction.ts';

export async function assertGuestPhonesUnique(
  { db }: Transaction,
  changes: Change<'guests'>[],
): Promise<void> {
  const changedGuests = listCurrentRecords(changes.filter((change) => hasChanged(change, 'phone')));
  for (const [eventId, guests] of groupBy(changedGuests, (guest) => guest.eventId)) {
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
}
