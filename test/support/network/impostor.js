// Servers whose certificates come from a shop's own issuer, as someone with a backup could make.
import { once } from 'node:events';
import https from 'node:https';
import { makeServerCertificate } from '../../../server/network/certificates.js';

/** Listens on loopback under this name, and answers with its port. `t.after` closes it. */
export async function serveAs(t, identity, name) {
  const pair = await makeServerCertificate({ ...identity, name }, '127.0.0.1');
  const server = https.createServer(pair, (_, response) => response.end('Believed'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return server.address().port;
}
