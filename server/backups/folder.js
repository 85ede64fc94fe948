// The backup folder: one backup a day, with rotation, and others that stay until someone deletes them.
import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { hasSupervisor } from '../accounts/users.js';
import { snapshot } from './snapshot.js';

const DAILY = /^\d{4}-\d\d-\d\d-daily\.sqlite$/;
// The others are databases that were replaced, and were never checked.
const CHECKED = /-(daily|manual|before-upgrade)\.sqlite$/;

/** A new name such as 2027-01-06T07-05-00.123Z-before-upgrade.sqlite. */
export const backupPath = ({ backupDir }, occasion) =>
  path.join(backupDir, `${new Date().toISOString().replaceAll(':', '-')}-${occasion}.sqlite`);

/** A folder that cannot be read holds none. Writing to it then fails with the reason. */
export async function backupsIn({ backupDir }) {
  const names = await readdir(backupDir).catch(() => []);
  return names.filter((name) => name.endsWith('.sqlite')).sort();
}

export async function backUpToday(db, settings) {
  const today = `${new Date().toISOString().slice(0, 10)}-daily.sqlite`;
  // A shop that came up empty after losing its file must not rotate the good backups away.
  if ((await backupsIn(settings)).includes(today) || !(await hasSupervisor(db))) return;
  await snapshot(settings.databaseFile, path.join(settings.backupDir, today));
  const earlier = (await backupsIn(settings)).filter((name) => DAILY.test(name) && name !== today);
  for (const name of earlier.reverse().slice(settings.backupKeep - 1)) {
    await rm(path.join(settings.backupDir, name));
  }
}

/** The newest good backup as { lastAt, sameDisk }, or null. */
export async function newestBackup(settings) {
  const names = (await backupsIn(settings)).filter((name) => CHECKED.test(name));
  const files = await Promise.all(names.map((name) => stat(path.join(settings.backupDir, name))));
  const [newest] = files.sort((a, b) => b.mtimeMs - a.mtimeMs);
  if (!newest) return null;
  const records = await stat(settings.dataDir);
  return { lastAt: newest.mtime.toISOString(), sameDisk: newest.dev === records.dev };
}
