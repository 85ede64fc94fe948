// How stage states and a job's status follow from what is recorded.
import { currentStageOf, newStage, STAGES } from '../stages.js';
import { driftFrom } from '../status.js';

// A job's nine stage records, by name. Between the pages of a sync a phone can lack some, and
// work goes on with those taken as new.
export async function stagesOf(reader, jobId) {
  const known = reader.stagesByJob?.get(jobId);
  if (known) return known;
  const stored = await reader.find('stage', { jobId });
  const stages = {};
  for (const name of STAGES) {
    stages[name] = stored.findLast(({ stage }) => stage === name) ?? newStage(jobId, name);
  }
  reader.stagesByJob?.set(jobId, stages);
  return stages;
}

// One change raises a stage's version once, however many of its effects land there.
// Whatever it did, the stage is no longer as it was when it was marked ready.
export async function putStage(context, stage, values) {
  const stored = (await context.reader.get('stage', stage.id)) ?? { version: 1 };
  const undone = values.state !== stage.state && { approvedBy: null, approvedAt: null, note: null };
  context.jobsToSettle.add(stage.jobId);
  // After a restore other entries can bring the same version, and this tells them apart.
  const updatedAt = stored.updatedAt > context.at ? stored.updatedAt : context.at;
  const fresh = { readyBy: null, readyAt: null, updatedAt, version: stored.version + 1 };
  return context.put('stage', { ...stage, ...undone, ...values, ...fresh });
}

export async function moveStage(context, stage, state, note) {
  const decided = state === 'done' && { approvedBy: context.actor.id, approvedAt: context.at };
  const moved = await putStage(context, stage, { state, ...decided, note: note || null });
  await context.log(stage.jobId, 'stage_changed', {
    stage: stage.stage,
    fromState: stage.state,
    toState: state,
    ...(note && { note }),
  });
  return moved;
}

// The stage's entries changed, so an approval given or on its way no longer covers them.
export async function touchStage(context, jobId, name) {
  const stage = (await stagesOf(context, jobId))[name];
  if (stage.state === 'done' && name !== 'rework') return moveStage(context, stage, 'in_progress');
  return putStage(context, stage, {
    state: stage.state === 'pending' ? 'in_progress' : stage.state,
  });
}

export async function walkStatus(context, job, path, note) {
  let fromStatus = job.status;
  for (const toStatus of path) {
    await context.log(job.id, 'status_changed', { fromStatus, toStatus, ...(note && { note }) });
    fromStatus = toStatus;
  }
  return fromStatus;
}

export async function settleJob(context, jobId) {
  const job = await context.get('job', jobId);
  // On a phone, a furnace load can reach a job that has not been pulled yet.
  if (!job) return;
  const stages = await stagesOf(context, jobId);
  const status = await walkStatus(context, job, driftFrom(job.status, stages));
  const currentStage = currentStageOf(stages);
  if (status !== job.status || currentStage !== job.currentStage) {
    await context.put('job', { id: jobId, status, currentStage });
  }
}
