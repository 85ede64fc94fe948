// A restore or a backup that is killed part-way leaves a whole shop, and no litter for long.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, readdirSync, utimesSync, writeFileSync } from 'node:fs';
import files from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { restore } from '../../server/backups/restore.js';
import { snapshot } from '../../server/backups/snapshot.js';
import { COMMANDS } from '../../server/commands.js';
import { withDatabase } from '../../server/database/open.js';
import { readSettings } from '../../server/settings.js';
import { scratchFolder, startServer } from '../support/serverProcess.js';

const newSettings = () => readSettings({ DATA_DIR: scratchFolder() });
const addSite = (settings, name) =>
  COMMANDS['add-site'].run(settings, name, `${name}@shop.example`);
const sitesOf = (settings) =>
  withDatabase(settings, async (db) =>
    (await db.selectFrom('sites').select('name').orderBy('name').execute()).map(({ name }) => name),
  );

/** Copies of the data folder from before each step that changes it: all that a kill could leave. */
async function foldersDuring(t, { dataDir }, work) {
  const copies = [];
  let latest = Promise.resolve();
  for (const step of ['rm', 'rename', 'copyFile']) {
    const real = files[step];
    const copyThenStep = (given) => {
      copies.push(newSettings());
      cpSync(dataDir, copies.at(-1).dataDir, { recursive: true });
      return real(...given);
    };
    t.mock.method(files, step, (...given) => (latest = latest.then(() => copyThenStep(given))));
  }
  syncBuiltinESMExports();
  await work();
  t.mock.restoreAll();
  syncBuiltinESMExports();
  return copies;
}

test('wherever a restore is killed, the shop is the old one or the restored one', async (t) => {
  const [settings, running] = [newSettings(), newSettings()];
  await addSite(running, 'north');
  const backup = await snapshot(running.databaseFile, path.join(scratchFolder(), 'monday.sqlite'));
  // As a server that was killed leaves it, with the latest changes still in the log.
  await withDatabase(running, async () => {
    await addSite(running, 'south');
    cpSync(running.dataDir, settings.dataDir, { recursive: true });
  });
  assert.ok(existsSync(`${settings.databaseFile}-wal`));

  const found = new Set();
  for (const copy of await foldersDuring(t, settings, () => restore(settings, backup))) {
    found.add((await sitesOf(copy)).join());
  }
  assert.deepEqual([...found], ['north,south', 'north']);
});

test('a start clears half-made files, but not one that is being written or is not ours', async (t) => {
  const { dataDir, backupDir } = newSettings();
  const dead = spawnSync(process.execPath, ['--version']).pid;
  const staying = [`b-manual.sqlite.0a1b2c.${process.pid}.partial`, `drawing.${dead}.partial`];
  const stale = `c-daily.sqlite.${process.pid}.partial`;
  const left = [`a-daily.sqlite.${dead}.partial`, `a-daily.sqlite.${dead}.partial-journal`, stale];
  const incoming = path.join(dataDir, `shop.sqlite.0a1b2c.${dead}.partial`);
  mkdirSync(backupDir);
  for (const name of [...staying, ...left]) writeFileSync(path.join(backupDir, name), 'half');
  writeFileSync(incoming, 'half');
  utimesSync(path.join(backupDir, stale), 0, 0);

  await (await startServer(t, { DATA_DIR: dataDir })).stop();
  assert.deepEqual(readdirSync(backupDir).sort(), staying);
  assert.ok(!existsSync(incoming));
});
