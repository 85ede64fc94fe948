// The page that sets a phone up, and the root that it installs. Nothing else goes out unencrypted.
import Fastify from 'fastify';
import { answerNoSuchRoute } from '../http/errors.js';
import { PAGE_POLICY, setUpPage } from './setUpPage.js';

export const SET_UP_PATH = '/phone';

const hidden = { schema: { hide: true } };

export async function setUpRoutes(app, { network }) {
  app.addHook('onRequest', async (_, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
    if (!network.isOpen) await answerNoSuchRoute();
  });

  app.get(SET_UP_PATH, hidden, async ({ headers, query, socket }, reply) => {
    const byName = network.origin();
    const byAddress = network.origin(socket.localAddress);
    const { identity, fingerprint } = network;
    reply.type('text/html; charset=utf-8');
    reply.header('content-security-policy', `${PAGE_POLICY}; connect-src ${byName} ${byAddress}`);
    return setUpPage({
      asked: query.for,
      userAgent: headers['user-agent'],
      name: identity.name,
      fingerprint,
      byName,
      byAddress,
    });
  });

  // This type is what makes Safari offer to install it.
  app.get('/shop-ca.crt', hidden, async (_, reply) =>
    reply.type('application/x-x509-ca-cert').send(network.identity.root),
  );
}

/** A server of its own, so that no route of the API can ever be reached through it. */
export async function plainServer(network) {
  const app = Fastify();
  app.register(setUpRoutes, { network });
  app.setNotFoundHandler(({ method, url }, reply) =>
    method === 'GET' && /^\/(app|$)/.test(url)
      ? reply.redirect(SET_UP_PATH)
      : reply.code(404).send(),
  );
  await app.ready();
  return app;
}
