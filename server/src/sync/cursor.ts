import { ApiError } from '@crm/domain/api/errors';
import { ENTITY_NAMES } from '@crm/domain/schema/registry';
import * as v from 'valibot';

const counterSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const backfillSchema = v.object({
  /** The workspace's change number when the initial sync began. */
  startNumber: counterSchema,
  entityName: v.picklist(ENTITY_NAMES),
  /** The entity's records up to this change number have not been sent yet. */
  upTo: counterSchema,
  sentCount: counterSchema,
  /** Null until a page turns out not to be the last. */
  totalCount: v.nullable(counterSchema),
});

const cursorSchema = v.object({
  /** Every change up to this number has been sent, or will be by the backfill. */
  position: counterSchema,
  /** The newest commit at the time of the page. A restored database does not contain it. */
  commit: v.object({ changeNumber: counterSchema, nonce: v.pipe(v.string(), v.hexadecimal()) }),
  /** Null once the initial sync has finished. */
  backfill: v.nullable(backfillSchema),
});

export type Backfill = v.InferOutput<typeof backfillSchema>;
export type Cursor = v.InferOutput<typeof cursorSchema>;

export function createResyncError(): ApiError {
  return new ApiError(
    'resync',
    'The server does not know this sync position. Sync again from the start.',
  );
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text: string): Cursor {
  try {
    return v.parse(cursorSchema, JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw createResyncError();
  }
}
