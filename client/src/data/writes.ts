import type { BatchOperation } from '@crm/domain/api/batch';
import {
  type EntityName,
  getEntity,
  type RecordOf,
  type ValuesOf,
} from '@crm/domain/schema/registry';
import { pickUpdateValues } from '@crm/domain/schema/update-values';
import { v7 as createUuid } from 'uuid';
import { type ApiRequest, type ApiResponse, isApiError } from './api.ts';
import type { Client } from './client.ts';
import { ConnectionError } from './ports/transport.ts';
import { isInitialSync } from './sync-loop.ts';

const SYNC_TIMEOUT_MS = 1500;

/** Version 7 ids are time-ordered, which keeps index inserts sequential. */
export function createRecordId({ ports }: Client): string {
  return createUuid({ random: ports.getRandomBytes(16) });
}

/** Sends a write, then waits briefly for the sync that carries it. A 2xx alone means saved. */
export async function runWrite<Body>(
  { sync }: Client,
  sendRequest: () => Promise<ApiResponse<Body>>,
): Promise<ApiResponse<Body>> {
  try {
    const response = await sendRequest();
    const isSynced = await sync.waitForChange(response.changeNumber, SYNC_TIMEOUT_MS);
    if (!isSynced && !isInitialSync(sync.store.getState())) sync.reconnect();
    return response;
  } catch (error) {
    // The sync loop owns the connection status, so it is asked to check now.
    if (error instanceof ConnectionError || isApiError(error, 'unavailable')) sync.reconnect();
    throw error;
  }
}

export function sendWrite<Body>(client: Client, request: ApiRequest): Promise<ApiResponse<Body>> {
  return runWrite(client, () => client.api.send<Body>(request));
}

/** Sends only the fields that differ from `previous`, so that a teammate's other edits survive. */
export async function updateRecord<Name extends EntityName>(
  client: Client,
  entityName: Name,
  previous: RecordOf<Name>,
  values: Partial<ValuesOf<Name>>,
): Promise<RecordOf<Name>> {
  const body = pickUpdateValues(getEntity(entityName), previous, values);
  if (Object.keys(body).length === 0) return previous;
  const path = `/v1/${entityName}/${previous.id}`;
  return (await sendWrite<RecordOf<Name>>(client, { method: 'PATCH', path, body })).body;
}

/**
 * Pass the same `id` on a retry. If an earlier attempt was saved but its response was lost, the
 * server returns that record, and whatever the user corrected since is sent as an update.
 */
export async function createRecord<Name extends EntityName>(
  client: Client,
  entityName: Name,
  values: Partial<ValuesOf<Name>> & { id: string },
  path = `/v1/${entityName}`,
): Promise<RecordOf<Name>> {
  const { status, body: record } = await sendWrite<RecordOf<Name>>(client, {
    method: 'POST',
    path,
    body: values,
  });
  const isEarlierAttempt = status === 200 && record.id === values.id;
  return isEarlierAttempt ? updateRecord(client, entityName, record, values) : record;
}

export async function deleteRecord(
  client: Client,
  entityName: EntityName,
  id: string,
): Promise<void> {
  await sendWrite(client, { method: 'DELETE', path: `/v1/${entityName}/${id}` });
}

/** Applies all of `operations` or none. */
export async function sendBatch(client: Client, operations: BatchOperation[]): Promise<void> {
  await sendWrite(client, { method: 'POST', path: '/v1/batch', body: { operations } });
}
