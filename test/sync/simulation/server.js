// The simulated server, which is upgraded, backed up, restored and rolled back.
import { renewEpochs } from '../../../server/accounts/sites.js';
import { migrate } from '../../../server/database/migrate.js';
import { insertRows } from '../../../server/records/insertRows.js';
import { openTestDatabase } from '../../support/database.js';
import { firstRelease } from '../../support/releases.js';
import { openStandIn } from '../../support/standIn.js';

const openCurrent = (world, db) => openStandIn({ db, now: () => (world.time += 1) });

export async function openServer(world, isOld) {
  if (!isOld) return openCurrent(world, await openTestDatabase());
  const db = await firstRelease.openTestDatabase();
  return { ...(await firstRelease.openStandIn({ db })), isOld };
}

export async function upgradeServer(world) {
  if (!world.server.isOld) return;
  await world.server.close();
  world.server = await openCurrent(world, await migrate(world.server.db));
}

// Accounts are left as they are, so that nobody has to sign in again.
async function recordTables(db) {
  const has = (columns, wanted) => columns.some(({ name }) => name === wanted);
  const tables = (await db.introspection.getTables()).filter(
    ({ name, columns }) => has(columns, 'seq') || ['outcomes', 'pastEpochs'].includes(name),
  );
  return [...new Set(tables.map(({ name }) => name))].filter((name) => name !== 'sites');
}

export async function backUp(world) {
  const { db } = world.server;
  const site = await db.selectFrom('sites').select(['epoch', 'seq']).executeTakeFirst();
  world.backup = { applied: [...world.applied], site, rows: {} };
  for (const table of await recordTables(db)) {
    world.backup.rows[table] = await db.selectFrom(table).selectAll().execute();
  }
}

/** A disk that is rolled back tells nobody. Release 0.1.0 could miss that, so it gets a restore. */
export async function restore(world) {
  const { server, backup, phones, dice } = world;
  const { db } = server;
  for (const table of await recordTables(db)) {
    const rows = backup.rows[table] ?? [];
    await db.deleteFrom(table).execute();
    await insertRows(db, { table, columns: Object.keys(rows[0] ?? {}) }, rows.map(Object.values));
  }
  await db.updateTable('sites').set(backup.site).execute();
  const silent = ![server, ...phones].some(({ isOld }) => isOld) && dice.chance(70);
  if (server.isOld) await db.updateTable('sites').set({ epoch: dice.id() }).execute();
  else if (!silent) await renewEpochs(db);
  world.happened.add(silent ? 'rollback' : 'restore');
  Object.assign(world, { applied: new Set(backup.applied), stragglers: [] });
}
