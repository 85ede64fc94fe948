// The workbook over HTTP, and how far it has got.
import { Readable } from 'node:stream';
import { z } from 'zod';
import { Refusal } from '../../domain/refusal.js';
import { WORKBOOK_TYPE, workbookRequest } from '../../domain/workbook.js';
import { workbookProblems } from '../../locales/workbook.js';
import { requireSupervisor } from '../accounts/guards.js';
import { routesTagged } from '../accounts/schemas.js';

// Each takes its turn with the saves, and holds a list of the shop's jobs.
export const MOST_AT_ONCE = 3;
// A phone that walks out of range never hangs up.
const STALLED_MS = 120_000;

const described = routesTagged('Export');
const file = {
  description: 'The workbook',
  content: { [WORKBOOK_TYPE]: { schema: z.string().meta({ format: 'binary' }) } },
};
const progress = z.object({
  fraction: z.number().nullable().describe('From 0 to 1; null if this process is making none'),
});

export async function exportRoutes(app) {
  const running = new Set();
  app.addHook('onRequest', requireSupervisor);

  app.get(
    '/export.xlsx',
    {
      ...described('The site’s records as a workbook', file, { querystring: workbookRequest }),
      compress: false,
      exposeHeadRoute: false,
    },
    async ({ user, query }, reply) => {
      const { siteWorkbook } = await import('./workbook.js');
      if (running.size >= MOST_AT_ONCE) {
        throw new Refusal(429, 'busy', workbookProblems.busy, { retryAfter: 60 });
      }
      const run = { userId: user.id, fraction: 0 };
      const onProgress = (fraction) => (run.fraction = fraction);
      const { name, bytes } = siteWorkbook(app.db, user.siteId, {
        ...query,
        now: app.now(),
        onProgress,
      });
      const stream = Readable.from(bytes, { objectMode: false });
      running.add(run);
      stream.on('close', () => running.delete(run));
      // Once it has begun, a failure can only break the connection, and no handler hears of it.
      stream.on('error', (error) => {
        if (reply.raw.headersSent) app.output.error(`GET /export.xlsx: ${error.stack}`);
      });
      reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());
      reply.type(WORKBOOK_TYPE).header('content-disposition', `attachment; filename="${name}"`);
      return reply.send(stream);
    },
  );

  app.get(
    '/export/progress',
    described('How far the caller’s latest workbook has got', progress),
    async ({ user }) => ({
      fraction: [...running].findLast(({ userId }) => userId === user.id)?.fraction ?? null,
    }),
  );
}
