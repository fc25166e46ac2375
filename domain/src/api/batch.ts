import * as v from 'valibot';
import { idField } from '../schema/field-types.ts';
import { ENTITY_NAMES, type EntityName, type ValuesOf } from '../schema/registry.ts';

export const MAX_BATCH_OPERATIONS = 10_000;

export const batchSchema = v.object({
  operations: v.pipe(
    v.array(
      v.object({
        action: v.picklist(['create', 'update', 'delete'], 'Choose create, update or delete.'),
        entity: v.picklist(ENTITY_NAMES, 'Name a kind of record, such as leads.'),
        id: idField.schema,
        values: v.optional(v.looseObject({}, 'Send the fields as a JSON object.'), {}),
      }),
      'Send a list of operations.',
    ),
    v.maxLength(MAX_BATCH_OPERATIONS, `Send at most ${MAX_BATCH_OPERATIONS} changes at once.`),
  ),
});

export type BatchOperation = {
  [Name in EntityName]:
    | { action: 'create' | 'update'; entity: Name; id: string; values: Partial<ValuesOf<Name>> }
    | { action: 'delete'; entity: Name; id: string };
}[EntityName];
