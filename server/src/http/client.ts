import type { MiddlewareHandler } from 'hono';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import type { HttpEnvironment } from './environment';

const IPV6_NETWORK_GROUPS = 4;

/** One subscriber has a whole IPv6 /64, so all of it counts as one client. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';

  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? parsed.parts.slice(0, IPV6_NETWORK_GROUPS).join(':')
    : parsed.toString();
}

/** X-Forwarded-For is believed only as far as trusted proxies wrote it. */
export function identifyClient(trustedProxies: string[]): MiddlewareHandler<HttpEnvironment> {
  const isTrusted = proxyAddress.compile(trustedProxies);

  return (context, next) => {
    context.set('client', networkOf(proxyAddress(context.env.incoming, isTrusted)));
    return next();
  };
}
