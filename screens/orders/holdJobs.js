// Puts the selected jobs on hold, or resumes them.
import { askToConfirm, askUntilDone, showToast } from '../../components/kit/index.js';
import { holding, jobsWithIds, resuming } from '../../domain/jobs/selection.js';
import { LIMITS } from '../../domain/limits.js';
import { moveWords } from '../../locales/jobDetail.js';
import { listWords, selectionWords as words } from '../../locales/orders.js';
import { hideToast } from '../../stores/promptStore.js';
import { saveAll } from '../../stores/saving.js';
import { currentShift } from '../../stores/sessionStore.js';
import { tellOutcome } from './outcome.js';

// With more, the save lasts long enough to be noticed.
const FEW = 100;

const readJobs = (ids) => jobsWithIds(currentShift().store, ids);

async function carryOut(outcome, sayDone) {
  if (outcome.done.length > FEW) showToast(listWords.saving, { tone: 'primary' });
  await saveAll(outcome.changes).finally(hideToast);
  tellOutcome(outcome, sayDone);
}

// A resume counts on the holds that were there when it was asked for.
async function resume(outcome) {
  const question = { title: words.resumeTitle(outcome.done.length), message: words.resumeHelp };
  if (await askToConfirm({ ...question, confirmLabel: moveWords.resume })) {
    await carryOut(outcome, words.resumed);
  }
}

/** Jobs that are all on hold already are offered the way back. */
export async function holdJobs(ids) {
  const jobs = await readJobs(ids);
  const [hold, back] = [holding(jobs), resuming(jobs)];
  if (hold.done.length === 0) return back.done.length > 0 ? resume(back) : tellOutcome(hold);
  const question = {
    title: words.holdTitle(hold.done.length),
    suggestions: moveWords.holdReasons,
    confirmLabel: moveWords.hold,
    optional: true,
    maxLength: LIMITS.remarks,
  };
  return askUntilDone(question, async (note) =>
    carryOut(holding(await readJobs(ids), note), words.held),
  );
}
