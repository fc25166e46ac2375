import type { SqlRequest, SqlResponse, SqlStorage } from './sql-messages.ts';

/** Starts the worker on first use, so that SQLite is not downloaded before sign-in. */
export class SqlWorkerClient {
  readonly #onResponse: (response: SqlResponse) => void;
  readonly #pendingIds = new Set<string>();
  #worker: Worker | null = null;

  constructor(onResponse: (response: SqlResponse) => void) {
    this.#onResponse = onResponse;
  }

  sendRequest(request: SqlRequest, storage: SqlStorage): void {
    this.#pendingIds.add(request.id);
    this.#worker ??= this.#startWorker(storage);
    this.#worker.postMessage(request);
  }

  /** Closes the database. Pending requests get no response. */
  terminate(): void {
    this.#worker?.terminate();
    this.#worker = null;
    this.#pendingIds.clear();
  }

  #startWorker(storage: SqlStorage): Worker {
    const worker = new Worker('/generated/sql-worker.js', { type: 'module', name: storage });
    worker.addEventListener('message', ({ data }: MessageEvent<SqlResponse>) => {
      this.#pendingIds.delete(data.id);
      this.#onResponse(data);
    });
    worker.addEventListener('error', () => {
      for (const id of this.#pendingIds)
        this.#onResponse({ id, error: 'The SQL worker failed to start' });
      this.terminate();
    });
    return worker;
  }
}
