import { setImmediate } from 'node:timers/promises';
import { splitIntoChunks } from '@crm/domain/collections';

const ITEMS_PER_CHUNK = 500;

/** Yields to the event loop between chunks, so that reads are answered during a bulk write. */
export async function processInChunks<Item>(
  items: readonly Item[],
  processChunk: (chunk: Item[]) => Promise<void>,
): Promise<void> {
  for (const [index, chunk] of splitIntoChunks(items, ITEMS_PER_CHUNK).entries()) {
    if (index > 0) await setImmediate();
    await processChunk(chunk);
  }
}

/** A `for` loop that lets other requests run between chunks. */
export function visitInChunks<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): Promise<void> {
  return processInChunks(items, async (chunk) => {
    for (const item of chunk) visitItem(item);
  });
}
