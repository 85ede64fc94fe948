// What can have happened. Each range gives `impossible(value, { now, values })`: why not, if not.
// A range stands apart from its field's schema, since a record stored outside it stays editable.
import { problemWords as says } from '../locales/fields.js';
import { LIMITS } from './limits.js';

const MINUTE_MS = 60_000;
const MINUTES_AHEAD = 10;
// No time zone is further ahead of UTC.
const FURTHEST_ZONE_MS = 14 * 60 * MINUTE_MS;
const YEARS = [2000, 2099];

const MOST_OF_UNIT = {
  '°C': 1500,
  '°C/h': 100_000,
  min: 30 * 24 * 60,
  mm: 100_000,
  kg: 10_000,
  A: 5000,
  V: 200,
  'mm/min': 50_000,
  'L/min': 500,
};
const COLDEST_C = -100;

export const mostOf = (unit) => MOST_OF_UNIT[unit] ?? LIMITS.quantity;
export const leastOf = (unit) => (unit === '°C' ? COLDEST_C : -mostOf(unit));

export const amountRange = (least, most, unit) => (value) =>
  (value > most && says.atMost(most, unit)) || (value < least && says.atLeast(least, unit));

/** For the time of something done, in milliseconds. With no `now`, only its year is judged. */
export const timeProblem = (time, now) =>
  (time < Date.UTC(YEARS[0]) && says.yearBetween(...YEARS)) ||
  (time > now?.() + MINUTES_AHEAD * MINUTE_MS && says.stillToCome);

export const dayRange =
  (past) =>
  (day, { now }) => {
    const year = Number(day.slice(0, 4));
    if (year < YEARS[0] || year > YEARS[1]) return says.yearBetween(...YEARS);
    return past && Date.parse(day) > now?.() + FURTHEST_ZONE_MS && says.dayToCome;
  };
