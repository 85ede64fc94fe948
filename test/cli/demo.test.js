// The demo shop: what it holds, the ways in, and that it keeps clear of real data.
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { ROLES } from '../../domain/roles.js';
import { STAGES } from '../../domain/stages.js';
import { STATUSES } from '../../domain/status.js';
import { scratchFolder, startServer } from '../support/serverProcess.js';

const DEMO = [
  process.execPath,
  fileURLToPath(new URL('../../scripts/demo/serve.js', import.meta.url)),
];

const distinct = (records, name) => [...new Set(records.map((record) => record[name]))].sort();

async function signInAs(demo, role) {
  const [, email, code] = new RegExp(`${role} +(\\S+) +(\\d{6})`).exec(demo.run.stdout);
  return demo.as((await demo.call('POST', '/auth/verify', { email, code })).body);
}

test('the demo has a way in for each role, and jobs at every stage and status', async (t) => {
  const demo = await startServer(t, { TMPDIR: scratchFolder() }, DEMO);
  const staff = await Promise.all(ROLES.map((role) => signInAs(demo, role)));
  assert.deepEqual(
    staff.map(({ user }) => user.role),
    ROLES,
  );

  const { jobs } = (await staff[0].call('GET', '/jobs?since=')).body;
  assert.deepEqual(distinct(jobs, 'currentStage'), [...STAGES].sort());
  assert.deepEqual(distinct(jobs, 'status'), [...STATUSES].sort());
  assert.ok(jobs.some((job) => job.dimensions?.some((reading) => reading.planFeatureId)));
  assert.ok(jobs.some((job) => job.stages.some(({ readyAt }) => readyAt)));
  assert.ok(jobs.some((job) => job.weldLines?.some(({ fluxId }) => fluxId)));
  assert.ok(jobs.some((job) => job.hardnessReadings?.length));
  const parts = jobs.filter((job) => job.partKey);
  assert.ok(new Set(parts.map((job) => job.partKey)).size < parts.length, 'a part has come back');
  const cycles = jobs.flatMap((job) => job.heatTreatments ?? []);
  assert.ok(cycles.some(({ endAt }) => endAt) && cycles.some(({ endAt }) => !endAt));
});

test('the demo ignores the real shop’s settings, and leaves nothing behind', async (t) => {
  const real = scratchFolder();
  const env = { DATA_DIR: real, DATABASE_URL: 'not a database', SMTP_URL: 'not a mail server' };
  const demo = await startServer(t, env, DEMO);
  const [, folder] = /kept in (.+)\.\n/.exec(demo.run.stdout);
  assert.ok(existsSync(folder));
  assert.equal((await demo.stop()).status, 0);
  assert.equal(existsSync(folder), false);
  assert.deepEqual(readdirSync(real), []);

  const shop = await startServer(t, { DATA_DIR: real });
  const supervisor = await shop.signIn('first@shop.test');
  assert.deepEqual((await supervisor.call('GET', '/jobs?since=')).body.jobs, []);
});
