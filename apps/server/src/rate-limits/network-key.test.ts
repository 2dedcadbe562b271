import { expect, it } from 'vitest';
import { getNetworkKey } from './network-key';

it.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:DB8:0001:2:3:4:5:6', '2001:db8:1:2'],
  ['2001:db8::1', '2001:db8:0:0'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2'],
])('counts %s as %s', (ipAddress, expectedKey) => {
  expect(getNetworkKey(ipAddress)).toBe(expectedKey);
});
