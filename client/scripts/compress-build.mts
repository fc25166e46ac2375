// Writes a Brotli and a gzip copy beside each built file, so the server compresses nothing itself.
import { glob, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const buildDirectory = join(import.meta.dirname, '../dist');
// The two levels above this one take over ten times as long.
const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compressFile(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, brotliOptions));
  await writeFile(
    `${path}.gz`,
    await promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }),
  );
}

const paths = await Array.fromAsync(
  glob('**/*.{html,js,mjs,css,json,webmanifest,svg,wasm,ttf}', { cwd: buildDirectory }),
);
await Promise.all(paths.map((path) => compressFile(join(buildDirectory, path))));
