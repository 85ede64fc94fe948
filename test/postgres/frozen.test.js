// A server process that freezes in a transaction does not stop the others.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openPostgres } from '../../server/database/postgres.js';
import { makePostgresDatabase } from '../support/database.js';
import { eventually } from '../support/eventually.js';
import { newJob, newPoint, pointsOf, send } from '../support/quickChanges.js';
import { startServer } from '../support/serverProcess.js';

async function openEmpty(t, query = '') {
  const { url, drop } = await makePostgresDatabase();
  const db = openPostgres(url + query);
  t.after(() => db.destroy().then(drop));
  return { db, url };
}

const waitsForALock = sql`
  select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

test('a frozen process loses its site’s lock, and works again when it wakes', async (t) => {
  const { db, url: DATABASE_URL } = await openEmpty(t);
  const [frozen, other] = await Promise.all([1, 2].map(() => startServer(t, { DATABASE_URL })));
  const boss = await frozen.signIn('boss@shop.example');
  const [job] = await send(boss, newJob('J-1'));
  const caught = newPoint(job.id, 'caught');

  // It is stopped while it waits for the lock, which then passes to it.
  const { unanswered } = await db.transaction().execute(async (trx) => {
    await trx.selectFrom('sites').select('id').forUpdate().execute();
    const sent = boss.call('POST', '/changes', { changes: [caught] });
    await eventually(async () => assert.equal((await waitsForALock.execute(db)).rows.length, 1));
    frozen.run.child.kill('SIGSTOP');
    return { unanswered: sent };
  });
  await send(other.as(boss), newPoint(job.id, 'meanwhile'));

  frozen.run.child.kill('SIGCONT');
  assert.equal((await unanswered).status, 500);
  await send(boss, caught);
  assert.deepEqual(await pointsOf(boss, job.id), ['caught', 'meanwhile']);
});

test('a time-out that the database’s owner has set stays', async (t) => {
  const { db } = await openEmpty(t, '?options=-c%20lock_timeout%3D40s');
  const { rows } = await sql`
    select current_setting('lock_timeout') as theirs,
      current_setting('idle_in_transaction_session_timeout') as ours`.execute(db);
  assert.deepEqual(rows, [{ theirs: '40s', ours: '10s' }]);
});
