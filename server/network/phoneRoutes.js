// Setup > Phones: how phones reach this server, and the switch that lets them.
import { z } from 'zod';
import { Refusal } from '../../domain/refusal.js';
import { networkWords as words } from '../../locales/network.js';
import { requireSupervisor } from '../accounts/guards.js';
import { routesTagged } from '../accounts/schemas.js';
import { isLoopback } from './addresses.js';

const described = routesTagged('Server');

const phones = z.object({
  way: z
    .enum(['off', 'shop_network', 'own'])
    .describe('`own` is a certificate, proxy or trial that the settings describe'),
  address: z.string().nullable().describe('What phones use, such as https://jobs-7k2f.local:8443'),
  setUpUrls: z.array(z.string()).describe('The set-up page, at each of the PC’s addresses'),
  fingerprint: z.string().nullable().describe('SHA-256 of the root certificate'),
  problem: z.string().nullable(),
  locked: z.string().nullable().describe('Why this caller cannot use the switch'),
});

// Only the loopback listener is unencrypted. A proxy before it says whom it speaks for.
function isAtThisPc({ socket, headers }) {
  const isRelayed = ['forwarded', 'x-forwarded-for', 'x-real-ip'].some((name) => name in headers);
  return isLoopback(socket.remoteAddress) && !socket.encrypted && !isRelayed;
}

function whyLocked(request) {
  const { network, settings } = request.server;
  if (!network) return words.ownWay;
  if (settings.switchFixedBy) return words.fixedBy[settings.switchFixedBy];
  return isAtThisPc(request) ? null : words.onlyAtThePc(network.ownOrigin);
}

/** Null while phones have no way in, or the settings do not say which. */
export function addressForPhones({ network, settings }) {
  if (settings.hasOwnWay) return settings.publicUrl ?? null;
  return network?.on && network.isOpen ? network.origin() : null;
}

function describePhones(request) {
  const { network, settings } = request.server;
  const closed = { setUpUrls: [], fingerprint: null, problem: null };
  const answer = {
    ...closed,
    address: addressForPhones(request.server),
    locked: whyLocked(request),
  };
  if (settings.hasOwnWay) return { ...answer, way: 'own' };
  if (!network?.on) return { ...answer, way: 'off' };
  const { setUpUrls, fingerprint, problem } = network;
  return {
    ...answer,
    way: 'shop_network',
    setUpUrls,
    fingerprint,
    problem: problem ?? (isLoopback(settings.onlyHost) ? words.onlyThisPc : null),
  };
}

export async function phoneRoutes(app) {
  app.addHook('onRequest', requireSupervisor);

  app.get('/server/phones', described('How phones reach this server', phones), async (request) =>
    describePhones(request),
  );

  app.put(
    '/server/phones',
    described('Open or close the shop network, from the server’s own PC', phones, {
      body: z.object({ on: z.boolean() }),
    }),
    async (request) => {
      const locked = whyLocked(request);
      if (locked) throw new Refusal(422, 'switch_locked', locked);
      await app.network.turn(request.body.on).catch((error) => {
        throw new Refusal(422, 'not_saved', words.notSaved(error.message));
      });
      return describePhones(request);
    },
  );
}
