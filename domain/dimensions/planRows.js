// Reads plan features from rows pasted out of a spreadsheet, naming each row that is wrong.
import Papa from 'papaparse';
import { calloutWords, planRowWords as words } from '../../locales/callouts.js';
import { LIMITS } from '../limits.js';
import { readCallout } from './callout.js';
import { columnsIn, KIND_NAMES, plainName, UNIT_NAMES } from './planColumns.js';
import { PLAN_LIMITS } from './planLimits.js';
import { readAllowance } from './readings.js';
import { sameLimits } from './requirement.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const TITLE_ROWS = 20;
const WITHOUT_HEADER = [
  'balloon',
  'name',
  'kind',
  'callout',
  'stations',
  'directions',
  'finish',
  'allowance',
];
const LIMIT_WORDS = /tol|upper|lower|limit|plus|minus|abma|\b(?:hi|lo|high|low)\b|[+±]/i;
const SHORT_ROWS = { 2: ['name', 'callout'], 3: ['balloon', 'name', 'callout'] };

const fail = (message) => {
  throw new Error(message);
};
const filled = (cells) => cells.filter(Boolean).length;
const inColumn = (label, read) => {
  try {
    return read();
  } catch (error) {
    return fail(words.inColumn(label, error.message));
  }
};

function tableWith(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  // An inch mark is no quote, so a cell that only looks quoted is read again as it stands.
  const cells = errors.length
    ? Papa.parse(text, { delimiter, newline: '\n', quoteChar: '\0' }).data
    : data;
  const rows = cells
    .map((row, index) => ({ line: index + 1, cells: row.map((cell) => cell.trim()) }))
    .filter((row) => filled(row.cells));
  const header = rows.slice(0, TITLE_ROWS).findIndex((row) => columnsIn(row.cells));
  return { rows, header };
}

function underHeader(heading, below) {
  const columns = columnsIn(heading);
  const unitIn = (cell) => (/^[-–]?$/.test(cell) ? '' : UNIT_NAMES.get(plainName(cell)));
  const units = below[0]?.cells.map(unitIn);
  const unitsRow = units && !units.includes(undefined);
  if (unitsRow) columns.forEach((column, index) => (column.unit ||= units[index]));
  const isFeature = ({ cells }) =>
    String(cells) !== String(heading) && !/^(total|sum):?$/i.test(cells.find(Boolean));
  return { columns, rows: below.slice(unitsRow ? 1 : 0).filter(isFeature) };
}

function findTable(text) {
  const tables = DELIMITERS.filter((mark) => text.includes(mark)).map((d) => tableWith(text, d));
  const { rows, header } =
    tables.find((table) => table.header >= 0) ?? tables[0] ?? tableWith(text, '\t');
  if (header >= 0) return underHeader(rows[header].cells, rows.slice(header + 1));
  const width = rows.reduce((most, row) => Math.max(most, row.cells.findLastIndex(Boolean) + 1), 2);
  return { columns: (SHORT_ROWS[width] ?? WITHOUT_HEADER).map((field) => ({ field })), rows };
}

const signed = (text, sign) => (/^[-−–+]/.test(text) ? text : sign + text);

// A spreadsheet drops a plus sign. So a bare lower deviation could lie on either side, and only
// a column headed "minus" says which.
function fromDeviations({ callout, plus, minus, lowerDeviation, tolerance }) {
  const lower = minus ? signed(minus, '-') : lowerDeviation;
  if (plus && lower) return `${callout} ${signed(plus, '+')}/${lower}`;
  if (plus || lower) fail(words.oneSided);
  if (!tolerance) return callout;
  return `${callout} ${/^[\d.,]+$/.test(tolerance) ? '±' : ''}${tolerance}`;
}

function calloutIn(row, options) {
  const { callout, min, max } = row;
  const written = callout && fromDeviations(row);
  if (!min && !max) return written || fail(words.noRequirement);
  const limits = [min && `${min} min`, max && `${max} max`].filter(Boolean).join(' ');
  if (!written || (written === callout && /^[Øø⌀]?[\d.,]+$/.test(callout))) return limits;
  const agree = sameLimits(readCallout(written, options), readCallout(limits, options));
  return agree ? written : fail(words.bothForms);
}

function kindOf(text, { fit, diameter }) {
  if (text) return KIND_NAMES.get(plainName(text)) ?? fail(words.kind(text));
  if (!fit || !diameter) return 'other';
  return /^[A-Z]/.test(fit) ? 'bore' : 'outside';
}

function countOf(text, field) {
  const count = text ? Number(/^(\d+)(?:[.,]0+)?$/.exec(text)?.[1]) : 1;
  if (count >= 1 && count <= PLAN_LIMITS[field]) return count;
  return fail(words.count(words[field], text, PLAN_LIMITS[field]));
}

const unitOf = (text) => UNIT_NAMES.get(plainName(text)) ?? fail(calloutWords.unknownUnit(text));

function featureIn(cells, columns, defaults) {
  if (filled(cells.slice(columns.length))) fail(words.extraCells);
  const row = Object.fromEntries(
    columns.map((column, index) => [column.field, cells[index] ?? '']),
  );
  const headed = (...fields) => columns.find((c) => fields.includes(c.field) && c.unit)?.unit;
  const unit = row.unit ? unitOf(row.unit) : (headed('callout', 'min', 'max') ?? defaults.unit);
  const options = { ...defaults, unit };

  const name = row.name.replace(/\s+/g, ' ') || fail(words.noName);
  if (name.length > LIMITS.shortText) fail(words.longCell(name, LIMITS.shortText));
  if (row.balloon?.length > PLAN_LIMITS.balloon)
    fail(words.longCell(row.balloon, PLAN_LIMITS.balloon));
  const callout = calloutIn(row, options);
  const requirement = readCallout(callout, options);
  // A tolerance under a heading that is not known must not give way to the general class.
  const unread = columns.find(
    ({ field, heading }, at) => !field && LIMIT_WORDS.test(heading) && /\d/.test(cells[at]),
  );
  if (requirement.generalClass && unread) fail(words.unreadColumn(unread.heading));
  const finishUnit = headed('finish') ?? requirement.unit;
  const finishCallout =
    row.finish && finishUnit !== requirement.unit ? `${row.finish} ${finishUnit}` : row.finish;
  if (finishCallout)
    inColumn(words.finish, () =>
      readCallout(finishCallout, { ...options, unit: requirement.unit }),
    );
  const allowance = () =>
    readAllowance(row.allowance, headed('allowance') ?? requirement.unit, options.decimalMark);
  return {
    balloon: row.balloon || null,
    name,
    kind: kindOf(row.kind, requirement),
    callout,
    ...options,
    stations: countOf(row.stations, 'stations'),
    directions: countOf(row.directions, 'directions'),
    finishCallout: finishCallout || null,
    allowanceMm: row.allowance ? inColumn(words.allowance, allowance) : null,
  };
}

// Gives `{ line, feature }` or `{ line, text, problem }` for each row. Throws if none can be read.
export function readPlanRows(
  text,
  { unit = 'mm', generalTolerance = null, decimalMark = '.' } = {},
) {
  if (text.length > PLAN_LIMITS.paste) fail(words.tooLong);
  const { columns, rows } = findTable(text.replace(/\r\n?/g, '\n'));
  if (!rows.length) fail(words.empty);
  if (rows.length > PLAN_LIMITS.features) fail(words.tooMany(PLAN_LIMITS.features));
  return rows.map(({ line, cells }) => {
    try {
      return { line, feature: featureIn(cells, columns, { unit, generalTolerance, decimalMark }) };
    } catch (error) {
      const shown = cells.filter(Boolean).join(' · ').slice(0, LIMITS.shortText);
      return { line, text: shown, problem: error.message };
    }
  });
}
