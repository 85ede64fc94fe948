// Opens the shop's database as the settings describe it, ready for this release.
import { backupPath } from '../backups/folder.js';
import { snapshot } from '../backups/snapshot.js';
import { migrate } from './migrate.js';
import { checkReachable, openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

async function openDatabase(settings) {
  const { databaseUrl, databaseFile } = settings;
  const db = databaseUrl ? openPostgres(databaseUrl) : openSqlite(databaseFile);
  const backUp = () => snapshot(databaseFile, backupPath(settings, 'before-upgrade'));
  try {
    if (databaseUrl) await checkReachable(db);
    return await migrate(db, { beforeUpgrade: databaseUrl ? undefined : backUp });
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function withDatabase(settings, work) {
  const db = await openDatabase(settings);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
