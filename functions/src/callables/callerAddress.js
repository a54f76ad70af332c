const IPV6_NETWORK_GROUP_COUNT = 4;

/**
 * Returns the caller's IPv4 address or IPv6 network. Google's front end appends the peer address
 * to X-Forwarded-For; the caller can forge the entries before it.
 */
export function getCallerAddress(headers) {
  const address = headers['x-forwarded-for']?.split(',').at(-1).trim() ?? 'unknown';
  return address.split(':').slice(0, IPV6_NETWORK_GROUP_COUNT).join(':');
}
