import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_PART_COUNT = 4;

/** Returns the IPv4 address, or the /64 prefix of an IPv6 address, since one client owns all of it. */
export function getClientAddress({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
    : address.toString();
}
