import { expect, it } from 'vitest';
import { getNetworkKey } from './network-key';

it.each([
  ['192.0.2.1', 64, '192.0.2.1'],
  ['::ffff:192.0.2.1', 64, '192.0.2.1'],
  ['2001:DB8:0001:2:3:4:5:6', 64, '2001:db8:1:2::'],
  ['2001:DB8:0001:2:3:4:5:6', 48, '2001:db8:1::'],
  ['2001:db8::1', 64, '2001:db8::'],
  ['2001:db8::2:3:4:5:6', 64, '2001:db8:0:2::'],
  ['unknown', 64, 'unknown'],
])('counts %s with a prefix of %i bits as %s', (ipAddress, prefixLength, expectedKey) => {
  expect(getNetworkKey(ipAddress, prefixLength)).toBe(expectedKey);
});
