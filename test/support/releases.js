// The real code of an earlier release, taken from the repository's history.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from '../../scripts/shell.js';

const COMMIT = '66336e0';
const FOLDERS = ['package.json', 'domain', 'locales', 'server', 'services', 'test/support'];
// Inside the project, so that it finds the installed packages.
const CACHE = path.join(ROOT, 'node_modules/.cache/releases');
const HOME = path.join(CACHE, COMMIT);

function unpack() {
  let archive;
  try {
    archive = execFileSync('git', ['archive', COMMIT, ...FOLDERS], {
      cwd: ROOT,
      maxBuffer: 1e8,
      stdio: 'pipe',
    });
  } catch {
    return false;
  }
  mkdirSync(CACHE, { recursive: true });
  const folder = mkdtempSync(path.join(CACHE, 'partial-'));
  execFileSync('tar', ['-x'], { cwd: folder, input: archive });
  // Another test file may be doing the same.
  try {
    renameSync(folder, HOME);
  } catch {
    rmSync(folder, { recursive: true });
  }
  return true;
}

async function load() {
  const modules = [
    'test/support/device',
    'test/support/standIn',
    'test/support/database',
    'domain/entities/index',
    'domain/heat/outcome',
    'server/database/migrate',
  ];
  const urlOf = (name) => pathToFileURL(path.join(HOME, `${name}.js`));
  return Object.assign({}, ...(await Promise.all(modules.map((name) => import(urlOf(name))))));
}

/** Release 0.1.0's openDevice, openStandIn, openTestDatabase, migrate, outcomeOf and ENTITIES; null without the history. */
export const firstRelease = existsSync(HOME) || unpack() ? await load() : null;

export const needsHistory = { skip: !firstRelease && 'This copy has no git history' };
