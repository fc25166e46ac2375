import { createContext, use, useEffect } from 'react';

/** Sets whether the nearest `RecordLoader` keeps rendering its record after a deletion. */
export const RecordRetentionContext = createContext<((isRetained: boolean) => void) | null>(null);

/** While `isRetained` is true, a teammate's deletion does not unmount the calling component. */
export function useRecordRetention(isRetained: boolean): void {
  const setIsRetained = use(RecordRetentionContext);
  useEffect(() => {
    setIsRetained?.(isRetained);
    return (): void => setIsRetained?.(false);
  }, [setIsRetained, isRetained]);
}
