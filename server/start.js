// Starts the server with Node's compile cache, which makes later starts quicker and smaller.
// This file is JavaScript, because one uncached TypeScript file would load the type stripper.
import { enableCompileCache, flushCompileCache } from 'node:module';
import { join } from 'node:path';

// Worker threads inherit the variable, and so the cache.
process.env.NODE_COMPILE_CACHE ??= join(import.meta.dirname, '../node_modules/.cache/server');
enableCompileCache();
await import('./src/main.ts');
flushCompileCache();
