import type { KeyObject } from 'node:crypto';
import { createSignature, isValidSignature } from '../crypto/signature.ts';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

interface Claims {
  /** The account's `authUid`. */
  sub: string;
  /** The session's id. */
  sid: string;
  exp: number;
}

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

// Only this exact header is accepted, so a token cannot choose its own algorithm.
const JWT_HEADER = encodeSegment({ alg: 'HS256', typ: 'JWT' });

export function createAccessToken(
  key: KeyObject,
  subject: { authUid: string; sessionId: string },
  now: Date,
): string {
  const exp = Math.floor(now.getTime() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS;
  const claims: Claims = { sub: subject.authUid, sid: subject.sessionId, exp };
  const message = `${JWT_HEADER}.${encodeSegment(claims)}`;
  return `${message}.${createSignature(key, message)}`;
}

/** Returns the token's session id, or null when the token is forged or expired. */
export function verifyAccessToken(key: KeyObject, token: string, now: Date): string | null {
  const [header, payload = '', signature = '', ...extraSegments] = token.split('.');
  if (header !== JWT_HEADER || extraSegments.length > 0) return null;
  if (!isValidSignature(key, `${header}.${payload}`, signature)) return null;
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString()) as Claims;
  return claims.exp * 1000 > now.getTime() ? claims.sid : null;
}
