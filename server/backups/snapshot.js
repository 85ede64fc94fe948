// Copies an SQLite shop while it is in use, and checks that a copy is sound.
import { open, rename, rm } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { isDamage, makePrivateFile } from '../database/sqlite.js';
import { SetupError } from '../SetupError.js';

const SIDE_FILES = ['-wal', '-shm', '-journal'];

export const removeDatabase = (file) =>
  Promise.all(['', ...SIDE_FILES].map((side) => rm(file + side, { force: true })));

export async function flushToDisk(file) {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

async function copyPages(from, to) {
  const source = new Database(from, { readonly: true, fileMustExist: true });
  try {
    // An open read pins one moment. Otherwise every write would start the copy again.
    source.exec('begin; select count(*) from sqlite_schema');
    await source.backup(to);
  } finally {
    source.close();
  }
}

function sealAndCheck(file, origin) {
  const copy = new Database(file);
  try {
    copy.pragma('journal_mode = DELETE');
    if (copy.pragma('integrity_check(1)', { simple: true }) !== 'ok') {
      throw new SetupError(`${origin} is damaged.`);
    }
  } finally {
    copy.close();
  }
}

/** The copy is one file, and gets its name only once it is whole, checked and on the disk. */
export async function snapshot(from, to) {
  const partial = `${to}.${process.pid}.partial`;
  try {
    makePrivateFile(partial);
    await copyPages(from, partial);
    sealAndCheck(partial, from);
    await flushToDisk(partial);
    await rename(partial, to);
    return to;
  } catch (error) {
    if (!isDamage(error)) throw error;
    throw new SetupError(`${from} is damaged, or is not a database.`);
  } finally {
    await removeDatabase(partial);
  }
}
