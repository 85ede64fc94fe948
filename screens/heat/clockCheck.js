// Checks a chosen time against the shop's clock and a cycle's times.
import { spanOf } from '../../domain/heat/proof.js';
import { MINUTE } from '../../domain/heat/units.js';
import { heatWords } from '../../locales/heat.js';
import { shopNow } from '../../utils/shopClock.js';

const SLACK_MS = 5 * MINUTE;

export const futureProblem = (instant) =>
  Date.parse(instant) > shopNow() + SLACK_MS && heatWords.future;

/** Whether a reading at this time would be proof of the cycle. */
export function isWithin(time, load) {
  const [first, last] = spanOf(load);
  return time >= first && time <= Math.min(last, shopNow() + SLACK_MS);
}

export const thisMinute = () => new Date(shopNow() - (shopNow() % MINUTE)).toISOString();
