import { ApiError, createFieldError } from '@crm/domain/api/errors';
import { listReferencingRecords } from '@crm/domain/queries/contents';
import {
  buildMergedValues,
  describeAddressFields,
  type DiscardedValues,
  listUnresolvedAddresses,
  MERGED_FIELDS,
  type MergePair,
} from '@crm/domain/rules/contact-merge';
import { idField } from '@crm/domain/schema/field-types';
import type { RecordOf } from '@crm/domain/schema/registry';
import { listRelationsTo } from '@crm/domain/schema/relations';
import * as v from 'valibot';
import { hasTombstone } from '../../database/change-log.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { deleteFromClient } from '../../records/client-writes.ts';
import { describeRecord } from '../../records/record-schemas.ts';
import type { Transaction } from '../../records/transaction.ts';

const CONTACT_RELATIONS = [
  ...listRelationsTo('contacts', 'link'),
  ...listRelationsTo('contacts', 'container'),
];

async function moveReferences(
  transaction: Transaction,
  { survivor, duplicate }: MergePair,
): Promise<void> {
  for (const relation of CONTACT_RELATIONS) {
    const records = await listReferencingRecords(transaction.db, relation, [duplicate.id]);
    await transaction.updateRecords(
      relation.source,
      records.map(({ id }) => ({ id, [relation.fieldName]: survivor.id })),
    );
  }
}

async function mergeContacts(
  transaction: Transaction,
  pair: MergePair,
  discardedValues: DiscardedValues,
): Promise<RecordOf<'contacts'>> {
  const unresolvedFields = listUnresolvedAddresses(pair, discardedValues);
  if (unresolvedFields.length > 0) {
    throw new ApiError(
      'conflict',
      `These contacts differ in their ${describeAddressFields(unresolvedFields)}. Choose which to drop.`,
    );
  }
  await moveReferences(transaction, pair);
  // This checks the delete permission. A refusal rolls back the whole merge.
  await deleteFromClient(transaction, 'contacts', [pair.duplicate.id]);
  return transaction.updateRecord('contacts', {
    ...buildMergedValues(pair, discardedValues),
    id: pair.survivor.id,
  });
}

export const mergeContactsRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/contacts/:id/merge',
  summary:
    'Merge a duplicate into this contact; where phone or email differ, discardedValues must name the value to drop',
  body: v.object({
    duplicateId: idField.schema,
    discardedValues: v.optional(v.record(v.picklist(MERGED_FIELDS), v.string()), {}),
  }),
  responses: { 200: describeRecord('contacts') },
  handle: ({ write, id, body: { duplicateId, discardedValues }, http }) =>
    write(async (transaction) => {
      const survivor = await transaction.getRecord('contacts', id);
      if (duplicateId === id) {
        throw createFieldError('invalid', 'duplicateId', 'Choose two different contacts.');
      }
      const duplicate = await transaction.findRecord('contacts', duplicateId);
      if (duplicate) {
        return http.json(
          await mergeContacts(transaction, { survivor, duplicate }, discardedValues),
        );
      }
      const isRetry = await hasTombstone(transaction, { entity: 'contacts', id: duplicateId });
      if (!isRetry)
        throw createFieldError('invalid', 'duplicateId', 'That contact does not exist.');
      return http.json(survivor);
    }),
});
