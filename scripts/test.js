// `npm test`: lint, the tests that run in plain Node, then the screens under jest.
// With folder names, as in `npm test -- http sync`, it runs only those folders of test/.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { installIfStale } from './install.js';
import { commandOf, ROOT, runNode, runNpm } from './shell.js';

// These need PostgreSQL, a package registry or outside data, so they run by name only.
const ON_REQUEST = ['install', 'postgres', 'reference'];

const tests = readdirSync(path.join(ROOT, 'test'), { recursive: true })
  .filter((file) => file.endsWith('.test.js'))
  .map((file) => ({ folder: file.split(path.sep)[0], file: path.join('test', file) }));
const known = [...new Set(tests.map(({ folder }) => folder))].sort();
const asked = process.argv.slice(2).map((folder) => path.basename(folder));
const folders = asked.length > 0 ? asked : known.filter((folder) => !ON_REQUEST.includes(folder));

const unknown = folders.find((folder) => !known.includes(folder));
if (unknown) {
  console.error(`There is nothing to run in test/${unknown}. Choose from: ${known.join(', ')}.`);
  process.exit(1);
}

installIfStale();

if (asked.length === 0) runNpm('run lint');

const files = tests
  .filter(({ folder }) => folder !== 'screens' && folders.includes(folder))
  .map(({ file }) => file);
if (files.length > 0) {
  runNode([
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${availableParallelism()}`,
    ...files,
  ]);
}

if (folders.includes('screens')) runNode([commandOf('jest')]);
