// Installs the packages when some are missing or differ from the lock file.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, runNpm } from './shell.js';

function packagesIn(lockFile) {
  const file = path.join(ROOT, lockFile);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}

export function installIfStale() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const isStale = Object.entries(packagesIn('package-lock.json')).some(
    ([name, { version, optional }]) => name && !optional && installed[name]?.version !== version,
  );
  if (!isStale) return;
  console.error('Installing packages. The first time, this takes a few minutes…');
  // The flags undo what an enclosing npm command, or NODE_ENV=production, would pass down.
  runNpm('install --include=dev --global=false --dry-run=false --no-save --no-audit --no-fund', {
    stdio: ['ignore', 2, 2],
  });
}
