import { queryInChunks, type Reader } from '../sql/reader.ts';

export function listGuestsWithPhones(
  db: Reader,
  eventId: string,
  phones: readonly string[],
): Promise<{ id: string; name: string; phone: string | null }[]> {
  return queryInChunks(phones, (chunk) =>
    db
      .selectFrom('guests')
      .select(['id', 'name', 'phone'])
      .where('eventId', '=', eventId)
      .where('phone', 'in', chunk)
      .execute(),
  );
}

export function describeDuplicatePhone(otherGuestName: string): string {
  return `${otherGuestName} is already on this guest list with that number.`;
}
