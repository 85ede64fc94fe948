// settings.env in the data folder: one NAME=value a line, as people write it.
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, realpath, writeFile } from 'node:fs/promises';
import { EOL } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { makeWhole } from './wholeFiles.js';

// Node reads the \n in "\\nas\backups" as a new line, so it is shown no backslashes.
const BACKSLASH = '\uE000';

export const settingsFileIn = (dataDir) => path.join(dataDir, 'settings.env');

const textOf = (file) => (existsSync(file) ? new TextDecoder().decode(readFileSync(file)) : '');

export function readSettingsFile(file) {
  const values = parseEnv(textOf(file).replaceAll('\\', BACKSLASH));
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, value.replaceAll(BACKSLASH, '\\')]),
  );
}

/** Sets one name, and leaves every other line as it was written. */
export async function saveSetting(dataDir, name, value) {
  const file = await realpath(settingsFileIn(dataDir)).catch(() => settingsFileIn(dataDir));
  const earlier = new RegExp(`^[ \\t]*(export )?${name}[ \\t]*=.*(\\r?\\n)?`, 'gm');
  const others = textOf(file).replace(earlier, '').trimEnd();
  const text = `${others}${others && EOL}${name}=${value}${EOL}`;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await makeWhole(file, (partial) => writeFile(partial, text, { mode: 0o600 }));
}
