import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { Client } from 'pg';
import type { ChangeChannel } from '../change-channel.ts';
import type { Connection } from '../database.ts';
import { SHORT_TIMEOUT_MS } from './connection.ts';

const CHANNEL_NAME = 'workspace_changes';
const HEARTBEAT_INTERVAL_MS = 1000;
const RECONNECT_DELAY_MS = 250;

export interface ChangeNotifications {
  notifyOtherProcesses(workspaceId: string): void;
  close(): Promise<void>;
}

/** Forwards other processes' changes to `channel`, reconnecting for as long as it is open. */
export function startChangeNotifications(
  databaseUrl: string,
  sender: Connection,
  channel: ChangeChannel,
): ChangeNotifications {
  const processId = randomUUID();
  const controller = new AbortController();
  const { signal } = controller;

  async function listenUntilFailure(client: Client): Promise<never> {
    // The next heartbeat reports the failure.
    client.on('error', () => {});
    client.on('notification', ({ payload = '' }) => {
      const [senderId, workspaceId = ''] = payload.split(' ');
      if (senderId !== processId) channel.publishChange(workspaceId);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL_NAME}`);
    channel.publishToAll();
    for (;;) {
      await setTimeout(HEARTBEAT_INTERVAL_MS, null, { signal });
      await client.query('select 1');
    }
  }

  async function listenUntilClosed(): Promise<void> {
    while (!signal.aborted) {
      const client = new Client({
        connectionString: databaseUrl,
        connectionTimeoutMillis: SHORT_TIMEOUT_MS,
        query_timeout: SHORT_TIMEOUT_MS,
      });
      await listenUntilFailure(client).catch(() => client.end());
      if (!signal.aborted) await setTimeout(RECONNECT_DELAY_MS);
    }
  }

  const listening = listenUntilClosed();
  return {
    notifyOtherProcesses(workspaceId) {
      // If this fails, other processes' held syncs deliver the change when their wait ends.
      sender
        .execute('select pg_notify($1, $2)', [CHANNEL_NAME, `${processId} ${workspaceId}`])
        .catch(() => {});
    },
    close() {
      controller.abort();
      return listening;
    },
  };
}
