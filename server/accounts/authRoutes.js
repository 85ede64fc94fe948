// The routes that need no token: asking for a code, signing in, refreshing and signing out.
import rateLimit from '@fastify/rate-limit';
import { z } from 'zod';
import { Refusal } from '../../domain/refusal.js';
import { accountWords } from '../../locales/accounts.js';
import { deliverCode } from './delivery.js';
import { inTurn } from './inTurn.js';
import { signInOptions, signInWithPasskey } from './passkeys.js';
import {
  androidAssociation,
  appleAssociation,
  relyingParty,
  requireRelyingParty,
} from './relyingParty.js';
import * as shapes from './schemas.js';
import { endSession, refreshSession, startSession } from './sessions.js';
import { admit } from './sites.js';

const described = shapes.routesTagged('Sign-in', { security: [] });

const verifyBody = z
  .object({ email: shapes.email, code: shapes.code, passkey: shapes.webauthnAnswer })
  .partial()
  .refine(({ email, code, passkey }) => passkey || (email && code), accountWords.codeOrPasskey);
const delivery = z.object({ delivery: z.enum(['mail', 'console']) });
const availability = z.object({
  rpId: z.string().nullable(),
  ios: z.boolean(),
  android: z.boolean(),
});

export async function authRoutes(app, { checkCode }) {
  const { db, settings } = app;

  // Loose, since a whole shift signs in from one address. The limits that matter are per e-mail.
  await app.register(rateLimit, {
    max: 600,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new Refusal(429, 'too_many_requests', accountWords.tooManyRequests),
  });

  async function signInWithCode({ email, code }) {
    const session = await inTurn(db, async (trx) =>
      (await checkCode(trx, email, code)) ? startSession(trx, await admit(trx, email)) : null,
    );
    if (!session) throw new Refusal(401, 'wrong_code', accountWords.wrongCode);
    return session;
  }

  app.post(
    '/auth/code',
    {
      ...described('Send a one-time code', delivery, { body: z.object({ email: shapes.email }) }),
      config: { rateLimit: { max: 300, timeWindow: '10 minutes' } },
    },
    async ({ body }) => ({ delivery: await deliverCode(app, body.email) }),
  );

  app.post(
    '/auth/verify',
    described('Sign in with a code or a passkey', shapes.session, { body: verifyBody }),
    async (request) =>
      request.body.passkey
        ? signInWithPasskey(db, requireRelyingParty(request), request.body.passkey)
        : signInWithCode(request.body),
  );

  app.post(
    '/auth/refresh',
    described('Renew a session', shapes.session, { body: shapes.refreshBody }),
    ({ body }) => inTurn(db, (trx) => refreshSession(trx, body.refreshToken)),
  );

  app.post(
    '/auth/sign-out',
    described('End a session', shapes.done, { body: shapes.refreshBody }),
    async ({ body }) => {
      await inTurn(db, (trx) => endSession(trx, body.refreshToken));
      return {};
    },
  );

  app.post(
    '/auth/passkey-options',
    described('Start a sign-in with a passkey', shapes.webauthnOptions),
    async (request) => signInOptions(db, requireRelyingParty(request)),
  );

  app.get(
    '/passkeys/available',
    described('Where passkeys work', availability),
    async (request) => {
      const { id = null, ios = false, android = false } = relyingParty(request) ?? {};
      return { rpId: id, ios, android };
    },
  );

  app.get(
    '/.well-known/apple-app-site-association',
    described('The iOS apps that may use passkeys', z.looseObject({})),
    async () => appleAssociation(settings),
  );

  app.get(
    '/.well-known/assetlinks.json',
    described('The Android app that may use passkeys', z.array(z.looseObject({}))),
    async () => androidAssociation(settings),
  );
}
