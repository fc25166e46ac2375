import { createHmac, type KeyObject, timingSafeEqual } from 'node:crypto';

/** HMAC-SHA256. Start `message` with its purpose, so that a signature serves only that purpose. */
export function createSignature(key: KeyObject, message: string): string {
  return createHmac('sha256', key).update(message).digest('base64url');
}

export function isValidSignature(key: KeyObject, message: string, signature: string): boolean {
  const expected = Buffer.from(createSignature(key, message));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
