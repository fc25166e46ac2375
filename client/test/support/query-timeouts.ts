import { clearInterval, clearTimeout, setInterval, setTimeout } from 'node:timers';
import { timeoutManager } from '@tanstack/react-query';

// A query that unmounts after `queryClient.clear()` still schedules its garbage collection, so
// clearing the client is not enough. Unreferenced timers let the process exit.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});
