import { parsePhoneTerm, parseSearchTerms } from '@crm/domain/rules/search-text';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

const MAX_CODE_POINT = '\u{10FFFF}';

/** Sorts by name, ignoring case and accents. `table` is an entity name or its alias. */
export function getSortKey(table: string): RawBuilder<string> {
  return sql.ref(`${table}.searchText`);
}

function containsTerm(term: string, tables: string[]): RawBuilder<SqlBool> {
  const tableMatches = tables.map((table) => sql`instr(${getSortKey(table)}, ${term}) > 0`);
  return sql`(${sql.join(tableMatches, sql` or `)})`;
}

/**
 * True when every term of `searchText`, or the phone number that it spells, occurs in the search
 * fields of one of `tables`. Order by `getSortKey`, so that SQLite scans that index and not the
 * table. There is no FTS5 index, because it makes storing a sync page over twice as slow.
 */
export function matchesSearch(searchText: string, ...tables: string[]): RawBuilder<SqlBool> {
  const terms = parseSearchTerms(searchText);
  if (terms.length === 0) return sql`true`;
  const termMatches = terms.map((term) => containsTerm(term, tables));
  const hasEveryTerm = sql<SqlBool>`(${sql.join(termMatches, sql` and `)})`;
  const phoneTerm = parsePhoneTerm(searchText);
  if (phoneTerm === null) return hasEveryTerm;
  // Both alternatives contain the last group of digits, so one comparison rejects most rows.
  const lastDigits = searchText.match(/[1-9]\d*/g)?.at(-1);
  const hasLastDigits = lastDigits ? containsTerm(lastDigits, tables) : sql`true`;
  return sql`(${hasLastDigits} and (${hasEveryTerm} or ${containsTerm(phoneTerm, tables)}))`;
}

/** True when the record's name starts with `searchText`. It reads one range of the index. */
export function startsWithSearch(searchText: string, table: string): RawBuilder<SqlBool> {
  const prefix = parseSearchTerms(searchText).join(' ');
  return sql`(${getSortKey(table)} between ${prefix} and ${prefix + MAX_CODE_POINT})`;
}
