// The rework cycle. A stage is rejected exactly while it has an open rework entry.
import { LIMITS } from '../limits.js';
import { WORK_STAGES } from '../stages.js';
import { moveStage, putStage, stagesOf } from './progress.js';

export async function followRework(context, jobId) {
  const open = await context.find('rework', { jobId, closed: false });
  const stages = await stagesOf(context, jobId);
  for (const name of WORK_STAGES) {
    const rejected = open.some(({ stage }) => stage === name);
    if (rejected !== (stages[name].state === 'rejected')) {
      await moveStage(context, stages[name], rejected ? 'rejected' : 'in_progress');
    }
  }
  await putStage(context, stages.rework, { state: open.length > 0 ? 'in_progress' : 'done' });
}

// Cut between characters, never through a surrogate pair.
const fitted = (text) => text.slice(0, LIMITS.remarks).replace(/[\uD800-\uDBFF]$/, '');

export async function raiseRework(context, { reason, ...source }) {
  const entry = { ...source, reason: fitted(reason), action: '', closed: false };
  context.add('rework', { id: context.newId('rework'), ...entry, ...context.stamp() });
  await followRework(context, source.jobId);
}
