// A stored value in the words that its field would show.
import { unitOfFeature } from '../../domain/dimensions/calloutFields.js';
import { showLength } from '../../domain/dimensions/units.js';
import { fromCelsius, stepFromCelsius } from '../../domain/heat/units.js';
import { showField } from '../../domain/numbers.js';
import { titleOf } from '../../domain/title.js';
import { formWords } from '../../locales/form.js';
import { showDay, showInstant } from '../../utils/dates.js';

export const nameOf = titleOf;

export const byName = (a, b) => nameOf(a).localeCompare(nameOf(b), undefined, { numeric: true });

// Lengths are stored in millimetres and temperatures in °C, whatever was typed.
function inTypedUnit({ unit }, name, record) {
  if (unit === 'mm' && record.callout) {
    return showLength(record[name], unitOfFeature(record), record.decimals?.[name]);
  }
  if (unit?.startsWith('°C') && record.unit === 'F') {
    const convert = /rate|spread/i.test(name) ? stepFromCelsius : fromCelsius;
    return `${Number(convert(record[name], 'F').toFixed(1))} ${unit.replace('°C', '°F')}`;
  }
  return [showField(record, name), unit].filter(Boolean).join(' ');
}

/** `names` maps the ids of referenced records to their names. */
export function showValue(field, name, record, names = {}) {
  const value = record[name];
  if (value === null || value === undefined || value === '') return formWords.blank;
  if (field.show) return field.show(value, record) || formWords.blank;
  switch (field.kind) {
    case 'number':
    case 'integer':
      return inTypedUnit(field, name, record);
    case 'boolean':
      return value ? formWords.yes : formWords.no;
    case 'choice':
      return field.options.find((option) => option.value === value)?.label ?? value;
    case 'reference':
      return names[value] ?? formWords.blank;
    case 'day':
      return showDay(value);
    case 'instant':
      return showInstant(value);
    case 'lines':
      return value.join('\n');
    case 'json':
      return Array.isArray(value) ? formWords.items(value.length) : formWords.yes;
    default:
      return value;
  }
}
