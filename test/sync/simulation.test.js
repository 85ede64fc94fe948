// The quick set of simulated days. SEEDS and FIRST_SEED choose others.
import assert from 'node:assert/strict';
import test from 'node:test';
import { WRITTEN } from '../support/everyEntity.js';
import { firstRelease } from '../support/releases.js';
import { simulate } from './simulation/simulate.js';

const QUICK = 25;
const EVENTS = [
  'restore',
  'rollback',
  'noAccess',
  'sendFor',
  'severalSessions',
  ...(firstRelease ? ['mixedReleases'] : []),
];
const { SEEDS = QUICK, FIRST_SEED = 1 } = process.env;

test(`${SEEDS} simulated days lose nothing and repeat nothing`, async (t) => {
  const covered = new Set();
  const totals = { saved: 0, applied: 0 };
  for (let n = 0; n < Number(SEEDS); n += 1) {
    const { saved, applied, happened } = await simulate(Number(FIRST_SEED) + n);
    totals.saved += saved;
    totals.applied += applied.length;
    for (const { entity } of applied) covered.add(entity);
    for (const event of happened) covered.add(event);
  }
  t.diagnostic(`${totals.saved} changes saved, ${totals.applied} applied, the rest reviewed`);
  const writable = WRITTEN.map(({ name }) => name);
  const missed = [...writable, 'stage', 'readyMark', 'jobStatus', ...EVENTS].filter(
    (name) => !covered.has(name),
  );
  if (SEEDS >= QUICK) assert.deepEqual(missed, [], 'every entity and every mishap takes part');
});

test('the simulation fails when idempotency is switched off', async () => {
  await assert.rejects(async () => {
    for (let seed = 1; seed <= QUICK; seed += 1) await simulate(seed, { idempotent: false });
  }, /the fate of/);
});
