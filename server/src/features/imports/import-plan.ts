import type { ImportOptions, ImportResult } from '@crm/domain/api/imports';
import type { EntityName } from '@crm/domain/schema/registry';
import { v7 as createUuid } from 'uuid';
import type { Store } from '../../database/store.ts';
import type { CreateInput, Transaction } from '../../records/transaction.ts';

/** Collects the records that an import would create. An import never changes an existing record. */
export class ImportPlan {
  readonly store: Store;
  readonly options: ImportOptions;
  readonly rows: ImportResult['rows'] = [];
  readonly skipped: ImportResult['skipped'] = [];
  readonly warnings: ImportResult['warnings'] = [];
  readonly inputsByEntity = new Map<EntityName, CreateInput<EntityName>[]>();
  /** Runs before the records are created. Undoing the import does not revert its writes. */
  beforeSave?: (transaction: Transaction) => Promise<void>;

  constructor(store: Store, options: ImportOptions) {
    this.store = store;
    this.options = options;
  }

  /** Returns the id that the record will have. */
  addRecord<Name extends EntityName>(entityName: Name, input: CreateInput<Name>): string {
    const id = createUuid();
    const inputs = this.inputsByEntity.get(entityName) ?? [];
    inputs.push({ id, ...input });
    this.inputsByEntity.set(entityName, inputs);
    return id;
  }

  acceptRow(row: number, shownValues: object): void {
    this.rows.push({ row, ...shownValues });
  }

  skipRow(row: number, reason: string, canAddWithoutPhone?: true): void {
    this.skipped.push({ row, reason, canAddWithoutPhone });
  }

  /** `earlierRow` is the row of this file that has the record; undefined when it is already saved. */
  skipDuplicate(row: number, name: string, earlierRow: number | undefined): void {
    const location = earlierRow === undefined ? 'on your list' : `in row ${earlierRow}`;
    this.skipRow(row, `${name} is already ${location}.`);
  }

  addWarning(row: number, message: string): void {
    this.warnings.push({ row, message });
  }
}
