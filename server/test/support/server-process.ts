import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** The production entry point in a child process, with a temporary data directory. */
export class ServerProcess {
  url = '';
  #environment;
  #child;

  constructor(environment) {
    this.#environment = environment;
  }

  get dataDirectory() {
    return this.#environment.DATA_DIR;
  }

  get pid() {
    return this.#child.pid;
  }

  /** After `stop`, this starts the server again on the same port and data. */
  async start() {
    const PORT = this.url ? new URL(this.url).port : '0';
    this.#child = spawn(process.execPath, ['--import', '@crm/server/main', '--eval', ''], {
      env: { PATH: process.env.PATH, PORT, ...this.#environment },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.url = await new Promise((resolve, reject) => {
      this.#child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
      createInterface(this.#child.stdout).on('line', (line) => {
        const url = /Listening on (http[^"]+)/.exec(line)?.[1];
        if (url) resolve(url);
        if (line.includes('"level":50')) process.stderr.write(`${line}\n`);
      });
    });
  }

  async stop(signal = 'SIGTERM') {
    if (this.#child.exitCode !== null || this.#child.signalCode !== null) return;
    this.#child.kill(signal);
    await once(this.#child, 'exit');
  }

  async dispose() {
    await this.stop('SIGKILL');
    await rm(this.dataDirectory, { recursive: true, force: true });
  }
}

export async function startServerProcess(environment = {}) {
  const DATA_DIR = environment.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'crm-test-')));
  const server = new ServerProcess({ ...environment, DATA_DIR });
  await server.start();
  return server;
}
