// `welding-job-tracker export`, beside a running server and on the data of each release.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { SHEETS } from '../../server/export/sheets.js';
import { newJob, send } from '../support/quickChanges.js';
import { runCommand, scratchFolder, startServer } from '../support/serverProcess.js';
import { columnOf, readWorkbook } from '../support/workbook.js';

test('it writes a new private file, in the PC’s zone, and asks which of several sites', async (t) => {
  const [env, folder] = [{ DATA_DIR: scratchFolder(), TZ: 'America/Chicago' }, scratchFolder()];
  const server = await startServer(t, env);
  await send(await server.signIn('boss@shop.example'), newJob('00417'));
  const file = path.join(folder, 'all.xlsx');
  const run = (...args) => runCommand(['export', ...args], env);
  assert.equal((await run(file)).stdout, `Exported to ${file}\n`);
  assert.equal(statSync(file).mode & 0o077, 0);
  const { Jobs } = await readWorkbook(file);
  assert.deepEqual(columnOf(Jobs, 'Job number'), ['00417']);
  assert.ok(Jobs.headings.includes('Created at (America/Chicago)'));

  await runCommand(['add-site', 'North', 'north@shop.example'], env);
  await send(await server.signIn('north@shop.example'), newJob('N-1'));
  const mistakes = [
    [[file, '--site', 'North'], /already exists, and was left as it is/],
    [[folder], /^Say which site with --site.*\n.*North \(/s],
    [[folder, '--from', '31.01.2027'], /^--from: Must be a date, such as/],
    [[folder, '--to'], /^--to needs a value/],
    [[folder, '--since=2027-01-01'], /^There is no option "since"/],
  ];
  const ended = await Promise.all(mistakes.map(([args]) => run(...args)));
  mistakes.forEach(([, line], n) => assert.match(ended[n].stderr, line));
  assert.ok(ended.every(({ status }) => status === 1));

  await run(folder, '--site', 'north', '--from=2020-01-01', '--to', '2099-01-01');
  const name = 'job-records-from-2020-01-01-to-2099-01-01.xlsx';
  assert.deepEqual(readdirSync(folder), ['all.xlsx', name]);
  const north = await readWorkbook(path.join(folder, name));
  assert.deepEqual(columnOf(north.Jobs, 'Job number'), ['N-1']);
});

const SAMPLES = new URL('../samples/', import.meta.url);

for (const release of readdirSync(SAMPLES).filter((name) => /^\d/.test(name))) {
  test(`${release}: its records are all in the workbook`, async () => {
    const read = (name) => readFileSync(new URL(`${release}/${name}`, SAMPLES));
    const DATA_DIR = scratchFolder();
    writeFileSync(path.join(DATA_DIR, 'shop.sqlite'), gunzipSync(read('server.sqlite.gz')));
    const file = path.join(DATA_DIR, 'old.xlsx');
    assert.equal((await runCommand(['export', file], { DATA_DIR })).stderr, '');
    const sheets = await readWorkbook(file);
    for (const [entity, { id }] of Object.entries(JSON.parse(read('contents.json')).synced)) {
      const { name } = SHEETS.find((sheet) => sheet.entity.name === entity);
      assert.ok(columnOf(sheets[name], 'Id').includes(id), entity);
    }
    assert.doesNotMatch(JSON.stringify(sheets), /undefined|NaN|No longer on record/);
  });
}
