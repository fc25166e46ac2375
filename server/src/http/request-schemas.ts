import { ApiError, createValidationError } from '@crm/domain/api/errors';
import type { FieldErrors, Fields, Values } from '@crm/domain/schema/entity';
import { idField } from '@crm/domain/schema/field-types';
import * as v from 'valibot';

/** A body whose fields are validated later, in the transaction. */
export const jsonObjectSchema = v.looseObject({});

export const newRecordSchema = v.looseObject({ id: v.nullish(idField.schema) });

/** A query parameter. A value above `max` is reduced to `max`. */
export function defineIntegerParameter(range: {
  min: number;
  max: number;
  defaultValue: number;
}): v.GenericSchema<string | undefined, number> {
  return v.pipe(
    v.optional(v.string(), String(range.defaultValue)),
    v.digits('Enter a whole number.'),
    v.transform((text) => Math.min(Number(text), range.max)),
    v.minValue(range.min, `Enter ${range.min} or more.`),
  );
}

/** Builds a request schema from the fields of a form that needs no workspace context. */
export function toObjectSchema<F extends Fields>(fields: F): v.GenericSchema<unknown, Values<F>> {
  const entries = Object.entries(fields).map(
    ([name, { schema, isOptional }]) =>
      [name, isOptional ? v.nullish(schema, null) : schema] as const,
  );
  return v.object(Object.fromEntries(entries)) as v.GenericSchema as v.GenericSchema<
    unknown,
    Values<F>
  >;
}

/** Throws a 400 error that names each invalid field and never echoes a value. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const result = v.safeParse(schema, input, {
    abortPipeEarly: true,
    message: 'This value is not valid.',
  });
  if (result.success) return result.output;

  const errors: FieldErrors = {};
  for (const issue of result.issues) {
    const path = v.getDotPath(issue);
    if (path === null) throw new ApiError('invalid', issue.message);
    errors[path] ??= issue.input === undefined ? 'Fill this in.' : issue.message;
  }
  throw createValidationError(errors);
}
