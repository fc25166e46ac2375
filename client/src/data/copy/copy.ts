import type { SyncPage } from '@crm/domain/api/sync';
import type { EntityName, EntityTables } from '@crm/domain/schema/registry';
import { decodeRows, type SqlRow, toSqliteValue } from '@crm/domain/sql/rows';
import { createSqliteDialect } from '@crm/domain/sql/sqlite-dialect';
import { Kysely } from 'kysely';
import type { SqlDatabase, SqlStatement } from '../ports/ports.ts';
import { buildSchemaStatements, SCHEMA_SIGNATURE } from './copy-schema.ts';
import { buildMetadataStatement, type CopyState, readMetadata } from './copy-state.ts';
import { buildPageStatements, buildSweepStatements } from './page-statements.ts';

function createEmptyState(memberId: string): CopyState {
  return { memberId, cursor: null, generation: 0, progress: 0, lastSyncedAt: null };
}

/** The device's SQLite copy of the workspace. Screens read it; only the sync loop writes it. */
export class Copy {
  readonly db: Kysely<EntityTables>;
  state: CopyState = createEmptyState('');
  readonly #database: SqlDatabase;
  #opening: Promise<void> = Promise.resolve();

  constructor(database: SqlDatabase) {
    this.#database = database;
    const dialect = createSqliteDialect(async (sql, parameters) =>
      decodeRows(await this.#readRows({ sql, parameters: parameters.map(toSqliteValue) })),
    );
    this.db = new Kysely({ dialect });
  }

  /** Erases another member's copy, and starts a refill when the declarations have changed. */
  open(memberId: string): Promise<void> {
    this.#opening = this.#loadState(memberId);
    return this.#opening;
  }

  async #loadState(memberId: string): Promise<void> {
    const { state, schemaSignature } = await readMetadata(this.#database);
    if (state && state.memberId !== memberId) {
      await this.erase();
      return this.#loadState(memberId);
    }
    this.state = state ?? createEmptyState(memberId);
    if (schemaSignature === SCHEMA_SIGNATURE) return;
    await this.startRefill([
      ...(await buildSchemaStatements(this.#database)),
      buildMetadataStatement('schemaSignature', SCHEMA_SIGNATURE),
    ]);
  }

  /** The old rows stay readable until the refill ends. */
  startRefill(schemaStatements: SqlStatement[] = []): Promise<void> {
    const generation = this.state.generation + 1;
    return this.#commit(schemaStatements, { cursor: null, progress: 0, generation });
  }

  /** Returns the entities whose tables changed. */
  async applyPage(page: SyncPage): Promise<Set<EntityName>> {
    const { generation, progress } = this.state;
    const statements = buildPageStatements(page, generation);
    const isRefillEnding = progress !== null && page.progress === null;
    if (isRefillEnding && generation > 1) statements.push(...buildSweepStatements(generation));
    await this.#commit(statements, {
      cursor: page.cursor,
      progress: page.progress,
      lastSyncedAt: new Date().toISOString(),
    });
    return new Set(statements.map((statement) => statement.entityName));
  }

  async erase(): Promise<void> {
    const tables = await this.#database.runQuery({
      sql: `select name from sqlite_schema where type = 'table' and name not like 'sqlite_%'`,
    });
    await this.#database.runTransaction(
      tables.map(({ name }) => ({ sql: `drop table if exists "${String(name)}"` })),
    );
    // Dropped rows would otherwise remain in the file's free pages and in the write-ahead log.
    await this.#database.runQuery({ sql: 'vacuum' });
    await this.#database.runQuery({ sql: 'pragma wal_checkpoint(truncate)' });
  }

  /** A tab that falls back to an empty database reopens the copy, and its pending reads repeat. */
  async #readRows(statement: SqlStatement): Promise<SqlRow[]> {
    const opening = this.#opening;
    try {
      await opening;
      return await this.#database.runQuery(statement);
    } catch (error) {
      if (this.#opening === opening) throw error;
      return this.#readRows(statement);
    }
  }

  async #commit(statements: SqlStatement[], stateChanges: Partial<CopyState>): Promise<void> {
    const state = { ...this.state, ...stateChanges };
    await this.#database.runTransaction([...statements, buildMetadataStatement('state', state)]);
    this.state = state;
  }
}
