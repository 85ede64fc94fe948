// Puts a backup in place of the shop's database, and keeps the one it replaces.
import { existsSync } from 'node:fs';
import { copyFile, mkdir } from 'node:fs/promises';
import { renewEpochs } from '../accounts/sites.js';
import { appliedMigrations, migrate } from '../database/migrate.js';
import { openSqlite, refuseIfInUse } from '../database/sqlite.js';
import { ensureIdentity, storedIdentity } from '../network/identity.js';
import { SetupError } from '../SetupError.js';
import { makeWhole, removeSideFiles } from '../wholeFiles.js';
import { backupPath } from './folder.js';
import { copyAndCheck } from './snapshot.js';

/** Copies the database to the backup folder byte for byte, since it may be too damaged to open. */
export async function keepAside(settings, occasion) {
  const file = settings.databaseFile;
  if (!existsSync(file)) return null;
  const kept = backupPath(settings, occasion);
  await mkdir(settings.backupDir, { recursive: true, mode: 0o700 });
  for (const side of ['-wal', ''].filter((ending) => existsSync(file + ending))) {
    await makeWhole(kept + side, (partial) => copyFile(file + side, partial));
  }
  return kept;
}

async function inFile(file, work) {
  const db = openSqlite(file);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

async function readyForUse(db, origin) {
  if (!(await appliedMigrations(db)).includes('001-accounts')) {
    throw new SetupError(`${origin} is not a Welding Job Tracker backup.`);
  }
  await renewEpochs(await migrate(db));
}

/** Answers with where the replaced database was kept, or null if there was none. */
export async function restore(settings, backup) {
  if (!existsSync(backup)) throw new SetupError(`There is no file at ${backup}.`);
  const file = settings.databaseFile;
  let kept;
  // The old database stays until the new one takes its name, so there is never none.
  await makeWhole(file, async (incoming) => {
    await copyAndCheck(backup, incoming);
    await inFile(incoming, (db) => readyForUse(db, backup));
    refuseIfInUse(file);
    kept = await keepAside(settings, 'before-restore');
    // A backup from before the server had a name must not cost phones the one that they know.
    const known = kept && (await inFile(file, storedIdentity).catch(() => null));
    if (known) await inFile(incoming, (db) => ensureIdentity(db, known));
    // SQLite would replay the old log into the new file.
    await removeSideFiles(file);
  });
  return kept;
}
