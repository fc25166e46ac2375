import type { Addresses, AddressField } from '@crm/domain/rules/contact-merge';
import type { EntityTables, RecordOf } from '@crm/domain/schema/registry';
import { queryInChunks, type Reader } from '@crm/domain/sql/reader';
import { type SelectQueryBuilder, sql } from 'kysely';
import { getSortKey } from '../../../data/copy/search.ts';

type Contact = RecordOf<'contacts'>;

const COMPARABLE_ADDRESSES = {
  phone: sql<string | null>`phone`,
  email: sql<string | null>`email collate nocase`,
};

export interface DuplicatePair {
  id: string;
  older: Contact;
  newer: Contact;
}

export async function listContactsByAddress(
  db: Reader,
  { phone, email, excludedId }: Addresses & { excludedId: string | null },
  limit: number,
): Promise<Contact[]> {
  if (phone === null && email === null) return [];
  // Ordering by phone makes SQLite scan the (phone, email) index instead of the table.
  return db
    .selectFrom('contacts')
    .selectAll()
    .where((eb) => eb('phone', '=', phone).or(COMPARABLE_ADDRESSES.email, '=', email))
    .where('id', 'is not', excludedId)
    .orderBy('phone')
    .limit(limit)
    .execute();
}

/**
 * Links each contact to the previous one, in name order, that has the same address. A group of n
 * contacts thus gives n - 1 pairs, not n², and similar names are paired with each other.
 */
function selectAdjacentContacts(
  db: Reader,
  fieldName: AddressField,
): SelectQueryBuilder<
  EntityTables,
  'contacts',
  { id: string; previousId: string; sortKey: string; distinctContactIds: string[] | null }
> {
  const address = COMPARABLE_ADDRESSES[fieldName];
  const sortKey = getSortKey('contacts');
  const sharedAddresses = db
    .selectFrom('contacts')
    .select(address.as('address'))
    .groupBy(address)
    .having((eb) => eb.fn.count(fieldName), '>', 1);
  return db
    .selectFrom('contacts')
    .select([
      'id',
      'distinctContactIds',
      sql<string>`lag(id) over (partition by ${address} order by ${sortKey}, id)`.as('previousId'),
      sortKey.as('sortKey'),
    ])
    .where(address, 'in', sharedAddresses);
}

/** Undismissed pairs of contacts that share a phone number or an e-mail address, sorted by name. */
export async function listDuplicatePairs(
  db: Reader,
  _filter: null,
  limit: number,
): Promise<DuplicatePair[]> {
  const idPairs = await db
    .selectFrom(
      selectAdjacentContacts(db, 'phone').union(selectAdjacentContacts(db, 'email')).as('pairs'),
    )
    .select(['id', 'previousId'])
    .where('previousId', 'is not', null)
    .where('previousId', 'not in', sql<string>`(select value from json_each(distinctContactIds))`)
    .orderBy('sortKey')
    .limit(limit)
    .execute();
  const contacts = await queryInChunks(
    idPairs.flatMap(({ id, previousId }) => [id, previousId]),
    (ids) => db.selectFrom('contacts').selectAll().where('id', 'in', ids).execute(),
  );
  const contactById = new Map(contacts.map((contact) => [contact.id, contact]));

  return idPairs.flatMap(({ id, previousId }) => {
    const first = contactById.get(previousId);
    const second = contactById.get(id);
    // A sync page can delete a contact between the two queries.
    if (!first || !second) return [];
    const [older, newer] = first.createdAt <= second.createdAt ? [first, second] : [second, first];
    return { id: `${previousId}/${id}`, older, newer };
  });
}
