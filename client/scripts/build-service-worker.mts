// Runs after `expo export`, because the service worker lists the exported files with their hashes.
import { hash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { build } from 'esbuild';
import type { PrecacheEntry } from 'workbox-precaching';

const HASHED_NAME_PATTERN = /[.-][0-9a-f]{32}[.@]/;

const clientDirectory = join(import.meta.dirname, '..');
const outputDirectory = join(clientDirectory, 'dist');

/** A name that contains a hash needs no revision, so the browser's HTTP cache can supply the file. */
function createPrecacheEntry(path: string): PrecacheEntry {
  const url = `/${path.replaceAll(sep, '/')}`;
  if (HASHED_NAME_PATTERN.test(path)) return { url, revision: null };
  return { url, revision: hash('sha256', readFileSync(join(outputDirectory, path))) };
}

const paths = globSync('**/*.*', {
  cwd: outputDirectory,
  exclude: ['service-worker.js', 'metadata.json', '**/*.{br,gz,map}'],
});

await build({
  entryPoints: [join(clientDirectory, 'src/adapters/browser/service-worker.ts')],
  outdir: outputDirectory,
  bundle: true,
  minify: true,
  define: { 'self.__WB_MANIFEST': JSON.stringify(paths.toSorted().map(createPrecacheEntry)) },
});
