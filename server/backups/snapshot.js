// Copies an SQLite shop while it is in use, and checks that a copy is sound.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { isDamage, makePrivateFile } from '../database/sqlite.js';
import { SetupError } from '../SetupError.js';
import { makeWhole } from '../wholeFiles.js';

export async function copyAndCheck(from, to) {
  makePrivateFile(to);
  const copier = new Worker(new URL('copier.js', import.meta.url), { workerData: { from, to } });
  const [{ sound, failure }] = await once(copier, 'message');
  if (failure && isDamage(failure)) {
    throw new SetupError(`${from} is damaged, or is not a database.`);
  }
  if (failure) throw Object.assign(new Error(failure.message), failure);
  if (!sound) throw new SetupError(`${from} is damaged.`);
}

/** The copy is one file, and gets its name only once it has been checked. */
export const snapshot = (from, to) => makeWhole(to, (partial) => copyAndCheck(from, partial));
