import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { after } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));

export const CLIENT_DIRECTORY = join(import.meta.dirname, '../../client');
export const PINS = ['current', 'backup'].map((key) =>
  createHash('sha256').update(key).digest('base64'),
);
export const SERVER_SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: 'https://crm.example.com',
  EXPO_PUBLIC_SERVER_PINS: PINS.join(),
};

export function runExpo(
  commandArguments,
  { cwd = CLIENT_DIRECTORY, settings = SERVER_SETTINGS } = {},
) {
  const env = { ...process.env, ...settings, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...commandArguments], { cwd, env });
}

/** It lies inside the client, so that packages resolve from it. It is removed after the tests. */
export async function createScratchDirectory() {
  const parentDirectory = join(CLIENT_DIRECTORY, '.expo');
  await mkdir(parentDirectory, { recursive: true });
  const directory = await mkdtemp(join(parentDirectory, 'scratch-'));
  after(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
