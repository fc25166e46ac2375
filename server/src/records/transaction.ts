import { groupBy } from '@crm/domain/collections';
import { listContainedRecords, listReferencingRecords } from '@crm/domain/queries/contents';
import type { WriteContext } from '@crm/domain/schema/field';
import type { EntityName, RecordOf, ValuesOf } from '@crm/domain/schema/registry';
import { listRelationsTo } from '@crm/domain/schema/relations';
import { hasAnyTombstone } from '../database/change-log.ts';
import type { ChangeWriter } from '../database/change-writer.ts';
import type { Connection } from '../database/database.ts';
import { createNotFoundError, Store } from '../database/store.ts';
import type { Services } from '../services.ts';
import { buildCreatedRecord, buildUpdatedRecord } from './build-record.ts';
import type { Change, EntityHooks } from './hooks.ts';
import { assertReferencesExist } from './references.ts';
import { processInChunks } from './yielding-chunks.ts';

/** Server code may also set `id`, `createdBy`, `createdAt` and read-only fields. */
export type CreateInput<Name extends EntityName> = Partial<RecordOf<Name>>;
export type UpdateInput<Name extends EntityName> = Partial<ValuesOf<Name>> & { id: string };

export interface TransactionOptions {
  services: Services;
  connection: Connection;
  writer: ChangeWriter;
  workspace: RecordOf<'workspaces'>;
  member: RecordOf<'members'> | null;
}

/**
 * The only path by which records are written: validation, references, cascades and hooks.
 * It does not check permissions; `client-writes.ts` does that for input from a client.
 */
export class Transaction extends Store implements WriteContext {
  /** Excludes the database: using it inside a transaction would deadlock or read stale rows. */
  readonly services: Omit<Services, 'database'>;
  /** The workspace as it was when the transaction began. */
  readonly workspace: RecordOf<'workspaces'>;
  /** Null when the server or a public page writes. */
  readonly member: RecordOf<'members'> | null;
  readonly memberId: string | null;
  readonly now: string;
  /** Run after the commit, for side effects outside the database. They must not throw. */
  readonly commitCallbacks: ((lastChangeNumber: number) => void)[] = [];
  readonly #writer: ChangeWriter;
  readonly #netChanges = new Map<EntityName, Map<string, Change<EntityName>>>();

  constructor({ services, connection, writer, workspace, member }: TransactionOptions) {
    super(connection, workspace.id);
    this.services = services;
    this.workspace = workspace;
    this.member = member;
    this.memberId = member?.id ?? null;
    this.now = services.clock.now().toISOString();
    this.#writer = writer;
  }

  /** The number of the workspace's latest change, including this transaction's own. */
  get lastChangeNumber(): number {
    return this.#writer.lastChangeNumber;
  }

  async createRecords<Name extends EntityName>(
    entityName: Name,
    inputs: readonly CreateInput<Name>[],
  ): Promise<RecordOf<Name>[]> {
    const changes: Change<Name>[] = [];
    await processInChunks(inputs, async (chunk) => {
      // A deleted id is never reused, so a retried create cannot undo a deletion.
      const ids = chunk.flatMap((input) => input.id ?? []);
      if (await hasAnyTombstone(this, entityName, ids)) throw createNotFoundError(entityName);
      const filledInputs: Record<string, unknown>[] = chunk.map((input) => ({ ...input }));
      for (const hooks of this.#listHooks(entityName))
        await hooks.fillDefaults?.(this, filledInputs);
      const chunkChanges = filledInputs.map((input) => ({
        previous: null,
        current: buildCreatedRecord(entityName, input, this) as RecordOf<Name>,
      }));
      await this.#saveChanges(entityName, chunkChanges);
      changes.push(...chunkChanges);
    });
    await this.#runAfterSave(entityName, changes);
    return changes.map((change) => change.current);
  }

  /** Each id may appear once in `inputs`. An input that changes nothing writes nothing. */
  async updateRecords<Name extends EntityName>(
    entityName: Name,
    inputs: readonly UpdateInput<Name>[],
  ): Promise<RecordOf<Name>[]> {
    const results: Change<Name>[] = [];
    const isChanged = ({ previous, current }: Change<Name>): boolean => previous !== current;
    await processInChunks(inputs, async (chunk) => {
      const previousById = await this.findRecords(
        entityName,
        chunk.map((input) => input.id),
      );
      const chunkResults = chunk.map((input) => {
        const previous = previousById.get(input.id);
        if (!previous) throw createNotFoundError(entityName);
        return {
          previous,
          current: buildUpdatedRecord(entityName, input, previous, this) as RecordOf<Name>,
        };
      });
      const changes = chunkResults.filter(isChanged);
      for (const hooks of this.#listHooks(entityName)) await hooks.beforeUpdate?.(this, changes);
      await this.#saveChanges(entityName, changes);
      results.push(...chunkResults);
    });
    await this.#runAfterSave(entityName, results.filter(isChanged));
    return results.map((result) => result.current);
  }

  async createRecord<Name extends EntityName>(
    entityName: Name,
    input: CreateInput<Name>,
  ): Promise<RecordOf<Name>> {
    const [record] = await this.createRecords(entityName, [input]);
    return record as RecordOf<Name>;
  }

  async updateRecord<Name extends EntityName>(
    entityName: Name,
    input: UpdateInput<Name>,
  ): Promise<RecordOf<Name>> {
    const [record] = await this.updateRecords(entityName, [input]);
    return record as RecordOf<Name>;
  }

  /** Also deletes what the records contain, and clears the links to everything deleted. */
  async deleteRecords(entityName: EntityName, ids: readonly string[]): Promise<void> {
    const contained = await listContainedRecords(this.db, entityName, ids);
    const targets = [...ids.map((id) => ({ entityName, id })), ...contained];
    const deletions: { name: EntityName; ids: string[]; records: RecordOf<EntityName>[] }[] = [];

    for (const [name, group] of groupBy(targets, (target) => target.entityName)) {
      const recordById = await this.findRecords(
        name,
        group.map((target) => target.id),
      );
      const records = [...recordById.values()];
      for (const hooks of this.#listHooks(name)) await hooks.beforeDelete?.(this, records);
      deletions.push({ name, ids: [...recordById.keys()], records });
    }
    for (const deletion of deletions) {
      await processInChunks(deletion.ids, (chunk) =>
        this.#writer.deleteRecords(deletion.name, chunk),
      );
      for (const id of deletion.ids) this.#netChanges.get(deletion.name)?.delete(id);
    }
    for (const deletion of deletions) await this.#clearLinks(deletion.name, deletion.ids);
    for (const { name, records } of deletions) {
      for (const hooks of this.#listHooks(name)) await hooks.afterDelete?.(this, records);
    }
  }

  /** Runs the guards and logs the commit. Only the code that opened the transaction calls it. */
  async prepareCommit(): Promise<void> {
    for (const [entityName, changeById] of this.#netChanges) {
      const changes = [...changeById.values()];
      for (const hooks of this.#listHooks(entityName)) {
        await hooks.guard?.(this, changes);
        await hooks.beforeCommit?.(this, changes);
      }
    }
    await this.#writer.logCommit();
  }

  #listHooks<Name extends EntityName>(entityName: Name): EntityHooks<Name>[] {
    return this.services.hooks
      .map((hooks) => hooks[entityName])
      .filter((hooks) => hooks !== undefined);
  }

  async #saveChanges<Name extends EntityName>(
    entityName: Name,
    changes: Change<Name>[],
  ): Promise<void> {
    if (changes.length === 0) return;
    await this.#writer.saveRecords(entityName, changes);
    // Checked after saving, so that a record may reference another one in the same chunk.
    await assertReferencesExist(this, entityName, changes);

    const changeById = this.#netChanges.get(entityName) ?? new Map<string, Change<EntityName>>();
    for (const change of changes) {
      const firstChange = changeById.get(change.current.id) ?? change;
      changeById.set(change.current.id, {
        previous: firstChange.previous,
        current: change.current,
      });
    }
    this.#netChanges.set(entityName, changeById);
  }

  async #runAfterSave<Name extends EntityName>(
    entityName: Name,
    changes: Change<Name>[],
  ): Promise<void> {
    if (changes.length === 0) return;
    for (const hooks of this.#listHooks(entityName)) await hooks.afterSave?.(this, changes);
  }

  async #clearLinks(entityName: EntityName, deletedIds: readonly string[]): Promise<void> {
    for (const relation of listRelationsTo(entityName, 'link')) {
      const linked = await listReferencingRecords(this.db, relation, deletedIds);
      await this.updateRecords(
        relation.source,
        linked.map(({ id }) => ({ id, [relation.fieldName]: null })),
      );
    }
  }
}
