// A stored value as a cell, or as words inside one. `seen` is { get(entity, id), clock }.
import { gaugeTitle } from '../../domain/entities/gauge.js';
import { showField } from '../../domain/numbers.js';
import { titleOf } from '../../domain/title.js';
import { formWords } from '../../locales/form.js';
import { logWords } from '../../locales/jobDetail.js';
import { cellWords } from '../../locales/workbook.js';

// Spreadsheets have no dates outside these years, and release 0.1.0 accepted any.
const [EARLIEST, LATEST] = [Date.UTC(1901, 0), Date.UTC(9999, 0)];

export const isBlank = (value) => value === null || value === undefined || value === '';

/** "readyAt" or "ready_at" as "Ready at", for what has no label of its own. */
export const spelledOut = (name) =>
  name
    .replace(/_|(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace(/^./, (first) => first.toUpperCase());

const TITLES = {
  gauge: gaugeTitle,
  dimension: (reading) => `${reading.feature}, ${showField(reading, 'measuredMm')} mm`,
  heatLoad: ({ furnace, procedure, startAt }, { clock }) =>
    `${(furnace ?? procedure).name}, ${clock.show(Date.parse(startAt))}`,
};

/** What people call a record of any entity. */
export const calledBy = (entity, record, seen) =>
  TITLES[entity]?.(record, seen) ??
  (titleOf(record) ||
    [record.layer && cellWords.layer(record.layer), record.location, record.point, record.area]
      .filter(Boolean)
      .join(', '));

export function nameOf(entity, id, seen) {
  const record = seen.get(entity, id);
  return record ? calledBy(entity, record, seen) : cellWords.gone;
}

/** Any value as words, for what has none of its own. */
export function plainly(value, between = '\n') {
  if (typeof value === 'boolean') return value ? formWords.yes : formWords.no;
  if (typeof value !== 'object') return String(value);
  return Object.entries(value ?? {})
    .filter(([, part]) => !isBlank(part))
    .map(([key, part]) =>
      Array.isArray(value) ? plainly(part, ', ') : `${spelledOut(key)}: ${plainly(part, ', ')}`,
    )
    .join(between);
}

function textOf(column, value, record, seen) {
  if (column.show) return column.show(value, record, seen);
  if (column.kind === 'reference') return nameOf(column.entity, value, seen);
  return column.options?.find((option) => option.value === value)?.label ?? plainly(value);
}

export function cellOf(column, record, seen) {
  const value = column.read ? column.read(record, seen) : record[column.name];
  if (isBlank(value)) return null;
  switch (column.kind) {
    case 'number':
    case 'integer': {
      // 3.10 says more than 3.1. The places typed in inches say nothing of the millimetres.
      const typed = record.unit !== 'in' && record.decimals?.[column.name];
      const decimals = typed && showField(record, column.name).split('.')[1].length;
      return decimals ? { value, decimals } : value;
    }
    case 'day':
    case 'instant': {
      const time = new Date(value).getTime();
      if (!(time >= EARLIEST && time < LATEST)) return String(value);
      return column.kind === 'day' ? time : seen.clock.onTheWall(time);
    }
    default:
      return textOf(column, value, record, seen);
  }
}

function wordsOf(column, record, seen) {
  const value = record[column.name];
  if (isBlank(value)) return formWords.blank;
  if (column.kind === 'instant') return seen.clock.show(Date.parse(value));
  if (typeof value !== 'number') return textOf(column, value, record, seen) || formWords.blank;
  return [showField(record, column.name), column.unit].filter(Boolean).join(' ');
}

// Of a list that was edited, only the lines that changed.
function differing(sides, isList) {
  const [was, now] = sides.map((text) => text?.split('\n'));
  if (!isList || !now) return [was?.join('; '), now?.join('; ')];
  const only = (lines, others) => lines.filter((line) => !others.includes(line)).join('; ');
  const changed = [only(was, now), only(now, was)];
  return changed.some(Boolean)
    ? changed.map((text) => text || formWords.blank)
    : [was.join('; '), now.join('; ')];
}

/** A line for each field that `old` holds: what it was, and what it became if there is a `fresh`. */
export function valueLines(fields, old, fresh, seen) {
  return fields
    .filter(({ name }) => name in old && (fresh || !isBlank(old[name])))
    .map((field) => {
      const sides = [old, fresh].map((side) => side && wordsOf(field, side, seen));
      return logWords.values(field.label, ...differing(sides, Array.isArray(old[field.name])));
    });
}
