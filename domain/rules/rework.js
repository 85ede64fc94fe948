// The rework cycle. A stage is rejected exactly while it has an open rework entry.
import { LIMITS } from '../limits.js';
import { WORK_STAGES } from '../stages.js';
import { moveStage, putStage, stagesOf } from './progress.js';

// The part will be worked on again, so what was checked for dispatch must be checked again.
async function clearTicks(context, jobId) {
  for (const checklist of await context.find('dispatchChecklist', { jobId })) {
    const items = checklist.items.map(({ label }) => ({ label, checked: false }));
    const cleared = { items, completedBy: null, clearedAt: context.at };
    await context.put('dispatchChecklist', {
      id: checklist.id,
      ...cleared,
      ...context.stamp(checklist),
    });
    if (checklist.items.some(({ checked }) => checked)) await context.log(jobId, 'ticks_cleared');
  }
}

/** `reworked` is the stage on which rework has just been raised, open or already closed. */
export async function followRework(context, jobId, reworked) {
  const open = await context.find('rework', { jobId, closed: false });
  const stages = await stagesOf(context, jobId);
  for (const name of WORK_STAGES) {
    const { state } = stages[name];
    const rejected = open.some(({ stage }) => stage === name);
    if (rejected !== (state === 'rejected') || (name === reworked && state === 'done')) {
      await moveStage(context, stages[name], rejected ? 'rejected' : 'in_progress');
    }
  }
  await putStage(context, stages.rework, { state: open.length > 0 ? 'in_progress' : 'done' });
  if (reworked) await clearTicks(context, jobId);
}

// Cut between characters, never through a surrogate pair.
const fitted = (text) => text.slice(0, LIMITS.remarks).replace(/[\uD800-\uDBFF]$/, '');

export async function raiseRework(context, { reason, ...source }) {
  const entry = { ...source, reason: fitted(reason), action: '', closed: false };
  context.add('rework', { id: context.newId('rework'), ...entry, ...context.stamp() });
  await followRework(context, source.jobId, source.stage);
}
