// Keeps the daily backup coming while the server runs, and remembers how it went.
import { stateWords as words } from '../../locales/server.js';
import { clearPartials } from '../wholeFiles.js';
import { backUpToday, newestBackup } from './folder.js';

const HOUR = 3_600_000;

/** The folder may be on a share that hangs, so only `look` touches it, and one at a time. */
export function dailyBackups(db, settings, output) {
  const state = { lastAt: null, sameDisk: null, problem: null };
  let looking = null;
  let timer;

  function fail(reason) {
    state.problem = words.backupFailed(reason);
    output.error(state.problem);
  }

  async function lookNow() {
    try {
      await Promise.all([settings.dataDir, settings.backupDir].map(clearPartials));
      Object.assign(state, await newestBackup(settings));
      await backUpToday(db, settings);
      Object.assign(state, await newestBackup(settings), { problem: null });
    } catch (error) {
      fail(words.fileFaults[error.code]?.(settings.backupDir) ?? error.message);
    }
  }
  const look = () => (looking ??= lookNow().finally(() => (looking = null)));

  return {
    state,
    look,
    // Every hour, since a shop's PC is not on at any fixed time.
    start() {
      timer = setInterval(() => (looking ? fail(words.backupHangs) : look()), HOUR);
      return look();
    },
    async stop() {
      clearInterval(timer);
      await looking;
    },
  };
}
