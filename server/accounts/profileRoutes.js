// What any signed-in person may do with their own account, with or without a role.
import { z } from 'zod';
import { addPasskey, listPasskeys, registrationOptions, removePasskey } from './passkeys.js';
import { requireRelyingParty } from './relyingParty.js';
import * as shapes from './schemas.js';

const described = shapes.routesTagged('Profile');

const passkey = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});
const newPasskey = z.object({ name: shapes.name.optional(), credential: shapes.webauthnAnswer });

export async function profileRoutes(app) {
  const { db } = app;

  app.get('/me', described('Who is signed in', shapes.signedInUser), async ({ user }) => user);

  app.get(
    '/passkeys',
    described('List my passkeys', z.object({ passkeys: z.array(passkey) })),
    async ({ user }) => ({ passkeys: await listPasskeys(db, user) }),
  );

  app.post(
    '/passkeys/options',
    described('Start adding a passkey', shapes.webauthnOptions),
    async (request) => registrationOptions(db, requireRelyingParty(request), request.user),
  );

  app.post(
    '/passkeys',
    described('Add a passkey', passkey, { body: newPasskey }),
    async (request) => addPasskey(db, requireRelyingParty(request), request.user, request.body),
  );

  app.delete(
    '/passkeys/:id',
    described('Remove a passkey', shapes.done, { params: shapes.idParams }),
    async ({ user, params }) => {
      await removePasskey(db, user, params.id);
      return {};
    },
  );
}
