// Builds what the browser loads outside Metro's bundle: SQLite, the QR decoder and the CSS.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const clientDirectory = join(import.meta.dirname, '..');
const outputDirectory = join(clientDirectory, 'public/generated');

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: clientDirectory,
  entryPoints: {
    'sql-worker': 'src/adapters/browser/sql-worker.ts',
    sqlite3: '@sqlite.org/sqlite-wasm/sqlite3.wasm',
    'qr-decoder': 'src/adapters/browser/qr-decoder.ts',
    'zxing-reader': 'zxing-wasm/reader/zxing_reader.wasm',
    page: 'src/adapters/browser/page.css',
  },
  outdir: outputDirectory,
  bundle: true,
  minify: true,
  format: 'esm',
  loader: { '.woff2': 'file', '.wasm': 'copy' },
});
