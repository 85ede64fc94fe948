// A status move that someone asks for.
import { entityNames, fieldWords as label } from '../../locales/fields.js';
import { statusNames } from '../../locales/workflow.js';
import { ENTITIES } from '../entities/index.js';
import { choice, text } from '../fields.js';
import { Refusal } from '../refusal.js';
import { isClosed, planMove } from '../status.js';
import { validValues } from '../validation.js';
import { JOB_ID, VERSION } from './address.js';
import { readOnly, refuse, requireJob, requireVersion, wrongRole } from './guards.js';
import { moveStage, stagesOf, walkStatus } from './progress.js';

export const statusMove = {
  label: entityNames.jobStatus,
  fields: {
    status: choice(label.status, statusNames),
    note: text(label.note, { optional: true, multiline: true }),
  },
  decide: moveStatus,
  urgent: ({ status }) => status === 'on_hold',
  countsOn: ({ status }) => (status === 'on_hold' ? [] : ['movedAt']),
};

// What the status machine needs to know about a job.
export const readMoveFacts = async (reader, job) => ({
  job,
  stages: await stagesOf(reader, job.id),
  checklists: await reader.find('dispatchChecklist', { jobId: job.id }),
});

// Two people may each have a reason to hold it, and a resume must have seen the later one.
async function holdAgain(context, job, note) {
  await walkStatus(context, job, ['on_hold'], note);
  const movedAt = job.movedAt > context.at ? job.movedAt : context.at;
  await context.put('job', { id: job.id, movedAt, ...context.stamp(job) });
  return { entity: 'job', id: job.id };
}

async function moveStatus(context, payload) {
  const job = await requireJob(context, validValues(JOB_ID, payload).jobId);
  const { status: wanted, note } = validValues(statusMove, payload);
  const card = await readMoveFacts(context, job);
  const move = planMove(card, wanted);
  refuse(wrongRole(context.actor, move.roles) ?? readOnly(job));
  requireVersion(context, job, validValues(VERSION, payload).version);
  if (context.saw && wanted === 'on_hold' && job.status === wanted)
    return holdAgain(context, job, note);
  if (move.blocked) throw new Refusal(422, 'move_blocked', move.blocked);

  if (move.name === 'ready' || move.name === 'dispatch') {
    for (const { id } of Object.values(card.stages)) context.reliedOn.add(id);
  }
  if (move.name === 'dispatch') await moveStage(context, card.stages.dispatch, 'done');
  const status = await walkStatus(context, job, move.path, note);
  const heldFrom = status === 'on_hold' ? job.status : null;
  const moved = await context.put('job', {
    id: job.id,
    status,
    heldFrom,
    movedAt: context.at,
    ...context.stamp(job),
  });
  if (isClosed(moved)) {
    for (const entity of ENTITIES.values()) await entity.whenJobCloses?.(context, moved);
  }
  return { entity: 'job', id: job.id };
}
