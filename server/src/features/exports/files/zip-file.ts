import { PassThrough, Writable } from 'node:stream';
import type { ZipWriterConstructorOptions } from '@zip.js/zip.js';
import { encodeChunks, type FileChunks, type Sequence } from './sheet.ts';

export interface ZipEntry {
  path: string;
  chunks: FileChunks;
}

type ZipOptions = Pick<ZipWriterConstructorOptions, 'zip64'>;

async function writeZip(
  output: WritableStream,
  entries: Sequence<ZipEntry>,
  options: ZipOptions,
): Promise<void> {
  // Imported on first use, to keep the idle server small.
  const { ZipWriter } = await import('@zip.js/zip.js');
  const writer = new ZipWriter(output, options);
  for await (const { path, chunks } of entries) {
    await writer.add(path, ReadableStream.from(encodeChunks(chunks)));
  }
  await writer.close();
}

/** Reads the entries only as fast as the result is consumed, and stops when it is abandoned. */
export async function* streamZip(
  entries: Sequence<ZipEntry>,
  options: ZipOptions = {},
): AsyncGenerator<Uint8Array> {
  const output = new PassThrough();
  writeZip(Writable.toWeb(output), entries, options).catch((error: Error) => output.destroy(error));
  yield* output;
}
