// Setup > Users: a supervisor adds people, sets their roles and issues codes.
import { z } from 'zod';
import { accountWords } from '../../locales/accounts.js';
import { addressForPhones } from '../network/phoneRoutes.js';
import { listAccountEvents, listRoleChanges } from './events.js';
import { requireSupervisor } from './guards.js';
import { inTurn } from './inTurn.js';
import { email, idParams, listedUser, name, role, routesTagged } from './schemas.js';
import { addUser, changeUser, issueCodeToColleague, listUsers } from './users.js';

const mailbox = email.nullable().describe('Null for someone with no mailbox');
const newUser = z
  .object({ id: z.uuid().optional(), email: mailbox.optional(), name: name.optional(), role })
  .refine((user) => user.email || user.name, { error: accountWords.nameOrEmail, path: ['name'] });
const userChanges = z
  .object({ email: mailbox, name, role })
  .partial()
  .extend({ version: z.int().min(0) });
const issuedCode = z.object({
  email: z.string(),
  code: z.string(),
  expiresAt: z.string(),
  address: z.string().nullable().describe('Where phones reach the server, if it knows'),
});
const accountEvent = z.object({
  id: z.string(),
  userId: z.string(),
  byUserId: z.string().nullable(),
  action: z.enum(['role_set', 'email_changed', 'code_issued', 'signed_out']),
  detail: z.string().nullable(),
  at: z.string(),
});
const roleChange = accountEvent
  .omit({ action: true, detail: true })
  .extend({ from: listedUser.shape.role, to: listedUser.shape.role });

const described = routesTagged('Users');

export async function userRoutes(app) {
  const { db } = app;
  app.addHook('onRequest', requireSupervisor);

  app.get(
    '/users',
    described('List the people of the site', z.object({ users: z.array(listedUser) })),
    async ({ user }) => ({ users: await listUsers(db, user.siteId) }),
  );

  app.post('/users', described('Add a person', listedUser, { body: newUser }), ({ body, user }) =>
    inTurn(db, (trx) => addUser(trx, { ...body, siteId: user.siteId }, user)),
  );

  app.put(
    '/users/:id',
    described('Change a name, address or role', listedUser, {
      params: idParams,
      body: userChanges,
    }),
    ({ params, body, user }) => inTurn(db, (trx) => changeUser(trx, params.id, body, user)),
  );

  app.post(
    '/users/:id/code',
    described('Issue a sign-in code, for an invitation or to read out', issuedCode, {
      params: idParams,
    }),
    async ({ params, user }) => {
      const issued = await inTurn(db, (trx) => issueCodeToColleague(trx, params.id, user));
      app.output.log(`${user.email} issued a code to ${issued.email}`);
      return { ...issued, address: addressForPhones(app) };
    },
  );

  app.get(
    '/account-events',
    described('The latest 200 account events', z.object({ events: z.array(accountEvent) })),
    async ({ user }) => ({ events: await listAccountEvents(db, user.siteId) }),
  );

  app.get(
    '/account-events/roles',
    described('Every change of role', z.object({ changes: z.array(roleChange) })),
    async ({ user }) => ({ changes: await listRoleChanges(db, user.siteId) }),
  );
}
