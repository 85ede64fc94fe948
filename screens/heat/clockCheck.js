// Checks a chosen time against this phone's clock, which may differ a little from a colleague's.
import { MINUTE } from '../../domain/heat/units.js';
import { heatWords } from '../../locales/heat.js';

const SLACK_MS = 5 * MINUTE;

export const futureProblem = (instant) =>
  Date.parse(instant) > Date.now() + SLACK_MS && heatWords.future;

export const isWithin = (time, { startAt, endAt }) =>
  time >= Date.parse(startAt) - SLACK_MS &&
  time <= (endAt ? Date.parse(endAt) : Date.now()) + SLACK_MS;

export const thisMinute = () => new Date(Date.now() - (Date.now() % MINUTE)).toISOString();
