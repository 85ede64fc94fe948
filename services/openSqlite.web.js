// Opens a SQLite file in the browser's private file system.
import { openDatabaseAsync } from 'expo-sqlite';
import { filesFree } from './filesFree.web.js';
import { keepQueries } from './keptQueries.js';

export async function openSqlite(name) {
  await filesFree();
  const sqlite = await openDatabaseAsync(name);
  // There is no shared memory here, so the write-ahead log works only under an exclusive lock.
  // The app runs in one tab at a time anyway.
  await sqlite.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return keepQueries(sqlite);
}
