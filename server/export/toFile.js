// The workbook as a file, for the command.
import { createWriteStream, mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { workbookRequest } from '../../domain/workbook.js';
import { SetupError } from '../SetupError.js';
import { makeWhole } from '../wholeFiles.js';

async function chooseSite(db, wanted) {
  const sites = await db.selectFrom('sites').select(['id', 'name']).orderBy('name').execute();
  if (sites.length === 0)
    throw new SetupError('Nobody has signed in here yet, so there is no shop.');
  const isWanted = (text) => text.toLowerCase() === wanted.trim().toLowerCase();
  const found = sites.filter(({ id, name }) => !wanted || isWanted(name) || isWanted(id));
  if (found.length === 1) return found[0];
  const listed = sites.map(({ id, name }) => `\n  ${name} (${id})`).join('');
  throw new SetupError(`Say which site with --site, by its name or id:${listed}`);
}

/** `place` is a new file, or a folder for one. Answers the file's path. */
export async function exportToFile(db, place, { site, ...options }) {
  const { data: asked, error } = workbookRequest.safeParse(options);
  if (error) throw new SetupError(`--${error.issues[0].path}: ${error.issues[0].message}.`);
  const { siteWorkbook } = await import('./workbook.js');
  const { id } = await chooseSite(db, site);
  const { name, bytes } = siteWorkbook(db, id, { ...asked, now: Date.now() });

  const found = (at) => statSync(at, { throwIfNoEntry: false });
  const isFolder = found(place)?.isDirectory() || /[\\/]$/.test(place);
  const file = path.resolve(place, isFolder ? name : '');
  if (found(file)) throw new SetupError(`${file} already exists, and was left as it is.`);
  mkdirSync(path.dirname(file), { recursive: true });
  return makeWhole(file, (partial) => pipeline(bytes, createWriteStream(partial, { mode: 0o600 })));
}
