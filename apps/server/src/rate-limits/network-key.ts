import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;

/** An IPv4 address, or the /64 prefix of an IPv6 address, because one device controls a /64. */
export function getNetworkKey(ipAddress: string): string {
  const address = ipAddress.replace(/^::ffff:(?=\d+\.)/i, '');
  if (!isIPv6(address)) return address;
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail]
    .slice(0, PREFIX_GROUP_COUNT)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}
