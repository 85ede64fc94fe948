// Opens a SQLite file in the browser's private file system.
import { openDatabaseAsync } from 'expo-sqlite';
import { storeWords } from '../../locales/store.js';
import { filesFree } from './filesFree.web.js';
import { keepQueries } from './keptQueries.js';

// expo-sqlite waits for ever on a worker whose script did not load.
const PATIENCE_MS = 30_000;

const openOrGiveUp = (name) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(storeWords.notLoaded)), PATIENCE_MS);
    openDatabaseAsync(name)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

export async function openSqlite(name) {
  // A private window has no file system, and each browser says so in its own way.
  await navigator.storage?.getDirectory().catch((cause) => {
    throw new Error(storeWords.privateWindow, { cause });
  });
  await filesFree();
  const sqlite = await openOrGiveUp(name);
  // There is no shared memory here, so the write-ahead log works only under an exclusive lock.
  // The app runs in one tab at a time anyway.
  await sqlite.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  // Each page that is read or written is a slow call out of SQLite, so a new file gets large ones.
  // The log is read whole at each start, and would grow with them.
  await sqlite.execAsync('PRAGMA page_size = 16384; PRAGMA wal_autocheckpoint = 400');
  return keepQueries(sqlite);
}
