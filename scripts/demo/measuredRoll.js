// The changes that plan and measure a worn caster roll, for the demo shop.
import { readPlanRows } from '../../domain/dimensions/planRows.js';
import { readMeasured, spotFields, traceFields } from '../../domain/dimensions/readings.js';
import { measuringSheet } from '../../domain/dimensions/sheet.js';
import { derivedId } from '../../domain/ids.js';

const PLAN = `
1;Barrel;OD;Ø298 +2/-0.5;5;2;Ø300 h9;1.5
2;Drive journal;OD;Ø140 m6;2;2
3;Seal bore;Bore;Ø90 H8;1;2;Ø90 H8;0.75
4;Barrel length;Length;1250 ±0.8
5;Journal runout;Other;0.05 max`;

// In the order of the plan's spots. The barrel is worn hollow, and the seal bore is worn large.
const READINGS = {
  pre: '298.62 298.58 297.91 297.84 297.36 297.22 297.88 297.80 298.55 298.57 140.028 140.031 140.024 140.026 90.11 90.14 1250.3 0.03',
  post: '299.95 299.94 299.94 299.93 299.92 299.93 299.94 299.94 299.96 299.95 140.027 140.030 140.024 140.025 90.022 90.026 1250.2 0.02',
};

const create = (entity, payload) => ({ entity, op: 'create', payload });

/**
 * Gives lists of `{ entity, op, payload }`: `gauge` for a supervisor, `plan` for an inspector, and
 * `pre` and `post` for anyone. Four pre-machining readings are out, so approving needs a note.
 */
export function measuredRoll(jobId, today, gaugeId = derivedId(jobId, 'gauge')) {
  const dueOn = `${Number(today.slice(0, 4)) + 1}-01-31`;
  const gauge = { id: gaugeId, name: 'Micrometer set', serial: 'MS-04', dueOn };
  const plan = readPlanRows(PLAN).map(({ feature }, index) => ({
    ...feature,
    id: derivedId(jobId, `feature/${index}`),
    jobId,
    position: index + 1,
  }));
  const readingsOf = (phase) =>
    measuringSheet(plan, [], phase).spots.map((spot, index) =>
      create('dimension', {
        id: derivedId(jobId, `${phase}/${index}`),
        ...spotFields(spot, phase),
        ...readMeasured(READINGS[phase].split(' ')[index], spot.requirement),
        ...traceFields({ gauge }, today),
      }),
    );
  return {
    gauge: [create('gauge', gauge)],
    plan: plan.map((feature) => create('planFeature', feature)),
    pre: readingsOf('pre'),
    post: readingsOf('post'),
  };
}
