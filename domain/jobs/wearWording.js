// A feature's last finished size and its wear, in words.
import { partWords as words } from '../../locales/orders.js';
import { showDeviation, showLength } from '../dimensions/units.js';
import { measuredSpan } from '../dimensions/wording.js';

/** `{ key, label, text }` for what `wearOf` found from the `current` results. */
export function wearLines(found, current) {
  if (!found) return [];
  const { job, results, wear, change, kind } = found;
  const lines = [
    { key: 'finished', label: words.finishedOn(job.jobNumber), text: measuredSpan(results) },
  ];
  if (current.length === 0) return lines;
  const { unit } = current[0].requirement;
  if (change)
    return [...lines, { key: 'wear', label: words.change, text: showDeviation(change, unit) }];
  const label = kind === 'length' ? words.wear : words.wearOnDiameter;
  const length = showLength(wear, unit);
  return [...lines, { key: 'wear', label, text: current.length > 1 ? words.upTo(length) : length }];
}
