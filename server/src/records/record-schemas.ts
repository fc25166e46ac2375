// These schemas describe records in the OpenAPI document. `validateValues` does the validation.
import type { Fields } from '@crm/domain/schema/entity';
import type { Field } from '@crm/domain/schema/field';
import { idField, instantField } from '@crm/domain/schema/field-types';
import { type EntityName, getEntity } from '@crm/domain/schema/registry';
import * as v from 'valibot';

function getValueSchema(field: Field): v.GenericSchema {
  return field.isOptional ? v.nullable(field.schema) : field.schema;
}

export function describeRecord(entityName: EntityName): v.GenericSchema {
  const fields = Object.entries(getEntity(entityName).fields);
  return v.object({
    id: idField.schema,
    workspaceId: idField.schema,
    createdBy: v.nullable(idField.schema),
    createdAt: instantField.schema,
    updatedAt: instantField.schema,
    ...Object.fromEntries(fields.map(([name, field]) => [name, getValueSchema(field)])),
  });
}

export function describeInput(fields: Fields, mode: 'create' | 'update'): v.GenericSchema {
  const entries = Object.entries(fields)
    .filter(([, field]) => !field.isReadOnly)
    .map(([name, field]) => {
      const isRequired = mode === 'create' && !field.isOptional && !field.getDefault;
      return [name, isRequired ? field.schema : v.optional(getValueSchema(field))] as const;
    });
  return v.object(Object.fromEntries(entries));
}
