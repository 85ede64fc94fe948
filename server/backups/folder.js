// The backup folder: one backup a day, with rotation, and others that stay until someone deletes them.
import { existsSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { hasSupervisor } from '../accounts/users.js';
import { snapshot } from './snapshot.js';

const HOUR = 3_600_000;
const DAILY = /^\d{4}-\d\d-\d\d-daily\.sqlite$/;

/** A new name such as 2027-01-06T07-05-00.123Z-before-upgrade.sqlite. */
export const backupPath = ({ backupDir }, occasion) =>
  path.join(backupDir, `${new Date().toISOString().replaceAll(':', '-')}-${occasion}.sqlite`);

export const backupsIn = ({ backupDir }) =>
  existsSync(backupDir)
    ? readdirSync(backupDir)
        .filter((name) => name.endsWith('.sqlite'))
        .sort()
    : [];

export async function backUpToday(db, settings) {
  const today = `${new Date().toISOString().slice(0, 10)}-daily.sqlite`;
  // A shop that came up empty after losing its file must not rotate the good backups away.
  if (backupsIn(settings).includes(today) || !(await hasSupervisor(db))) return;
  await snapshot(settings.databaseFile, path.join(settings.backupDir, today));
  const earlier = backupsIn(settings).filter((name) => DAILY.test(name) && name !== today);
  for (const name of earlier.reverse().slice(settings.backupKeep - 1)) {
    await rm(path.join(settings.backupDir, name));
  }
}

/** Looks every hour, since a shop's PC is not on at any fixed time. Answers with a way to stop. */
export function keepDailyBackups(db, settings, output) {
  let latest = Promise.resolve();
  const look = () => {
    latest = latest
      .then(() => backUpToday(db, settings))
      .catch((error) =>
        output.error(`Today's backup failed and will be retried: ${error.message}`),
      );
  };
  look();
  const timer = setInterval(look, HOUR);
  return () => {
    clearInterval(timer);
    return latest;
  };
}
