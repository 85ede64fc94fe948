// The DP report stage: one accept or reject for each area tested.
import { RecordForm } from '../../../components/form/RecordForm.js';
import { choiceWords } from '../../../locales/fields.js';
import { dpWords } from '../../../locales/plainStages.js';
import { countingSummary } from '../basicPart.js';

const RESULT_LOOKS = {
  accept: { tone: 'success', icon: 'checkmark-circle' },
  reject: { tone: 'danger', icon: 'close-circle' },
};

// The next area is usually tested in the same way, though not "before welding" once that has begun.
function followingOn({ entries, extra }) {
  if (entries.length === 0) return {};
  const { area, indications, description, result, timing, ...method } = entries.at(-1);
  return { ...method, timing: timing === 'before_welding' && extra.isWelded ? null : timing };
}

function Form({ form, entry, view }) {
  const raisesRework = ({ result }) => result === 'reject' && entry?.result !== 'reject';
  const fieldProps = (name, values) =>
    name === 'result' && raisesRework(values) && { warning: dpWords.rejectHelp };
  return <RecordForm {...form} initial={followingOn(view)} fieldProps={fieldProps} />;
}

const showMethod = ({ timing, procedure, penetrantBatch }) =>
  [choiceWords.timing[timing], procedure, penetrantBatch && dpWords.batch(penetrantBatch)]
    .filter(Boolean)
    .join(' · ');

export const dpPart = {
  addLabel: dpWords.add,
  empty: { icon: 'color-fill-outline', message: dpWords.emptyHelp },
  load: async (store, { job }) => ({
    isWelded: (await store.count('weldLine', { jobId: job.id })) > 0,
  }),
  describe: ({ area, description, indications, result, ...method }) => ({
    title: area,
    detail: [description, showMethod(method)].filter(Boolean).join('\n'),
    badges: [
      { label: choiceWords.result[result], ...RESULT_LOOKS[result] },
      indications ? { label: dpWords.found, tone: 'warning' } : { label: dpWords.clear },
    ],
  }),
  Form,
  summary: countingSummary(dpWords.reports, dpWords.rejects),
};
