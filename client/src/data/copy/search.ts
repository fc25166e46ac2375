import { parseSearchTerms } from '@crm/domain/rules/search-text';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** Sorts by name, ignoring case and accents. `table` is an entity name or its alias. */
export function getSortKey(table: string): RawBuilder<string> {
  return sql.ref(`${table}.searchText`);
}

/** True when every term of `searchText` occurs in the search fields of one of `tables`. */
export function matchesSearch(searchText: string, ...tables: string[]): RawBuilder<SqlBool> {
  const conditions = parseSearchTerms(searchText).map((term) => {
    const tableMatches = tables.map((table) => sql`instr(${getSortKey(table)}, ${term}) > 0`);
    return sql`(${sql.join(tableMatches, sql` or `)})`;
  });
  return conditions.length > 0 ? sql`${sql.join(conditions, sql` and `)}` : sql`true`;
}
