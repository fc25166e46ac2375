import type * as v from 'valibot';

export type ColumnType = 'text' | 'integer' | 'real' | 'boolean' | 'json';

/** The values that defaults, normalisation and derived fields may depend on. */
export interface WriteContext {
  now: string;
  /** Null when the server or a public page writes. */
  memberId: string | null;
  workspace: { ownerId: string; currency: string; timeZone: string; region: string };
}

export interface ReferenceTarget {
  entityName: string;
  /** Set on polymorphic references: the value of `parentType` that selects this target. */
  parentType?: string;
}

export interface Reference {
  /** Deleting a container deletes the record. Deleting a link's target sets the field to null. */
  kind: 'container' | 'link';
  targets: readonly ReferenceTarget[];
}

export interface Field<Value = unknown> {
  schema: v.GenericSchema<unknown, Value>;
  columnType: ColumnType;
  /** What the stored value means, where `columnType` alone does not say how to present it. */
  valueKind?: 'id' | 'amount' | 'date' | 'instant';
  /** For an amount that is not in its record's currency: the field that holds its own. */
  currencyFieldName?: string;
  isOptional?: true;
  /** Only rules and actions set the field; client input for it is ignored. */
  isReadOnly?: true;
  /** Clients set the field on create and cannot change it. */
  isImmutable?: true;
  reference?: Reference;
  enumValues?: readonly string[];
  getDefault?: (context: WriteContext) => Value;
  /** Converts non-blank text to its stored form before `schema` validates it. */
  normalize?: (text: string, context: WriteContext) => string;
}

export type FieldValue<F> =
  F extends Field<infer Value> ? (F extends { isOptional: true } ? Value | null : Value) : never;

/** Omitted values and blank text are stored as null. */
export function makeOptional<F extends Field>(field: F): F & { isOptional: true } {
  return { ...field, isOptional: true };
}

export function makeReadOnly<F extends Field>(field: F): F & { isReadOnly: true } {
  return { ...field, isReadOnly: true };
}

export function makeImmutable<F extends Field>(field: F): F & { isImmutable: true } {
  return { ...field, isImmutable: true };
}

export function addComputedDefault<F extends Field>(
  field: F,
  getDefault: (context: WriteContext) => FieldValue<F>,
): F {
  return { ...field, getDefault };
}

export function addDefault<F extends Field>(field: F, defaultValue: FieldValue<F>): F {
  return addComputedDefault(field, () => defaultValue);
}
