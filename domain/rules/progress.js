// How stage states and a job's status follow from what is recorded.
import { currentStageOf } from '../stages.js';
import { driftFrom } from '../status.js';

// A job's nine stage records, by name.
export async function stagesOf(books, jobId) {
  const stages = await books.find('stage', { jobId });
  return Object.fromEntries(stages.map((stage) => [stage.stage, stage]));
}

// One change raises a stage's version once, however many of its effects land there.
export async function putStage(work, stage, values) {
  const stored = await work.books.get('stage', stage.id);
  const undone = values.state !== stage.state && { approvedBy: null, approvedAt: null, note: null };
  work.jobsToSettle.add(stage.jobId);
  return work.put('stage', { id: stage.id, ...undone, ...values, version: stored.version + 1 });
}

export async function moveStage(work, stage, state, note) {
  const decided = state === 'done' && { approvedBy: work.actor.id, approvedAt: work.at };
  const moved = await putStage(work, stage, { state, ...decided, note: note || null });
  await work.log(stage.jobId, 'stage_changed', {
    stage: stage.stage,
    fromState: stage.state,
    toState: state,
    ...(note && { note }),
  });
  return moved;
}

// The stage's entries changed, so an approval given or on its way no longer covers them.
export async function touchStage(work, jobId, name) {
  const stage = (await stagesOf(work, jobId))[name];
  if (stage.state === 'done' && name !== 'rework') return moveStage(work, stage, 'in_progress');
  return putStage(work, stage, { state: stage.state === 'pending' ? 'in_progress' : stage.state });
}

export async function walkStatus(work, job, path, note) {
  let fromStatus = job.status;
  for (const toStatus of path) {
    await work.log(job.id, 'status_changed', { fromStatus, toStatus, ...(note && { note }) });
    fromStatus = toStatus;
  }
  return fromStatus;
}

export async function settleJob(work, jobId) {
  const job = await work.get('job', jobId);
  const stages = await stagesOf(work, jobId);
  const status = await walkStatus(work, job, driftFrom(job.status, stages));
  const currentStage = currentStageOf(stages);
  if (status !== job.status || currentStage !== job.currentStage) {
    await work.put('job', { id: jobId, status, currentStage });
  }
}
