// The changes to a cycle that need only a question.
import { router } from 'expo-router';
import { askToChoose, askToConfirm, goBack } from '../../components/kit/index.js';
import { entityNamed } from '../../domain/entities/index.js';
import { editOfLoad, strikeOut } from '../../domain/heat/changes.js';
import { isInDoubt } from '../../domain/heat/leaving.js';
import { HEAT_STAGE } from '../../domain/heat/loadRules.js';
import { LIMITS } from '../../domain/limits.js';
import { fieldWords } from '../../locales/fields.js';
import { heatWords as words } from '../../locales/heat.js';
import { currentShift } from '../../stores/sessionStore.js';
import { shopNow } from '../../utils/shopClock.js';
import { attempt } from '../job/attempt.js';
import { attemptWithNote } from '../job/attemptWithNote.js';
import { entryPath, stagePath } from '../job/paths.js';
import { deleteEntry } from '../stage/stageActions.js';
import { cyclePath } from './looks.js';

const withReason = (cycle, title, question) =>
  attemptWithNote({
    title,
    confirmLabel: title,
    label: fieldWords.reason,
    maxLength: LIMITS.shortText,
    about: cycle.entry.id,
    beforeSave: cycle.mayChange,
    ...question,
  });

export const strike = (cycle, batch, text) =>
  withReason(cycle, words.strike, {
    about: batch.id,
    message: words.strikeHelp(text),
    suggestions: words.strikeReasons,
    danger: true,
    changesOf: (reason) => [strikeOut(batch, reason)],
  });

export async function flipThermocouple(cycle, name) {
  const { load } = cycle;
  const leftOut = load.leftOut.filter((left) => left.name !== name);
  if (leftOut.length === load.leftOut.length) {
    return withReason(cycle, words.leaveOut(name), {
      message: words.leaveOutHelp,
      suggestions: words.leaveOutReasons,
      changesOf: (reason) => [editOfLoad(load, { leftOut: [...leftOut, { name, reason }] })],
    });
  }
  const title = words.countAgain(name);
  const sure = (await askToConfirm({ title, confirmLabel: title })) && (await cycle.mayChange());
  return sure && attempt([editOfLoad(load, { leftOut })]);
}

const abort = (cycle) =>
  withReason(cycle, words.abort, {
    message: words.abortHelp,
    suggestions: words.abortReasons,
    danger: true,
    changesOf: (abortReason) => [
      editOfLoad(cycle.load, { abortReason, endAt: new Date(shopNow()).toISOString() }),
    ],
  });

/** What to say before a job is taken out of its load. */
export async function removalOf({ loadId, verdict }) {
  if (!loadId) return undefined;
  const { store } = currentShift();
  const load = await store.get('heatLoad', loadId);
  const jobs = await store.count('heatTreatment', { loadId, verdict });
  const whileRunning = jobs > 1 ? words.removeHelp : words.removeLast;
  const message = verdict === 'running' ? whileRunning : words.removeEnded;
  return load && isInDoubt(load)
    ? { message: `${message} ${words.removeInDoubt}`, reasons: words.removeReasons }
    : { message };
}

async function remove({ entry, stage, job }) {
  const deletion = await removalOf(entry);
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
