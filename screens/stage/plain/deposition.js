// The deposition stage: the thickness and the hardness at each point, flagged when they fall short.
import { RecordForm } from '../../../components/form/RecordForm.js';
import { showValue } from '../../../components/form/showValue.js';
import { Button } from '../../../components/kit/index.js';
import { deposition, isBelowMinimum } from '../../../domain/entities/deposition.js';
import { hardness } from '../../../domain/entities/hardness.js';
import { depositionWords, hardnessWords, wpsWords } from '../../../locales/plainStages.js';
import { AddFooter } from '../AddFooter.js';
import { isFlagged, openNewEntry, readEntries, tally } from '../basicPart.js';
import { describeHardness, HardnessForm } from './hardness.js';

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

const only = ({ name }, entries) => entries.filter(({ entity }) => entity === name);

// One minimum usually holds for the whole part.
function Form({ form, view }) {
  const earlier = only(form.entity, view.entries);
  if (form.entity === hardness) return <HardnessForm {...{ form, earlier }} />;
  const { requiredMinMm, decimals } = earlier.at(-1) ?? {};
  return <RecordForm {...form} initial={{ requiredMinMm, decimals }} fieldProps={fieldProps} />;
}

function Footer(props) {
  const { job, stage, refusal } = props.view;
  const add = () => openNewEntry(job, stage.stage, { entity: hardness.name });
  return (
    <>
      {!refusal && <Button compact variant="secondary" title={hardnessWords.add} onPress={add} />}
      <AddFooter {...props} />
    </>
  );
}

async function summary(store, { job, stage }) {
  const entries = stage.state === 'pending' ? [] : await readEntries(store, job, stage);
  const text = [
    tally(only(deposition, entries), depositionWords.points, depositionWords.someBelow),
    tally(only(hardness, entries), hardnessWords.readings, wpsWords.someOut),
  ]
    .filter(Boolean)
    .join('; ');
  return text ? { text, tone: entries.some(isFlagged) ? 'warning' : undefined } : null;
}

export const depositionPart = {
  addLabel: depositionWords.add,
  empty: { icon: 'layers-outline', message: depositionWords.emptyHelp },
  describe: (entry) => (entry.entity === hardness.name ? describeHardness : describe)(entry),
  Form,
  Footer,
  summary,
};
