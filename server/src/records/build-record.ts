import { createValidationError } from '@crm/domain/api/errors';
import type { AnyRecord } from '@crm/domain/schema/entity';
import type { WriteContext } from '@crm/domain/schema/field';
import { type EntityName, getEntity } from '@crm/domain/schema/registry';
import { pickChangedValues, validateValues } from '@crm/domain/schema/validate';
import { v7 as createUuid } from 'uuid';

export function buildCreatedRecord(
  entityName: EntityName,
  input: Partial<AnyRecord>,
  context: WriteContext & { workspaceId: string },
): AnyRecord {
  const result = validateValues(getEntity(entityName), input, null, context);
  if (!result.isValid) throw createValidationError(result.errors);
  return {
    id: input.id ?? createUuid(),
    workspaceId: context.workspaceId,
    createdBy: input.createdBy === undefined ? context.memberId : input.createdBy,
    createdAt: input.createdAt ?? context.now,
    updatedAt: context.now,
    ...result.values,
  };
}

/** Returns `previous` itself when `input` changes nothing. */
export function buildUpdatedRecord(
  entityName: EntityName,
  input: Partial<AnyRecord>,
  previous: AnyRecord,
  context: WriteContext,
): AnyRecord {
  const result = validateValues(getEntity(entityName), input, previous, context);
  if (!result.isValid) throw createValidationError(result.errors);
  const changedValues = pickChangedValues(previous, result.values);
  if (Object.keys(changedValues).length === 0) return previous;
  return { ...previous, ...changedValues, updatedAt: context.now };
}
