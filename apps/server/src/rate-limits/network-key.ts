import ipaddr from 'ipaddr.js';

/** One device controls an IPv6 /64, and one customer of a provider up to a /48. */
export const DEVICE_PREFIX_LENGTH = 64;
export const SITE_PREFIX_LENGTH = 48;

/** An IPv4 address, or the first `ipv6PrefixLength` bits of an IPv6 address. */
export function getNetworkKey(ipAddress: string, ipv6PrefixLength: number): string {
  // A proxy may forward a placeholder such as "unknown".
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/${ipv6PrefixLength}`).toString();
}
