import { randomUUID } from 'node:crypto';
import { splitIntoChunks } from '@crm/domain/collections';
import type { AnyRecord } from '@crm/domain/schema/entity';
import { type EntityName, listColumns } from '@crm/domain/schema/registry';
import type { Connection } from './database.ts';
import { getUpsertStatement } from './record-statements.ts';
import { defineStatement } from './statement.ts';

const ROWS_PER_STATEMENT = 50;

interface RecordChange {
  /** Null when the record is created. */
  previous: AnyRecord | null;
  current: AnyRecord;
}

type CounterValue = { workspaceId: string; changeNumber: number };

const advanceCounter = defineStatement<{ workspaceId: string }, { changeNumber: number }>(
  (db, bind) =>
    db
      .updateTable('change-counters')
      .set((eb) => ({ changeNumber: eb('changeNumber', '+', 1) }))
      .where('workspaceId', '=', bind('workspaceId'))
      .returning('changeNumber'),
);

const setCounter = defineStatement<CounterValue>((db, bind) =>
  db
    .updateTable('change-counters')
    .set({ changeNumber: bind('changeNumber') })
    .where('workspaceId', '=', bind('workspaceId')),
);

const insertCommit = defineStatement<CounterValue & { nonce: string; entityNames: string }>(
  (db, bind) =>
    db.insertInto('commits').values({
      workspaceId: bind('workspaceId'),
      changeNumber: bind('changeNumber'),
      nonce: bind('nonce'),
      entityNames: bind('entityNames'),
    }),
);

/** Stores one transaction's changes, giving each the workspace's next change number. */
export class ChangeWriter {
  readonly #connection: Connection;
  readonly #workspaceId: string;
  readonly #firstNumber: number;
  readonly #changedEntities = new Set<EntityName>();
  #nextNumber: number;

  private constructor(connection: Connection, workspaceId: string, firstNumber: number) {
    this.#connection = connection;
    this.#workspaceId = workspaceId;
    this.#firstNumber = firstNumber;
    this.#nextNumber = firstNumber;
  }

  /**
   * Advancing the counter locks its row, which serialises the workspace's transactions.
   * Returns null when the workspace does not exist.
   */
  static async lockWorkspace(
    connection: Connection,
    workspaceId: string,
  ): Promise<ChangeWriter | null> {
    const [counter] = await advanceCounter(connection, { workspaceId });
    return counter ? new ChangeWriter(connection, workspaceId, counter.changeNumber) : null;
  }

  static async createCounter(connection: Connection, workspaceId: string): Promise<ChangeWriter> {
    await connection.db
      .insertInto('change-counters')
      .values({ workspaceId, changeNumber: 1 })
      .execute();
    return new ChangeWriter(connection, workspaceId, 1);
  }

  get hasChanges(): boolean {
    return this.#changedEntities.size > 0;
  }

  get lastChangeNumber(): number {
    return this.#nextNumber - 1;
  }

  async saveRecords(entityName: EntityName, changes: readonly RecordChange[]): Promise<void> {
    const columns = listColumns(entityName);
    for (const chunk of splitIntoChunks(changes, ROWS_PER_STATEMENT)) {
      // SQLite rewrites the indexes of every assigned column, even when its value is the same.
      const updatedColumns = columns
        .map(({ name }) => name)
        .filter((name) =>
          chunk.some(({ previous, current }) => previous && previous[name] !== current[name]),
        );
      const values: unknown[] = [];
      for (const { current } of chunk) {
        for (const { name, type } of columns) {
          const value = current[name];
          values.push(type === 'json' && value !== null ? JSON.stringify(value) : value);
        }
        values.push(this.#takeNumber(entityName));
      }
      await getUpsertStatement(
        entityName,
        chunk.length,
        ...updatedColumns,
      )(this.#connection, values);
    }
  }

  async deleteRecords(entityName: EntityName, ids: readonly string[]): Promise<void> {
    const { db } = this.#connection;
    const workspaceId = this.#workspaceId;
    for (const chunk of splitIntoChunks(ids, ROWS_PER_STATEMENT)) {
      const tombstones = chunk.map((id) => ({
        workspaceId,
        entity: entityName,
        id,
        changeNumber: this.#takeNumber(entityName),
      }));
      await db
        .deleteFrom(entityName)
        .where('workspaceId', '=', workspaceId)
        .where('id', 'in', chunk)
        .execute();
      await db.insertInto('tombstones').values(tombstones).execute();
    }
  }

  /** Logs the commit. Its nonce lets a sync detect that the database was restored from a backup. */
  async logCommit(): Promise<void> {
    const counter = { workspaceId: this.#workspaceId, changeNumber: this.lastChangeNumber };
    if (counter.changeNumber !== this.#firstNumber) await setCounter(this.#connection, counter);
    if (!this.hasChanges) return;
    await insertCommit(this.#connection, {
      ...counter,
      nonce: randomUUID().slice(-12),
      entityNames: [...this.#changedEntities].join(),
    });
  }

  #takeNumber(entityName: EntityName): number {
    this.#changedEntities.add(entityName);
    return this.#nextNumber++;
  }
}
