import { networkInterfaces } from 'node:os';

/** Container bridges, virtual machines and VPN tunnels, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|vmnet|vbox|virbr|u?tun|tailscale|wg)/i;

/** The address at which a phone on the same network reaches this computer. */
export function findLanAddress(interfaces = networkInterfaces()): string {
  const lanInterface = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new Error(
      'No LAN address found. Join the phone’s network, or set REACT_NATIVE_PACKAGER_HOSTNAME.',
    );
  }
  return lanInterface.address;
}
