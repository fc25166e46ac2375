// Runs after `expo export`, because the service worker lists the exported files with their hashes.
import { join } from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const MAX_FILE_BYTES = 16 * 1024 * 1024;

const clientDirectory = join(import.meta.dirname, '..');
const outputDirectory = join(clientDirectory, 'dist');

const { manifestEntries, warnings } = await getManifest({
  globDirectory: outputDirectory,
  globPatterns: ['**/*'],
  globIgnores: ['service-worker.js', 'metadata.json', '**/*.{br,gz,map}'],
  // These names contain a hash, so the browser's HTTP cache can supply the files.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

await build({
  entryPoints: [join(clientDirectory, 'src/adapters/browser/service-worker.ts')],
  outdir: outputDirectory,
  bundle: true,
  minify: true,
  define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries) },
});
