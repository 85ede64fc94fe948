// A thread that answers mDNS questions for the server's name. The library ends its whole process on
// some network faults, and here that ends only the thread. Its release is pinned, since two of its
// habits are corrected from outside.
import os from 'node:os';
import { parentPort, workerData } from 'node:worker_threads';
import { getResponder } from '@homebridge/ciao';
import { NSECRecord } from '@homebridge/ciao/lib/coder/records/NSECRecord.js';

const { name, port, addresses } = workerData;
const label = name.replace(/\.local$/, '');

// The library takes each interface's first address, so this thread is shown only those that serve.
const { networkInterfaces } = os;
os.networkInterfaces = () =>
  Object.fromEntries(
    Object.entries(networkInterfaces()).map(([id, all]) => [
      id,
      all.filter(({ address, internal }) => internal || addresses.includes(address)),
    ]),
  );

const service = getResponder({ interface: [...addresses], excludeIpv6: true }).createService({
  name: label,
  hostname: label,
  type: 'https',
  port,
  restrictedAddresses: addresses,
  disabledIpv6: true,
  // With no text record the library takes its own announcement for a rival's.
  txt: { path: '/app/' },
});

// The library says that the name has an IPv6 address too, and a phone may wait seconds for it.
const [IPV4_RECORD, SECONDS_KEPT] = [1, 120];
service.addressNSECRecord = () =>
  new NSECRecord(`${name}.`, `${name}.`, [IPV4_RECORD], SECONDS_KEPT, true);

// On a clash the library picks another name, which no certificate covers and no phone knows.
service.on('name-change', () => {
  parentPort.postMessage('nameTaken');
  process.exit();
});

await service.advertise();
parentPort.postMessage('announced');
