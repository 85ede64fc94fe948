// Daily backups, the one before an upgrade, and what a restore will and will not accept.
import assert from 'node:assert/strict';
import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { accountMigrations } from '../../server/accounts/migrations.js';
import { dailyBackups } from '../../server/backups/daily.js';
import { backupsIn, backUpToday } from '../../server/backups/folder.js';
import { restore } from '../../server/backups/restore.js';
import { snapshot } from '../../server/backups/snapshot.js';
import { COMMANDS } from '../../server/commands.js';
import { migrate } from '../../server/database/migrate.js';
import { withDatabase } from '../../server/database/open.js';
import { openSqlite } from '../../server/database/sqlite.js';
import { readSettings } from '../../server/settings.js';
import { scratchFolder } from '../support/serverProcess.js';

const DAY = 86_400_000;
const inFolder = ({ dataDir }, name) => path.join(dataDir, name);
const addSite = (settings, name) =>
  COMMANDS['add-site'].run(settings, name, `${name}@shop.example`);

async function makeShop(env) {
  const settings = readSettings({ DATA_DIR: scratchFolder(), ...env });
  await addSite(settings, 'north');
  return settings;
}

function inFile(file, work) {
  const database = new Database(file);
  try {
    return work(database);
  } finally {
    database.close();
  }
}
const sitesIn = (file) =>
  inFile(file, (database) => database.prepare('select name from sites order by 1').pluck().all());

test('there is one backup a day, the oldest go, and other backups stay', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.UTC(2027, 0, 1) });
  const settings = await makeShop({ BACKUP_KEEP: '2' });
  await COMMANDS.backup.run(settings);
  await withDatabase(settings, async (db) => {
    for (let look = 0; look < 8; look++, t.mock.timers.tick(DAY / 2))
      await backUpToday(db, settings);
  });
  assert.deepEqual(await backupsIn(settings), [
    '2027-01-01T00-00-00.000Z-manual.sqlite',
    '2027-01-03-daily.sqlite',
    '2027-01-04-daily.sqlite',
  ]);

  rmSync(settings.databaseFile);
  await withDatabase(settings, (db) => backUpToday(db, settings));
  assert.equal(
    (await backupsIn(settings)).at(-1),
    '2027-01-04-daily.sqlite',
    'an empty shop makes none',
  );
});

test('a backup that fails is reported', async () => {
  const settings = await makeShop();
  writeFileSync(settings.backupDir, 'a file where the folder should be');
  const said = [];
  await withDatabase(settings, (db) =>
    dailyBackups(db, settings, { error: (line) => said.push(line) }).look(),
  );
  assert.match(said.join(), /backup failed/);
});

test('a backup finishes, whole, while writes keep coming', async () => {
  const settings = await makeShop();
  const writer = new Database(settings.databaseFile);
  writer.exec('pragma synchronous = off; create table ballast (bytes)');
  const add = writer.prepare('insert into ballast values (randomblob(?))');
  add.run(5_000_000);
  let writing = true;
  (function write() {
    if (writing) setImmediate(write, add.run(10));
  })();
  const file = await snapshot(settings.databaseFile, inFolder(settings, 'copy.sqlite')).finally(
    () => (writing = false),
  );
  writer.close();
  assert.deepEqual(sitesIn(file), ['north']);
});

test('an upgrade is preceded by a backup, and a failed one changes nothing', async () => {
  const settings = readSettings({ DATA_DIR: scratchFolder() });
  const tablesIn = (file) => inFile(file, (database) => database.pragma('table_list').length);
  const db = await migrate(openSqlite(settings.databaseFile), { migrations: accountMigrations });
  const before = tablesIn(settings.databaseFile);
  async function up(trx) {
    await trx.schema.createTable('half').addColumn('done', 'text').execute();
    throw new Error('power cut');
  }
  await assert.rejects(
    migrate(db, { migrations: { ...accountMigrations, '999-bad': { up } } }),
    /power/,
  );
  await db.destroy();
  assert.equal(tablesIn(settings.databaseFile), before);

  for (let start = 0; start < 2; start++) await withDatabase(settings, () => {});
  const [backup, ...others] = await backupsIn(settings);
  assert.match(backup, /before-upgrade/);
  assert.deepEqual(others, []);
  assert.equal(tablesIn(path.join(settings.backupDir, backup)), before);
  assert.ok(tablesIn(settings.databaseFile) > before);
});

test('data from a newer release is refused untouched, at a start and in a restore', async () => {
  const [newer, current] = [await makeShop(), await makeShop()];
  inFile(newer.databaseFile, (database) =>
    database.exec("insert into kysely_migration values ('900-future', '2030-01-01T00:00:00Z')"),
  );
  const bytes = readFileSync(newer.databaseFile);
  await assert.rejects(withDatabase(newer, assert.fail), /newer release/);
  await assert.rejects(restore(current, newer.databaseFile), /newer release/);
  assert.ok(bytes.equals(readFileSync(newer.databaseFile)));
});

test('a restore refuses a wrong or damaged file, or a running server, and changes nothing', async () => {
  const settings = await makeShop();
  const good = await snapshot(settings.databaseFile, inFolder(settings, 'good.sqlite'));
  const sound = readFileSync(good);
  const bytes = readFileSync(settings.databaseFile);
  const bad = inFolder(settings, 'bad.sqlite');
  for (const [contents, message] of [
    ['Job cards, week 2', /not a database/],
    ['', /not a Welding Job Tracker backup/],
    [sound.subarray(0, sound.length / 2), /damaged/],
    [Buffer.from(sound).fill(7, 8192, 16384), /damaged/],
  ]) {
    writeFileSync(bad, contents);
    await assert.rejects(restore(settings, bad), message);
  }
  await assert.rejects(restore(settings, inFolder(settings, 'absent')), /no file at/);
  await withDatabase(settings, () => assert.rejects(restore(settings, good), /Stop the server/));
  assert.ok(bytes.equals(readFileSync(settings.databaseFile)));
  assert.deepEqual(await backupsIn(settings), []);
});

test('a restore keeps what it replaces, sound or not, and works on a new PC', async () => {
  const settings = await makeShop();
  const backup = await snapshot(settings.databaseFile, inFolder(settings, 'monday.sqlite'));
  await addSite(settings, 'south');
  assert.deepEqual(sitesIn(await restore(settings, backup)), ['north', 'south']);
  assert.deepEqual(sitesIn(settings.databaseFile), ['north']);

  writeFileSync(settings.databaseFile, 'scrambled by a failing disk');
  assert.equal(
    readFileSync(await restore(settings, backup), 'utf8'),
    'scrambled by a failing disk',
  );

  const newPc = readSettings({ DATA_DIR: path.join(scratchFolder(), 'fresh') });
  assert.equal(await restore(newPc, backup), null);
  assert.deepEqual(sitesIn(newPc.databaseFile), ['north']);
});

test('a backup never overwrites a file', async () => {
  const settings = await makeShop();
  copyFileSync(settings.databaseFile, inFolder(settings, 'taken'));
  await assert.rejects(
    COMMANDS.backup.run(settings, inFolder(settings, 'taken')),
    /already exists/,
  );
});
