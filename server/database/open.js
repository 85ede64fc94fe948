// Opens the shop's database as the settings describe it, ready for this release.
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

export async function openDatabase(settings) {
  const db = settings.databaseUrl
    ? openPostgres(settings.databaseUrl)
    : openSqlite(settings.databaseFile);
  try {
    return await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
