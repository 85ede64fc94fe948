// Whether a furnace was in calibration on a given day, in words.
import { recordWords as words } from '../../locales/heatRecord.js';
import { dayOf, showDay } from '../../utils/dates.js';
import { shopNow } from '../../utils/shopClock.js';

/** `{ overdue, text }`, or null for a furnace with no date. The due day itself is still in time. */
export function calibrationOf(furnace, when = shopNow()) {
  if (!furnace?.calibrationDue) return null;
  const overdue = furnace.calibrationDue < dayOf(when);
  const text = (overdue ? words.overdue : words.calibration)(showDay(furnace.calibrationDue));
  return { overdue, text };
}
