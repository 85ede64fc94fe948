// The simulated server, which is upgraded, backed up, restored and rolled back.
import { renewEpochs } from '../../../server/accounts/sites.js';
import { migrate } from '../../../server/database/migrate.js';
import { openTestDatabase } from '../../support/database.js';
import { putBack, takeImage } from '../../support/diskImage.js';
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

export async function backUp(world) {
  world.backup = { applied: [...world.applied], image: await takeImage(world.server.db) };
}

/** A disk that is rolled back tells nobody. Release 0.1.0 could miss that, so it gets a restore. */
export async function restore(world) {
  const { server, backup, phones, dice } = world;
  const { db } = server;
  await putBack(db, backup.image);
  const silent = ![server, ...phones].some(({ isOld }) => isOld) && dice.chance(70);
  if (server.isOld) await db.updateTable('sites').set({ epoch: dice.id() }).execute();
  else if (!silent) await renewEpochs(db);
  world.happened.add(silent ? 'rollback' : 'restore');
  Object.assign(world, { applied: new Set(backup.applied), stragglers: [] });
}
