import { formatCount } from '@crm/domain/format/count';
import {
  addMilliseconds,
  MILLISECONDS_PER_HOUR,
  MILLISECONDS_PER_MINUTE,
} from '@crm/domain/rules/durations';
import { sql } from 'kysely';
import { createSignature } from '../../crypto/signature.ts';
import type { Connection } from '../../database/database.ts';
import { RateLimitError } from '../../http/rate-limit-error.ts';
import type { Services } from '../../services.ts';

/** Allows `limit` uses in a window that starts with the first. All processes share the count. */
export interface Throttle {
  /** A purpose, then what is counted: `['enquiry', address]`. Only its keyed hash is stored. */
  key: readonly string[];
  limit: number;
  windowMs: number;
  /** The refusal's first sentence. The second says how long to wait. */
  message?: string;
}

/** `Transaction` satisfies this interface. */
export interface ThrottleContext {
  services: Pick<Services, 'signingKey' | 'clock'>;
  connection: Connection;
}

interface ThrottleState {
  useCount: number;
  expiresAt: string;
}

function hashKey({ services }: ThrottleContext, { key }: Throttle): string {
  return createSignature(services.signingKey, `throttle.${JSON.stringify(key)}`);
}

function createRefusal(
  { services }: ThrottleContext,
  { message = 'There have been too many tries.' }: Throttle,
  { expiresAt }: ThrottleState,
): RateLimitError {
  const waitMs = Date.parse(expiresAt) - services.clock.now().getTime();
  const duration =
    waitMs > MILLISECONDS_PER_HOUR
      ? formatCount(Math.ceil(waitMs / MILLISECONDS_PER_HOUR), 'hour')
      : formatCount(Math.ceil(waitMs / MILLISECONDS_PER_MINUTE), 'minute');
  return new RateLimitError(`${message} Try again in ${duration}.`, waitMs);
}

/** The upsert locks the row until the commit, so concurrent uses are counted one at a time. */
function addUses(
  context: ThrottleContext,
  throttle: Throttle,
  useCount: number,
): Promise<ThrottleState> {
  const now = context.services.clock.now().toISOString();
  const expiresAt = addMilliseconds(now, throttle.windowMs);
  const isExpired = sql`"throttles"."expiresAt" <= ${now}`;
  return context.connection.db
    .insertInto('throttles')
    .values({ keyHash: hashKey(context, throttle), useCount, expiresAt })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        useCount: sql`excluded."useCount" + case when ${isExpired} then 0 else "throttles"."useCount" end`,
        expiresAt: sql`case when ${isExpired} then excluded."expiresAt" else "throttles"."expiresAt" end`,
      }),
    )
    .returning(['useCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
}

/** Throws a 429 error past the limit. The uses count only if the transaction commits. */
export async function consumeThrottle(
  context: ThrottleContext,
  throttle: Throttle,
  useCount = 1,
): Promise<void> {
  const state = await addUses(context, throttle, useCount);
  if (state.useCount > throttle.limit) throw createRefusal(context, throttle, state);
}

/** Takes back uses that the same transaction consumed. */
export async function refundThrottle(
  context: ThrottleContext,
  throttle: Throttle,
  useCount = 1,
): Promise<void> {
  await context.connection.db
    .updateTable('throttles')
    .set((eb) => ({ useCount: eb('useCount', '-', useCount) }))
    .where('keyHash', '=', hashKey(context, throttle))
    .execute();
}

/** Returns false, and counts nothing, past the limit. */
export async function tryConsumeThrottle(
  context: ThrottleContext,
  throttle: Throttle,
  useCount = 1,
): Promise<boolean> {
  const state = await addUses(context, throttle, useCount);
  if (state.useCount <= throttle.limit) return true;
  await refundThrottle(context, throttle, useCount);
  return false;
}

/** Returns false when `key` was already claimed within `windowMs`, as by a retried request. */
export function claimFirstAttempt(
  context: ThrottleContext,
  key: Throttle['key'],
  windowMs = MILLISECONDS_PER_MINUTE,
): Promise<boolean> {
  return tryConsumeThrottle(context, { key, limit: 1, windowMs });
}

/** Throws a 429 error when no use is left. It only reads, so it suits a check before costly work. */
export async function assertNotThrottled(
  context: ThrottleContext,
  throttle: Throttle,
): Promise<void> {
  const state = await context.connection.db
    .selectFrom('throttles')
    .select(['useCount', 'expiresAt'])
    .where('keyHash', '=', hashKey(context, throttle))
    .where('expiresAt', '>', context.services.clock.now().toISOString())
    .executeTakeFirst();
  if (state && state.useCount >= throttle.limit) throw createRefusal(context, throttle, state);
}

export async function resetThrottle(context: ThrottleContext, throttle: Throttle): Promise<void> {
  await context.connection.db
    .deleteFrom('throttles')
    .where('keyHash', '=', hashKey(context, throttle))
    .execute();
}
