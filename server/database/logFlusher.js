// Flushes SQLite's log on another thread, so that requests are read while the disk works.
import fs from 'node:fs';
import { promisify } from 'node:util';

export function createLogFlusher(file) {
  let descriptor;
  // A process that was killed may have left commits that it never flushed.
  let unflushed = true;
  let queued = false;
  let latest = Promise.resolve();

  function flushLog() {
    queued = false;
    // SQLite holds no lock on the log, so a second descriptor does no harm.
    descriptor ??= fs.openSync(`${file}-wal`, 'r+');
    return promisify(fs.fdatasync)(descriptor);
  }

  return {
    noteWrite() {
      unflushed = true;
    },
    /**
     * Resolves once every write so far is on the disk. After one failure it always rejects: the
     * system drops what it could not write, and would report the next flush as a success.
     */
    flushed() {
      if (unflushed && !queued) {
        queued = true;
        latest = latest.then(flushLog);
      }
      unflushed = false;
      return latest;
    },
    async close() {
      await latest.catch(() => {});
      if (descriptor) fs.closeSync(descriptor);
    },
  };
}
