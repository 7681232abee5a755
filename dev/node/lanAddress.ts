import { networkInterfaces } from 'node:os';

/** Bridges, containers and VPNs have private addresses too, but no TVs. */
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|vEthernet|utun|tun|tap|wg|tailscale)/;

/** This computer's IPv4 address on its local network. */
export function lanAddress(): string {
  const found = Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'));
  if (!found) throw new Error('This computer is not on a local network.');
  return found.address;
}
