import type { AnyRecord } from '../schema/entity.ts';

export const MAX_SYNC_WAIT_SECONDS = 30;

/** A write's response carries this header. The write is synced once `position` reaches its value. */
export const CHANGE_NUMBER_HEADER = 'Change-Number';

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
  /** The change number up to which the page brings the copy. */
  position: number;
  /** The completed fraction of an initial sync; null once that has finished. */
  progress: number | null;
}
