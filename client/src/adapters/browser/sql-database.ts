import type { SqlRow } from '@crm/domain/sql/rows';
import { v7 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { SqlDatabase, SqlStatement } from '../../data/ports/ports.ts';
import type { SqlCommand, SqlRequest, SqlResponse } from './sql-messages.ts';
import { SqlWorkerClient } from './sql-worker-client.ts';
import type { TabRole } from './tab-role.ts';

type ForwardedMessage = { ownerId: string; request: SqlRequest } | { response: SqlResponse };

interface PendingRequest {
  request: SqlRequest;
  resolve: (response: SqlResponse) => void;
}

/** Runs SQL in this tab's worker, or forwards it to the tab that owns the copy. */
export class BrowserDatabase implements SqlDatabase {
  readonly #role: StoreApi<TabRole>;
  readonly #channel = new BroadcastChannel('sql');
  readonly #pendingById = new Map<string, PendingRequest>();
  readonly #worker = new SqlWorkerClient((response) => {
    if (this.#pendingById.has(response.id)) this.#resolveRequest(response);
    else this.#forwardMessage({ response });
  });

  constructor(role: StoreApi<TabRole>) {
    this.#role = role;
    role.subscribe((current, previous) => {
      if (!shallow(current, previous)) this.#handleRoleChange(previous);
    });
    this.#channel.addEventListener('message', ({ data }: MessageEvent<ForwardedMessage>) =>
      this.#handleMessage(data),
    );
  }

  runQuery(query: SqlStatement): Promise<SqlRow[]> {
    return this.#runCommand({ query });
  }

  async runTransaction(transaction: SqlStatement[]): Promise<void> {
    await this.#runCommand({ transaction });
  }

  async #runCommand(command: SqlCommand): Promise<SqlRow[]> {
    const request: SqlRequest = { ...command, id: createUuid() };
    const response = await new Promise<SqlResponse>((resolve) => {
      this.#pendingById.set(request.id, { request, resolve });
      this.#sendRequest(request);
    });
    if ('error' in response) throw new Error(response.error);
    return response.rows;
  }

  /** While no owner is known, the request stays pending until the role changes. */
  #sendRequest(request: SqlRequest): void {
    const role = this.#role.getState();
    if (role.name === 'owner') this.#worker.sendRequest(request, 'file');
    else if (role.name === 'standalone') this.#worker.sendRequest(request, 'memory');
    else if (role.ownerId) this.#forwardMessage({ ownerId: role.ownerId, request });
  }

  #resolveRequest(response: SqlResponse): void {
    this.#pendingById.get(response.id)?.resolve(response);
    this.#pendingById.delete(response.id);
  }

  #forwardMessage(message: ForwardedMessage): void {
    this.#channel.postMessage(message);
  }

  #handleMessage(message: ForwardedMessage): void {
    const role = this.#role.getState();
    if ('response' in message) this.#resolveRequest(message.response);
    else if (role.name === 'owner' && role.ownerId === message.ownerId)
      this.#sendRequest(message.request);
  }

  #handleRoleChange(previousRole: TabRole): void {
    this.#worker.terminate();
    for (const { request } of this.#pendingById.values()) {
      // A former owner's sync page could overwrite newer rows that its successor has stored.
      if (previousRole.name === 'owner' && 'transaction' in request)
        this.#resolveRequest({ id: request.id, error: 'This tab no longer owns the copy' });
      else this.#sendRequest(request);
    }
  }
}
