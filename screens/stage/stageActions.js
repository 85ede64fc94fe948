// Deleting an entry, and marking or deciding a stage, each with the question that comes first.
import { askToConfirm, showToast } from '../../components/kit/index.js';
import { LIMITS } from '../../domain/limits.js';
import { WORK_STAGES } from '../../domain/stages.js';
import { fieldWords } from '../../locales/fields.js';
import { inspectionWords } from '../../locales/inspection.js';
import { decisionWords, stageWords } from '../../locales/stage.js';
import { ruleWords } from '../../locales/workflow.js';
import { currentShift } from '../../stores/sessionStore.js';
import { attempt } from '../job/attempt.js';
import { attemptWithNote } from '../job/attemptWithNote.js';

const isApproved = ({ stage, state }) => state === 'done' && WORK_STAGES.includes(stage);

/** Resolves to false if the stage is approved and the person would rather leave it so. */
export const mayReopen = async (stage) =>
  !isApproved(stage) ||
  askToConfirm({
    title: stageWords.doneTitle(stage.stage),
    message: stageWords.reopens,
    confirmLabel: stageWords.reopenAndSave,
  });

export const changeTo = (entity, op, entry, values) => ({
  entity: entity.name,
  op,
  payload: { id: entry.id, jobId: entry.jobId, version: entry.version, ...values },
  seen: entry,
});

export async function deleteEntry(entry, { entity, stage }, deletion) {
  const { message = stageWords.removeHelp, changes, reasons } = deletion ?? {};
  const changesOf = (reason) =>
    changes ?? [changeTo(entity, 'delete', entry, reason && { reason })];
  const success = stageWords.removed(entity.label);
  const question = {
    title: stageWords.removeTitle(entity.label),
    message: isApproved(stage) ? `${message} ${stageWords.reopens}` : message,
    confirmLabel: stageWords.removeNow,
    danger: true,
  };
  if (!reasons) return (await askToConfirm(question)) && attempt(changesOf(), success);
  const reason = { label: fieldWords.reason, suggestions: reasons, maxLength: LIMITS.shortText };
  return attemptWithNote({ ...question, ...reason, about: entry.id, changesOf, success });
}

/** What to ask about the note, or null if the decision needs none. */
function noteFor(state, concerns) {
  if (state === 'rejected') return { message: decisionWords.rejectHelp, danger: true };
  if (state === 'in_progress') return { message: decisionWords.reopenHelp, optional: true };
  if (concerns.length === 0) return null;
  const empty = concerns.includes(ruleWords.noEntries);
  const suggestions = empty ? decisionWords.emptyNotes : decisionWords.flaggedNotes;
  return { message: ruleWords.noteNeeded(concerns), suggestions };
}

const changeOf = (entity, { jobId, stage, version }, values) => ({
  entity,
  op: 'update',
  payload: { jobId, stage, version, ...values },
});

export const markReady = (record, ready) =>
  attempt(
    [changeOf('readyMark', record, { ready })],
    ready && inspectionWords.marked(record.stage),
  );

/** Reopens the stage, and puts it back among those that wait. */
export async function undoApproval({ jobNumber }, { id }) {
  const record = await currentShift().store.get('stage', id);
  if (record?.state !== 'done') return showToast(inspectionWords.changedSince, { tone: 'warning' });
  const changes = [
    changeOf('stage', record, { state: 'in_progress', note: inspectionWords.undoNote }),
    changeOf('readyMark', record, { ready: true, version: record.version + 1 }),
  ];
  return attempt(changes, `${jobNumber}: ${decisionWords.decided.in_progress(record.stage)}`);
}

// The version is the one on screen at the tap, so entries that arrive meanwhile refuse it.
// `atOnce` approves a clean stage with no question, and `quiet` leaves the toast to the caller.
export async function decide(record, state, concerns, { atOnce, quiet } = {}) {
  const { id, stage } = record;
  const verb = decisionWords[state];
  const question = {
    title: decisionWords.title(verb, stage),
    confirmLabel: decisionWords.confirm(verb),
  };
  const changesOf = (note) => [changeOf('stage', record, { state, note })];
  const success = !quiet && decisionWords.decided[state](stage);
  const note = noteFor(state, concerns);
  if (note) {
    const saving = { about: id, changesOf, success, maxLength: LIMITS.remarks };
    return attemptWithNote({ ...question, ...note, ...saving });
  }
  const sure = atOnce || (await askToConfirm({ ...question, message: decisionWords.approveHelp }));
  return sure && attempt(changesOf(''), success);
}
