// What people do at a phone. Each action is given { dice, store, user, job, save }.
import { entityNamed, opsOf } from '../../../domain/entities/index.js';
import { stagesOf } from '../../../domain/rules/progress.js';
import { readMoveFacts } from '../../../domain/rules/statusMove.js';
import { stagesLeft, WORK_STAGES } from '../../../domain/stages.js';
import { movesOpenTo } from '../../../domain/status.js';
import { tendFurnace } from './furnace.js';
import { SAMPLES } from './samples.js';

const writable = ({ user }, op) =>
  Object.keys(SAMPLES)
    .map(entityNamed)
    .filter((entity) => entity.writers.includes(user.role) && opsOf(entity).includes(op));

async function add(turn, entity = turn.dice.pick(writable(turn, 'create'))) {
  if (entity.belongsTo === 'job' && !turn.job) return;
  const jobId = entity.belongsTo === 'job' ? turn.job.id : undefined;
  await turn.save(entity.name, 'create', { ...(await SAMPLES[entity.name](turn)), jobId });
}

const alter = (op) => async (turn) => {
  const records = [];
  for (const entity of writable(turn, op)) {
    for (const record of await turn.store.find(entity.name)) records.push([entity, record]);
  }
  if (records.length === 0) return;
  const [entity, record] = turn.dice.pick(records);
  const { id, jobId, version } = record;
  const job = jobId && (await turn.store.get('job', jobId));
  const values = op === 'update' && (await SAMPLES[entity.name]({ ...turn, job, record }));
  for (const name of (values && entity.fixed) || []) delete values[name];
  await turn.save(entity.name, op, { ...values, id, jobId, version });
};

async function decideStage(turn, name, state) {
  const stage = (await stagesOf(turn.store, turn.job.id))[name];
  if (!stage) return;
  const { jobId, version } = stage;
  await turn.save('stage', 'update', { jobId, stage: name, state, version, note: 'Seen' });
}

// Release 0.1.0 refuses this on the spot, and its stages must come through a mark all the same.
async function markStage(turn) {
  const name = turn.dice.pick(WORK_STAGES.slice(0, 3));
  const { jobId, version, readyAt } = (await stagesOf(turn.store, turn.job.id))[name];
  await turn.save('readyMark', 'update', { jobId, stage: name, ready: !readyAt, version });
}

async function moveStatus(turn, wanted) {
  const job = await turn.store.get('job', turn.job.id);
  const moves = movesOpenTo(turn.user.role, await readMoveFacts(turn.store, job));
  const status =
    wanted ??
    turn.dice.pick(moves.filter(({ to }) => to !== 'cancelled' || turn.dice.chance(20)))?.to;
  if (status)
    await turn.save('jobStatus', 'update', { jobId: job.id, status, version: job.version });
}

// Chance alone would hardly ever take a job as far as dispatch.
async function finishJob(turn) {
  for (const name of stagesLeft(await stagesOf(turn.store, turn.job.id))) {
    await decideStage(turn, name, 'done');
  }
  await add(turn, entityNamed('dispatchChecklist'));
  await moveStatus(turn, turn.dice.pick(['ready_for_dispatch', 'dispatched']));
}

const onJob = (action) => (turn) => turn.job && action(turn);

export const ACTIONS = [
  [8, (turn) => add(turn, entityNamed('job'))],
  [40, (turn) => add(turn)],
  [25, alter('update')],
  [8, alter('delete')],
  [
    12,
    onJob((turn) =>
      decideStage(
        turn,
        turn.dice.pick(WORK_STAGES),
        turn.dice.pick(['done', 'done', 'done', 'rejected', 'in_progress']),
      ),
    ),
  ],
  [8, onJob(markStage)],
  [6, onJob((turn) => moveStatus(turn))],
  [3, onJob(finishJob)],
  [25, onJob(tendFurnace)],
];
