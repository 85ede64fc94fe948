// Damages an SQLite file, as a failing disk would.
import { readFileSync, writeFileSync } from 'node:fs';

const PAGE = 4096;

/** Closes `sqlite`. `choose(pagesOf)` answers the numbers of the pages to overwrite. */
export async function damage(sqlite, choose) {
  const { database } = sqlite;
  const leaves = database.prepare(`SELECT pageno FROM dbstat WHERE name = ? AND pagetype = 'leaf'`);
  const pages = choose((name) => leaves.pluck().all(name));
  await sqlite.closeAsync();
  const bytes = readFileSync(database.name);
  for (const page of pages) bytes.fill(0xa5, (page - 1) * PAGE, page * PAGE);
  writeFileSync(database.name, bytes);
  return bytes;
}
