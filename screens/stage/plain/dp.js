// The DP report stage: one accept or reject for each area tested.
import { RecordForm } from '../../../components/form/RecordForm.js';
import { choiceWords } from '../../../locales/fields.js';
import { dpWords } from '../../../locales/plainStages.js';
import { countingSummary } from '../basicPart.js';

const RESULT_LOOKS = {
  accept: { tone: 'success', icon: 'checkmark-circle' },
  reject: { tone: 'danger', icon: 'close-circle' },
};

function Form({ form, entry }) {
  const raisesRework = ({ result }) => result === 'reject' && entry?.result !== 'reject';
  const fieldProps = (name, values) =>
    name === 'result' && raisesRework(values) && { warning: dpWords.rejectHelp };
  return <RecordForm {...form} fieldProps={fieldProps} />;
}

export const dpPart = {
  addLabel: dpWords.add,
  empty: { icon: 'color-fill-outline', message: dpWords.emptyHelp },
  describe: ({ area, description, indications, result }) => ({
    title: area,
    detail: description,
    badges: [
      { label: choiceWords.result[result], ...RESULT_LOOKS[result] },
      indications ? { label: dpWords.found, tone: 'warning' } : { label: dpWords.clear },
    ],
  }),
  Form,
  summary: countingSummary(dpWords.reports, dpWords.rejects),
};
