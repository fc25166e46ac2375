import type { Field, FieldValue, WriteContext } from './field.ts';

export type Fields = Record<string, Field>;
export type Values<F extends Fields> = { [Name in keyof F]: FieldValue<F[Name]> };

/** Maps a field's name to a sentence for the user. */
export type FieldErrors = Record<string, string>;

/** The fields that the server sets on every record. */
export type SystemFields = {
  id: string;
  workspaceId: string;
  /** Null when the server or a public page created the record. */
  createdBy: string | null;
  createdAt: string;
  updatedAt: string;
};

/** A record as generic code sees it. */
export type AnyRecord = SystemFields & Record<string, unknown>;

export interface DeletionRestriction {
  deletableBy: 'owner' | 'nobody';
  /** The refusal, as a sentence for the user. */
  message: string;
}

export interface Entity<F extends Fields = Fields> {
  /** Lower-case nouns for messages. */
  label: { singular: string; plural: string };
  /** Who may use the generic write routes. `server` entities have none. */
  writableBy: 'members' | 'owner' | 'server';
  fields: F;
  /** The text that devices search. Lists sort by it too, so the display name goes first. */
  searchFields?: readonly string[];
  /** Computes the fields that follow from the others. `previous` is null on create. */
  derive?(values: Values<F>, previous: Values<F> | null, context: WriteContext): Partial<Values<F>>;
  /** Validates rules that span several fields of one record. */
  check?(values: Values<F>): FieldErrors | null;
  /** Narrows who may delete a record, and so whatever contains it. */
  restrictDeletion?(values: Values<F>): DeletionRestriction | null;
}

export function defineEntity<F extends Fields>(
  entity: Entity<F> & { searchFields?: readonly (keyof NoInfer<F>)[] },
): Entity<F> {
  return entity;
}
