// Which of this PC's addresses are on a shop's network. It imports no package.
import { BlockList, isIP } from 'node:net';

/** As [address, prefix length]. None of these is ever routed on the internet. */
export const PRIVATE_RANGES = [
  ['10.0.0.0', 8],
  ['172.16.0.0', 12],
  ['192.168.0.0', 16],
];

function within(ranges) {
  const list = new BlockList();
  for (const [address, bits] of ranges) list.addSubnet(address, bits, `ipv${isIP(address)}`);
  return (host) => isIP(host) > 0 && list.check(host, `ipv${isIP(host)}`);
}

export const isPrivate = within(PRIVATE_RANGES);

const inLoopbackRange = within([
  ['127.0.0.0', 8],
  ['::1', 128],
]);
export const isLoopback = (host) => host === 'localhost' || inLoopbackRange(host);

export const isEveryAddress = (host) => ['0.0.0.0', '::'].includes(host);

export const originAt = (scheme, host, port) =>
  `${scheme}://${isIP(host) === 6 ? `[${host}]` : host}:${port}`;

const VIRTUAL = /^(docker|br-|virbr|vmnet|vboxnet|utun|tun|wg|bridge)|virtual|vmware/i;
// In a container, or on a PC that runs Hyper-V, this can be the real network.
const PERHAPS_VIRTUAL = /^veth/i;

/** `interfaces` is os.networkInterfaces(). A public address is never chosen unasked. */
export function shopAddresses(interfaces) {
  const found = Object.entries(interfaces)
    .flatMap(([name, addresses]) => addresses.map(({ address }) => ({ name, address })))
    .filter(({ name, address }) => isPrivate(address) && !VIRTUAL.test(name));
  const real = found.filter(({ name }) => !PERHAPS_VIRTUAL.test(name));
  return (real.length > 0 ? real : found).map(({ address }) => address);
}
