// A file gets its name only once it is whole and on the disk, so a kill or a power cut leaves no half.
import { randomBytes } from 'node:crypto';
import { open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

// What SQLite keeps beside a database.
const SIDE_FILES = ['-wal', '-shm', '-journal'];
const PARTIAL = /\.(?:sqlite|env)\b.*\.(\d+)\.partial(-wal|-shm|-journal)?$/;
const DAY = 86_400_000;

export const removeSideFiles = (file) =>
  Promise.all(SIDE_FILES.map((side) => rm(file + side, { force: true })));

export const removeDatabase = (file) =>
  Promise.all([rm(file, { force: true }), removeSideFiles(file)]);

async function flush(place, flags) {
  const handle = await open(place, flags);
  await handle.sync().finally(() => handle.close());
}

/** `write(partial)` makes the contents under a passing name. They then replace `file` in one step. */
export async function makeWhole(file, write) {
  const partial = `${file}.${randomBytes(3).toString('hex')}.${process.pid}.partial`;
  try {
    await write(partial);
    await flush(partial, 'r+');
    await rename(partial, file);
    // Windows, and some network shares, cannot flush a folder.
    await flush(path.dirname(file), 'r').catch(() => {});
    return file;
  } finally {
    await removeDatabase(partial);
  }
}

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

/** Deletes what killed processes left half made. The age is for a process id that was used again. */
export async function clearPartials(folder) {
  for (const name of await readdir(folder).catch(() => [])) {
    const pid = Number(PARTIAL.exec(name)?.[1]);
    const file = path.join(folder, name);
    const found = pid && (await stat(file).catch(() => null));
    if (found && (!isRunning(pid) || Date.now() - found.mtimeMs > DAY)) {
      await rm(file, { force: true });
    }
  }
}
