import { idField } from '@crm/domain/schema/field-types';
import * as v from 'valibot';

/** Reads an id from unvalidated input. An invalid one gives null; validation reports it later. */
export function readInputId(value: unknown): string | null {
  const result = v.safeParse(idField.schema, value);
  return result.success ? result.output : null;
}
