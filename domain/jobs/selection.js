// What one action would do to each of many jobs. Each answers `{ changes, done, skipped }`, where
// `done` lists jobs, and `skipped` lists `{ job, reason }`.
import { skipWords as why, selectionWords } from '../../locales/orders.js';
import { STAGE_OF_PHASE } from '../dimensions/sheet.js';
import { featuresNotIn } from '../entities/planFeature.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { isClosed } from '../status.js';
import { addingFeatures, plansOf } from './plans.js';

/** In the order of their numbers. One that is not here has only its id. */
export async function jobsWithIds(reader, ids) {
  const found = await reader.find('job', { id: ids });
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  const here = new Set(found.map(({ id }) => id));
  return [
    ...found.sort((a, b) => compare(a.jobNumber, b.jobNumber)),
    ...ids.filter((id) => !here.has(id)).map((id) => ({ id })),
  ];
}

// `changesFor(job)` answers the changes, or why there are none.
function forEach(jobs, changesFor) {
  const outcome = { changes: [], done: [], skipped: [] };
  for (const job of jobs) {
    const answer =
      (!job.status && why.gone) || (isClosed(job) && why[job.status]) || changesFor(job);
    if (typeof answer === 'string') outcome.skipped.push({ job, reason: answer });
    else {
      outcome.done.push(job);
      outcome.changes.push(...answer);
    }
  }
  return outcome;
}

export const editOf = (job, values) => ({
  entity: 'job',
  op: 'update',
  payload: { ...values, id: job.id, version: job.version },
  seen: job,
});

const moveOf = (job, status, note) => ({
  entity: 'jobStatus',
  op: 'update',
  payload: { jobId: job.id, status, note, version: job.version },
  seen: job,
});

export const settingDueDate = (jobs, dueDate) =>
  forEach(jobs, (job) => (job.dueDate === dueDate ? why.sameDay : [editOf(job, { dueDate })]));

export const holding = (jobs, note) =>
  forEach(jobs, (job) => (job.status === 'on_hold' ? why.held : [moveOf(job, 'on_hold', note)]));

export const resuming = (jobs) =>
  forEach(jobs, (job) => (job.status === 'on_hold' ? [moveOf(job, job.heldFrom)] : why.notHeld));

export function requireFewFeatures(count) {
  if (count <= LIMITS.featuresAtOnce) return;
  throw new Refusal(422, 'too_many', selectionWords.tooManyFeatures(count, LIMITS.featuresAtOnce));
}

/**
 * `planFor(job)` is the plan to give, if it has one. Two plans are never mixed, and no approval is
 * undone: either takes a look at the job itself.
 */
export async function givingPlans(reader, jobs, planFor) {
  const open = jobs.filter((job) => job.status && !isClosed(job));
  const plans = await plansOf(reader, open);
  requireFewFeatures(
    open.reduce(
      (sum, job) => sum + (plans.get(job.id).length ? 0 : (planFor(job)?.length ?? 0)),
      0,
    ),
  );
  const approvals = await reader.find('stage', {
    jobId: open.map(({ id }) => id),
    stage: Object.values(STAGE_OF_PHASE),
    state: 'done',
  });
  const approved = new Set(approvals.map(({ jobId }) => jobId));
  return forEach(jobs, (job) => {
    const [offered, own] = [planFor(job), plans.get(job.id)];
    if (!offered) return why.noLastPlan;
    if (own.length > 0)
      return featuresNotIn(own, offered).length > 0 ? why.otherPlan : why.samePlan;
    return approved.has(job.id) ? why.approved : addingFeatures(job.id, offered);
  });
}
