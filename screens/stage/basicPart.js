// How a stage behaves where its own part says nothing.
import { router } from 'expo-router';
import { RecordForm } from '../../components/form/RecordForm.js';
import { showValue } from '../../components/form/showValue.js';
import { ValueList } from '../../components/form/ValueList.js';
import { entityNamed, entriesOfStage } from '../../domain/entities/index.js';
import { inOrder } from '../../domain/order.js';
import { stageWords } from '../../locales/stage.js';
import { entryPath } from '../job/paths.js';

/** Oldest first. Each has the name of its `entity`, since a stage may have two. */
export async function readEntries(store, job, stage) {
  const entries = [];
  for (const { entity, where } of entriesOfStage(stage.stage)) {
    for (const entry of await store.find(entity.name, { jobId: job.id, ...where })) {
      entries.push(Object.assign(entry, { entity: entity.name }));
    }
  }
  return inOrder('entry', entries);
}

// A part may list rows that it has read itself.
export const entityOf = (entry, view) => entityNamed(entry.entity) ?? view.entity;

export const isFlagged = (entry) => Boolean(entityNamed(entry.entity).flagged?.(entry));

/** Such as "5 entries, 2 flagged", in the given words. Empty if there are none. */
export function tally(entries, all, some) {
  const flagged = entries.filter(isFlagged).length;
  return [entries.length > 0 && all(entries.length), flagged > 0 && some(flagged)]
    .filter(Boolean)
    .join(', ');
}

export const countingSummary =
  (all = stageWords.entries, some = stageWords.flagged) =>
  async (store, { job, stage }) => {
    const entries = stage.state === 'pending' ? [] : await readEntries(store, job, stage);
    if (entries.length === 0) return null;
    return { text: tally(entries, all, some), ...(entries.some(isFlagged) && { tone: 'warning' }) };
  };

function Details({ entry, view }) {
  const { fields, computed } = entityOf(entry, view);
  const all = { ...fields, ...computed };
  const filled = Object.keys(all).filter((name) => !all[name].pin && (entry[name] ?? '') !== '');
  return <ValueList fields={all} record={entry} only={filled} />;
}

/** The form of a new entry. `params` may name its `entity`, and what it starts with. */
export const openNewEntry = (job, stage, params) =>
  router.navigate(`${entryPath(job.id, stage)}?${new URLSearchParams(params)}`);

export const basicPart = {
  addLabel: stageWords.add,
  empty: { icon: 'document-text-outline' },
  rows: ({ entries }) => [...entries].reverse(),
  describe(entry, { entity }) {
    const [[name, field]] = Object.entries(entity.fields);
    return { title: showValue(field, name, entry) };
  },
  add: ({ job, stage }) => router.navigate(entryPath(job.id, stage.stage)),
  edit: (entry, { job, stage }) => router.navigate(entryPath(job.id, stage.stage, entry.id)),
  mayEdit: () => true,
  Form: ({ form }) => <RecordForm {...form} />,
  Details,
  summary: countingSummary(),
};
