import type { EntityName, RecordOf } from '@crm/domain/schema/registry';
import type { Transaction } from './transaction.ts';

export interface Change<Name extends EntityName> {
  /** Null when the record was created. */
  previous: RecordOf<Name> | null;
  current: RecordOf<Name>;
}

/** A feature's rules for one entity. Each hook receives many records and may throw to roll back. */
export interface EntityHooks<Name extends EntityName> {
  /** Sets, on unvalidated create inputs, the defaults that depend on other records. */
  fillDefaults?(transaction: Transaction, inputs: Record<string, unknown>[]): Promise<void>;
  /** May set fields on each `current` record, which is already validated and not yet saved. */
  beforeUpdate?(transaction: Transaction, changes: Change<Name>[]): Promise<void>;
  afterSave?(transaction: Transaction, changes: Change<Name>[]): Promise<void>;
  /** Also runs for records that are deleted with their container. */
  beforeDelete?(transaction: Transaction, records: RecordOf<Name>[]): Promise<void>;
  afterDelete?(transaction: Transaction, records: RecordOf<Name>[]): Promise<void>;
  /** Validates the transaction's final state. It runs once, before the commit, and must not write. */
  guard?(transaction: Transaction, changes: Change<Name>[]): Promise<void>;
  /** Receives the transaction's net changes, once. It may queue mail but must not write records. */
  beforeCommit?(transaction: Transaction, changes: Change<Name>[]): Promise<void>;
  /** Throws when one of `records` may not be the subject of a shared link. */
  assertShareable?(records: RecordOf<Name>[]): void;
}

export type Hooks = { [Name in EntityName]?: EntityHooks<Name> };

/** True for a created record too. */
export function hasChanged<Name extends EntityName>(
  { previous, current }: Change<Name>,
  fieldName: keyof RecordOf<Name>,
): boolean {
  return previous === null || previous[fieldName] !== current[fieldName];
}

export function listCurrentRecords<Name extends EntityName>(
  changes: readonly Change<Name>[],
): RecordOf<Name>[] {
  return changes.map((change) => change.current);
}
