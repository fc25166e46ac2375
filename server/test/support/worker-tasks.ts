import { isMainThread } from 'node:worker_threads';
import { ApiError } from '@crm/domain/api/errors';

export function echoInput(input) {
  return { input, isMainThread };
}

export function throwApiError() {
  throw new ApiError('invalid', 'This file is damaged.');
}
