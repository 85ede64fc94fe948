// Asking for a status move, with the question that each one needs first.
import { askForNote, askToChoose, askToConfirm } from '../../components/kit/index.js';
import { LIMITS } from '../../domain/limits.js';
import { readCard } from '../../domain/rules/statusMove.js';
import { CLOSED_STATUSES, movesOpenTo } from '../../domain/status.js';
import { detailWords, moveWords } from '../../locales/jobDetail.js';
import { attempt } from './attempt.js';

const LOOKS = {
  start: { icon: 'play' },
  resume: { icon: 'play' },
  hold: { icon: 'pause', tone: 'warning' },
  ready: { icon: 'cube', tone: 'success' },
  dispatch: { icon: 'send', tone: 'success' },
  cancel: { icon: 'close', danger: true },
};

const anyNote = { optional: true, maxLength: LIMITS.remarks };

// Each resolves to the note, or to null if the person thinks better of it.
const QUESTIONS = {
  hold: ({ jobNumber }) =>
    askForNote({
      ...anyNote,
      title: moveWords.holdTitle(jobNumber),
      suggestions: moveWords.holdReasons,
      confirmLabel: moveWords.hold,
    }),
  cancel: ({ jobNumber }) =>
    askForNote({
      ...anyNote,
      title: moveWords.cancelTitle(jobNumber),
      message: moveWords.final,
      confirmLabel: moveWords.cancel,
      cancelLabel: moveWords.keep,
      danger: true,
    }),
  async dispatch({ jobNumber }) {
    const title = moveWords.dispatchTitle(jobNumber);
    const question = { title, message: moveWords.final, confirmLabel: moveWords.dispatchNow };
    return (await askToConfirm(question)) ? '' : null;
  },
};

/** `move` comes from planMove or movesOpenTo. */
export async function makeMove(job, move) {
  const note = move.name in QUESTIONS ? await QUESTIONS[move.name](job) : '';
  if (note === null) return false;
  const payload = { jobId: job.id, status: move.to, version: job.version, note };
  const change = { entity: 'jobStatus', op: 'update', payload, seen: job };
  // A closed job has a notice of its own, which also says whether the server has it yet.
  const closes = CLOSED_STATUSES.includes(move.to);
  return attempt([change], !closes && moveWords.moved(job.jobNumber, move.to));
}

export async function changeStatus(store, user, job) {
  const moves = movesOpenTo(user.role, await readCard(store, job));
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
  if (move) await makeMove(job, move);
}
