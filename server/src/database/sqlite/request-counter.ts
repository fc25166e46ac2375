import { LRUCache } from 'lru-cache';
import { type Database, REQUEST_WINDOW_MS, type RequestWindow } from '../database.ts';

const MAX_COUNTED_MEMBERS = 10_000;

/** One process serves a SQLite database, so the counts stay in its memory. */
export function createRequestCounter(): Database['countRequest'] {
  const windows = new LRUCache<string, RequestWindow>({ max: MAX_COUNTED_MEMBERS });
  return async (member, nowMs) => {
    const previous = windows.get(member.id);
    const current =
      previous && previous.endsAtMs > nowMs
        ? { requestCount: previous.requestCount + 1, endsAtMs: previous.endsAtMs }
        : { requestCount: 1, endsAtMs: nowMs + REQUEST_WINDOW_MS };
    windows.set(member.id, current);
    return current;
  };
}
