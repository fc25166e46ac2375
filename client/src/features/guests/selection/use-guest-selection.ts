import { useState } from 'react';
import { useClient } from '../../../data/client-context.tsx';
import { type GuestFilter, listGuestIds } from '../guest-queries.ts';

export interface GuestSelection {
  /** Null while the user is not selecting. A selection outlives changes to the filter. */
  ids: ReadonlySet<string> | null;
  startSelecting: () => void;
  stopSelecting: () => void;
  setSelected: (id: string, isSelected: boolean) => void;
  /** Covers every guest that matches the filter, including rows that are not loaded yet. */
  setMatchingSelected: (isSelected: boolean) => Promise<void>;
}

export function useGuestSelection(filter: GuestFilter): GuestSelection {
  const { copy } = useClient();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);

  function updateIds(changedIds: string[], isSelected: boolean): void {
    setIds((previousIds) => {
      const nextIds = new Set(previousIds);
      for (const id of changedIds) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds.size > 0 ? nextIds : null;
    });
  }

  return {
    ids,
    startSelecting: () => setIds((previousIds) => previousIds ?? new Set()),
    stopSelecting: () => setIds(null),
    setSelected: (id, isSelected) => updateIds([id], isSelected),
    setMatchingSelected: async (isSelected) =>
      updateIds(await listGuestIds(copy.db, filter), isSelected),
  };
}
