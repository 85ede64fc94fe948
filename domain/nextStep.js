// Which stage a person most likely came to a job for.
import { entriesOfStage } from './entities/index.js';
import { INSPECTORS } from './roles.js';
import { entryRefusal } from './rules/guards.js';
import { isWaiting } from './rules/readyMark.js';
import { WORK_STAGES } from './stages.js';
import { isClosed } from './status.js';

// Null on a closed job. `waitsFor` names the role whose turn it is, when it is not this user's.
export function nextStep(user, job, stages) {
  if (isClosed(job)) return null;
  const entityOf = (name) => entriesOfStage(name)[0].entity;
  const inspects = INSPECTORS.includes(user.role);
  const waits = (name) => isWaiting(job, stages[name]);
  const marked = WORK_STAGES.find(waits);
  if (marked && inspects && job.currentStage !== 'rework') return { stage: marked, waitsFor: null };

  const mayMarkReady = inspects && job.status === 'in_progress';
  const theirs = (name) =>
    !entryRefusal(user, entityOf(name), { job, stage: stages[name] }) ||
    (name === 'dispatch' && mayMarkReady);
  const inState = (state) => WORK_STAGES.filter((name) => stages[name].state === state);

  // Nobody is steered past an inspection into work that has not begun.
  const begun = inState(job.currentStage === 'rework' ? 'rejected' : 'in_progress');
  const stage = [job.currentStage, ...begun].find((name) => theirs(name) && !waits(name));
  if (stage) return { stage, waitsFor: null };
  const waitsFor = waits(job.currentStage) ? 'inspector' : entityOf(job.currentStage).writers[0];
  return { stage: job.currentStage, waitsFor };
}
