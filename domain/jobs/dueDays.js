// A list's column of due dates. The order of day and month is decided once, for all of it.
import { jobRowWords as words } from '../../locales/jobRows.js';
import { dateIn, dayOf, fromDayNumber, orderIn } from '../paste/dates.js';
import { refuse } from '../paste/pasteError.js';

const DAY_MS = 86_400_000;
const CLOCK =
  /(?:T|,? +(?:at +)?)\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]\.?m\.?)? ?(?:Z|UTC|[-+]\d\d:?\d\d)?$/i;
const DAY_NUMBER = /^(\d\d)[,. ]?(\d{3})(?:[.,]\d+)?$/;
// A short year before this is more likely a day, in a date that has its year first.
const FIRST_SHORT_YEAR = 25;
// With no year, a date lies from three months back to nine ahead.
const USUAL_LEAD_MS = 91 * DAY_MS;

/** As `dateIn` gives it, or `{ text, ms }` for a spreadsheet's day number; otherwise null. */
export function dueDateIn(cell) {
  const [, thousands, rest] = DAY_NUMBER.exec(cell) ?? [];
  const ms = fromDayNumber(Number(thousands + rest));
  if (ms) return { text: cell, ms };
  // "By" and "of" add nothing. Any other word or sign may, as in "w/c 5 Mar" or "> 5 Mar".
  const bare = cell.replace(CLOCK, '').replace(/^by |\b(?:of|de) /gi, '');
  const date = !/[^\p{L}\d\s,./_'’-]/u.test(bare) && dateIn(bare);
  return date ? { ...date, text: cell } : null;
}

const yearIn = ({ parts, order: own }, order) => parts[(own ?? order).indexOf('y')];
const fits = (date, order) => yearIn(date, order) >= FIRST_SHORT_YEAR && dayOf(date, order) > 0;

// An order that the person or the heading states stands. Last time's gives way to the dates.
function orderOfColumn(dates, stated, lastTime) {
  if (stated) return stated;
  const open = dates.filter(({ parts, order }) => !order && parts?.length === 3);
  const only = (order, other) => open.find((date) => fits(date, order) && !fits(date, other));
  const [dayFirst, monthFirst] = [only('dmy', 'mdy'), only('mdy', 'dmy')];
  const yearFirst = open.find(
    (date) => fits(date, 'ymd') && !fits(date, 'dmy') && !fits(date, 'mdy'),
  );
  if (dayFirst && monthFirst) refuse(words.bothOrders(dayFirst, monthFirst), 'dateOrder');
  if (lastTime === 'ymd' && open.every((date) => fits(date, 'ymd'))) return lastTime;
  if (yearFirst) refuse(words.mayBeYearFirst(yearFirst), 'dateOrder');
  if (dayFirst || monthFirst) return dayFirst ? 'dmy' : 'mdy';
  const unclear = open.find((date) => fits(date, 'dmy') && date.parts[0] !== date.parts[1]);
  if (!unclear) return null;
  if (lastTime && lastTime !== 'ymd') return lastTime;
  return refuse(words.eitherOrder(unclear), 'dateOrder');
}

function timeOf(date, order, today) {
  if (date.ms) return date.ms;
  if (date.parts.length === 3) {
    const year = yearIn(date, order);
    return year < FIRST_SHORT_YEAR && dayOf(date, order)
      ? refuse(words.wholeYear(date.text))
      : dayOf(date, order);
  }
  // A spreadsheet shows 5 March as "5-Mar", and March 2027 as "Mar-27".
  const isDay = date.order === 'dmy' || (date.order && date.parts[1] < FIRST_SHORT_YEAR);
  if (!isDay || !today) refuse(words.wholeYear(date.text));
  return dayOf(date, order, Date.parse(today) + USUAL_LEAD_MS);
}

/**
 * `cells` are the column's `{ line, text }`. Gives the `order`, if any date needs one, and
 * `read(text)`, which answers a day or throws why not.
 */
export function dueDayReader(cells, heading, { dateOrder, lastDateOrder, today }) {
  const dates = cells.map(({ line, text }) => ({ ...dueDateIn(text), line }));
  const order = orderOfColumn(dates, dateOrder ?? orderIn(heading), lastDateOrder);
  function read(text) {
    const date = dueDateIn(text) ?? refuse(words.noDate(text));
    const time = timeOf(date, order ?? 'dmy', today);
    if (Number.isNaN(time)) refuse(words.noSuchDay(text, !date.order && order));
    return new Date(time).toISOString().slice(0, 10);
  }
  return { order, read };
}
