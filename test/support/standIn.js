// The stand-in: the real server on a throw-away database, with fixed users and any code accepted.
import { conflict } from '../../domain/rules/guards.js';
import { ROLES } from '../../domain/roles.js';
import { TABLE_STEP } from '../../domain/tables/index.js';
import { inTurn } from '../../server/accounts/inTurn.js';
import { addSite } from '../../server/accounts/sites.js';
import { addUser } from '../../server/accounts/users.js';
import { buildServer } from '../../server/app.js';
import { openTestDatabase } from './database.js';

// operator@shop.test, operator2@shop.test, inspector@shop.test, and so on.
export const STAFF = ROLES.flatMap((role) => [role, `${role}2`].map((who) => ({ who, role })));
export const emailOf = (who) => `${who}@shop.test`;

const hireStaff = (db) =>
  inTurn(db, async (trx) => {
    const { siteId } = await addSite(trx, 'Shop', { email: emailOf('supervisor') });
    for (const { who, role } of STAFF) await addUser(trx, { email: emailOf(who), role, siteId });
  });

// `offline` drops connections, `fail` answers 500, and `conflict` answers every change with 409.
// They are set by POST /stand-in, where `expire` ends every session.
function addSwitches(app) {
  const switches = { offline: false, fail: false, conflict: false };
  app.post('/stand-in', async ({ body: { expire, ...wanted } }) => {
    if (expire) await app.db.deleteFrom('tokens').execute();
    return Object.assign(switches, wanted);
  });
  app.addHook('preHandler', async (request, reply) => {
    if (request.url === '/stand-in') return;
    if (switches.offline) return reply.hijack().raw.destroy();
    if (switches.fail)
      return reply.code(500).send({ code: 'server_error', message: 'Switched to fail' });
    if (switches.conflict && request.url === '/changes') {
      const site = await app.db.selectFrom('sites').selectAll().executeTakeFirst();
      const results = request.body.changes.map(({ id }) => ({
        id,
        status: 409,
        ...conflict().body,
      }));
      return reply.send({ results, cursor: `${site.epoch}.${site.seq}`, step: TABLE_STEP });
    }
  });
}

// Given a `db` that already has a shop, it serves that one. The caller then closes it.
export async function openStandIn({ db: given, ...options } = {}) {
  const db = given ?? (await openTestDatabase());
  if (!(await db.selectFrom('sites').select('id').executeTakeFirst())) await hireStaff(db);
  const app = await buildServer({ db, checkCode: () => true, extend: addSwitches, ...options });

  async function call(method, url, payload, headers) {
    const reply = await app.inject({ method, url, payload, headers });
    return { status: reply.statusCode, body: reply.json() };
  }

  async function signIn(who) {
    const { body } = await call('POST', '/auth/verify', { email: emailOf(who), code: '000000' });
    const authorization = `Bearer ${body.token}`;
    return {
      ...body,
      call: (method, url, payload, headers) =>
        call(method, url, payload, { authorization, ...headers }),
    };
  }

  return {
    app,
    db,
    signIn,
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    expireSessions: () => db.deleteFrom('tokens').execute(),
    async close() {
      await app.close();
      if (!given) await db.destroy();
    },
  };
}
