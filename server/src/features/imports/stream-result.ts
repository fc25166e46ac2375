import { setImmediate } from 'node:timers/promises';
import type { ImportResult } from '@crm/domain/api/imports';
import { splitIntoChunks } from '@crm/domain/collections';

const ITEMS_PER_CHUNK = 200;

async function* serializeResult({
  rows,
  skipped,
  warnings,
  ...summary
}: ImportResult): AsyncGenerator<Buffer> {
  yield Buffer.from(JSON.stringify(summary).slice(0, -1));
  for (const [name, items] of Object.entries<object[]>({ rows, skipped, warnings })) {
    yield Buffer.from(`,"${name}":[`);
    for (const [index, chunk] of splitIntoChunks(items, ITEMS_PER_CHUNK).entries()) {
      yield Buffer.from((index > 0 ? ',' : '') + chunk.map((item) => JSON.stringify(item)).join());
      // A fast reader never pauses the stream, which would then block other requests.
      await setImmediate();
    }
    yield Buffer.from(']');
  }
  yield Buffer.from('}');
}

/** Streams `result` as JSON. As one string, 50,000 rows would add about 60 MB to the peak. */
export function streamResult(result: ImportResult): ReadableStream<Buffer> {
  return ReadableStream.from(serializeResult(result));
}
