// Bundles pdf.js twice: as modules that browsers load on demand, and as one page for Android.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';

const PAGE_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; img-src blob: data:; font-src data:";

const clientDirectory = join(import.meta.dirname, '..');
const options = {
  absWorkingDir: clientDirectory,
  bundle: true,
  minify: true,
  format: 'esm',
  target: ['chrome110', 'safari17'],
  loader: { '.wasm': 'binary', '.pfb': 'binary' },
} satisfies BuildOptions;

await build({
  ...options,
  entryPoints: {
    'pdf-renderer': 'src/adapters/pdf/browser-entry.ts',
    'pdf-worker': 'pdfjs-dist/legacy/build/pdf.worker.mjs',
  },
  outdir: 'public/generated',
});

const { outputFiles } = await build({
  ...options,
  entryPoints: ['src/adapters/pdf/android-entry.ts'],
  write: false,
});
await mkdir(join(clientDirectory, 'generated'), { recursive: true });
await writeFile(
  join(clientDirectory, 'generated/pdf-page.html'),
  `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${PAGE_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=6">
<body style="margin:0"><script type="module">${outputFiles[0]?.text}</script></body>`,
);
