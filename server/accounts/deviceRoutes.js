// Setup > Devices: each device describes itself, and a supervisor lists them and signs one out.
import { z } from 'zod';
import { textSchema } from '../../domain/fields.js';
import { listDevices, noteDevice, signOutDevice } from './devices.js';
import { requireSupervisor, tokenOf } from './guards.js';
import { inTurn } from './inTurn.js';
import { done, idParams, routesTagged } from './schemas.js';

const described = routesTagged('Devices');
const supervised = (...description) => ({
  ...described(...description),
  onRequest: requireSupervisor,
});

const report = z.object({
  id: z.uuid().describe('Drawn once by the device, and the same for everyone who uses it'),
  name: textSchema(),
  release: textSchema(40),
  unsent: z.int32().min(0),
});
const device = z.object({
  id: z.string(),
  name: z.string().nullable().describe('Null for a session that has never described its device'),
  release: z.string().nullable(),
  unsent: z.int().nullable(),
  lastSyncAt: z.string().describe('Without a name, when the session was last renewed'),
  users: z.array(z.object({ id: z.string(), name: z.string() })),
});

export async function deviceRoutes(app) {
  const { db } = app;

  app.put(
    '/me/device',
    described('Describe the device that this session is on', done, { body: report }),
    async (request) => {
      await inTurn(db, (trx) => noteDevice(trx, tokenOf(request), request.body));
      return {};
    },
  );

  app.get(
    '/devices',
    supervised('List the devices that are signed in', z.object({ devices: z.array(device) })),
    async ({ user }) => ({ devices: await listDevices(db, user.siteId) }),
  );

  app.post(
    '/devices/:id/sign-out',
    supervised('End every session on a device', done, { params: idParams }),
    async ({ params, user }) => {
      await inTurn(db, (trx) => signOutDevice(trx, params.id, user));
      return {};
    },
  );
}
