import { randomUUID } from 'node:crypto';
import type { EntityName, ValuesOf } from '@crm/domain/schema/registry';
import type { ApiClient } from '../../server/test/support/api-client.ts';

/** Creates `rows` in one request, and returns their ids in the same order. */
export async function createRecords<Name extends EntityName>(
  client: ApiClient,
  entity: Name,
  rows: readonly Partial<ValuesOf<Name>>[],
): Promise<string[]> {
  const operations = rows.map((values) => ({ action: 'create', entity, id: randomUUID(), values }));
  await client.call('POST', '/v1/batch', { operations });
  return operations.map((operation) => operation.id);
}

/** Returns each new record's id under the key that its values had in `rowByKey`. */
export async function createKeyedRecords<Name extends EntityName, Key extends string>(
  client: ApiClient,
  entity: Name,
  rowByKey: Record<Key, Partial<ValuesOf<Name>>>,
): Promise<Record<Key, string>> {
  const ids = await createRecords(client, entity, Object.values(rowByKey));
  const entries = Object.keys(rowByKey).map((key, index) => [key, ids[index]]);
  return Object.fromEntries(entries) as Record<Key, string>;
}
