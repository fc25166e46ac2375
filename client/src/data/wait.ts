import type { StoreApi } from 'zustand/vanilla';

/** Resolves after `delayMs`, or earlier when `signal` aborts. */
export function waitForTimeout(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timeout = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timeout);
      resolve();
    });
  });
}

/** Resolves to true once `isExpected` holds, or to false after `timeoutMs`. */
export async function waitForState<State>(
  store: StoreApi<State>,
  isExpected: (state: State) => boolean,
  timeoutMs: number,
): Promise<boolean> {
  if (isExpected(store.getState())) return true;
  const reached = new AbortController();
  const unsubscribe = store.subscribe((state) => {
    if (isExpected(state)) reached.abort();
  });
  await waitForTimeout(timeoutMs, reached.signal);
  unsubscribe();
  return reached.signal.aborted;
}
