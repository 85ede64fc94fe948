// Databases written by each release still open, and a phone's unsent changes still arrive.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { migrate } from '../../server/database/migrate.js';
import { openSqlite } from '../../server/database/sqlite.js';
import { siteReader } from '../../server/records/siteReader.js';
import { VERSION } from '../../server/release.js';
import { openDevice } from '../support/device.js';
import { openNodeSqlite } from '../support/nodeSqlite.js';
import { printFrom } from '../support/printShop.js';
import { scratchFolder } from '../support/serverProcess.js';
import { openStandIn } from '../support/standIn.js';

const TABLES = 'select sql from sqlite_schema order by name';
const FROZEN = 'A released step was edited. Add a new step, or remake an unreleased sample.';

const releases = readdirSync(new URL('.', import.meta.url)).filter((name) => /^\d/.test(name));

async function openSamples(t, release) {
  const read = (name) => readFileSync(new URL(`./${release}/${name}`, import.meta.url));
  const folder = scratchFolder();
  function unpack(name) {
    writeFileSync(path.join(folder, name), gunzipSync(read(`${name}.gz`)));
    return path.join(folder, name);
  }
  const db = await migrate(openSqlite(unpack('server.sqlite')));
  const shop = await openStandIn({ db });
  const phone = await openDevice(shop, { sqlite: openNodeSqlite(unpack('phone.sqlite')) });
  t.after(() => Promise.all([phone.sqlite.closeAsync(), shop.close().then(() => db.destroy())]));
  return { shop, phone, ...JSON.parse(read('contents.json')) };
}

test('this release has samples', () => assert.ok(releases.includes(VERSION)));

for (const release of releases) {
  test(`${release}: once opened, the tables are those of a new install`, async (t) => {
    const { shop, phone } = await openSamples(t, release);
    const tablesOf = async (db) => (await sql.raw(TABLES).execute(db)).rows;
    assert.deepEqual(await tablesOf(shop.db), await tablesOf(await migrate(openSqlite())), FROZEN);
    const { sqlite: fresh } = await openDevice(shop);
    assert.deepEqual(
      await phone.sqlite.getAllAsync(TABLES),
      await fresh.getAllAsync(TABLES),
      FROZEN,
    );
  });

  test(`${release}: the records are there, and the phone sends what it was holding`, async (t) => {
    const { shop, phone, synced, unsentIds, queued, draft } = await openSamples(t, release);
    await phone.signIn('supervisor');
    const reader = siteReader(shop.db, phone.user.siteId);
    for (const [entity, record] of Object.entries(synced)) {
      const stored = await reader.get(entity, record.id);
      assert.deepEqual(stored, { ...stored, ...record }, entity);
    }
    assert.equal((await phone.counts()).queued, queued);
    assert.deepEqual(await phone.store.drafts.get(draft.key), draft.value);
    const search = synced.job.partDescription.toUpperCase();
    const { jobs } = await phone.store.jobList({ search, today: '2027-01-10' });
    const { atStageSince } = jobs.find(({ id }) => id === synced.job.id);
    assert.ok(atStageSince >= synced.job.createdAt, 'it is found, with a time at its stage');

    await phone.sync();
    assert.deepEqual(await phone.store.unsent(), []);
    for (const [entity, id] of Object.entries(unsentIds))
      assert.ok(await reader.get(entity, id), entity);
    assert.equal((await reader.get('deposition', synced.deposition.id)).thicknessMm, 3.4);
  });

  test(`${release}: every job prints, before the first sync and after it`, async (t) => {
    const { phone, synced } = await openSamples(t, release);
    await phone.signIn('supervisor');
    const jobIds = (await phone.store.find('job')).map(({ id }) => id);
    for (const online of [false, true]) {
      phone.online = online;
      const { dossiers, text } = await printFrom(phone, jobIds);
      assert.equal(dossiers.length, jobIds.length);
      assert.ok(text.includes(synced.deposition.point));
      assert.doesNotMatch(text, /undefined|null|NaN|object/);
    }
  });
}
