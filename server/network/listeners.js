// What the server opens on one of the PC's addresses: HTTPS, and the set-up page over plain HTTP.
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { networkWords as words } from '../../locales/network.js';
import { expiryOf, makeServerCertificate } from './certificates.js';

const RENEW_AFTER = 86_400_000;

/** Thrown when an address cannot be listened on. The message says what to do about it. */
export class CannotListen extends Error {}

async function listen(server, host, port, setting) {
  try {
    await once(server.listen(port, host), 'listening');
  } catch ({ code, message }) {
    const explain = words.portFaults[code];
    throw new CannotListen(explain?.(port, setting) ?? words.cannotListen(host, message));
  }
  // A failure to accept one connection would otherwise end the process.
  server.on('error', () => {});
  return server.address().port;
}

/** `ports.plain` is null where the server's own listener already has this address. */
export async function openListeners({ address, identity, ports, answerSecurely, answerPlainly }) {
  let pair = await makeServerCertificate(identity, address);
  let madeAt = Date.now();
  // Longer than a phone's pause between polls, which then need no new handshake.
  const secure = https.createServer({ ...pair, keepAliveTimeout: 72_000 }, answerSecurely);
  const plain = http.createServer(answerPlainly);
  const sockets = new Set();
  for (const server of [secure, plain]) {
    server.on('connection', (socket) => {
      sockets.add(socket.once('close', () => sockets.delete(socket)));
    });
  }
  const stopListening = () => [secure, plain].forEach((server) => server.close());

  try {
    return {
      securePort: await listen(secure, address, ports.secure, 'HTTPS_PORT'),
      plainPort: ports.plain === null ? null : await listen(plain, address, ports.plain, 'PORT'),
      expiresAt: () => expiryOf(pair.cert),
      stopListening,
      close() {
        stopListening();
        for (const socket of sockets) socket.destroy();
      },
      // Daily, and in either direction, so that it also mends itself when the PC's clock is set.
      async renew() {
        if (Math.abs(Date.now() - madeAt) < RENEW_AFTER) return;
        pair = await makeServerCertificate(identity, address);
        madeAt = Date.now();
        secure.setSecureContext(pair);
      },
    };
  } catch (error) {
    stopListening();
    throw error;
  }
}
