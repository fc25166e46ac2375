import type { AnyRecord } from '../schema/entity.ts';

export const MAX_SYNC_WAIT_SECONDS = 30;

export interface Tombstone {
  entity: string;
  id: string;
}

export interface SyncPage {
  /** Keyed by entity name. Apply after `tombstones`: a deleted id may have been created again. */
  changes: Record<string, AnyRecord[]>;
  tombstones: Tombstone[];
  cursor: string;
  more: boolean;
  /** The completed fraction of an initial sync; null once that has finished. */
  progress: number | null;
}
