// Reads job cards from an order list pasted out of a spreadsheet, naming each row that is wrong.
import { jobRowWords as words } from '../../locales/jobRows.js';
import { job as jobCard } from '../entities/job.js';
import { jobKeyOf } from '../jobNumber.js';
import { LIMITS } from '../limits.js';
import { nameOf, refuseRivals } from '../paste/columns.js';
import { PasteError, refuse } from '../paste/pasteError.js';
import { filled } from '../paste/table.js';
import { validate } from '../validation.js';
import { dueDateIn, dueDayReader } from './dueDays.js';
import { arrangeJobs, splitJobTable } from './jobColumns.js';

// Room for the longest list, with every column of the workbook's sheet of jobs.
const MOST_CHARACTERS = 3_000_000;
const CODES = ['jobNumber', 'customerRef', 'serialNumber', 'drawing'];

const DITTO =
  /^(?:-? ?(?:["“”„〃]|''|,,) ?-?|ditto|dito|dto\.?|-do-|do\.|(?:same )?as above|same)$/i;
const SHEET_ERROR = /^#(?:#+|N\/A|NV|[\p{L}/\d]+[!?])$|^Err:\d+$/u;
const ROUNDED = /^\d(?:[.,]\d+)?e\+\d+$|^\d[.,]\d+e\d+$/i;
const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
const MADE_A_DATE = new RegExp(`^(?:\\d\\d?-${MONTH}|${MONTH}-\\d\\d)$`);
const TOTAL = /^(?:(?:grand |sub-? ?)?totals?|sum|summe|gesamt):?$/i;
const FOOTNOTE = /^(?:totals?:? |(?:page|seite) \d|(?:printed|prepared|exported|generated)\b)/i;

// An export guards a code's leading zeros as ="00417" or '00417. A lone dash stands for nothing.
const textOf = (cell = '') =>
  cell
    .replace(/^="(.*)"$|^'(\d+)$/, '$1$2')
    .replace(/\s*[\n\t]\s*/g, ' ')
    .replace(/^[\s\p{Cf}]+|[\s\p{Cf}]+$/gu, '')
    .replace(/^[-–—]+$/, '');

// Each row as `{ line, cells, typed }`, with `typed` by role. A ditto repeats the row above.
function typedRows(rows, used) {
  let above = {};
  return rows.map(({ line, cells }) => {
    const typed = {};
    for (const { role, at } of used) {
      const text = textOf(cells[at]);
      typed[role] = DITTO.test(text) && above[role] ? above[role] : text;
    }
    above = typed;
    return { line, cells, typed };
  });
}

function isFoot({ cells, typed: { jobNumber, partDescription } }) {
  if (!jobNumber && partDescription) return TOTAL.test(partDescription);
  return [TOTAL, FOOTNOTE].some((pattern) => pattern.test(jobNumber || filled(cells)[0]));
}

const shapeOf = (jobNumber) => jobNumber.replace(/\d/g, '0');

// A separator inside a cell moves all that follows it along by one column.
function spillTest({ separator, rows, headerLine, body }) {
  const header = rows.find(({ line }) => line === headerLine)?.cells;
  if (separator === '\t' || !header) return () => false;
  const isLong = ({ cells }) => cells.length > header.length;
  const isUsual = body.filter(isLong).length > body.length / 2;
  return (row) => filled(row.cells.slice(header.length)).length > 0 || (isLong(row) && !isUsual);
}

function checkCells(typed) {
  for (const [role, text] of Object.entries(typed)) {
    const { label } = jobCard.fields[role];
    if (SHEET_ERROR.test(text)) refuse(words.sheetError(label, text));
    if (DITTO.test(text)) refuse(words.nothingAbove(label));
    // The rest of such a row may have gone to the next line.
    if (/^"[^"]+$/.test(text)) refuse(words.openQuote(label));
    if (CODES.includes(role) && (ROUNDED.test(text) || MADE_A_DATE.test(text))) {
      refuse(words.ruined(label, text));
    }
  }
  // Such as "Note:" or "Checked by", under the list.
  if (/:$|^\D+ by$|^notes?$/i.test(typed.jobNumber)) refuse(words.notANumber(typed.jobNumber));
}

function jobIn(typed, readDay) {
  checkCells(typed);
  const { wpsId: wpsCode, dueDate: due, ...texts } = typed;
  const dueDate = due ? readDay(due) : null;
  const { values, fieldProblems } = validate(jobCard, { ...texts, dueDate });
  const [[name, problem] = []] = Object.entries(fieldProblems);
  if (name) refuse(words.inField(jobCard.fields[name].label, typed[name], problem));
  const given = Object.entries({ ...values, wpsCode }).filter(([, value]) => value);
  return { ...Object.fromEntries(given), dueDate };
}

function checkColumns(layout) {
  const { columns, body } = layout;
  const unknown = columns.find(({ role }) => role && !Object.hasOwn(jobCard.fields, role));
  if (unknown) refuse(words.noSuchField(unknown.role, Object.keys(jobCard.fields)), 'columns');
  if (columns.length < 2) refuse(words.oneColumn);
  refuseRivals(layout);
  const has = (role) => columns.some((column) => column.role === role);
  if (!has('jobNumber')) refuse(words.noNumberColumn, 'columns');
  if (!has('partDescription')) refuse(words.noPartColumn, 'columns');
  // Dates under a heading that the app does not know may be the due dates.
  function holdsDates({ at }) {
    const dates = filled(body.map(({ cells }) => cells[at])).map(dueDateIn);
    return dates.some((date) => date?.parts) || filled(dates).length > dates.length / 2;
  }
  const undecided = columns.filter(({ role, known, chosen }) => !role && !known && !chosen);
  const dated = !has('dueDate') && undecided.find(holdsDates);
  if (!dated) return;
  throw Object.assign(new PasteError(words.mayBeDue(nameOf(dated)), 'columns'), { at: dated.at });
}

/** `{ rows, dateOrder }`, with the order in which dates such as 03/04/2027 were read, or null. */
function readJobs(layout, options = {}) {
  const { columns, body, titles } = layout;
  if (!body.length) refuse(words.empty);
  checkColumns(layout);
  // Of two columns in one role, one is empty by now.
  const isEmpty = ({ at }) => Number(body.every(({ cells }) => !cells[at]));
  const used = columns.filter(({ role }) => role).sort((a, b) => isEmpty(b) - isEmpty(a));
  const listed = typedRows(body, used).filter((row) => !isFoot(row));
  if (listed.length > LIMITS.jobsAtOnce) refuse(words.tooMany(LIMITS.jobsAtOnce));
  // A list copied from the middle of a page has jobs above the next page's headings.
  const shapes = new Set(listed.map(({ typed }) => shapeOf(typed.jobNumber)));
  const early = typedRows(titles, used).filter(
    ({ typed: { jobNumber, partDescription } }) =>
      partDescription && /\d/.test(jobNumber) && shapes.has(shapeOf(jobNumber)),
  );
  const rows = [...early, ...listed];
  const spills = spillTest(layout);
  const days = dueDayReader(
    rows
      .filter((row) => !spills(row))
      .map(({ line, typed }) => ({ line, text: typed.dueDate ?? '' })),
    used.findLast(({ role }) => role === 'dueDate')?.heading ?? '',
    options,
  );

  const firstLines = new Map();
  function read(row) {
    const { line, cells, typed } = row;
    const text = filled(cells).join(' · ').slice(0, LIMITS.shortText);
    try {
      if (spills(row)) refuse(words.extraCells(layout.separator));
      const key = jobKeyOf(typed.jobNumber);
      const first = firstLines.get(key);
      if (key && !first) firstLines.set(key, line);
      if (first && !ROUNDED.test(key)) refuse(words.twice(typed.jobNumber, first));
      return { line, job: jobIn(typed, days.read) };
    } catch (error) {
      if (!(error instanceof PasteError)) throw error;
      return { line, text, problem: error.message };
    }
  }
  return { rows: rows.map(read), dateOrder: days.order };
}

const split = (text) =>
  text.length > MOST_CHARACTERS ? refuse(words.tooMany(LIMITS.jobsAtOnce)) : splitJobTable(text);

export const jobPaste = { name: 'jobs', split, arrange: arrangeJobs, read: readJobs };

/**
 * Gives `{ line, job }` or `{ line, text, problem }` for each row, and throws a PasteError when it
 * must ask. A job has its `dueDate` or null, its other fields where the row fills them, and its WPS
 * as `wpsCode`. Options are `dateOrder`; the column step's `columns` and `headerLine`; and `today`,
 * a day, without which a date must have its year.
 */
export const readJobRows = (text, options) =>
  readJobs(arrangeJobs(split(text), options), options).rows;
