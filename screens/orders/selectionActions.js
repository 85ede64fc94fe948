// Setting a due date on the selected jobs, and holding them. Each saves for all or for none.
import { useState } from 'react';
import {
  askToConfirm,
  askUntilDone,
  Button,
  DayField,
  openSheet,
} from '../../components/kit/index.js';
import { job as jobCard } from '../../domain/entities/job.js';
import { holding, jobsWithIds, resuming, settingDueDate } from '../../domain/jobs/selection.js';
import { LIMITS } from '../../domain/limits.js';
import { validate } from '../../domain/validation.js';
import { moveWords } from '../../locales/jobDetail.js';
import { selectionWords as words } from '../../locales/orders.js';
import { saveAll } from '../../stores/saving.js';
import { currentShift } from '../../stores/sessionStore.js';
import { showDay } from '../../utils/dates.js';
import { tellOutcome } from './outcome.js';

const DUE = { fields: { dueDate: { ...jobCard.fields.dueDate, optional: false } } };

const readJobs = (ids) => jobsWithIds(currentShift().store, ids);

async function carryOut(outcome, sayDone) {
  await saveAll(outcome.changes);
  tellOutcome(outcome, sayDone);
}

function DueDay({ onChosen }) {
  const [dueDate, setDueDate] = useState('');
  const [tried, setTried] = useState(false);
  const problem = validate(DUE, { dueDate }).fieldProblems.dueDate;
  return (
    <>
      <DayField
        checked
        label={DUE.fields.dueDate.label}
        value={dueDate}
        onChange={setDueDate}
        error={tried ? problem : undefined}
      />
      <Button title={words.setDue} onPress={() => (problem ? setTried(true) : onChosen(dueDate))} />
    </>
  );
}

export async function setDueDate(ids) {
  const day = await openSheet({
    title: words.dueTitle(ids.length),
    render: (close) => <DueDay onChosen={close} />,
  });
  if (day) await carryOut(settingDueDate(await readJobs(ids), day), words.due(showDay(day)));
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
