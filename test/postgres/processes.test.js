// Two server processes on one PostgreSQL database, and a shop that moves there from SQLite.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openPostgres } from '../../server/database/postgres.js';
import { makePostgresDatabase, POSTGRES_URL } from '../support/database.js';
import { fillShop } from '../support/everyEntity.js';
import { newJob, newPoint, pointsOf, send } from '../support/quickChanges.js';
import { runCommand, scratchFolder, startServer } from '../support/serverProcess.js';

assert.ok(POSTGRES_URL, 'Set TEST_DATABASE_URL to a PostgreSQL server that may create databases.');

const BOSS = 'boss@shop.example';
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const statuses = (replies) => replies.map(({ status }) => status).sort();

async function emptyDatabase(t) {
  const { url, drop } = await makePostgresDatabase();
  t.after(drop);
  return url;
}

// They start together, so they also race to make the tables.
async function startPair(t) {
  const DATABASE_URL = await emptyDatabase(t);
  const servers = await times(2, () => startServer(t, { DATABASE_URL }));
  const session = await servers[0].signIn(BOSS);
  return { DATABASE_URL, servers, bossAt: (n) => servers[n % 2].as(session) };
}

test('codes, guesses and request limits are shared', async (t) => {
  const { servers } = await startPair(t);
  const ask = (n, email = BOSS) => servers[n % 2].call('POST', '/auth/code', { email });
  const verify = (n, code) => servers[n % 2].call('POST', '/auth/verify', { email: BOSS, code });
  const freshCode = () => ask(0).then(() => servers[0].codeFor(BOSS));

  const code = await freshCode();
  assert.deepEqual(statuses(await times(4, (n) => verify(n, code))), [200, 401, 401, 401]);
  const guessedAt = await freshCode();
  await times(5, (n) => verify(n, 'wrong'));
  assert.equal((await verify(1, guessedAt)).status, 401);
  const asked = await times(7, (n) => ask(n, 'eager@shop.example'));
  assert.deepEqual(statuses(asked), [200, 200, 200, 200, 200, 429, 429]);
});

test('a change sent to both at once is applied once, and a number is given once', async (t) => {
  const { bossAt } = await startPair(t);
  const [job] = await send(bossAt(0), newJob('J-1'));
  const changes = await times(30, (n) => newPoint(job.id, `P${n}`));
  await times(60, (n) => send(bossAt(n), changes[n >> 1]));
  assert.equal((await pointsOf(bossAt(1), job.id)).length, 30);
  const rivals = await times(4, (n) => bossAt(n).call('POST', '/jobs', newJob('J-2').payload));
  assert.deepEqual(statuses(rivals), [201, 422, 422, 422]);
});

test('no pull misses a change while both are writing', async (t) => {
  const { bossAt } = await startPair(t);
  const jobs = await send(bossAt(0), ...(await times(6, (n) => newJob(`J-${n}`))));
  const written = [];
  let writing = true;

  async function keepPulling(turn) {
    const seen = [];
    for (let since = '', again = true; again;) {
      again = writing;
      const { body } = await bossAt(turn++).call('GET', `/jobs?since=${since}`);
      seen.push(...body.jobs.flatMap(({ depositions }) => depositions.map(({ id }) => id)));
      since = body.cursor;
      again ||= body.more;
    }
    return seen;
  }
  const pulls = times(3, keepPulling);
  await times(jobs.length, async (n) => {
    for (let k = 0; k < 60; k++)
      written.push((await send(bossAt(n), newPoint(jobs[n].id, `P${k}`)))[0].id);
  }).finally(() => (writing = false));
  for (const seen of await pulls) assert.deepEqual(seen.sort(), written.sort());
});

test('a lost database gives a 500, and the server carries on when it is back', async (t) => {
  const { DATABASE_URL, bossAt } = await startPair(t);
  const [job] = await send(bossAt(0), newJob('J-1'));
  const admin = openPostgres(POSTGRES_URL);
  t.after(() => admin.destroy());
  const name = new URL(DATABASE_URL).pathname.slice(1);
  const allow = (yes) =>
    sql`alter database ${sql.id(name)} allow_connections ${sql.lit(yes)}`.execute(admin);

  await allow(false);
  await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = ${name}`.execute(
    admin,
  );
  const change = newPoint(job.id, 'P1');
  assert.equal((await bossAt(0).call('POST', '/changes', { changes: [change] })).status, 500);
  await allow(true);
  await send(bossAt(0), change);
  assert.deepEqual(await pointsOf(bossAt(1), job.id), ['P1']);
});

test('resync voids every cursor, for a restore made with PostgreSQL’s own tools', async (t) => {
  const { DATABASE_URL, bossAt } = await startPair(t);
  const { cursor } = (await bossAt(0).call('GET', '/jobs')).body;
  await runCommand(['resync'], { DATABASE_URL });
  assert.equal((await bossAt(1).call('GET', `/jobs?since=${cursor}`)).body.reset, true);
});

test('a moved shop has the same records, sessions and cursors', async (t) => {
  const env = { DATA_DIR: scratchFolder() };
  const old = await startServer(t, env);
  const session = await old.signIn(BOSS);
  const { job } = await fillShop(session);
  const many = await times(250, (n) => newPoint(job.id, `P${n}`));
  await send(session, ...many);
  const read = (boss) =>
    Promise.all([`/jobs/${job.id}`, '/setup', '/users'].map((route) => boss.call('GET', route)));
  const before = await read(session);

  const moved = { ...env, DATABASE_URL: await emptyDatabase(t) };
  assert.match((await runCommand(['move-to-postgres'], moved)).stderr, /Stop the server/);
  await old.stop();
  const occupied = { ...env, DATABASE_URL: await emptyDatabase(t) };
  await runCommand(['add-site', 'Other', 'other@shop.example'], occupied);
  assert.match((await runCommand(['move-to-postgres'], occupied)).stderr, /already holds a shop/);
  assert.match((await runCommand(['move-to-postgres'], moved)).stdout, /^Moved \d+ rows/);
  assert.ok(!existsSync(path.join(env.DATA_DIR, 'shop.sqlite')));

  const boss = (await startServer(t, moved)).as(session);
  await send(boss, many[0]);
  assert.deepEqual(await read(boss), before);
});
