import * as v from 'valibot';
import type { Entity, FieldErrors, Fields, Values } from './entity.ts';
import type { Field, WriteContext } from './field.ts';

type UnknownValues = Record<string, unknown>;

/** An entity, or any other group of fields that a form and the server both validate. */
export type FieldGroup<F extends Fields = Fields> = Pick<Entity<F>, 'fields' | 'derive' | 'check'>;

export type ValidationResult<F extends Fields> =
  | { isValid: true; values: Values<F> }
  | { isValid: false; errors: FieldErrors };

type FieldResult = { value: unknown; error?: undefined } | { error: string };

function isBlank(input: unknown): boolean {
  return input === undefined || input === null || (typeof input === 'string' && !input.trim());
}

function parseField(field: Field, input: unknown, context: WriteContext): FieldResult {
  if (input === undefined && field.getDefault) return { value: field.getDefault(context) };
  if (isBlank(input)) {
    if (field.isOptional) return { value: null };
    return { error: field.reference || field.enumValues ? 'Choose one.' : 'Fill this in.' };
  }
  const normalized =
    field.normalize && typeof input === 'string' ? field.normalize(input, context) : input;
  const result = v.safeParse(field.schema, normalized, { abortPipeEarly: true });
  return result.success ? { value: result.output } : { error: result.issues[0].message };
}

/**
 * Merges `input` over `previous`, or over the defaults when `previous` is null, and validates the
 * result. Forms and the server both call this, so they report the same errors.
 */
export function validateValues<F extends Fields>(
  group: FieldGroup<F>,
  input: UnknownValues,
  previous: Values<F> | null,
  context: WriteContext,
): ValidationResult<F> {
  const parsed: UnknownValues = {};
  const errors: FieldErrors = {};
  for (const [name, field] of Object.entries(group.fields)) {
    if (previous && (input[name] === undefined || input[name] === previous[name])) {
      parsed[name] = previous[name];
      continue;
    }
    const result = parseField(field, input[name], context);
    if (result.error === undefined) parsed[name] = result.value;
    else errors[name] = result.error;
  }
  if (Object.keys(errors).length > 0) return { isValid: false, errors };

  const values = parsed as Values<F>;
  Object.assign(values, group.derive?.(values, previous, context));
  const checkErrors = group.check?.(values);
  return checkErrors ? { isValid: false, errors: checkErrors } : { isValid: true, values };
}

/** Drops the keys that a client may not set: unknown, system and read-only fields. */
export function pickWritableValues(group: FieldGroup, input: UnknownValues): UnknownValues {
  const writable: UnknownValues = {};
  for (const [name, field] of Object.entries(group.fields)) {
    if (!field.isReadOnly && input[name] !== undefined) writable[name] = input[name];
  }
  return writable;
}

function areValuesEqual(left: unknown, right: unknown): boolean {
  if (typeof left === 'object' && left !== null) {
    return JSON.stringify(left) === JSON.stringify(right);
  }
  return left === right;
}

export function pickChangedValues(previous: UnknownValues, next: UnknownValues): UnknownValues {
  return Object.fromEntries(
    Object.entries(next).filter(([name, value]) => !areValuesEqual(previous[name], value)),
  );
}
