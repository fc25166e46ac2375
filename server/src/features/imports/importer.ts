import type { ImportOptions } from '@crm/domain/api/imports';
import type { Reader } from '@crm/domain/sql/reader';
import type { ImportPlan } from './import-plan.ts';
import type { RowReader } from './values/row-reader.ts';

/** A record as a file describes it, before it is matched against the workspace. */
export interface Draft<Values> {
  row: number;
  values: Values;
}

/** What an import knows about one entity. Its fields and labels are in `IMPORT_FIELD_LABELS`. */
export interface Importer<Field extends string = string, Values = unknown> {
  /** Comma-separated headers that also mean a field, the most specific first. */
  aliases: Partial<Record<Field, string>>;
  /** The fields that may be read from several columns. */
  repeatableFields?: readonly Field[];
  /** Maps the fields that depend on the workspace's records to their labels. */
  loadExtraFieldLabels?(db: Reader, options: ImportOptions): Promise<Record<string, string>>;
  /** Runs in a worker thread. Returns the row's records; none when it names nothing. */
  readRow(row: RowReader<Field>): Values[];
  /** Must pass each draft to either `plan.acceptRow` or `plan.skipRow`. */
  planRows(plan: ImportPlan, drafts: Draft<Values>[]): Promise<void>;
}
