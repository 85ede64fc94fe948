// Checks a chosen time against this phone's clock, which may differ a little from a colleague's.
import { MINUTE } from '../../domain/heat/units.js';
import { heatWords } from '../../locales/heat.js';
import { shopNow } from '../../utils/shopClock.js';

const SLACK_MS = 5 * MINUTE;

export const futureProblem = (instant) =>
  Date.parse(instant) > shopNow() + SLACK_MS && heatWords.future;

export const isWithin = (time, { startAt, endAt }) =>
  time >= Date.parse(startAt) - SLACK_MS &&
  time <= (endAt ? Date.parse(endAt) : shopNow()) + SLACK_MS;

export const thisMinute = () => new Date(shopNow() - (shopNow() % MINUTE)).toISOString();
