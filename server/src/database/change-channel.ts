import { EventEmitter } from 'node:events';
import type { Database } from './database.ts';

/** Delivers change notifications to the listeners in this process. */
export function createChangeChannel(): Pick<Database, 'publishChange' | 'subscribeToChanges'> {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publishChange(workspaceId) {
      emitter.emit(workspaceId);
    },
    subscribeToChanges(workspaceId, listener) {
      emitter.on(workspaceId, listener);
      return () => emitter.off(workspaceId, listener);
    },
  };
}
