// Asking for a status move, with the question that each one needs first.
import { readDpWarning } from '../../components/job/WeldedAfterDp.js';
import { askToChoose, askToConfirm } from '../../components/kit/index.js';
import { LIMITS } from '../../domain/limits.js';
import { readMoveFacts } from '../../domain/rules/statusMove.js';
import { CLOSED_STATUSES, movesOpenTo } from '../../domain/status.js';
import { detailWords, moveWords } from '../../locales/jobDetail.js';
import { attempt } from './attempt.js';
import { attemptWithNote } from './attemptWithNote.js';

const LOOKS = {
  start: { icon: 'play' },
  resume: { icon: 'play' },
  hold: { icon: 'pause', tone: 'warning' },
  ready: { icon: 'cube', tone: 'success' },
  dispatch: { icon: 'send', tone: 'success' },
  cancel: { icon: 'close', danger: true },
};

const NOTES = {
  hold: (jobNumber) => ({
    title: moveWords.holdTitle(jobNumber),
    suggestions: moveWords.holdReasons,
    confirmLabel: moveWords.hold,
  }),
  cancel: (jobNumber) => ({
    title: moveWords.cancelTitle(jobNumber),
    message: moveWords.final,
    confirmLabel: moveWords.cancel,
    cancelLabel: moveWords.keep,
    danger: true,
  }),
};

const mayDispatch = ({ jobNumber }, warning) =>
  askToConfirm({
    title: moveWords.dispatchTitle(jobNumber),
    message: warning ? `${warning.title}. ${moveWords.final}` : moveWords.final,
    confirmLabel: moveWords.dispatchNow,
  });

/** `move` comes from planMove or movesOpenTo. With `sure`, a dispatch asks no question. */
export async function makeMove(job, move, { sure, warning } = {}) {
  const payload = { jobId: job.id, status: move.to, version: job.version };
  const changesOf = (note) => [
    { entity: 'jobStatus', op: 'update', payload: { ...payload, note }, seen: job },
  ];
  // A closed job has a notice of its own, which also says whether the server has it yet.
  const success = !CLOSED_STATUSES.includes(move.to) && moveWords.moved(job.jobNumber, move.to);
  if (move.name in NOTES) {
    const note = { ...NOTES[move.name](job.jobNumber), optional: true, maxLength: LIMITS.remarks };
    return attemptWithNote({ ...note, about: job.id, changesOf, success });
  }
  if (move.name === 'dispatch' && !sure && !(await mayDispatch(job, warning))) return false;
  return attempt(changesOf(''), success);
}

export async function changeStatus(store, user, job) {
  const moves = movesOpenTo(user.role, await readMoveFacts(store, job));
  const move = await askToChoose({
    title: detailWords.changeStatus,
    message: moveWords.now(job.status),
    cancelLabel: moveWords.leave,
    options: moves.map((option) => ({
      value: option.to,
      label: moveWords[option.name],
      detail:
        option.blocked ?? (option.name === 'resume' ? moveWords.backTo(option.to) : undefined),
      disabled: Boolean(option.blocked),
      ...LOOKS[option.name],
    })),
  }).then((chosen) => moves.find(({ to }) => to === chosen));
  if (move) await makeMove(job, move, { warning: await readDpWarning(store, job.id) });
}
