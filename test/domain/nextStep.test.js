// Where Job Detail's carry-on button leads each role.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextStep } from '../../domain/nextStep.js';
import { currentStageOf, STAGES, WORK_STAGES } from '../../domain/stages.js';

const ALL_DONE = Object.fromEntries(WORK_STAGES.map((name) => [name, 'done']));
const MEASURED = { pre_machining: 'done' };
const REWORK = { rework: 'in_progress' };

const MARKED = { state: 'in_progress', readyAt: '2027-01-10T08:00:00.000Z' };
const recordOf = (given) => (typeof given === 'string' ? { state: given } : given);

function stepFor(role, status, states) {
  const stages = Object.fromEntries(
    STAGES.map((stage) => [stage, { stage, state: 'pending', ...recordOf(states[stage]) }]),
  );
  return nextStep({ id: 'me', role }, { status, currentStage: currentStageOf(stages) }, stages);
}

for (const [why, role, status, states, stage, waitsFor = null] of [
  ['a new job starts at the top', 'operator', 'open', {}, 'pre_machining'],
  ['welding is not begun ahead of DP', 'operator', 'in_progress', MEASURED, 'dp', 'inspector'],
  [
    'begun welding goes on',
    'operator',
    'in_progress',
    { ...MEASURED, welding_line: 'in_progress' },
    'welding_line',
  ],
  [
    'a rejected stage is done again',
    'operator',
    'rework',
    { ...REWORK, welding_line: 'rejected' },
    'welding_line',
  ],
  [
    'a DP reject is the inspector’s',
    'operator',
    'rework',
    { ...REWORK, dp: 'rejected' },
    'rework',
    'inspector',
  ],
  [
    'a marked stage is the inspector’s',
    'operator',
    'in_progress',
    { pre_machining: MARKED },
    'pre_machining',
    'inspector',
  ],
  [
    'a marked stage comes first',
    'inspector',
    'in_progress',
    { welding_line: MARKED },
    'welding_line',
  ],
  ['rework comes first', 'inspector', 'rework', { ...REWORK, dp: 'rejected' }, 'rework'],
  ['a finished job is marked ready', 'inspector', 'in_progress', ALL_DONE, 'dispatch'],
  [
    'a ready job is the supervisor’s',
    'inspector',
    'ready_for_dispatch',
    ALL_DONE,
    'dispatch',
    'supervisor',
  ],
]) {
  test(`${role}: ${why}`, () =>
    assert.deepEqual(stepFor(role, status, states), { stage, waitsFor }));
}

test('a closed job has no next step', () => {
  assert.equal(stepFor('supervisor', 'dispatched', ALL_DONE), null);
});
