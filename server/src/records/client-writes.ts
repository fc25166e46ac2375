// Writes whose input comes from a client: permissions apply, and read-only fields are dropped.
import { ApiError, createFieldError } from '@crm/domain/api/errors';
import { listContainedRecords } from '@crm/domain/queries/contents';
import {
  type Actor,
  canWrite,
  findContentsError,
  findDeletionError,
} from '@crm/domain/rules/permissions';
import type { AnyRecord } from '@crm/domain/schema/entity';
import { type EntityName, getEntity, type RecordOf } from '@crm/domain/schema/registry';
import { pickWritableValues } from '@crm/domain/schema/validate';
import { hasTombstone } from '../database/change-log.ts';
import { createNotFoundError } from '../database/store.ts';
import type { CreateInput, Transaction, UpdateInput } from './transaction.ts';

export interface ClientInput {
  id: string;
  values: Record<string, unknown>;
}

export function requireWriter(
  { member }: Pick<Transaction, 'member'>,
  entityName: EntityName,
): Actor {
  if (member && canWrite(member, entityName)) return member;
  const { label, writableBy } = getEntity(entityName);
  const message =
    writableBy === 'owner'
      ? `Only the Owner can change ${label.plural}.`
      : `You cannot change ${label.plural} this way.`;
  throw new ApiError('forbidden', message);
}

/** Skips the ids that already exist, so that a retried request creates no duplicates. */
export async function createFromClient<Name extends EntityName>(
  transaction: Transaction,
  entityName: Name,
  inputs: readonly ClientInput[],
): Promise<RecordOf<Name>[]> {
  requireWriter(transaction, entityName);
  const existingById = await transaction.findRecords(
    entityName,
    inputs.map((input) => input.id),
  );
  const newInputs = inputs
    .filter(({ id }) => !existingById.has(id))
    .map(({ id, values }) => ({ ...pickWritableValues(getEntity(entityName), values), id }));
  return transaction.createRecords(entityName, newInputs as CreateInput<Name>[]);
}

async function assertImmutableFieldsUnchanged(
  transaction: Transaction,
  entityName: EntityName,
  inputs: readonly ClientInput[],
): Promise<void> {
  const { fields, label } = getEntity(entityName);
  for (const [fieldName, field] of Object.entries(fields)) {
    if (!field.isImmutable || field.isReadOnly) continue;
    const inputsWithField = inputs.filter(({ values }) => values[fieldName] !== undefined);
    const previousById: Map<string, AnyRecord> = await transaction.findRecords(
      entityName,
      inputsWithField.map((input) => input.id),
    );
    for (const { id, values } of inputsWithField) {
      const previous = previousById.get(id);
      if (!previous || previous[fieldName] === values[fieldName]) continue;
      const message = field.reference
        ? `This ${label.singular} cannot be moved to another record.`
        : `This cannot be changed once the ${label.singular} is saved.`;
      throw createFieldError('invalid', fieldName, message);
    }
  }
}

export async function updateFromClient<Name extends EntityName>(
  transaction: Transaction,
  entityName: Name,
  inputs: readonly ClientInput[],
): Promise<RecordOf<Name>[]> {
  requireWriter(transaction, entityName);
  await assertImmutableFieldsUnchanged(transaction, entityName, inputs);
  const updates = inputs.map(({ id, values }) => ({
    ...pickWritableValues(getEntity(entityName), values),
    id,
  }));
  return transaction.updateRecords(entityName, updates as UpdateInput<Name>[]);
}

/** Accepts ids that were already deleted, so that a retried request succeeds. */
export async function deleteFromClient(
  transaction: Transaction,
  entityName: EntityName,
  ids: readonly string[],
): Promise<void> {
  const actor = requireWriter(transaction, entityName);
  const recordById = await transaction.findRecords(entityName, ids);
  for (const id of ids) {
    const record = recordById.get(id);
    if (!record && !(await hasTombstone(transaction, { entity: entityName, id })))
      throw createNotFoundError(entityName);
    const error = record && findDeletionError(actor, entityName, record);
    if (error) throw error;
  }

  const existingIds = [...recordById.keys()];
  const contained = await listContainedRecords(transaction.db, entityName, existingIds);
  const contentsError = findContentsError(actor, entityName, contained);
  if (contentsError) throw contentsError;
  await transaction.deleteRecords(entityName, existingIds);
}
