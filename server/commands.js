// What the welding-job-tracker command can do. Each answers with the text to print.
import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { accountWords } from '../locales/accounts.js';
import { inTurn } from './accounts/inTurn.js';
import * as shapes from './accounts/schemas.js';
import { addSite, renewEpochs } from './accounts/sites.js';
import { findUser, issueCode } from './accounts/users.js';
import { backupPath } from './backups/folder.js';
import { restore } from './backups/restore.js';
import { snapshot } from './backups/snapshot.js';
import { moveToPostgres } from './database/moveToPostgres.js';
import { withDatabase } from './database/open.js';
import { exportToFile } from './export/toFile.js';
import { serve } from './serve.js';
import { SetupError } from './SetupError.js';

const AFTER_RESTORE =
  'Phones will sync again and resend what the backup missed.\n' +
  'Check Setup > Users: people and roles are as they were at the backup.';

function read(schema, text) {
  const { data, error } = schema.safeParse(text);
  if (error) throw new SetupError(`${error.issues[0].message}.`);
  return data;
}

function needFile({ databaseFile }) {
  if (existsSync(databaseFile)) return;
  throw new SetupError(`There is no shop at ${databaseFile}. Check DATA_DIR.`);
}

function needSqlite({ databaseUrl }, advice) {
  if (databaseUrl) throw new SetupError(`This shop is in PostgreSQL. ${advice}`);
}

function withShop(settings, work) {
  if (!settings.databaseUrl) needFile(settings);
  return withDatabase(settings, work);
}

const inShop = (settings, work) => withShop(settings, (db) => inTurn(db, work));

async function backUp(settings, place) {
  needSqlite(settings, 'Back it up with pg_dump.');
  needFile(settings);
  const found = place && statSync(place, { throwIfNoEntry: false });
  if (found?.isFile()) throw new SetupError(`${place} already exists, and was left as it is.`);
  const isFolder = !place || found || /[\\/]$/.test(place);
  const file = isFolder ? backupPath({ backupDir: place ?? settings.backupDir }, 'manual') : place;
  return `Backed up to ${await snapshot(settings.databaseFile, path.resolve(file))}`;
}

async function restoreFrom(settings, file) {
  needSqlite(settings, 'Restore it with pg_restore.');
  const kept = await restore(settings, path.resolve(file));
  const replaced = kept ? ` The database it replaced is kept at ${kept}` : '';
  const isClosed = !settings.shopNetwork && !settings.hasOwnWay;
  const toPhones = isClosed
    ? '\nTo let phones reach this PC, use the switch in Setup > Phones.'
    : '';
  return `Restored.${replaced}\nStart the server. ${AFTER_RESTORE}${toPhones}`;
}

async function addSiteWithSupervisor(settings, givenName, givenEmail) {
  const name = read(shapes.name.min(1, 'A site needs a name'), givenName);
  const email = read(shapes.email, givenEmail);
  await withDatabase(settings, (db) => inTurn(db, (trx) => addSite(trx, name, { email })));
  return `Added ${name}, with ${email} as its supervisor.`;
}

async function printCode(settings, givenEmail) {
  const email = read(shapes.email, givenEmail);
  const { code } = await inShop(settings, async (trx) => {
    const user = await findUser(trx, 'email', email);
    if (!user) throw new SetupError(`Nobody here has the address ${email}.`);
    return issueCode(trx, user);
  });
  return accountWords.consoleCode(email, code);
}

async function exportTo(settings, place, options) {
  return `Exported to ${await withShop(settings, (db) => exportToFile(db, place, options))}`;
}

async function move(settings) {
  if (!settings.databaseUrl)
    throw new SetupError('Set DATABASE_URL to an empty PostgreSQL database.');
  needFile(settings);
  const { rows, kept } = await moveToPostgres(settings);
  return `Moved ${rows} rows. Keep DATABASE_URL set from now on.\nThe SQLite file is kept at ${kept}`;
}

async function resync(settings) {
  await inShop(settings, renewEpochs);
  return AFTER_RESTORE;
}

/**
 * `takes` names the arguments, as the help shows them. Those in brackets may be left out. A command
 * with `options` gets their values after its arguments.
 */
export const COMMANDS = {
  start: { takes: [], does: 'Run the server (the default)', run: serve },
  backup: { takes: ['[file or folder]'], does: 'Back up now, running or not', run: backUp },
  restore: {
    takes: ['<file>'],
    does: 'Go back to a backup; stop the server first',
    run: restoreFrom,
  },
  export: {
    takes: ['<file or folder>'],
    options: {
      from: ['<day>', 'The first day, such as 2027-01-31'],
      to: ['<day>', 'The last day'],
      zone: ['<name>', 'The time zone of days and times (this PC’s)'],
      site: ['<name>', 'Which site, if there are several'],
    },
    does: 'Write the records as a workbook, running or not',
    run: exportTo,
  },
  'add-site': {
    takes: ['<name>', '<e-mail>'],
    does: 'Add a site with its supervisor',
    run: addSiteWithSupervisor,
  },
  code: {
    takes: ['<e-mail>'],
    does: 'Print a sign-in code for someone locked out',
    run: printCode,
  },
  'move-to-postgres': { takes: [], does: 'Move the SQLite shop to DATABASE_URL', run: move },
  resync: { takes: [], does: 'Make every phone sync afresh and resend', run: resync },
};
