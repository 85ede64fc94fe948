// A hardness reading's row and form, in the deposition stage.
import { RecordForm } from '../../../components/form/RecordForm.js';
import { isInRange } from '../../../domain/entities/hardness.js';
import { showField } from '../../../domain/numbers.js';
import { hardnessWords as words, wpsWords } from '../../../locales/plainStages.js';

const OUT = { label: wpsWords.outOfRange, tone: 'danger', icon: 'warning' };
const IN = { label: wpsWords.inRange, tone: 'success', icon: 'checkmark-circle' };

// The scale comes before the value, so that Enter never saves a number that has none.
const FIELDS = ['scale', 'point', 'value', 'least', 'most'];

export function describeHardness(entry) {
  const point = { title: entry.point, value: `${showField(entry, 'value')} ${entry.scale}` };
  if (entry.inRange === null) return point;
  const limits = { min: showField(entry, 'least'), max: showField(entry, 'most') };
  return {
    ...point,
    tone: entry.inRange ? undefined : 'danger',
    detail: words.required(wpsWords.range(limits, entry.scale)),
    badges: [entry.inRange ? IN : OUT],
  };
}

function fieldProps(name, values) {
  if (['scale', 'point'].includes(name)) return null;
  const isOut = name === 'value' && values.value > 0 && isInRange(values) === false;
  return { unit: values.scale, warning: isOut ? words.outside : undefined };
}

// One requirement usually holds for the whole part, but only on its own scale.
export function HardnessForm({ form, earlier }) {
  function requirement({ scale }) {
    const { least, most, decimals } = earlier.findLast((entry) => entry.scale === scale) ?? {};
    return { least, most, decimals };
  }
  const { scale } = earlier.at(-1) ?? {};
  const initial = { scale, ...requirement({ scale }) };
  return <RecordForm {...form} {...{ initial, fieldProps }} fields={FIELDS} follow={requirement} />;
}
