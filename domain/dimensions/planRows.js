// Reads plan features from rows pasted out of a spreadsheet, naming each row that is wrong.
import { calloutWords, planRowWords as words } from '../../locales/callouts.js';
import { LIMITS } from '../limits.js';
import { nameOf, plainName, refuseRivals } from '../paste/columns.js';
import { markIn, unclearIn } from '../paste/decimalMarks.js';
import { refuse } from '../paste/pasteError.js';
import { filled } from '../paste/table.js';
import { readCallout } from './callout.js';
import { calloutOf, signRules, UNIT_MARK } from './planCallout.js';
import { KIND_NAMES, planTable, SIZE_ROLES, UNIT_NAMES } from './planColumns.js';
import { PLAN_LIMITS } from './planLimits.js';
import { arrangePlan, cellReader, LIMIT_ROLES, refuseUnread, tidy, withRole } from './planSheet.js';
import { readAllowance } from './readings.js';
import { UNITS } from './units.js';

const UPPER_OF = { min: 'max', minus: 'plus', lowerDeviation: 'plus' };
const RIVAL_UNITS = { mm: ['in', 'thou'], in: ['mm'] };
const FORM = /run-?\s?out|flatness|(?:round|straight|square)ness|ricity|arity|parallelism|\btir\b/i;
const UNIT_AFTER_NAME = /[([,] ?(mm|in|inch|inches|cm|[uµμ]m)\.?[)\]]?$/i;
const NO_LENGTH = /\b(?:angle|hardness|roughness|ra|weight|torque)(?: ?\(.*\))?$/i;

/** The unit of a row's size. Where only another column names one, it may not be the size's. */
function unitOf(written, size, { columns }, usual) {
  const own = written && (UNIT_NAMES.get(plainName(written)) ?? written);
  const other = UNIT_NAMES.get(UNIT_MARK.exec(size?.text)?.[0].toLowerCase()) ?? size?.unit;
  if (own && other && own !== other) refuse(words.disagree(written, other));
  const unit = own ?? size?.unit ?? usual;
  if (!UNITS.includes(unit)) refuse(calloutWords.unknownUnit(written ?? unit));
  const rival = !own && !other && columns.find((each) => RIVAL_UNITS[unit].includes(each.unit));
  return rival ? refuse(words.whichUnit(nameOf(rival)), 'columns') : unit;
}

function kindOf(text = '', { fit, diameter }) {
  const ofFit = fit && (diameter || /dia/i.test(text)) && (/^[A-Z]/.test(fit) ? 'bore' : 'outside');
  return KIND_NAMES.get(plainName(text)) ?? (ofFit || 'other');
}

function countOf(text, field) {
  const count = text ? Number(/^(\d+)(?:[.,]0+)?$/.exec(text)?.[1]) : 1;
  if (count >= 1 && count <= PLAN_LIMITS[field]) return count;
  return refuse(words.count(words[field], text, PLAN_LIMITS[field]));
}

function inColumn(label, read) {
  try {
    return read();
  } catch (error) {
    return refuse(words.inColumn(label, error.message));
  }
}

const atMost = (text, most) => (text?.length > most ? refuse(words.longCell(text, most)) : text);

function limitCells(all, rules) {
  // One tolerance may stand in a cell merged across both columns.
  const merged = all('plus').filter(({ text }) => text.startsWith('±'));
  const cellsOf = (lower) => [
    all(lower)[0],
    merged.length && lower !== 'min' ? undefined : all(UPPER_OF[lower])[0],
  ];
  const lowers = ['min', all('lowerDeviation').length ? 'lowerDeviation' : 'minus'];
  const pairs = lowers
    .map((role) => ({ cells: cellsOf(role), headedAsLimits: role === 'min', rules: rules[role] }))
    .filter(({ cells }) => cells.some(Boolean));
  return { sizes: all('callout'), tolerances: [...all('tolerance'), ...merged], pairs };
}

function featureIn({ cells }, number, { layout, read, rules, given }) {
  const { columns } = layout;
  const last = columns.findLastIndex(({ heading, role, chosen }) => heading || role || chosen);
  const mayBeSplit = layout.separator === ',' || !layout.headerLine;
  if (mayBeSplit && filled(cells.slice(last + 1)).length) refuse(words.extraCells, 'columns');
  const all = (role) => read(cells, role);
  const text = (role) => all(role)[0]?.text;
  const balloon = atMost(text('balloon'), PLAN_LIMITS.balloon) ?? null;
  const unnamed = withRole(columns, 'name').length ? null : words.unnamed(balloon ?? number);
  const name = atMost(text('name') ?? unnamed ?? refuse(words.noName), LIMITS.shortText);

  const unit = unitOf(
    text('unit') ?? UNIT_AFTER_NAME.exec(name)?.[1],
    SIZE_ROLES.flatMap(all)[0],
    layout,
    given.unit,
  );
  const options = { unit, generalTolerance: given.generalTolerance, decimalMark: ',' };
  const noLength = [name, text('kind')].find((each) => NO_LENGTH.test(each));
  if (noLength) refuse(words.noLength(noLength));
  const isForm = FORM.test(`${name} ${text('kind')}`);
  const callout = calloutOf({ ...limitCells(all, rules), isForm }, options);
  const requirement = readCallout(callout, options);
  if (isForm && requirement.lower?.gt(0)) refuse(words.formWithoutMax);
  refuseUnread(cells, layout, requirement, callout);

  const [[finish], [allowance]] = [all('finish'), all('allowance')];
  const inOwnUnit = { ...options, unit: requirement.unit };
  const finishCallout =
    finish?.unit && finish.unit !== requirement.unit
      ? `${finish.text} ${finish.unit}`
      : finish?.text;
  if (finish) inColumn(words.finish, () => readCallout(finishCallout, inOwnUnit));
  const allowanceMm = () => readAllowance(allowance.text, allowance.unit ?? requirement.unit, ',');
  const withComma = unclearIn(`${callout} ${finishCallout}`).some((each) => markIn(each) === ',');
  return {
    ...{ balloon, name, kind: kindOf(text('kind'), requirement), callout, ...options },
    decimalMark: withComma ? ',' : (given.decimalMark ?? '.'),
    stations: countOf(text('stations'), 'stations'),
    directions: countOf(text('directions'), 'directions'),
    finishCallout: finishCallout ?? null,
    allowanceMm: allowance ? inColumn(words.allowance, allowanceMm) : null,
  };
}

function readPlan(layout, { unit = 'mm', generalTolerance = null, decimalMark, minusSign } = {}) {
  const { columns, body } = layout;
  if (!body.length) refuse(words.empty);
  if (body.length > PLAN_LIMITS.features) refuse(words.tooMany(PLAN_LIMITS.features));
  if (!withRole(columns, ...SIZE_ROLES).length) refuse(words.noSizeColumn, 'columns');
  // A minus tolerance and a lower deviation are two ways to write one thing.
  const asOne = (each) => (each.role === 'minus' ? { ...each, role: 'lowerDeviation' } : each);
  refuseRivals({ ...layout, columns: columns.map(asOne) }, ['name', 'callout', 'tolerance']);
  const textIn = (row, ...roles) =>
    filled(withRole(columns, ...roles).map(({ at }) => tidy(row?.cells[at])))[0];
  const rules = Object.entries(UPPER_OF).map(([lower, upper]) => {
    const pairs = body.map((row) => [textIn(row, lower), textIn(row, upper)]);
    return [lower, minusSign ? [minusSign] : signRules(lower, pairs)];
  });
  const given = { unit, generalTolerance, decimalMark };
  const sheet = {
    layout,
    given,
    read: cellReader(layout, decimalMark),
    rules: Object.fromEntries(rules),
  };
  // A tolerance in two lines may have been given two rows.
  const runsOn = (row) =>
    !textIn(row, 'name', 'balloon') && /^[-+]/.test(textIn(row, ...LIMIT_ROLES));
  return body.map((row, at) => {
    try {
      if (runsOn(body[at + 1])) refuse(words.runsOn);
      return { line: row.line, feature: featureIn(row, at + 1, sheet) };
    } catch ({ message, needs }) {
      const text = filled(row.cells).join(' · ').slice(0, LIMITS.shortText);
      return { line: row.line, text, problem: message, ...(needs && { needs }) };
    }
  });
}

const split = (text) =>
  text.length > PLAN_LIMITS.paste ? refuse(words.tooLong) : planTable.split(text);

export const planPaste = { name: 'plan', split, arrange: arrangePlan, read: readPlan };

/**
 * Gives `{ line, feature }` or `{ line, text, problem, needs }` for each row, and throws if none can
 * be read. Options are `unit` and `generalTolerance`; the column step's `headerLine`, `columns` and
 * `units`; and `decimalMark` and `minusSign`, which answer a row that `needs` them.
 */
export const readPlanRows = (text, options) => readPlan(arrangePlan(split(text), options), options);
