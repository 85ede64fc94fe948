// The routes that need no token: asking for a code, signing in, refreshing and signing out.
import rateLimit from '@fastify/rate-limit';
import { z } from 'zod';
import { Refusal } from '../../domain/refusal.js';
import { accountWords } from '../../locales/accounts.js';
import { countCodeRequest, makeCode } from './codes.js';
import { codeDelivery } from './delivery.js';
import { inTurn } from './inTurn.js';
import { code, done, email, refreshBody, session } from './schemas.js';
import { endSession, refreshSession, startSession } from './sessions.js';
import { admit } from './sites.js';
import { hasSupervisor } from './users.js';

const open = (summary, body, answer) => ({
  schema: { tags: ['Sign-in'], security: [], summary, body, response: { 200: answer } },
});

export async function authRoutes(app, { checkCode }) {
  const { db } = app;
  const deliver = codeDelivery(app.settings, app.output);

  // Loose, since a whole shift signs in from one address. The limits that matter are per e-mail.
  await app.register(rateLimit, {
    max: 600,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new Refusal(429, 'too_many_requests', accountWords.tooManyRequests),
  });

  app.post(
    '/auth/code',
    {
      ...open(
        'Send a one-time code',
        z.object({ email }),
        z.object({ delivery: z.enum(['mail', 'console']) }),
      ),
      config: { rateLimit: { max: 300, timeWindow: '10 minutes' } },
    },
    async ({ body }) => {
      const made = await inTurn(db, async (trx) => {
        await countCodeRequest(trx, body.email);
        // Whoever verifies first runs the shop, so that must be someone who can see the console.
        const consoleOnly = !(await hasSupervisor(trx));
        return { consoleOnly, ...(await makeCode(trx, body.email, 'requested')) };
      });
      return { delivery: await deliver({ email: body.email, ...made }) };
    },
  );

  app.post(
    '/auth/verify',
    open('Sign in with a code', z.object({ email, code }), session),
    async ({ body }) => {
      const started = await inTurn(db, async (trx) => {
        if (!(await checkCode(trx, body.email, body.code))) return null;
        return startSession(trx, await admit(trx, body.email));
      });
      if (!started) throw new Refusal(401, 'wrong_code', accountWords.wrongCode);
      return started;
    },
  );

  app.post('/auth/refresh', open('Renew a session', refreshBody, session), ({ body }) =>
    inTurn(db, (trx) => refreshSession(trx, body.refreshToken)),
  );

  app.post('/auth/sign-out', open('End a session', refreshBody, done), async ({ body }) => {
    await inTurn(db, (trx) => endSession(trx, body.refreshToken));
    return {};
  });
}
