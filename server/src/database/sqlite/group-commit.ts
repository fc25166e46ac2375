import { setImmediate } from 'node:timers/promises';
import { type Connection, NO_WORKSPACE } from '../database.ts';
import type { SqliteConnection } from './connection.ts';
import { RoundRobinQueue } from './round-robin-queue.ts';

/** A group takes no further transactions after this long, so replies are not held up. */
const MAX_GROUP_DURATION_MS = 20;

interface QueuedTransaction {
  /** Returns the function that delivers the result to the caller. */
  run: () => Promise<() => void>;
  reject: (error: unknown) => void;
}

/**
 * Runs transactions one at a time. Those that are queued together share one commit, and so one
 * fsync; a savepoint around each keeps its failure from affecting the others.
 */
export class GroupCommitQueue {
  readonly #connection: SqliteConnection;
  readonly #queue = new RoundRobinQueue<QueuedTransaction>();
  #draining: Promise<void> | null = null;

  constructor(connection: SqliteConnection) {
    this.#connection = connection;
  }

  runTransaction<Result>(
    work: (connection: Connection) => Promise<Result>,
    workspaceId: string = NO_WORKSPACE,
  ): Promise<Result> {
    const { promise, resolve, reject } = Promise.withResolvers<Result>();
    const run = async (): Promise<() => void> => {
      const result = await work(this.#connection);
      return () => resolve(result);
    };
    this.#queue.addItem(workspaceId, { run, reject });
    this.#draining ??= this.#drainQueue();
    return promise;
  }

  async waitUntilIdle(): Promise<void> {
    await this.#draining;
  }

  async #drainQueue(): Promise<void> {
    while (!this.#queue.isEmpty) {
      // Lets the requests that have already arrived join this group.
      await setImmediate();
      await this.#commitGroup();
    }
    this.#draining = null;
  }

  async #commitGroup(): Promise<void> {
    const { execute, handle } = this.#connection;
    const deadline = performance.now() + MAX_GROUP_DURATION_MS;
    const group: QueuedTransaction[] = [];
    const replies: (() => void)[] = [];
    try {
      await execute('begin immediate', []);
      do {
        const transaction = this.#queue.takeNext();
        if (!transaction) break;
        group.push(transaction);
        replies.push(await this.#runInSavepoint(transaction));
      } while (performance.now() < deadline);
      await execute('commit', []);
      for (const sendReply of replies) sendReply();
    } catch (error) {
      // When `begin` fails, all fail together, instead of each waiting for the lock in turn.
      const failed = group.length > 0 ? group : this.#queue.takeAll();
      for (const transaction of failed) transaction.reject(error);
      // If the rollback fails too, the next `begin` fails and this line runs again.
      if (handle.isOpen && handle.isTransaction) await execute('rollback', []).catch(() => {});
    }
  }

  async #runInSavepoint({ run, reject }: QueuedTransaction): Promise<() => void> {
    const { execute, handle } = this.#connection;
    await execute('savepoint request', []);
    let sendReply: () => void;
    try {
      sendReply = await run();
    } catch (error) {
      // After some errors, such as a full disk, SQLite has rolled back the whole group.
      if (!handle.isTransaction) throw error;
      await execute('rollback to request', []);
      sendReply = (): void => reject(error);
    }
    await execute('release request', []);
    return sendReply;
  }
}
