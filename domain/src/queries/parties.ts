import type { RecordOf } from '../schema/registry.ts';
import type { Reader } from '../sql/reader.ts';

/**
 * Lists the party of `guest`, sorted by id; a guest without a party is a party of one.
 * The first member is the subject of the party's RSVP link.
 */
export function listPartyMembers(
  db: Reader,
  guest: Pick<RecordOf<'guests'>, 'id' | 'partyId'>,
): Promise<RecordOf<'guests'>[]> {
  return db
    .selectFrom('guests')
    .selectAll()
    .where(guest.partyId === null ? 'id' : 'partyId', '=', guest.partyId ?? guest.id)
    .orderBy('id')
    .execute();
}
