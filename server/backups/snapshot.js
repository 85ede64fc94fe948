// Copies an SQLite shop while it is in use, and checks that a copy is sound.
import { once } from 'node:events';
import { open, rename, rm } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import { isDamage, makePrivateFile } from '../database/sqlite.js';
import { SetupError } from '../SetupError.js';

const SIDE_FILES = ['-wal', '-shm', '-journal'];

export const removeDatabase = (file) =>
  Promise.all(['', ...SIDE_FILES].map((side) => rm(file + side, { force: true })));

export async function flushToDisk(file) {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

async function copyAndCheck(from, to) {
  const copier = new Worker(new URL('copier.js', import.meta.url), { workerData: { from, to } });
  const [{ sound, failure }] = await once(copier, 'message');
  if (failure) throw Object.assign(new Error(failure.message), failure);
  if (!sound) throw new SetupError(`${from} is damaged.`);
}

/** The copy is one file, and gets its name only once it is whole, checked and on the disk. */
export async function snapshot(from, to) {
  const partial = `${to}.${process.pid}.partial`;
  try {
    makePrivateFile(partial);
    await copyAndCheck(from, partial);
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
