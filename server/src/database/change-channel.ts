import { EventEmitter } from 'node:events';
import type { Database } from './database.ts';

export interface ChangeChannel extends Pick<Database, 'publishChange' | 'subscribeToChanges'> {
  /** For when notifications may have been missed. */
  publishToAll(): void;
}

/** Delivers change notifications to the listeners in this process. */
export function createChangeChannel(): ChangeChannel {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publishChange(workspaceId) {
      emitter.emit(workspaceId);
    },
    publishToAll() {
      for (const workspaceId of emitter.eventNames()) emitter.emit(workspaceId);
    },
    subscribeToChanges(workspaceId, listener) {
      emitter.on(workspaceId, listener);
      return () => emitter.off(workspaceId, listener);
    },
  };
}
