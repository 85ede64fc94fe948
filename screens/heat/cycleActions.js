// The changes to a cycle that need only a question.
import { router } from 'expo-router';
import { askForNote, askToChoose, askToConfirm, goBack } from '../../components/kit/index.js';
import { entityNamed } from '../../domain/entities/index.js';
import { editOfLoad, strikeOut } from '../../domain/heat/changes.js';
import { HEAT_STAGE } from '../../domain/heat/loadRules.js';
import { findingsOfCycle } from '../../domain/heat/wording.js';
import { LIMITS } from '../../domain/limits.js';
import { fieldWords } from '../../locales/fields.js';
import { heatWords as words } from '../../locales/heat.js';
import { attempt } from '../job/attempt.js';
import { entryPath, stagePath } from '../job/paths.js';
import { deleteEntry } from '../stage/stageActions.js';
import { cyclePath } from './looks.js';

const askWhy = (title, question) =>
  askForNote({
    title,
    confirmLabel: title,
    label: fieldWords.reason,
    maxLength: LIMITS.shortText,
    ...question,
  });

const change = async (cycle, one) => (await cycle.mayChange()) && attempt([one]);

export async function strike(cycle, batch, text) {
  const question = {
    message: words.strikeHelp(text),
    suggestions: words.strikeReasons,
    danger: true,
  };
  const reason = await askWhy(words.strike, question);
  if (reason) await change(cycle, strikeOut(batch, reason));
}

export async function flipThermocouple(cycle, name) {
  const { load } = cycle;
  const leftOut = load.leftOut.filter((left) => left.name !== name);
  if (leftOut.length === load.leftOut.length) {
    const question = { message: words.leaveOutHelp, suggestions: words.leaveOutReasons };
    const reason = await askWhy(words.leaveOut(name), question);
    if (!reason) return;
    leftOut.push({ name, reason });
  } else {
    const title = words.countAgain(name);
    if (!(await askToConfirm({ title, confirmLabel: title }))) return;
  }
  await change(cycle, editOfLoad(load, { leftOut }));
}

export async function offerRework(cycle) {
  const found = findingsOfCycle(cycle).filter(({ isDeviation }) => isDeviation);
  const initial = cycle.load.abortReason || found.map(({ text }) => text).join('\n');
  const reason = await askWhy(words.raiseRework, {
    initial,
    maxLength: LIMITS.remarks,
    danger: true,
  });
  const payload = { jobId: cycle.job.id, stage: HEAT_STAGE, reason };
  if (reason) await attempt([{ entity: 'rework', op: 'create', payload }], words.reworkRaised);
}

async function abort(cycle) {
  const question = { message: words.abortHelp, suggestions: words.abortReasons, danger: true };
  const abortReason = await askWhy(words.abort, question);
  const endAt = new Date().toISOString();
  if (abortReason) await change(cycle, editOfLoad(cycle.load, { abortReason, endAt }));
}

async function remove({ entry, stage, job }) {
  const deletion = entry.loadId ? { message: words.removeHelp } : undefined;
  if (await deleteEntry(entry, { entity: entityNamed('heatTreatment'), stage }, deletion)) {
    goBack(stagePath(job.id, HEAT_STAGE));
  }
}

export const openPage = ({ entry }, page) => router.navigate(cyclePath(entry, page));

export const editCycle = (cycle) =>
  cycle.entry.loadId
    ? openPage(cycle, 'times')
    : router.navigate(entryPath(cycle.job.id, HEAT_STAGE, cycle.entry.id));

export const SOURCES = [
  { page: 'round', label: words.round, icon: 'keypad-outline' },
  { page: 'paste', label: words.paste, icon: 'clipboard-outline' },
  { page: 'chart', label: words.paper, icon: 'document-text-outline' },
];

export async function showMenu(cycle) {
  const { load } = cycle;
  const actions = [
    ...(load ? SOURCES : []).map((source) => ({
      ...source,
      run: () => openPage(cycle, source.page),
    })),
    { label: load ? words.editTimes : words.edit, icon: 'create-outline', run: editCycle },
    load &&
      !load.endAt && { label: words.abort, icon: 'stop-circle-outline', danger: true, run: abort },
    {
      label: load ? words.remove : words.removeQuick,
      icon: 'trash-outline',
      danger: true,
      run: remove,
    },
  ].filter(Boolean);
  const options = actions.map((action) => ({ ...action, value: action.label }));
  const chosen = await askToChoose({ title: words.details, options });
  await actions.find(({ label }) => label === chosen)?.run(cycle);
}
