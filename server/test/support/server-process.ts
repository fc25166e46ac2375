import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createTestEnvironment } from './test-environment.ts';

// Jest loads this file too, and has no `import.meta`.
const mainPath = createRequire(join(process.cwd(), 'package.json')).resolve('@crm/server/main');
const ROOT_DIRECTORY = join(mainPath, '../../..');
const { scripts } = JSON.parse(readFileSync(join(ROOT_DIRECTORY, 'package.json'), 'utf8'));
const START_ARGUMENTS = scripts.start.split(' ').slice(1);

/** The command of `npm start` in a child process, with a temporary data directory. */
class ServerProcess {
  url = '';
  /** Pass this to `startServerProcess` for a second process on the same data. */
  environment;
  logLines: string[] = [];
  isErrorLogExpected = false;
  #removeStorage;
  #child;

  constructor({ environment, removeStorage }) {
    this.environment = environment;
    this.#removeStorage = removeStorage;
  }

  get dataDirectory() {
    return this.environment.DATA_DIR;
  }

  get exitCode() {
    return this.#child.exitCode;
  }

  get pid() {
    return this.#child.pid;
  }

  /** After `stop`, this starts the server again on the same port and data. */
  async start() {
    const PORT = this.url ? new URL(this.url).port : this.environment.PORT;
    this.#child = spawn(process.execPath, START_ARGUMENTS, {
      cwd: ROOT_DIRECTORY,
      env: { PATH: process.env.PATH, ...this.environment, PORT },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.url = await new Promise((resolve, reject) => {
      this.#child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
      createInterface(this.#child.stdout).on('line', (line) => {
        this.logLines.push(line);
        const url = /Listening on (http[^"]+)/.exec(line)?.[1];
        if (url) resolve(url);
        if (!this.isErrorLogExpected && /"level":[56]0/.test(line))
          process.stderr.write(`${line}\n`);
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
    await this.#removeStorage();
  }
}

export async function startServerProcess(overrides = {}) {
  const server = new ServerProcess(await createTestEnvironment(overrides));
  await server.start();
  return server;
}
