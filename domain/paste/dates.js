// Dates as spreadsheets and recorders write them, and the order of their day and month.
import { isExists } from 'date-fns/isExists';

const YEAR_MS = 365.25 * 86_400_000;
const SPREADSHEET_DAYS_BEFORE_1970 = 25_569;

// How each month begins in English and in the languages of western Europe.
const MONTHS = (
  'jan|ene|gen feb|f[eé]v m[aä]r|mrz|mrt a[pbv]r ma[yig]|mei jun|juin|giu jul|juil|lug ' +
  'aug|ago|ao[uû] se[pt] o[cktu]t nov d[eé][cz]|dic'
)
  .split(' ')
  .map((starts) => new RegExp(`^(?:${starts})`, 'i'));
const monthIn = (word) => MONTHS.findIndex((starts) => starts.test(word)) + 1;
// Where little else marks a date, "Set 1" and "Output 2" must not pass for one.
export const ENGLISH_MONTH =
  /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?\b/i;
const NUMERIC_DATE = /\d ?([-/._]) ?\d+ ?\1 ?\d|[年년]|^\d+ \d+ \d+$|^\d\d?\/\d\d?$/;
const WEEKDAY = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;

/** `{ parts }` as written, with `order` where the spelling settles it. A year may be missing. */
export function dateIn(text) {
  const compact = /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(text);
  const tokens =
    compact?.slice(1) ??
    text
      .replace(WEEKDAY, '')
      .replace(/(\d)(?:st|nd|rd|th)\b|\bat\b/gi, '$1')
      .match(/\d+|[a-zäéû]+/gi);
  if (tokens?.length !== 3 && tokens?.length !== 2) return null;
  const named = tokens.findIndex((token) => /\D/.test(token));
  if (named < 0 && !compact && !NUMERIC_DATE.test(text)) return null;
  if (named >= 0 && tokens.length === 2 && !ENGLISH_MONTH.test(text)) return null;
  const parts = tokens.map((token, index) => (index === named ? monthIn(token) : Number(token)));
  const [first, middle, last = 4] = tokens.map((token, at) => (at === named ? 2 : token.length));
  if (parts.some(Number.isNaN) || parts[named] === 0 || named === 2 || middle > 2) return null;
  if (first === 4) return last <= 2 ? { text, parts, order: 'ymd' } : null;
  if (first > 2 || (last !== 2 && last !== 4)) return null;
  return { text, parts, order: ['mdy', 'dmy'][named] };
}

/** The order that a heading such as "Date (dd/mm/yyyy)" states. */
export const orderIn = (heading) =>
  /\b(d+\W?m+\W?y+|m+\W?d+\W?y+|y+\W?m+\W?d+)\b/
    .exec(heading.toLowerCase())?.[1]
    .replace(/(\w)\1*\W?/g, '$1');

/** The order that one of a column's dates shows, `given` if none does, or undefined to ask. */
export function orderOf(dates, given) {
  const open = dates.filter(({ order }) => !order).map(({ parts }) => parts);
  const telling = open.find(([first, second]) => first > 12 || second > 12);
  if (telling) return telling[0] > 12 ? 'dmy' : 'mdy';
  if (given === 'dmy' || given === 'mdy') return given;
  return open.every(([first, second]) => first === second) ? 'dmy' : undefined;
}

/** The date's midnight in UTC, or NaN. With no year, it takes the one nearest to the instant `near`. */
export function dayOf({ parts, order: own }, order, near) {
  const [written, month, day] = [...'ymd'].map((part) => parts[(own ?? order).indexOf(part)]);
  const year = written ?? 1970 + Math.round((near - Date.UTC(1970, month - 1, day)) / YEAR_MS);
  const fullYear = year < 100 ? year + 2000 : year;
  return isExists(fullYear, month - 1, day) ? Date.UTC(fullYear, month - 1, day) : NaN;
}

/** A spreadsheet's day number, as milliseconds on a wall clock since 1970; otherwise NaN. */
export function fromDayNumber(days) {
  const ms = Math.round((days - SPREADSHEET_DAYS_BEFORE_1970) * 86_400) * 1000;
  return isOfOurTime(ms) ? ms : NaN;
}

export const isOfOurTime = (ms) => ms >= Date.UTC(1990, 0) && ms < Date.UTC(2100, 0);
