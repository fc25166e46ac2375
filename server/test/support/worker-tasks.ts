import { isMainThread, threadId } from 'node:worker_threads';
import { ApiError } from '@crm/domain/api/errors';

export function echoInput(input) {
  return { input, isMainThread };
}

export function getThreadId() {
  return threadId;
}

export function throwApiError() {
  throw new ApiError('invalid', 'This file is damaged.');
}
