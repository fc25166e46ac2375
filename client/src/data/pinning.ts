import { ConnectionError, type Transport } from './ports/transport.ts';
import { waitForTimeout } from './wait.ts';

/** A mismatch fails the request like any network error; the event that explains it may follow. */
const MISMATCH_EVENT_TIMEOUT_MS = 300;

export const PINNING_ERROR_MESSAGE = 'Secure connection could not be verified';

/** The platform's certificate pinning for the server's host. */
export interface Pinning {
  addMismatchListener(listener: () => void): void;
  /** Rejects when pinning is unavailable or the pins are refused. */
  initialize(): Promise<void>;
}

export class PinningError extends ConnectionError {
  constructor() {
    super();
    this.message = PINNING_ERROR_MESSAGE;
    this.name = 'PinningError';
  }
}

/** Sends nothing before pinning has started. A mismatch blocks all requests until a restart. */
export function createPinnedTransport(transport: Transport, pinning: Pinning): Transport {
  const trust = new AbortController();
  const blockRequests = (): void => trust.abort();

  async function startPinning(): Promise<void> {
    pinning.addMismatchListener(blockRequests);
    await pinning.initialize();
  }
  const initialization = startPinning().catch(blockRequests);

  function assertTrusted(): void {
    if (trust.signal.aborted) throw new PinningError();
  }

  return {
    async send(request) {
      // Appended to the server's address, "@host" or ".host" would name an unpinned host.
      if (!request.path.startsWith('/'))
        throw new Error('request.path must start with "/" to stay on the pinned origin');
      await initialization;
      assertTrusted();
      try {
        return await transport.send(request);
      } catch (error) {
        if (!request.signal?.aborted) await waitForTimeout(MISMATCH_EVENT_TIMEOUT_MS, trust.signal);
        assertTrusted();
        throw error;
      }
    },
  };
}
