import type { EntityName, ValuesOf } from '@crm/domain/schema/registry';
import { useStore } from 'zustand';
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

/** Shows `values` at once. They are withdrawn when the copy has them, or the server refuses. */
export async function updateOptimistically<Name extends EntityName>(
  client: Client,
  entityName: Name,
  row: Identified,
  values: Partial<ValuesOf<Name>>,
): Promise<void> {
  const { pendingUpdates, sync } = client;
  const earlierUpdate = pendingUpdates.getState()[row.id];
  // Requests for one record are sent in order, so that the last tap wins.
  const request = Promise.allSettled([earlierUpdate?.request]).then(() =>
    sendWrite(client, { method: 'PATCH', path: `/v1/${entityName}/${row.id}`, body: values }),
  );
  const update: PendingUpdate = {
    entityName,
    row,
    values: { ...earlierUpdate?.values, ...values },
    request,
  };
  pendingUpdates.setState({ [row.id]: update });

  function withdrawUpdate(): void {
    const { [row.id]: latestUpdate, ...otherUpdates } = pendingUpdates.getState();
    if (latestUpdate === update) pendingUpdates.setState(otherUpdates, true);
  }

  try {
    const { changeNumber } = await request;
    void sync.waitForChange(changeNumber, MAX_PENDING_MS).then(withdrawUpdate);
  } catch (error) {
    withdrawUpdate();
    throw error;
  }
}

/** Returns `row` with its pending values applied. */
export function useOptimisticRow<Row extends Identified>(row: Row): Row {
  const values = useStore(useClient().pendingUpdates, (updates) => updates[row.id]?.values);
  return values ? { ...row, ...values } : row;
}

/** `Row` is the type that callers pass to `updateOptimistically` for this entity. */
export function usePendingUpdates<Row extends Identified>(
  entityName: EntityName,
): PendingUpdate<Row>[] {
  const updates = Object.values(useStore(useClient().pendingUpdates));
  return updates.filter((update) => update.entityName === entityName) as PendingUpdate<Row>[];
}
