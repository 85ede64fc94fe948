// Checks a chosen time against the shop's clock and a cycle's times.
import { spanOf } from '../../domain/heat/proof.js';
import { MINUTE } from '../../domain/heat/units.js';
import { timeProblem } from '../../domain/ranges.js';
import { shopNow } from '../../utils/shopClock.js';

/** Whether a reading at this time would be proof of the cycle. */
export function isWithin(time, load) {
  const [first, last] = spanOf(load);
  return time >= first && time <= last && !timeProblem(time, shopNow);
}

export const thisMinute = () => new Date(shopNow() - (shopNow() % MINUTE)).toISOString();
