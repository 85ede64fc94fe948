// A pasted inspection sheet as a whole: its notes, its units, and the cells that go unused.
import Big from 'big.js';
import { planRowWords as words } from '../../locales/callouts.js';
import { asChosen, nameOf, plainName } from '../paste/columns.js';
import { dateIn } from '../paste/dates.js';
import { askMark, decimalMarkOf, markIn, unclearIn, ungrouped } from '../paste/decimalMarks.js';
import { refuse } from '../paste/pasteError.js';
import { filled } from '../paste/table.js';
import { planTable, SIZE_ROLES, UNIT_NAMES } from './planColumns.js';

const TOLERANCE_ROLES = ['tolerance', 'plus', 'minus', 'lowerDeviation'];
export const LIMIT_ROLES = [...SIZE_ROLES, ...TOLERANCE_ROLES];
const LENGTH_ROLES = [...LIMIT_ROLES, 'finish', 'allowance'];

const FOOT = /^(?:notes?|remarks?|date|sign\w*|inspector|\w+ed by|all dim\w*)\b/i;
const SIZE_NOTE =
  /\b(?:dim\w*|sizes?|units?|values|ma(?:ß|ss)e|measurements)\b[\s:=.(]*(?:are )?(?:in )?(\p{L}+)|\((\p{L}+)\)|^(\p{L}+)(?=$| sizes| dim)/giu;
const TOLERANCE_NOTE = /\b(?:tol|dev|abma)\p{L}*[\s:=.(]*(?:are )?(?:in )?(\p{L}+)/giu;
const BLANK = /^(?:[-|<>#=]*|n\/?a)$/i;
const EXPONENT = /^[-+]?\d[.,]\d+e[-+]\d\d?$/i;
const BOTH_MARKS = /\d,\d{3}\.\d|\d\.\d{3},\d/;
const SPACED_THOUSANDS = /(?<![\d.,/])(1?\d)[ '’](?=\d{3}(?![\d/]))/g;

export const withRole = (columns, ...roles) => columns.filter(({ role }) => roles.includes(role));
export const tidy = (cell = '') =>
  cell.replace(/\s+/g, ' ').replace(/[−–—]/g, '-').replace(/^'/, '');
const textOf = ({ cells }) => filled(cells).join(' ');

const unitsIn = (rows, pattern) =>
  filled(
    rows
      .flatMap((row) => [...textOf(row).matchAll(pattern)])
      .map((note) => UNIT_NAMES.get(filled(note.slice(1))[0].toLowerCase())),
  );

/** The column step's layout, with the units that a note such as "Dimensions in inches" states. */
export function arrangePlan(table, choices = {}) {
  const layout = planTable.arrange(table, { ...choices, units: null, lastUnits: null });
  const limits = withRole(layout.columns, ...LIMIT_ROLES);
  // Beside the tolerances, a measuring machine's "Deviation +/-" is how far off the part was.
  const isMeasured = ({ heading }) =>
    /^±?dev(?:iation)?±?$/.test(plainName(heading)) && withRole(limits, 'plus', 'max').length > 0;
  const isSized = (cell) => /\d/.test(cell) && !FOOT.test(cell) && !dateIn(cell)?.parts[2];
  const isFoot = ({ cells }) =>
    /^(?:total|sum):?$/i.test(filled(cells)[0]) ||
    (FOOT.test(filled(cells)[0]) && !limits.some(({ at }) => isSized(cells[at] ?? '')));
  // A merged row such as "Drive end" heads a section. Under the names it may be a feature.
  const isSection = ({ cells }) =>
    filled(cells).length === 1 && /^\D{4,}$/.test(cells[0]) && layout.columns[0].role === 'balloon';
  const body = layout.body.filter((row) => !isFoot(row) && !isSection(row));
  const asides = layout.body.filter((row) => isFoot(row) || filled(row.cells).length === 1);
  const notes = [
    ...layout.titles.filter(({ line }) => line < (layout.headerLine || Infinity)),
    ...asides,
  ];

  const only = (units) => (new Set(units).size === 1 ? units[0] : undefined);
  const sizes = unitsIn(notes, SIZE_NOTE).filter((unit) => unit === 'mm' || unit === 'in');
  const noted = (role) =>
    (SIZE_ROLES.includes(role) && !withRole(layout.columns, 'unit').length && only(sizes)) ||
    (TOLERANCE_ROLES.includes(role) && only(unitsIn(notes, TOLERANCE_NOTE))) ||
    null;
  const amid = asides.find(
    (row) =>
      row.line > body[0]?.line && row.line < body.at(-1).line && unitsIn([row], SIZE_NOTE).length,
  );
  const columns = layout.columns.map((each) => ({
    ...each,
    unit: each.unit ?? noted(each.role),
    ...(isMeasured(each) && !each.chosen && { role: null }),
  }));
  return {
    ...layout,
    ...{ body, columns: asChosen(columns, choices), rivalLine: layout.rivalLine ?? amid?.line },
    generalNote: notes.map(textOf).find((text) => /±|\+\/-|2768/.test(text)),
  };
}

/** Makes a reader of a row's filled cells in a role, as `{ text, unit }` with no thousands marks. */
export function cellReader({ columns, body, separator }, decimalMark) {
  const markOf = (some) =>
    decimalMarkOf(some.flatMap(({ at }) => body.map(({ cells }) => cells[at] ?? '')));
  const usual =
    markOf(withRole(columns, ...LENGTH_ROLES)) ?? (separator === ';' || decimalMark ? '' : '.');
  const marks = columns.map((column) => markOf([column]) ?? usual);
  function plain(text, { at, role }) {
    if (!LENGTH_ROLES.includes(role)) return text;
    if (EXPONENT.test(text)) return new Big(text.replace(',', '.').replace(/^\+/, '')).toFixed();
    const doubted = unclearIn(text).find((number) => markIn(number) !== marks[at]);
    // One stray comma among points may be a slip, unless the column is seen to group its thousands.
    const mark = body.some(({ cells }) => BOTH_MARKS.test(cells[at]))
      ? marks[at] || decimalMark
      : decimalMark;
    if (doubted && !mark) askMark(doubted);
    return (doubted ? ungrouped(text, mark) : text).replace(SPACED_THOUSANDS, '$1');
  }
  return (cells, role) =>
    withRole(columns, role)
      .filter(({ at }) => !BLANK.test(tidy(cells[at])))
      .map((column) => ({ text: plain(tidy(cells[column.at]), column), unit: column.unit }));
}

const LIMIT_HEADING = /tol|upper|lower|limit|plus|minus|abma|\b(?:hi|lo|high|low)\b|[+±]/i;
const A_TOLERANCE = /^(?:±|\+\/-|[-+][\d.,]+ ?[/ ] ?[-+0])/;
const NAMES_A_LIMIT =
  /±|(?:^|\s)[-+][\d.,]|(?:^|\d ?)(?:[e-hkmnprs]|js)(?:[5-9]|1[0-3])\b|\b(?:max|min|ref|basic)\b/i;
const MAY_BE_A_LIMIT = /^(?:\d*[.,]\d+|\d|[fmcv])$/;

/** A cell that may bear on the limits must not be passed over, least of all for a general class. */
export function refuseUnread(cells, { columns, generalNote }, { generalClass, unit }, callout) {
  const lacksALimit = withRole(columns, 'min', 'max').length === 1;
  const bears = ({ role, known, chosen, heading, at }, cell = cells[at] ?? '') => {
    if (role === 'name' || role === 'kind') return generalClass && NAMES_A_LIMIT.test(cell);
    if (role || chosen) return false;
    if (known && !(generalClass && /^dev/i.test(heading)))
      return generalClass && A_TOLERANCE.test(cell);
    const named = UNIT_NAMES.get(cell.toLowerCase());
    if (named === 'mm' || named === 'in') return named !== unit;
    if (generalClass && (NAMES_A_LIMIT.test(cell) || MAY_BE_A_LIMIT.test(cell))) return true;
    // An empty heading may be the second half of a merged one.
    const goesOn = !heading && LIMIT_ROLES.includes(columns[at - 1]?.role);
    const isNumber = /^[-+−]?[\d.,]+$/.test(cell);
    if (isNumber && (goesOn || lacksALimit)) return true;
    return A_TOLERANCE.test(cell) || (LIMIT_HEADING.test(heading) && /\d/.test(cell));
  };
  const unread = columns.find((column) => bears(column));
  if (unread) refuse(words.unreadCell(cells[unread.at], nameOf(unread)), 'columns');
  const isNoted = new RegExp(`2768(?:-1)?\\W*${generalClass}`, 'i');
  if (generalClass && generalNote && ![generalNote, callout].some((text) => isNoted.test(text)))
    refuse(words.otherGeneral(generalNote.slice(0, 60)));
}
