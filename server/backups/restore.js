// Puts a backup in place of the shop's database, and keeps the one it replaces.
import { existsSync } from 'node:fs';
import { copyFile, mkdir, rename } from 'node:fs/promises';
import { renewEpochs } from '../accounts/sites.js';
import { appliedMigrations, migrate } from '../database/migrate.js';
import { openSqlite, refuseIfInUse } from '../database/sqlite.js';
import { SetupError } from '../SetupError.js';
import { backupPath } from './folder.js';
import { flushToDisk, removeDatabase, snapshot } from './snapshot.js';

/** Moves the database to the backup folder byte for byte, since it may be too damaged to open. */
export async function setAside(settings, occasion) {
  const file = settings.databaseFile;
  const kept = existsSync(file) ? backupPath(settings, occasion) : null;
  await mkdir(settings.backupDir, { recursive: true, mode: 0o700 });
  for (const side of ['', '-wal'].filter((ending) => kept && existsSync(file + ending))) {
    await copyFile(file + side, kept + side);
    await flushToDisk(kept + side);
  }
  await removeDatabase(file);
  return kept;
}

async function readyForUse(file, origin) {
  const db = openSqlite(file);
  try {
    if (!(await appliedMigrations(db)).includes('001-accounts')) {
      throw new SetupError(`${origin} is not a Welding Job Tracker backup.`);
    }
    await renewEpochs(await migrate(db));
  } finally {
    await db.destroy();
  }
}

/** Answers with where the replaced database was kept, or null if there was none. */
export async function restore(settings, backup) {
  if (!existsSync(backup)) throw new SetupError(`There is no file at ${backup}.`);
  const incoming = `${settings.databaseFile}.incoming`;
  try {
    await removeDatabase(incoming);
    await readyForUse(await snapshot(backup, incoming), backup);
    refuseIfInUse(settings.databaseFile);
    const kept = await setAside(settings, 'before-restore');
    await rename(incoming, settings.databaseFile);
    return kept;
  } finally {
    await removeDatabase(incoming);
  }
}
