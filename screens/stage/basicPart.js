// How a stage behaves where its own part says nothing.
import { router } from 'expo-router';
import { RecordForm } from '../../components/form/RecordForm.js';
import { showValue } from '../../components/form/showValue.js';
import { ValueList } from '../../components/form/ValueList.js';
import { entriesOfStage } from '../../domain/entities/index.js';
import { stageWords } from '../../locales/stage.js';
import { entryPath } from '../job/paths.js';

export function readEntries(store, job, stage) {
  const [{ entity, where }] = entriesOfStage(stage.stage);
  return store.find(entity.name, { jobId: job.id, ...where });
}

/** A summary such as "5 entries, 2 flagged", in the given words. */
export const countingSummary =
  (all = stageWords.entries, some = stageWords.flagged) =>
  async (store, { job, stage }) => {
    const entries = stage.state === 'pending' ? [] : await readEntries(store, job, stage);
    if (entries.length === 0) return null;
    const [{ entity }] = entriesOfStage(stage.stage);
    const flagged = entries.filter((entry) => entity.flagged?.(entry)).length;
    if (flagged === 0) return { text: all(entries.length) };
    return { text: `${all(entries.length)}, ${some(flagged)}`, tone: 'warning' };
  };

function Details({ entry, view: { entity } }) {
  const filled = Object.keys(entity.fields).filter((name) => (entry[name] ?? '') !== '');
  return <ValueList fields={entity.fields} record={entry} only={filled} />;
}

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
