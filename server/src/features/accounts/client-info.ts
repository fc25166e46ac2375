import { createSignature } from '../../crypto/signature.ts';
import { getClientAddress } from '../../http/client-address.ts';
import type { PublicRequest } from '../../http/route.ts';

const MAX_USER_AGENT_LENGTH = 300;

/** Where a request comes from. */
export interface ClientInfo {
  /** A keyed hash, so that no IP address is stored. */
  addressHash: string;
  userAgent: string | null;
}

export function getClientInfo(request: PublicRequest): ClientInfo {
  const { services, http } = request;
  return {
    addressHash: createSignature(services.signingKey, `address.${getClientAddress(request)}`),
    userAgent: http.req.header('User-Agent')?.slice(0, MAX_USER_AGENT_LENGTH) || null,
  };
}
