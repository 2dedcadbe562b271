import type { NetworkInterfaceInfo } from 'node:os';
import { expect, it } from 'vitest';
import { findLanAddress } from './lan-address';

function createInterface(address: string, internal = false): NetworkInterfaceInfo[] {
  return [{ address, internal, family: 'IPv4', netmask: '', mac: '', cidr: null }];
}

const lo = createInterface('127.0.0.1', true);

it('skips loopback and virtual interfaces', () => {
  const interfaces = {
    lo,
    docker0: createInterface('172.17.0.1'),
    wlan0: createInterface('192.168.1.5'),
  };

  expect(findLanAddress(interfaces)).toBe('192.168.1.5');
});

it('names the variable to set when there is no network', () => {
  expect(() => findLanAddress({ lo })).toThrow('REACT_NATIVE_PACKAGER_HOSTNAME');
});
