// How much room the records have, and whether writes are being refused for the lack of it.
import { stat, statfs } from 'node:fs/promises';

const MB = 2 ** 20;
const FULL_BELOW = MB;
const LOW_BELOW = 1000 * MB;
// Room for a backup, the one before an upgrade, and the database's own growth.
const COPIES_NEEDED = 3;
const REFUSAL_COUNTS_FOR = 60_000;

const DISK_FULL = new Set(['SQLITE_FULL', 'ENOSPC', 'EDQUOT', '53100']);

export const isDiskFull = (error) => DISK_FULL.has(error.code);

/** `file` is the SQLite database. Without one, as on PostgreSQL, only refusals can be seen. */
export function watchDisk(file) {
  let refusedAt = -Infinity;

  async function measure() {
    if (!file) return { freeBytes: null, totalBytes: null, level: 'ok' };
    const [{ bavail, blocks, bsize }, { size }] = await Promise.all([statfs(file), stat(file)]);
    const freeBytes = bavail * bsize;
    const isLow = freeBytes < Math.max(LOW_BELOW, COPIES_NEEDED * size);
    const level = (freeBytes < FULL_BELOW && 'full') || (isLow ? 'low' : 'ok');
    return { freeBytes, totalBytes: blocks * bsize, level };
  }

  return {
    async state() {
      const measured = await measure();
      const isRefusing = performance.now() - refusedAt < REFUSAL_COUNTS_FOR;
      return isRefusing ? { ...measured, level: 'full' } : measured;
    },
    // A quota, or another machine's disk, shows in no measure. Where the measure does show it, it
    // also shows at once when there is room again.
    async noteRefusal() {
      const measured = await measure().catch(() => null);
      if (measured?.level !== 'full') refusedAt = performance.now();
    },
    noteSaved() {
      refusedAt = -Infinity;
    },
  };
}
