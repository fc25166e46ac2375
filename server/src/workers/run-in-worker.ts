import { ApiError, type ErrorBody } from '@crm/domain/api/errors';
import type { Piscina } from 'piscina';

export const MAX_THREAD_COUNT = 2;
const MAX_QUEUED_TASK_COUNT = 32;
const MAX_HEAP_MB = 256;
const IDLE_TIMEOUT_MS = 20_000;
const TASK_TIMEOUT_MS = 120_000;

export interface WorkerTask {
  moduleUrl: string;
  functionName: string;
  input: unknown;
}

/** An `ApiError` is sent as data, because structured cloning drops an error's class and code. */
export type WorkerOutcome = { output: unknown } | ErrorBody;

interface WorkerOptions {
  /**
   * Uses a thread of its own, whose memory is released before the result is returned. The pool
   * does not count such threads, so the caller must limit their concurrency.
   */
  isIsolated?: boolean;
}

type WorkerPool = Piscina<WorkerTask, WorkerOutcome>;

let poolPromise: Promise<WorkerPool> | undefined;

async function createPool(): Promise<WorkerPool> {
  const { Piscina: Pool } = await import('piscina');
  return new Pool({
    filename: import.meta.resolve('./worker-entry.ts'),
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB, maxYoungGenerationSizeMb: 16 },
  });
}

function isOutOfMemoryError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

async function runTask(pool: WorkerPool, task: WorkerTask): Promise<WorkerOutcome> {
  const busyError = new ApiError('unavailable', 'The server is busy. Try again in a moment.');
  if (pool.queueSize >= MAX_QUEUED_TASK_COUNT) throw busyError;

  const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
  try {
    return await pool.run(task, { signal });
  } catch (error) {
    if (signal.aborted) throw busyError;
    if (!isOutOfMemoryError(error)) throw error;
    throw new ApiError('too_large', 'This is too much data at once. Split it into smaller parts.');
  }
}

/**
 * Calls a module's exported function in a worker thread; the main thread never loads the module.
 * `input` and the result must be structured-cloneable, and a Buffer arrives as a Uint8Array.
 * Threads start on first use and exit when idle.
 *
 * @example runInWorker<typeof parseFile>(import.meta.resolve('./parse-file.ts'), 'parseFile', input)
 */
export async function runInWorker<Task extends (input: never) => unknown>(
  moduleUrl: string,
  functionName: string,
  input: Parameters<Task>[0],
  { isIsolated = false }: WorkerOptions = {},
): Promise<Awaited<ReturnType<Task>>> {
  const pool = await (isIsolated ? createPool() : (poolPromise ??= createPool()));
  try {
    const outcome = await runTask(pool, { moduleUrl, functionName, input });
    if ('output' in outcome) return outcome.output as Awaited<ReturnType<Task>>;
    throw new ApiError(outcome.error.code, outcome.error.message, outcome.error.fields);
  } finally {
    if (isIsolated) await pool.destroy();
  }
}
