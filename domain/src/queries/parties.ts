import type { RecordOf } from '../schema/registry.ts';
import type { Reader } from '../sql/reader.ts';

/** A link to the party itself stays with it when a member is deleted or joins another party. */
export function getRsvpSubjectId(guest: Pick<RecordOf<'guests'>, 'id' | 'partyId'>): string {
  return guest.partyId ?? guest.id;
}

/** Lists the party of `guest`, sorted by id; a guest without a party is a party of one. */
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
