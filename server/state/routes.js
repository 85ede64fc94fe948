// The server's own state: for a monitor at /health, and for a supervisor under Setup.
import { setTimeout as pause } from 'node:timers/promises';
import { z } from 'zod';
import { Refusal } from '../../domain/refusal.js';
import { serverWords } from '../../locales/server.js';
import { requireSupervisor } from '../accounts/guards.js';
import { routesTagged } from '../accounts/schemas.js';
import { addressForPhones } from '../network/phoneRoutes.js';
import { serverState, stateShape } from './serverState.js';

const PRODUCT = 'welding-job-tracker';
// A large shop's backup takes longer than a phone waits. It then shows at the next look.
const PATIENCE = 8000;

const described = routesTagged('Server');

const forAWhile = (work) => Promise.race([work, pause(PATIENCE, null, { ref: false })]);

export async function healthRoute(app) {
  const ready = z.object({
    status: z.literal('ok'),
    product: z.string(),
    address: z.string().optional().describe('Where phones reach the server, if it knows'),
  });
  app.get('/health', described('Is the server ready', ready, { security: [] }), async () => {
    await app.db.selectFrom('accountLock').select('turns').execute();
    if ((await app.disk.state()).level === 'full') {
      throw new Refusal(507, 'disk_full', serverWords.diskFull, { product: PRODUCT });
    }
    return { status: 'ok', product: PRODUCT, address: addressForPhones(app) ?? undefined };
  });
}

export async function stateRoutes(app) {
  const { backups, mail } = app;
  app.addHook('onRequest', requireSupervisor);

  app.get(
    '/server',
    described('Backups, free space, mail and the certificate', stateShape),
    async ({ user }) => {
      // A new shop need not wait an hour to learn whether its backups work.
      if (backups && !backups.state.lastAt && !backups.state.problem)
        await forAWhile(backups.look());
      return serverState(app, user.siteId);
    },
  );

  app.post(
    '/server/check',
    described('Try today’s backup and the mail server again', stateShape),
    async ({ user }) => {
      await forAWhile(Promise.all([backups?.look(), mail?.check(user.siteId)]));
      return serverState(app, user.siteId);
    },
  );
}
