// Sites: each is one shop, with its own people, jobs and Setup lists.
import { randomUUID } from 'node:crypto';
import { accountWords } from '../../locales/accounts.js';
import { seedSite } from '../records/site.js';
import { addUser, findOrAddUser, hasSupervisor } from './users.js';

/** Makes a site with its supervisor, and answers with that user. */
export async function addSite(trx, siteName, { email, name }) {
  const siteId = randomUUID();
  await trx
    .insertInto('sites')
    .values({ id: siteId, name: siteName, epoch: randomUUID() })
    .execute();
  await seedSite(trx, siteId);
  return addUser(trx, { email, name, role: 'supervisor', siteId });
}

/** The account of someone who has proved their address. A server's first one runs its first site. */
export async function admit(trx, email) {
  if (await hasSupervisor(trx)) return findOrAddUser(trx, email);
  return addSite(trx, accountWords.firstSiteName, { email });
}

/** Voids every cursor, so that phones sync from the start and send their work again. */
export async function renewEpochs(db) {
  await db.deleteFrom('pastEpochs').execute();
  await db.updateTable('sites').set({ epoch: randomUUID() }).execute();
}
