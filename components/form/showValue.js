// A stored value in the words that its field would show.
import { showField } from '../../domain/numbers.js';
import { formWords } from '../../locales/form.js';
import { showDay, showInstant } from '../../utils/dates.js';

export const nameOf = (record) => record.name ?? record.code ?? record.jobNumber ?? '';

export const byName = (a, b) => nameOf(a).localeCompare(nameOf(b), undefined, { numeric: true });

/** `names` maps the ids of referenced records to their names. */
export function showValue(field, name, record, names = {}) {
  const value = record[name];
  if (value === null || value === undefined || value === '') return formWords.blank;
  if (field.show) return field.show(value, record) || formWords.blank;
  switch (field.kind) {
    case 'number':
    case 'integer':
      return [showField(record, name), field.unit].filter(Boolean).join(' ');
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
