// How stage states and a job's status follow from what is recorded.
import { currentStageOf, newStage, STAGES } from '../stages.js';
import { driftFrom } from '../status.js';

// A job's nine stage records, by name. Between the pages of a sync a phone can lack some, and
// work goes on with those taken as new.
export async function stagesOf(books, jobId) {
  const known = books.stagesByJob?.get(jobId);
  if (known) return known;
  const stored = await books.find('stage', { jobId });
  const stages = {};
  for (const name of STAGES) {
    stages[name] = stored.findLast(({ stage }) => stage === name) ?? newStage(jobId, name);
  }
  books.stagesByJob?.set(jobId, stages);
  return stages;
}

// One change raises a stage's version once, however many of its effects land there.
export async function putStage(work, stage, values) {
  const stored = (await work.books.get('stage', stage.id)) ?? { version: 1 };
  const undone = values.state !== stage.state && { approvedBy: null, approvedAt: null, note: null };
  work.jobsToSettle.add(stage.jobId);
  return work.put('stage', { ...stage, ...undone, ...values, version: stored.version + 1 });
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
  // On a phone, a furnace load can reach a job that has not been pulled yet.
  if (!job) return;
  const stages = await stagesOf(work, jobId);
  const status = await walkStatus(work, job, driftFrom(job.status, stages));
  const currentStage = currentStageOf(stages);
  if (status !== job.status || currentStage !== job.currentStage) {
    await work.put('job', { id: jobId, status, currentStage });
  }
}
