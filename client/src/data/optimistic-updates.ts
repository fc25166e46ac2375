import type { EntityName, ValuesOf } from '@crm/domain/schema/registry';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ApiRequest, ApiResponse } from './api.ts';
import { useClient } from './client-context.tsx';
import type { Client } from './client.ts';
import { sendWrite } from './writes.ts';

const MAX_PENDING_MS = 60_000;

interface Identified {
  id: string;
}

export interface PendingUpdate<Row extends Identified = Identified> {
  entityName: EntityName;
  /** The row that the caller showed, for a list that the update moves it into. */
  row: Row;
  values: Partial<Row>;
  request: Promise<unknown>;
}

/** Keyed by record id. */
export type PendingUpdates = Record<string, PendingUpdate>;

interface OptimisticWrite {
  entityName: EntityName;
  rows: readonly Identified[];
  values: Record<string, unknown>;
  apiRequest: ApiRequest;
}

/** Shows `values` at once. They are withdrawn when the copy has them, or the server refuses. */
export async function writeOptimistically<Body>(
  client: Client,
  { entityName, rows, values, apiRequest }: OptimisticWrite,
): Promise<ApiResponse<Body>> {
  const { pendingUpdates, sync } = client;
  const earlierUpdates = pendingUpdates.getState();
  // Requests for one record are sent in order, so that the last tap wins.
  const earlierRequests = rows.flatMap(({ id }) => earlierUpdates[id]?.request ?? []);
  const request = Promise.allSettled(earlierRequests).then(() =>
    sendWrite<Body>(client, apiRequest),
  );
  const updates = rows.map((row): [string, PendingUpdate] => [
    row.id,
    { entityName, row, values: { ...earlierUpdates[row.id]?.values, ...values }, request },
  ]);
  pendingUpdates.setState(Object.fromEntries(updates));

  function withdrawUpdates(): void {
    const otherUpdates = Object.entries(pendingUpdates.getState()).filter(
      ([, update]) => update.request !== request,
    );
    pendingUpdates.setState(Object.fromEntries(otherUpdates), true);
  }

  try {
    const response = await request;
    void sync.waitForChange(response.changeNumber, MAX_PENDING_MS).then(withdrawUpdates);
    return response;
  } catch (error) {
    withdrawUpdates();
    throw error;
  }
}

export async function updateOptimistically<Name extends EntityName>(
  client: Client,
  entityName: Name,
  row: Identified,
  values: Partial<ValuesOf<Name>>,
): Promise<void> {
  const apiRequest = {
    method: 'PATCH',
    path: `/v1/${entityName}/${row.id}`,
    body: values,
  } as const;
  await writeOptimistically(client, { entityName, rows: [row], values, apiRequest });
}

/** Returns `row` with its pending values applied. */
export function useOptimisticRow<Row extends Identified>(row: Row): Row {
  const values = useStore(useClient().pendingUpdates, (updates) => updates[row.id]?.values);
  return values ? { ...row, ...values } : row;
}

/** Returns the pending values of each of `ids`. Other records' updates cause no render. */
export function usePendingValues(ids: readonly string[]): (object | undefined)[] {
  const selectValues = useShallow((updates: PendingUpdates) =>
    ids.map((id) => updates[id]?.values),
  );
  return useStore(useClient().pendingUpdates, selectValues);
}

/** `Row` is the type that callers pass to `updateOptimistically` for this entity. */
export function usePendingUpdates<Row extends Identified>(
  entityName: EntityName,
): PendingUpdate<Row>[] {
  const selectUpdates = useShallow((updates: PendingUpdates) =>
    Object.values(updates).filter((update) => update.entityName === entityName),
  );
  return useStore(useClient().pendingUpdates, selectUpdates) as PendingUpdate<Row>[];
}
