import { ApiError } from '@crm/domain/api/errors';
import type { WorkerOutcome, WorkerTask } from './run-in-worker.ts';

type TaskModule = Record<string, ((input: unknown) => unknown) | undefined>;

export default async function runWorkerTask({
  moduleUrl,
  functionName,
  input,
}: WorkerTask): Promise<WorkerOutcome> {
  const taskFunction = ((await import(moduleUrl)) as TaskModule)[functionName];
  if (!taskFunction) throw new Error(`${moduleUrl} does not export "${functionName}"`);
  try {
    return { output: await taskFunction(input) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error: { code: error.code, message: error.message, fields: error.fields } };
  }
}
