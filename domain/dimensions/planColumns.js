// The headings and words that spreadsheets use for the parts of a plan.
import { planRowWords as words } from '../../locales/callouts.js';

export const plainName = (text) =>
  text
    .toLowerCase()
    .replace(/\+\/?-/, '±')
    .replace(/[−–]/g, '-')
    .replace(/([a-z])-(?=[a-z])/g, '$1')
    .replace(/[\s_.:/()[\]\u200b\ufeff]/g, '');

const lookUp = (table) =>
  new Map(
    Object.entries(table).flatMap(([meaning, names]) =>
      names.split(',').map((name) => [plainName(name), meaning]),
    ),
  );

export const UNIT_NAMES = lookUp({
  mm: 'mm, millimetre, millimetres, millimeter, millimeters, metric',
  in: 'in, inch, inches, "',
});

export const KIND_NAMES = lookUp({
  outside: 'outside diameter, outside, outer diameter, outside dia, OD, shaft, external',
  bore: 'bore, inside diameter, inner diameter, inside, ID, hole, internal',
  length: 'length, face, length or face, length/face, width, height, thickness',
  other: 'other, runout, flatness, depth, radius',
});

const HEADINGS = lookUp({
  balloon: 'balloon, balloon no, balloon number, balloon #, bubble, #, no, nr, item, char no',
  name: 'name, feature, feature name, description, characteristic',
  kind: 'kind, type, feature type, feature kind',
  callout: 'requirement, callout, dimension, size, spec, specification, nominal, nom, nominal size',
  tolerance: 'tolerance, tol, ±, tol ±, ± tol, tolerance ±, fit',
  plus: '+, + tol, tol +, tolerance +, plus, tol plus, plus tol, upper tol, upper tolerance, upper dev, upper deviation',
  minus: '-, - tol, tol -, tolerance -, minus, tol minus, minus tol',
  lowerDeviation: 'lower tol, lower tolerance, lower dev, lower deviation',
  min: 'min, minimum, lower limit, low limit, LSL',
  max: 'max, maximum, upper limit, high limit, USL',
  unit: 'unit, units, uom',
  stations: 'stations, station, positions, no of stations',
  directions: 'directions, direction, axes, no of directions',
  finish: 'finish, finish size, finished size, final size, finish callout',
  allowance: 'allowance, machining allowance, stock',
});

// A loose heading gives way to an exact one: beside "Nominal", "Dimension" is the name.
const STAND_INS = { dimension: 'name', description: null, item: null, no: null };

function columnOf(heading) {
  const [, name, unit] = /^(.*?)(?:[ _([]+(mm|inches|inch|in)[)\]]?)?$/is.exec(
    heading.slice(0, 80),
  );
  const key = plainName(name);
  return { heading, key, field: HEADINGS.get(key), unit: unit && UNIT_NAMES.get(plainName(unit)) };
}

// The columns that a row of headings gives, or null if the row is not one.
export function columnsIn(cells) {
  const columns = cells.map(columnOf);
  const withField = (field) => columns.filter((column) => column.field === field);
  for (const column of columns) {
    if (Object.hasOwn(STAND_INS, column.key) && withField(column.field).length > 1) {
      const other = STAND_INS[column.key];
      column.field = other && !withField(other).length ? other : undefined;
    }
  }
  const sized = ['callout', 'min', 'max'].some((field) => withField(field).length);
  if (!sized || !withField('name').length) return null;
  const [first, second] =
    [...HEADINGS.values()].map(withField).find((same) => same.length > 1) ?? [];
  if (second) throw new Error(words.twoColumns(first.heading, second.heading));
  return columns;
}
