// Exports the web app to dist/, unless it was already built from the same files.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { installIfStale } from './install.js';
import { listRelease } from './listRelease.js';
import { commandOf, ROOT, runNode } from './shell.js';

const FOLDERS =
  'app assets components config constants contexts domain hooks locales public screens services stores utils';
const FILES =
  'app.json app.config.js babel.config.cjs index.js metro.config.cjs package-lock.json scripts/listRelease.js';
const STAMP = path.join(ROOT, 'dist/.built-from');

function filesUnder(source) {
  const stats = statSync(path.join(ROOT, source), { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [source] : [];
  return readdirSync(path.join(ROOT, source)).flatMap((name) => filesUnder(`${source}/${name}`));
}

function fingerprintOfSources() {
  const hash = createHash('sha256');
  for (const file of `${FOLDERS} ${FILES}`.split(' ').flatMap(filesUnder).sort()) {
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

installIfStale();
const fingerprint = fingerprintOfSources();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint) {
  console.error('Building the web app…');
  runNode([commandOf('expo'), 'export', '--platform', 'web', '--output-dir', 'dist'], {
    // The web app talks to the server that serves it, whatever address phones are given.
    env: { EXPO_PUBLIC_SERVER_URL: undefined },
    // Its list of assets would bury the server's address. Faults go to standard error.
    stdio: ['ignore', 'ignore', 2],
  });
  listRelease(path.join(ROOT, 'dist'));
  writeFileSync(STAMP, fingerprint);
}
