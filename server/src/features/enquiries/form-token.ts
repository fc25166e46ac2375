import { ApiError } from '@crm/domain/api/errors';
import { MILLISECONDS_PER_DAY } from '@crm/domain/rules/durations';
import { createSignature, isValidSignature } from '../../crypto/signature.ts';
import type { LinkRequest } from '../links/link-route.ts';

const TOKEN_LIFETIME_MS = MILLISECONDS_PER_DAY;

function buildMessage(linkId: string, issuedAtMs: number): string {
  return `enquiry-form.${linkId}.${issuedAtMs}`;
}

/** Proves that the sender loaded this link's form recently. It needs no cookie and no row. */
export function createFormToken({ services, link }: LinkRequest): string {
  const issuedAtMs = services.clock.now().getTime();
  return `${issuedAtMs}.${createSignature(services.signingKey, buildMessage(link.id, issuedAtMs))}`;
}

/** Throws a 400 error when `token` is forged, expired or from another link. */
export function verifyFormToken(
  { services, link }: LinkRequest,
  token = '',
): { issuedAtMs: number } {
  const [timestamp, signature = ''] = token.split('.');
  const issuedAtMs = Number(timestamp);
  const isAuthentic = isValidSignature(
    services.signingKey,
    buildMessage(link.id, issuedAtMs),
    signature,
  );
  if (!isAuthentic || issuedAtMs + TOKEN_LIFETIME_MS < services.clock.now().getTime()) {
    throw new ApiError(
      'invalid',
      'This page was open for too long. Check your details and send them again.',
    );
  }
  return { issuedAtMs };
}
