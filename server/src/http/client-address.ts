import ipaddr from 'ipaddr.js';
import type { PublicRequest } from './route.ts';

/** Some proxies write `203.0.113.7:4711` or `[2001:db8::1]:4711`. */
function removePort(address: string): string {
  return address.replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
}

/** An IPv6 subscriber controls a whole /64 network, so its addresses count as one. */
function groupAddress(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  if (parsed instanceof ipaddr.IPv4) return parsed.toString();
  return `${new ipaddr.IPv6([...parsed.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`;
}

/** The key for per-address throttles. Only the trusted proxies' `X-Forwarded-For` entries count. */
export function getClientAddress({
  services,
  http,
}: Pick<PublicRequest, 'services' | 'http'>): string {
  const forwardedAddresses = http.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [...forwardedAddresses, http.env.incoming.socket.remoteAddress];
  const clientIndex = Math.max(0, hops.length - 1 - services.settings.trustedProxyCount);
  return groupAddress(removePort(hops[clientIndex]?.trim() ?? ''));
}
