import type { StoreApi } from 'zustand/vanilla';

/** Resolves after `delayMs`, or earlier when `signal` aborts. */
export function waitForTimeout(delayMs: number, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timeout = setTimeout(stopWaiting, delayMs);
    signal.addEventListener('abort', stopWaiting);

    function stopWaiting(): void {
      clearTimeout(timeout);
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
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
