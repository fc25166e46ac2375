import { useEffect, useRef, useState } from 'react';
import { createOperationQueue } from '../../data/operation-queue.ts';
import { describeError, showToast } from '../toast.tsx';

export interface Entry {
  /** The new record's id. A retry reuses it, so a lost response cannot create a second record. */
  id: string;
  text: string;
}

interface FailedEntry extends Entry {
  errorMessage: string;
}

interface EntryQueue {
  enqueueEntry: (entry: Entry) => void;
  discardFailedEntry: (id: string) => void;
  failedEntries: FailedEntry[];
  lastSavedEntry: Entry | null;
}

/** Calls `saveEntry` for one entry at a time, so that records are created in the typed order. */
export function useEntryQueue(saveEntry: (entry: Entry) => Promise<unknown>): EntryQueue {
  const [failedEntries, setFailedEntries] = useState<FailedEntry[]>([]);
  const [lastSavedEntry, setLastSavedEntry] = useState<Entry | null>(null);
  const [enqueueSave] = useState(createOperationQueue);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return (): void => {
      isMountedRef.current = false;
    };
  }, []);

  function discardFailedEntry(id: string): void {
    setFailedEntries((entries) => entries.filter((entry) => entry.id !== id));
  }

  function reportFailure(entry: Entry, error: unknown): void {
    const errorMessage = `“${entry.text}” was not added. ${describeError(error)}`;
    if (isMountedRef.current)
      setFailedEntries((entries) => [...entries, { ...entry, errorMessage }]);
    else showToast(errorMessage, { label: 'Try again', onPress: () => saveEntry(entry) });
  }

  function enqueueEntry(entry: Entry): void {
    discardFailedEntry(entry.id);
    enqueueSave(() => saveEntry(entry)).then(
      () => setLastSavedEntry(entry),
      (error: unknown) => reportFailure(entry, error),
    );
  }

  return { enqueueEntry, discardFailedEntry, failedEntries, lastSavedEntry };
}
