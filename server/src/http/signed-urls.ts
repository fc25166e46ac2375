import { ApiError } from '@crm/domain/api/errors';
import * as v from 'valibot';
import { createSignature, isValidSignature } from '../crypto/signature.ts';
import type { Services } from '../services.ts';
import type { PublicRequest } from './route.ts';

const URL_LIFETIME_SECONDS = 10 * 60;

/** Both default to empty text, so that a URL without them gets 403 like any bad signature. */
export const signatureQuerySchema = v.object({
  expires: v.optional(v.string(), ''),
  signature: v.optional(v.string(), ''),
});

function buildMessage(path: string, expires: string): string {
  return JSON.stringify(['file-url', path, expires]);
}

export function createExpiredUrlError(): ApiError {
  return new ApiError('forbidden', 'This link has expired or is not valid. Try again.');
}

export function createSignedUrl({ clock, publicUrl, signingKey }: Services, path: string): string {
  const expires = String(Math.floor(clock.now().getTime() / 1000) + URL_LIFETIME_SECONDS);
  const signature = createSignature(signingKey, buildMessage(path, expires));
  return `${publicUrl}${path}?expires=${expires}&signature=${signature}`;
}

/** Once this returns, the path parameters are known to be the ones that the server issued. */
export function assertSignedUrl({
  services: { clock, signingKey },
  http,
  query: { expires, signature },
}: PublicRequest<v.InferOutput<typeof signatureQuerySchema>>): void {
  const isAuthentic = isValidSignature(signingKey, buildMessage(http.req.path, expires), signature);
  if (!isAuthentic || Number(expires) * 1000 < clock.now().getTime()) throw createExpiredUrlError();
}
