import type { SqlRow } from '@crm/domain/sql/rows';
import type { SqlDatabase } from '../../data/ports.ts';
import type { SqlCommand, SqlRequest, SqlResponse } from './sql-messages.ts';

export function openBrowserDatabase(): SqlDatabase {
  const resolverById = new Map<number, (response: SqlResponse) => void>();
  let nextId = 0;
  let worker: Worker | undefined;

  function startWorker(): Worker {
    const newWorker = new Worker('/generated/sql-worker.js', { type: 'module' });
    newWorker.addEventListener('message', ({ data }: MessageEvent<SqlResponse>) =>
      resolverById.get(data.id)?.(data),
    );
    newWorker.addEventListener('error', () => {
      worker = undefined;
      for (const [id, resolve] of resolverById)
        resolve({ id, error: 'The SQL worker failed to load' });
    });
    return newWorker;
  }

  async function sendCommand(command: SqlCommand): Promise<SqlRow[]> {
    const request: SqlRequest = { ...command, id: nextId++ };
    const response = await new Promise<SqlResponse>((resolve) => {
      resolverById.set(request.id, resolve);
      // Started on first use, so that SQLite is not downloaded before sign-in.
      worker ??= startWorker();
      worker.postMessage(request);
    });
    resolverById.delete(request.id);
    if ('error' in response) throw new Error(response.error);
    return response.rows;
  }

  return {
    runQuery: (query) => sendCommand({ query }),
    async runTransaction(transaction) {
      await sendCommand({ transaction });
    },
  };
}
