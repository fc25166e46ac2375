import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import { getSortKey, matchesSearch } from '../../data/copy/search.ts';

export interface ContactSummary extends RecordOf<'contacts'> {
  companyName: string | null;
}

/** `searchText` also matches the contact's company. */
export function listContacts(
  db: Reader,
  searchText: string,
  limit: number,
): Promise<ContactSummary[]> {
  return db
    .selectFrom('contacts')
    .leftJoin('companies', 'companies.id', 'contacts.companyId')
    .selectAll('contacts')
    .select('companies.name as companyName')
    .where(matchesSearch(searchText, 'contacts', 'companies'))
    .orderBy(getSortKey('contacts'))
    .limit(limit)
    .execute();
}

export function listCompanyContacts(
  db: Reader,
  companyId: string,
  limit: number,
): Promise<RecordOf<'contacts'>[]> {
  return db
    .selectFrom('contacts')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy(getSortKey('contacts'))
    .limit(limit)
    .execute();
}
