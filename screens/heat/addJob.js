// Puts a job in a load, with a reason if it may have missed the soak.
import { jobIntoLoad } from '../../domain/heat/changes.js';
import { isLateFor } from '../../domain/heat/joining.js';
import { LIMITS } from '../../domain/limits.js';
import { fieldWords } from '../../locales/fields.js';
import { heatWords as words } from '../../locales/heat.js';
import { attempt } from '../job/attempt.js';
import { attemptWithNote } from '../job/attemptWithNote.js';
import { mayReopen } from '../stage/stageActions.js';

/** `stage` is the job's heat treatment stage. Resolves to whether the job was added. */
export async function addJob(job, stage, load) {
  const change = jobIntoLoad(job.id, load, load.procedure);
  const success = words.added(job.jobNumber);
  if (stage && !(await mayReopen(stage))) return false;
  if (!isLateFor(load)) return attempt([change], success);
  return attemptWithNote({
    about: load.id,
    title: words.lateTitle(job.jobNumber),
    message: load.endAt ? words.lateEnded : words.lateSoaking,
    label: fieldWords.reason,
    suggestions: words.lateReasons,
    maxLength: LIMITS.shortText,
    confirmLabel: words.add,
    changesOf: (lateReason) => [{ ...change, payload: { ...change.payload, lateReason } }],
    success,
  });
}
