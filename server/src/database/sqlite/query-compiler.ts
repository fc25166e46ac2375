import { SqliteQueryCompiler } from 'kysely';

/**
 * Writes each parameter as `+?`, which has the same value. The planner inspects a bare `?` in joins
 * and sorted queries, and SQLite then prepares the statement again whenever it is bound.
 */
export class ReusableQueryCompiler extends SqliteQueryCompiler {
  protected override getCurrentParameterPlaceholder(): string {
    return '+?';
  }
}
