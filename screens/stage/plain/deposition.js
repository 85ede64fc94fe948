// The deposition stage: the thickness at each point, flagged when it is below its minimum.
import { RecordForm } from '../../../components/form/RecordForm.js';
import { showValue } from '../../../components/form/showValue.js';
import { deposition, isBelowMinimum } from '../../../domain/entities/deposition.js';
import { depositionWords } from '../../../locales/plainStages.js';
import { countingSummary } from '../basicPart.js';

const BELOW = { label: depositionWords.below, tone: 'danger', icon: 'arrow-down-circle' };
const ENOUGH = { label: depositionWords.enough, tone: 'success', icon: 'checkmark-circle' };

const shown = (entry, name) => showValue(deposition.fields[name], name, entry);

function describe(entry) {
  const point = { title: entry.point, value: shown(entry, 'thicknessMm') };
  if (entry.belowMinimum === null) return point;
  return {
    ...point,
    tone: entry.belowMinimum ? 'danger' : undefined,
    detail: depositionWords.minimum(shown(entry, 'requiredMinMm')),
    badges: [entry.belowMinimum ? BELOW : ENOUGH],
  };
}

function fieldProps(name, values) {
  const below = name === 'thicknessMm' && values.thicknessMm > 0 && isBelowMinimum(values);
  return below && { warning: depositionWords.below };
}

// One minimum usually holds for the whole part.
function Form({ form, view }) {
  const { requiredMinMm, decimals } = view.entries.at(-1) ?? {};
  return <RecordForm {...form} initial={{ requiredMinMm, decimals }} fieldProps={fieldProps} />;
}

export const depositionPart = {
  addLabel: depositionWords.add,
  empty: { icon: 'layers-outline', message: depositionWords.emptyHelp },
  describe,
  Form,
  summary: countingSummary(depositionWords.points, depositionWords.someBelow),
};
