// `npm test`: lint, the tests that run in plain Node, then the screens under jest.
// With folder names, as in `npm test -- http sync`, it runs only those folders of test/.
import { existsSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { installIfStale } from './install.js';
import { commandOf, ROOT, runNode, runNpm } from './shell.js';

// These need a browser, PostgreSQL, a package registry or outside data, so they run by name only.
const ON_REQUEST = ['browser', 'install', 'postgres', 'reference'];

const inTests = (folder) => readdirSync(path.join(ROOT, 'test', folder), { recursive: true });
const asked = process.argv.slice(2);
const everyday = readdirSync(path.join(ROOT, 'test'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && !ON_REQUEST.includes(entry.name))
  .map(({ name }) => name);
const folders = asked.length > 0 ? asked : everyday;

const unknown = folders.find((folder) => !existsSync(path.join(ROOT, 'test', folder)));
if (unknown) {
  console.error(`There is no test/${unknown}.`);
  process.exit(1);
}

installIfStale();

if (asked.length === 0) runNpm('run lint');

const files = folders
  .filter((folder) => folder !== 'screens')
  .flatMap((folder) => inTests(folder).map((file) => path.join('test', folder, file)))
  .filter((file) => file.endsWith('.test.js'));
if (files.length > 0) {
  runNode([
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${availableParallelism()}`,
    ...files,
  ]);
}

if (folders.includes('screens')) runNode([commandOf('jest')]);
