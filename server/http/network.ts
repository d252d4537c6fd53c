import { isIP } from 'node:net';

import ipaddr from 'ipaddr.js';

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** What rate limits count against. An IPv6 client has a whole /64 to choose its address from. */
export function networkOf(ip: string): string {
    if (!ipaddr.isValid(ip)) return ip;
    const address = ipaddr.process(ip);
    return address instanceof ipaddr.IPv6 ? `${address.parts.slice(0, 4).join(':')}/64` : address.toString();
}

/** Stricter than Fastify, which reads "1" as the address 0.0.0.1 and so trusts nobody. */
export function isProxyList(list: string): boolean {
    return list.split(',').every((item) => NAMED_RANGES.includes(item.trim()) || isIP(item.trim().split('/')[0]) > 0);
}
