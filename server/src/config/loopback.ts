import ipaddr from 'ipaddr.js';

/** `host` is a name or an IP address. An IPv6 address may be in brackets, as in a URL. */
export function isLoopbackHost(host: string): boolean {
  const address = host.replace(/^\[(.*)\]$/, '$1');
  if (!ipaddr.isValid(address)) return address === 'localhost';
  return ipaddr.process(address).range() === 'loopback';
}
