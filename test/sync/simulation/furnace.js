// What inspectors do at the furnace in a simulated day, and what must hold at its end.
import assert from 'node:assert/strict';
import {
  editOfLoad,
  jobIntoLoad,
  roundInto,
  startOfCycle,
  strikeOut,
} from '../../../domain/heat/changes.js';
import { outcomeOf } from '../../../domain/heat/outcome.js';
import { isClosed } from '../../../domain/status.js';
import { minutesIn } from '../../support/cycles.js';
import { isoAt } from '../../support/heatShop.js';
import { firstRelease } from '../../support/releases.js';

export const heatProcedureSample = ({ dice }) => ({
  name: `P-${dice.below(1e9)}`,
  soakLowC: 595,
  soakHighC: 640 + dice.below(20),
  soakMin: 30,
});

export async function tendFurnace(turn) {
  const { dice, store, job } = turn;
  const save = ({ entity, op, payload }) => turn.save(entity, op, payload);
  const load = dice.pick(await store.find('heatLoad'));
  if (!load || dice.chance(10)) {
    const procedure =
      dice.pick(await store.find('heatProcedure')) ??
      (await turn.save('heatProcedure', 'create', heatProcedureSample(turn)));
    const started = { id: dice.id(), setTempC: 610, thermocouples: ['TC1'], startAt: isoAt(0) };
    for (const change of startOfCycle(started, procedure, [job.id])) await save(change);
    return;
  }
  const batch = dice.pick(await store.find('heatBatch', { loadId: load.id }));
  const round = () =>
    roundInto(load.id, minutesIn(30 * dice.below(4)), { TC1: 590 + dice.below(60) });
  const change = dice.weighted([
    [6, round],
    [2, () => jobIntoLoad(job.id, load, load.procedure)],
    [2, () => editOfLoad(load, { endAt: isoAt(100 + dice.below(100)) })],
    [1, () => (batch ? strikeOut(batch, 'Misread') : round())],
  ]);
  await save(change());
}

export async function auditFurnace({ saved, applied }, reader) {
  const taken = [...applied]
    .map((id) => saved.get(id))
    .filter(({ entity, op }) => entity === 'heatBatch' && op === 'create');
  assert.equal(await reader.count('heatBatch'), taken.length, 'each round is stored once');
  for (const { payload } of taken) {
    assert.deepEqual((await reader.get('heatBatch', payload.id)).readings, payload.readings);
  }
  for (const load of await reader.find('heatLoad')) {
    const batches = await reader.find('heatBatch', { loadId: load.id }, { bulky: true });
    const judge = 'thermocoupleCount' in load.outcome ? outcomeOf : firstRelease.outcomeOf;
    assert.deepEqual(load.outcome, judge(load, batches), 'the verdict covers every reading');
    for (const entry of await reader.find('heatTreatment', { loadId: load.id })) {
      assert.equal(Boolean(entry.frozen), isClosed(await reader.get('job', entry.jobId)));
      const { verdict } = (entry.frozen?.load ?? load).outcome;
      assert.equal(entry.verdict, entry.frozen && verdict === 'running' ? 'unfinished' : verdict);
      const [stage] = await reader.find('stage', { jobId: entry.jobId, stage: 'heat_treatment' });
      if (verdict === 'running')
        assert.notEqual(stage.state, 'done', 'a running cycle is approved');
    }
  }
}
