// Writes an export's service worker, headed by every other file of the export and its hash.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './shell.js';

const WORKER = 'serviceWorker.js';

const hashOf = (bytes) => createHash('sha256').update(bytes).digest('base64');

export function listRelease(folder) {
  // The server gives out no dotfile.
  const isServed = (name) =>
    name !== WORKER &&
    !path.basename(name).startsWith('.') &&
    statSync(path.join(folder, name)).isFile();
  const entryFor = (name) => [
    // A file's name may hold what an address must escape.
    new URL(name.replaceAll(path.sep, '/'), 'https://host/app/').pathname,
    `sha256-${hashOf(readFileSync(path.join(folder, name)))}`,
  ];
  const names = readdirSync(folder, { recursive: true }).filter(isServed).sort();
  const files = Object.fromEntries(names.map(entryFor));
  const release = JSON.stringify({ id: hashOf(JSON.stringify(files)), files }, null, 2);
  const worker = readFileSync(path.join(ROOT, 'public', WORKER), 'utf8');
  writeFileSync(path.join(folder, WORKER), `self.RELEASE = ${release};\n\n${worker}`);
}
