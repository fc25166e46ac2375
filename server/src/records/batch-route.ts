import { batchSchema } from '@crm/domain/api/batch';
import { MEGABYTE } from '@crm/domain/format/file-size';
import type * as v from 'valibot';
import { defineRoute, type Route } from '../http/route.ts';
import { createFromClient, deleteFromClient, updateFromClient } from './client-writes.ts';
import type { Transaction } from './transaction.ts';
import { processInChunks } from './yielding-chunks.ts';

const MAX_BATCH_BYTES = 8 * MEGABYTE;

type Operation = v.InferOutput<typeof batchSchema>['operations'][number];

interface OperationGroup extends Pick<Operation, 'action' | 'entity'> {
  operationById: Map<string, Operation>;
}

/** Groups consecutive operations of one action and entity on distinct records. */
function groupOperations(operations: readonly Operation[]): OperationGroup[] {
  const groups: OperationGroup[] = [];
  for (const operation of operations) {
    const { action, entity, id } = operation;
    const group = groups.at(-1);
    if (group?.action === action && group.entity === entity && !group.operationById.has(id)) {
      group.operationById.set(id, operation);
    } else {
      groups.push({ action, entity, operationById: new Map([[id, operation]]) });
    }
  }
  return groups;
}

async function applyGroup(
  transaction: Transaction,
  { action, entity, operationById }: OperationGroup,
): Promise<void> {
  const operations = [...operationById.values()];
  if (action === 'create') await createFromClient(transaction, entity, operations);
  if (action === 'update') await updateFromClient(transaction, entity, operations);
  if (action === 'delete') await deleteFromClient(transaction, entity, [...operationById.keys()]);
}

export const batchRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/batch',
  summary: 'Create, update and delete records in order, in one transaction',
  body: batchSchema,
  maxBodyBytes: MAX_BATCH_BYTES,
  responses: { 204: null },
  async handle({ write, body, http }) {
    await write((transaction) =>
      processInChunks(groupOperations(body.operations), async (groups) => {
        for (const group of groups) await applyGroup(transaction, group);
      }),
    );
    return http.body(null, 204);
  },
});
