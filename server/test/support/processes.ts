import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { readSettings } from '../../src/config/settings.ts';
import { openDatabase } from '../../src/database/open-database.ts';
import { ApiClient } from './api-client.ts';
import { startServerProcess } from './server-process.ts';
import { createTestEnvironment } from './test-environment.ts';

// What these functions create is removed when the calling test or file ends.

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'crm-test-'));
  after(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function createTemporaryEnvironment() {
  const { environment, removeStorage } = await createTestEnvironment();
  after(removeStorage);
  return environment;
}

export async function openTemporaryDatabase(environment) {
  const database = await openDatabase(readSettings(environment));
  after(() => database.close());
  return database;
}

export async function startTemporaryProcess(overrides = {}) {
  const server = await startServerProcess(overrides);
  after(() => server.dispose());
  return server;
}

/** Runs a file of `server/src` until it exits. */
export function runEntryPoint([relativePath, ...commandArguments], env) {
  const path = join(import.meta.dirname, '../../src', relativePath);
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [path, ...commandArguments],
      { env, timeout: 60_000 },
      (error, _stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stderr }),
    );
  });
}

/** The same session, through another server. */
export function connectThrough(server, { token }) {
  return new ApiClient(server.url, { token });
}
